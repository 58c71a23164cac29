// Conditions that several statements share. They expect `accounts a` and, for bills, `bills b`.

/** A bill that the account's present users may see: made since the last sale, for days since it. */
export const BILL_IS_VISIBLE = `
  b.created_at >= a.records_from
  and b.period_to >= (a.records_from at time zone interval '+05:30')::date`;

/** Follows the latest live bill or meter change. It is never stored, so it cannot go stale. */
export const LAST_READING = `
  coalesce((
    select reading from (
      select close_reading, period_to, created_at from bills
      where customer_no = a.customer_no and voided_at is null
      union all
      select new_meter_start, changed_on, created_at from meter_changes
      where customer_no = a.customer_no
    ) event (reading, day, created_at)
    order by day desc, created_at desc limit 1
  ), a.seed_reading)`;

export const OLDEST_BILL_FIRST = 'b.issued_on, b.period_to, b.bill_no';
