import { addDays, daysBetween, type IsoDate } from './dates';

/** A run of days, with both ends included. */
export interface Period {
  periodFrom: IsoDate;
  periodTo: IsoDate;
}

export function daysIn({ periodFrom, periodTo }: Period): number {
  return daysBetween(periodFrom, periodTo) + 1;
}

const dayOf = (year: number, monthIndex: number, day: number): IsoDate =>
  new Date(Date.UTC(year, monthIndex, day)).toISOString().slice(0, 10);

/**
 * The billing period that a day falls in: a fixed calendar cycle, counted from January.
 * With two months to a cycle they are Jan–Feb, Mar–Apr and so on. None runs past December.
 */
export function billingPeriodOf(date: IsoDate, cycleMonths: number): Period {
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7)) - 1;
  const first = month - (month % cycleMonths);
  return {
    periodFrom: dayOf(year, first, 1),
    periodTo: dayOf(year, Math.min(first + cycleMonths, 12), 0),
  };
}

/** Every billing period that has a day in the span, oldest first. */
export function billingPeriodsReached(span: Period, cycleMonths: number): Period[] {
  const reached: Period[] = [];
  for (let day = span.periodFrom; day <= span.periodTo;) {
    const period = billingPeriodOf(day, cycleMonths);
    reached.push(period);
    day = addDays(period.periodTo, 1);
  }
  return reached;
}
