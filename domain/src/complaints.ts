import type { ComplaintStatus } from './vocabulary';

/** In the order that the form offers them. */
export const COMPLAINT_CATEGORIES = {
  png: ['gas_leak', 'supply', 'billing', 'meter', 'payment', 'service', 'other'],
  cng: ['gas_leak', 'pressure', 'quantity', 'overcharging', 'availability', 'staff', 'other'],
} as const;

export type ComplaintKind = keyof typeof COMPLAINT_CATEGORIES;
export type ComplaintCategory = (typeof COMPLAINT_CATEGORIES)[ComplaintKind][number];

export const LONGEST_COMPLAINT = 1000;

/** A complaint about no account is a driver's. */
export const kindFor = (customerNo: string | null | undefined): ComplaintKind =>
  customerNo ? 'png' : 'cng';

export const categoryNamed = (kind: ComplaintKind, name: string | undefined) =>
  COMPLAINT_CATEGORIES[kind].find((category) => category === name) ?? null;

export const isUnresolved = ({ status }: { status: ComplaintStatus }) =>
  status === 'open' || status === 'in_progress';
