import type { Paise } from './money';

export interface OpenBill {
  id: string;
  due: Paise;
}

/**
 * Where money goes: to the named bill, then to the others in the order given (oldest first).
 * What is left is an advance. The ledger books by this, and the app previews with it.
 */
export function allocate<Bill extends OpenBill>(
  amount: Paise,
  openBills: readonly Bill[],
  namedBillId?: string | null,
): { shares: { bill: Bill; amount: Paise }[]; advance: Paise } {
  const named = openBills.filter((bill) => bill.id === namedBillId);
  const others = openBills.filter((bill) => bill.id !== namedBillId);
  const shares = [];
  let left = amount;
  for (const bill of [...named, ...others]) {
    const share = Math.min(left, bill.due);
    if (share > 0) shares.push({ bill, amount: share });
    left -= share;
  }
  return { shares, advance: left };
}

const ADVANCE_FACTOR = 10;

/** The most that one payment may start with. Nothing can be paid while nothing is due. */
export function largestPayment(outstanding: Paise): Paise {
  return Math.max(0, outstanding) * ADVANCE_FACTOR;
}
