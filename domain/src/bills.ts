import type { IsoDate } from './dates';
import type { Paise } from './money';
import { sum } from './numbers';
import type { BillStatus } from './vocabulary';

export function billStatus({ total, paid }: { total: Paise; paid: Paise }): BillStatus {
  if (paid >= total) return 'paid';
  return paid > 0 ? 'part' : 'unpaid';
}

export function isOverdue(bill: { due: Paise; dueDate: IsoDate }, today: IsoDate): boolean {
  return bill.due > 0 && bill.dueDate < today;
}

/** What a credit note, or an earlier owner's advance, put on a bill. */
export function paidFromCredit(bill: { paid: Paise; payments: { amount: Paise }[] }): Paise {
  return bill.paid - sum(bill.payments.map(({ amount }) => amount));
}
