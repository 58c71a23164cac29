import type { IsoDate } from '@neeljyot/domain/dates';

/** The first day of the month that lies so many months from the date's own. */
export function monthStart(date: IsoDate, monthsOn = 0): IsoDate {
  const day = new Date(date);
  return new Date(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + monthsOn))
    .toISOString()
    .slice(0, 10);
}

/** January is 0. */
export const monthOf = (date: IsoDate) => new Date(date).getUTCMonth();
