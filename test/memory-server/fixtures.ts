// Fixed records, in the shapes that the app holds them in: amounts are paise.
import type { Account } from '@neeljyot/domain/contracts/accounts';
import type { User } from '@neeljyot/domain/contracts/auth';
import type { BillDetail } from '@neeljyot/domain/contracts/bills';
import type { Station } from '@neeljyot/domain/contracts/cng';
import type { Complaint } from '@neeljyot/domain/contracts/complaints';
import type { Connection } from '@neeljyot/domain/contracts/connections';
import type { BilledPeriod } from '@neeljyot/domain/contracts/consumption';
import type { Article, EmergencyContact, RateItem } from '@neeljyot/domain/contracts/content';
import type { Guest } from '@neeljyot/domain/contracts/guests';
import type { Payment } from '@neeljyot/domain/contracts/payments';
import type { Meter } from '@neeljyot/domain/contracts/readings';
import type { ServiceRequest } from '@neeljyot/domain/contracts/requests';
import type { Update } from '@neeljyot/domain/contracts/updates';

export const NOW = '2025-05-10T06:00:00.000Z';
export const TOKEN = 'a-session-token';
export const CUSTOMER_NO = '5001234567';
export const MOBILE = '9825012345';

const uuid = (digit: number) => `${String(digit).repeat(8)}-0000-4000-8000-000000000000`;
export const PHOTO_ID = uuid(9);

export const PDF = Uint8Array.from(Buffer.from('%PDF-1.7 \xE2\xE3\xCF\xD3', 'latin1'));
export const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x80, 0xff, 0xd9);

export const user: User = { id: uuid(1), mobile: MOBILE, email: null, language: 'en' };

export const bill: BillDetail = {
  id: uuid(2),
  billNo: 'B2505-0042',
  customerNo: CUSTOMER_NO,
  source: 'system',
  periodFrom: '2025-03-01',
  periodTo: '2025-04-30',
  issuedOn: '2025-05-03',
  dueDate: '2025-05-18',
  openReading: 1170,
  closeReading: 1200,
  scm: 30,
  lines: [
    { label: 'Gas', amount: 1500_00, code: 'gas', price: 50 },
    { label: 'Fixed charge', amount: 40_00, code: 'fixed' },
    { label: 'VAT', amount: 77_00, code: 'tax', price: 5 },
  ],
  total: 1617_00,
  paid: 0,
  due: 1617_00,
  status: 'unpaid',
  pdfUrl: `/bills/${uuid(2)}/pdf`,
  earlierDues: 0,
  payments: [],
  isVoid: false,
  replacedBy: null,
};

export const account: Account = {
  customerNo: CUSTOMER_NO,
  role: 'owner',
  segment: 'domestic',
  name: 'Ramesh Patel',
  address: '12 Shreeji Park, Adajan, Surat',
  areaCode: 'SRT',
  cycleMonths: 2,
  lastReading: 1200,
  outstanding: bill.due,
  dueDate: bill.dueDate,
  latestBill: bill,
  unpaidBills: [bill],
  pendingPayment: null,
};

export const meter: Meter = {
  lastReading: 1200,
  lastReadOn: bill.periodTo,
  carriedScm: 0,
  averageScm: 30,
  nextOn: null,
  selfBillId: null,
};

const usage = { ...bill, amount: bill.total };
export const period: BilledPeriod = {
  ...usage,
  billedFrom: bill.periodFrom,
  billedTo: bill.periodTo,
  days: 61,
  isPartial: false,
  bills: [{ ...usage, gas: 1500_00, charges: 1540_00, tax: 77_00 }],
};

export const PAYMENT_PAGE = 'https://pay.example/page';

export const payment: Payment = {
  id: uuid(3),
  reference: 'PY-ABCD2345',
  customerNo: CUSTOMER_NO,
  billId: bill.id,
  serviceRequestId: null,
  feeFor: null,
  amount: bill.due,
  currency: 'INR',
  status: 'initiated',
  channel: 'app',
  createdAt: NOW,
  paidAt: null,
  receiptNo: null,
  refund: null,
  accountName: 'R**** P****',
  failure: null,
  redirectUrl: null,
  appliedTo: [],
  advance: null,
  outstanding: null,
};

/** What `payment` can be switched to. */
export const PAYMENT_STATES = {
  initiated: { redirectUrl: PAYMENT_PAGE },
  pending: { status: 'pending' },
  failed: { status: 'failed', failure: 'declined' },
  success: { status: 'success', paidAt: NOW, receiptNo: 'R-2025-000007' },
} satisfies Record<string, Partial<Payment>>;

const entry = <const Status>(status: Status) => ({ status, at: NOW, note: '', date: null });

export const request: ServiceRequest = {
  id: uuid(4),
  reference: 'SR-ABCD2345',
  customerNo: CUSTOMER_NO,
  type: 'geyser_point',
  fee: 1180_00,
  feeLines: [{ label: 'Geyser point', amount: 1180_00 }],
  status: 'awaiting_payment',
  preferredDate: '2025-05-20',
  visitDate: null,
  note: '',
  createdAt: NOW,
  history: [entry('awaiting_payment')],
  payment: null,
};

export const complaint: Complaint = {
  id: uuid(5),
  reference: 'CP-ABCD2345',
  kind: 'png',
  customerNo: CUSTOMER_NO,
  stationId: null,
  stationName: null,
  category: 'meter',
  text: 'The meter ticks loudly.',
  about: '',
  photoId: PHOTO_ID,
  photoUri: `/photos/${PHOTO_ID}`,
  status: 'open',
  createdAt: NOW,
  history: [entry('open')],
};

export const connection: Connection = {
  refNo: 'NC-ABCD2345',
  name: 'Asha Shah',
  mobile: MOBILE,
  address: '4 Tapi Row Houses, Surat',
  pincode: '395009',
  segment: 'domestic',
  status: 'received',
  createdAt: NOW,
  history: [entry('received')],
};

export const guest: Guest = {
  id: uuid(6),
  target: 'tenant@example.org',
  status: 'pending',
  createdAt: NOW,
  expiresAt: '2025-05-17T06:00:00.000Z',
  acceptedAt: null,
};

export const update: Update = {
  id: 1,
  kind: 'bill',
  status: 'unpaid',
  subjectId: bill.id,
  customerNo: CUSTOMER_NO,
  amount: bill.total,
  createdAt: NOW,
  isRead: true,
};

const rate = { labelGu: null, labelHi: null, previousPrice: null, effectiveFrom: '2025-04-01' };
export const rates: RateItem[] = [
  { ...rate, id: uuid(7), code: 'gas', segment: 'domestic', label: 'Gas', unit: 'SCM', price: 50 },
  { ...rate, id: uuid(8), code: 'cng', segment: null, label: 'CNG', unit: 'kg', price: 80 },
];

export const article: Article = {
  id: 'rubber-tube',
  language: 'en',
  title: 'Check your rubber tube',
  body: 'Change it when it cracks.',
  publishedAt: '2025-05-01',
};

const surat = { lat: 21.17, lng: 72.83 };

export const emergencyContact: EmergencyContact = {
  ...surat,
  id: 'SRT-1800229944',
  language: 'en',
  areaCode: 'SRT',
  areaName: 'Surat',
  label: 'Control room',
  phone: '1800 22 99 44',
};

export const station: Station = {
  ...surat,
  id: 'SRT-01',
  name: 'Adajan CNG',
  address: 'Hazira Road, Surat',
  hours: '24 hours',
  status: 'open',
};
