import { daysIn } from '../billing-period';
import type { BilledPeriod } from '../contracts/consumption';
import { sum } from '../numbers';
import { totalUsage, type Usage } from './periods';

export type ChartUnit = 'scm' | 'rupees';

/** SCM, or paise. So is every figure worked out from it. */
export const valueIn = (unit: ChartUnit, { scm, amount }: Usage) => (unit === 'scm' ? scm : amount);

export const perDay = (unit: ChartUnit, period: BilledPeriod) =>
  valueIn(unit, period) / period.days;

/**
 * What a whole period comes to at the mean daily rate. That is the plain mean of whole periods,
 * and a short or long bill does not pull it about. One period has no average.
 */
export function averageOf(unit: ChartUnit, periods: readonly BilledPeriod[]): number | null {
  if (periods.length < 2) return null;
  const mean = valueIn(unit, totalUsage(periods)) / periods.length;
  return mean * (sum(periods.map(daysIn)) / sum(periods.map(({ days }) => days)));
}

export type Direction = 'more' | 'less' | 'same';

export function directionOf(difference: number): Direction {
  if (difference === 0) return 'same';
  return difference > 0 ? 'more' : 'less';
}

export interface Comparison {
  direction: Direction;
  /** Whole, and without a sign. There is no percentage of nothing, or of a credit. */
  percent: number | null;
  /** The two differ in length, so their daily figures were compared. */
  isPerDay: boolean;
}

export function compare(unit: ChartUnit, before: BilledPeriod, after: BilledPeriod): Comparison {
  const [was, is] = [perDay(unit, before), perDay(unit, after)];
  const percent = was > 0 && is >= 0 ? Math.round((Math.abs(is - was) / was) * 100) : null;
  return {
    direction: percent === 0 ? 'same' : directionOf(is - was),
    percent,
    isPerDay: before.days !== after.days,
  };
}
