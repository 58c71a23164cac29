/** A calendar day in India, as YYYY-MM-DD. Such strings compare in date order. */
export type IsoDate = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// India has no daylight saving, and some phones throw on the zone's name.
const INDIA_OFFSET = 5.5 * HOUR;

/** What a clock in India shows at that instant, as YYYY-MM-DDTHH:mm:ss. */
export function indianWallTime(instant: Date): string {
  return new Date(instant.getTime() + INDIA_OFFSET).toISOString().slice(0, 19);
}

export function indianDate(instant: Date): IsoDate {
  return indianWallTime(instant).slice(0, 10);
}

export function startOfIndianDay(date: IsoDate): Date {
  return new Date(Date.parse(date) - INDIA_OFFSET);
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

/** Negative when `to` is the earlier day. */
export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}
