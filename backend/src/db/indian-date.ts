/** The SQL twin of the domain's `indianDate`: the day in India on which an instant falls. */
export const indianDateSql = (instant: string) =>
  `(${instant} at time zone interval '+05:30')::date`;
