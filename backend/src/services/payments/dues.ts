import { allocate, largestPayment, type OpenBill } from '@neeljyot/domain/allocation';
import type { Paise } from '@neeljyot/domain/money';

import type { Context } from '../../context';
import { statement } from '../../db/statement';
import { OLDEST_BILL_FIRST } from '../accounts/sql';
import { notFound } from '../refusal';
import type { Attempt } from './attempts';
import { amountTooLarge, duesChanged, nothingDue } from './words';

interface Dues {
  amountDue: Paise;
  openBills: OpenBill[];
  /** From a replaced bill's id to that of the bill which now takes its payments. */
  replacements: Record<string, string>;
}

const selectDues = statement<[customerNo: string], Dues>(`
  select greatest(a.outstanding, 0) as "amountDue",
    coalesce(
      json_agg(json_build_object('id', b.id, 'due', b.total - b.paid) order by ${OLDEST_BILL_FIRST})
        filter (where b.voided_at is null and b.paid < b.total), '[]'
    ) as "openBills",
    coalesce(
      json_object_agg(b.id, b.replaced_by) filter (where b.replaced_by is not null), '{}'
    ) as replacements
  from accounts a left join bills b using (customer_no)
  where a.customer_no = $1 group by a.customer_no`);

export async function duesOf(ctx: Context, customerNo: string): Promise<Dues> {
  const [dues] = await selectDues(ctx, customerNo);
  if (!dues) throw notFound();
  return dues;
}

interface Offer {
  amount: Paise;
  billId?: string | null;
  /** The dues that the payer saw. */
  expectedDue?: Paise;
}

/** The pending payment, if any, whose money is on its way to a bill that this offer would reach. */
export function pendingInTheWay(dues: Dues, offer: Offer, pending: Attempt[]) {
  const sharesOf = ({ amount, billId }: Offer, bills: OpenBill[]) =>
    allocate(amount, bills, billId && (dues.replacements[billId] ?? billId)).shares;

  const wanted = new Set(sharesOf(offer, dues.openBills).map(({ bill }) => bill.id));
  const billsAfterPending = structuredClone(dues.openBills);
  for (const attempt of pending) {
    for (const { bill, amount } of sharesOf(attempt, billsAfterPending)) {
      if (wanted.has(bill.id)) return attempt;
      bill.due -= amount;
    }
  }
  return undefined;
}

/** Checked when a payment starts, and never when its money arrives. */
export function checkAmount({ amountDue }: Dues, { amount, expectedDue = 0 }: Offer): void {
  // A stale screen must not turn into an advance that nobody meant.
  if (amountDue < expectedDue) throw duesChanged(amountDue);
  if (amountDue === 0) throw nothingDue();
  if (amount > largestPayment(amountDue)) throw amountTooLarge(largestPayment(amountDue));
}
