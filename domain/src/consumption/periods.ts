import { billingPeriodOf, daysIn, type Period } from '../billing-period';
import type { BilledPeriod, ChartedBill } from '../contracts/consumption';
import { addDays, daysBetween } from '../dates';
import type { Paise } from '../money';
import { sum } from '../numbers';
import { SCM_DECIMALS } from '../rates';

/** How far a meter reader's visit may stray from the end of a cycle. */
const LEEWAY_DAYS = 7;

const PARTS_OF_AN_SCM = 10 ** SCM_DECIMALS;

/** SCM as a whole number, so that sums and ratios are exact. */
export const scmParts = (scm: number) => Math.round(scm * PARTS_OF_AN_SCM);

export interface Usage {
  scm: number;
  amount: Paise;
}

export function totalUsage(items: readonly Usage[]): Usage {
  return {
    scm: sum(items.map(({ scm }) => scmParts(scm))) / PARTS_OF_AN_SCM,
    amount: sum(items.map(({ amount }) => amount)),
  };
}

/**
 * A bill is never split: it goes to the period in which it ends. One that only runs a few days
 * over, because the meter was read late, stays with the period that has most of its days.
 */
export function periodOfBill(bill: Period, cycleMonths: number): Period {
  const overrun = Math.min(LEEWAY_DAYS, Math.floor((daysIn(bill) - 1) / 2));
  return billingPeriodOf(addDays(bill.periodTo, -overrun), cycleMonths);
}

/** Bills may share days, as a credit note does with the bill that it corrects. */
export function daysCovered(bills: readonly Period[]) {
  const inOrder = [...bills].sort((a, b) => daysBetween(b.periodFrom, a.periodFrom));
  let days = 0;
  let billedTo = '';
  for (const bill of inOrder) {
    if (bill.periodTo <= billedTo) continue;
    days += bill.periodFrom > billedTo ? daysIn(bill) : daysBetween(billedTo, bill.periodTo);
    billedTo = bill.periodTo;
  }
  return { billedFrom: inOrder[0]?.periodFrom ?? '', billedTo, days };
}

function summarise(period: Period, bills: ChartedBill[]): BilledPeriod {
  const { periodFrom, periodTo } = period;
  const { scm, amount } = totalUsage(bills);
  const { billedFrom, billedTo, days } = daysCovered(bills);
  const straddles = billedFrom < periodFrom || billedTo > periodTo;
  const isPartial = days < daysIn(period) - (straddles ? LEEWAY_DAYS : 0);
  return { periodFrom, periodTo, scm, amount, billedFrom, billedTo, days, isPartial, bills };
}

/** The periods that have a bill, oldest first. Every bill is in exactly one of them. */
export function billedPeriods(bills: readonly ChartedBill[], cycleMonths: number): BilledPeriod[] {
  const byStart = new Map<string, { period: Period; bills: ChartedBill[] }>();
  for (const bill of bills) {
    const period = periodOfBill(bill, cycleMonths);
    const group = byStart.get(period.periodFrom) ?? { period, bills: [] };
    group.bills.push(bill);
    byStart.set(period.periodFrom, group);
  }
  return [...byStart.values()]
    .map((group) => summarise(group.period, group.bills))
    .sort((a, b) => daysBetween(b.periodFrom, a.periodFrom));
}
