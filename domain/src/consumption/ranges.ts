import { billingPeriodOf, billingPeriodsReached, type Period } from '../billing-period';
import type { BilledPeriod, ChartedBill } from '../contracts/consumption';
import { addDays, daysBetween, type IsoDate } from '../dates';
import { financialYearSpan, type FinancialYear } from '../financial-year';

/** The last twelve months, or a financial year. */
export type ChartRange = 'recent' | FinancialYear;

/** A place on the chart. A period without a bill keeps its place, so that the gap shows. */
export interface Slot extends Period {
  billed?: BilledPeriod;
  /** With no bill of its own: a long bill, charted elsewhere, that took in this period's gas. */
  includedIn?: ChartedBill;
}

const yearBefore = (firstOfMonth: IsoDate): IsoDate =>
  `${Number(firstOfMonth.slice(0, 4)) - 1}${firstOfMonth.slice(4)}`;

function slotFor(period: Period, history: readonly BilledPeriod[]): Slot {
  const billed = history.find(({ periodFrom }) => periodFrom === period.periodFrom);
  if (billed) return { ...period, billed };

  const middle = addDays(period.periodFrom, daysBetween(period.periodFrom, period.periodTo) / 2);
  const includedIn = history
    .flatMap(({ bills }) => bills)
    .find(({ periodFrom, periodTo }) => periodFrom <= middle && middle <= periodTo);
  return { ...period, includedIn };
}

/** The periods that end in the range. The one now running joins them with its first bill. */
export function slotsIn(
  range: ChartRange,
  history: readonly BilledPeriod[],
  { cycleMonths, today }: { cycleMonths: number; today: IsoDate },
): Slot[] {
  const lastEnded = addDays(billingPeriodOf(today, cycleMonths).periodFrom, -1);
  const lastBilled = history.at(-1)?.periodTo ?? lastEnded;
  const end = lastBilled > lastEnded ? lastBilled : lastEnded;
  const { from, to } =
    range === 'recent' ? { from: yearBefore(addDays(end, 1)), to: end } : financialYearSpan(range);

  return billingPeriodsReached({ periodFrom: from, periodTo: end }, cycleMonths)
    .filter(({ periodTo }) => periodTo <= to)
    .map((period) => slotFor(period, history));
}

export const billedIn = (slots: readonly Slot[]) => slots.flatMap(({ billed }) => billed ?? []);

/** What a period is compared with: the last one billed before it, and its like a year earlier. */
export function earlierPeriods({ periodFrom }: Period, history: readonly BilledPeriod[]) {
  return {
    previous: history.filter((each) => each.periodFrom < periodFrom).at(-1),
    lastYear: history.find((each) => each.periodFrom === yearBefore(periodFrom)),
  };
}
