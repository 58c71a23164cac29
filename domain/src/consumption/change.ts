import type { BilledPeriod, ChartedBill } from '../contracts/consumption';
import { multiplyRounded, type Paise } from '../money';
import { sum } from '../numbers';
import { daysCovered, scmParts, totalUsage } from './periods';

/** Each of two bills may have been rounded off by up to a rupee. */
const ROUND_OFF: Paise = 200;
const TAX_ROUNDING: Paise = 3;

function sideOf(bills: readonly ChartedBill[]) {
  const added = (kind: 'amount' | 'gas' | 'charges' | 'tax') =>
    sum(bills.map((bill) => bill[kind]));
  return {
    ...totalUsage(bills),
    days: daysCovered(bills).days,
    gas: added('gas'),
    otherLines: added('amount') - added('gas') - added('tax'),
    // The least that it can be: the tax was rounded, and a line such as a late fee may bear none.
    taxRate: added('charges') > 0 ? (added('tax') - bills.length / 2) / added('charges') : 0,
  };
}
export type Side = ReturnType<typeof sideOf>;

/** What the later gas cost beyond what it would have at the earlier price, before tax. */
function priceEffect(before: Side, after: Side): Paise {
  if (before.scm === 0 || after.scm === 0) return 0;
  const effect = after.gas - multiplyRounded(before.gas, scmParts(after.scm), scmParts(before.scm));
  // Both gas lines were rounded to the paisa, and scaling one of them scales its rounding too.
  return Math.abs(effect) <= 1 + after.scm / before.scm / 2 ? 0 : effect;
}

export interface Change {
  before: Side;
  after: Side;
  /** Always exactly `use + price + other`. */
  difference: Paise;
  /** The gas used more or less, at the earlier price, with its tax. */
  use: Paise;
  /** The change in the price of gas, on all the later gas, with its tax. */
  price: Paise;
  /** What neither explains: fixed charges, a late fee, a rebate, a new rate of tax. */
  other: Paise;
}

export function explainChange(
  earlier: readonly ChartedBill[],
  later: readonly ChartedBill[],
): Change {
  const [before, after] = [sideOf(earlier), sideOf(later)];
  const difference = after.amount - before.amount;
  const withTax = (paise: Paise) =>
    Math.round(paise * (1 + Math.max(0, before.taxRate, after.taxRate)));

  const ofPrice = priceEffect(before, after);
  const price = withTax(ofPrice);
  const use = before.scm === after.scm ? 0 : withTax(after.gas - before.gas - ofPrice);
  const other = difference - use - price;
  const change = { before, after, difference, use, price, other };

  // Rounding is no reason of its own, and must not turn a ₹100 late fee into ₹100.01.
  const beyondLines = other - (after.otherLines - before.otherLines);
  const ofTax = Math.abs(beyondLines) <= TAX_ROUNDING ? beyondLines : 0;
  const stray = Math.abs(other) < ROUND_OFF ? other : ofTax;
  if (Math.abs(price) >= ROUND_OFF)
    return { ...change, price: price + stray, other: other - stray };
  if (Math.abs(use) >= ROUND_OFF) return { ...change, use: use + stray, other: other - stray };
  return change;
}

/** A bill against the one before it. Corrections, which share a bill's days, are passed over. */
export function explainBill(billId: string, history: readonly BilledPeriod[]): Change | null {
  const all = history.flatMap(({ bills }) => bills);
  const isCorrection = ({ scm, periodFrom, periodTo }: ChartedBill) =>
    scm === 0 &&
    all.some((bill) => bill.scm > 0 && bill.periodFrom <= periodFrom && periodTo <= bill.periodTo);
  const bills = all.filter((bill) => bill.amount >= 0 && !isCorrection(bill));
  const index = bills.findIndex(({ id }) => id === billId);
  const [before, after] = [bills[index - 1], bills[index]];
  return before && after ? explainChange([before], [after]) : null;
}
