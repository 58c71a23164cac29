// The closed lists that the database, the API and the app share.

export const SEGMENTS = ['domestic', 'commercial', 'industrial', 'noncommercial', 'yhs'] as const;
export type Segment = (typeof SEGMENTS)[number];

export const ROLES = ['owner', 'guest'] as const;
export type Role = (typeof ROLES)[number];

export const BILL_STATUSES = ['unpaid', 'part', 'paid'] as const;
export type BillStatus = (typeof BILL_STATUSES)[number];

export const BILL_SOURCES = ['system', 'self'] as const;

export const PAYMENT_STATUSES = ['initiated', 'pending', 'success', 'failed'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const PAYMENT_CHANNELS = ['app', 'quickpay', 'counter'] as const;

export const REFUND_STATUSES = ['pending', 'refunded', 'failed'] as const;

export const REQUEST_TYPES = ['geyser_point', 'extra_kitchen_point', 'temp_disconnection'] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

export const REQUEST_STATUSES = [
  'awaiting_payment',
  'submitted',
  'scheduled',
  'completed',
  'cancelled',
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const COMPLAINT_KINDS = ['png', 'cng'] as const;

export const COMPLAINT_STATUSES = ['open', 'in_progress', 'resolved', 'closed'] as const;
export type ComplaintStatus = (typeof COMPLAINT_STATUSES)[number];

export const CONNECTION_STATUSES = [
  'received',
  'survey',
  'approved',
  'installed',
  'rejected',
] as const;
export type ConnectionStatus = (typeof CONNECTION_STATUSES)[number];

export const INVITE_STATUSES = ['pending', 'accepted', 'declined', 'revoked', 'expired'] as const;
export type InviteStatus = (typeof INVITE_STATUSES)[number];

export const STATION_STATUSES = ['open', 'closed', 'maintenance'] as const;
export type StationStatus = (typeof STATION_STATUSES)[number];
