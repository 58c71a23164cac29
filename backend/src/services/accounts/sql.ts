import { indianDateSql } from '../../db/indian-date';

// Conditions that several statements share. They expect `accounts a` and, for bills, `bills b`.

/** A bill that the account's present users may see: made since the last sale, for days since it. */
export const BILL_IS_VISIBLE = `
  b.created_at >= a.records_from
  and b.period_to >= ${indianDateSql('a.records_from')}`;

/** A fee or a credit note must fill in the readings too, with zeros or with any one figure. */
const READ_THE_METER = `
  (open_reading <> close_reading or source = 'self' or close_reading > 0 and total >= 0)`;

/** The reading up to which gas has been charged. A credit note corrects the bill of its own days. */
export const BILLED_READING = `
  coalesce((
    select close_reading from bills
    where customer_no = a.customer_no and voided_at is null and ${READ_THE_METER}
    order by period_to desc, open_reading = close_reading, created_at desc, total limit 1
  ), a.seed_reading)`;

/**
 * The meter changes that no live bill has passed. The old meter's final bill comes before
 * its change, even when it is imported later.
 */
export const UNBILLED_METER_CHANGES = `
  from meter_changes m
  where m.customer_no = a.customer_no and not exists (
    select from bills
    where customer_no = a.customer_no and voided_at is null and ${READ_THE_METER}
      and (period_to, created_at) > (m.changed_on, m.created_at)
      and (source, period_to, close_reading) <> ('system', m.changed_on, m.old_meter_final))`;

/** Follows the latest live bill or meter change. It is never stored, so it cannot go stale. */
export const LAST_READING = `
  coalesce(
    (select new_meter_start ${UNBILLED_METER_CHANGES} order by changed_on desc limit 1),
    ${BILLED_READING})`;

export const OLDEST_BILL_FIRST = 'b.issued_on, b.period_to, b.bill_no';
