import { indianDateSql } from '../../db/indian-date';
import { PAGE_LIFE } from './verdict';

// Conditions that several statements share. They expect `payments p` and its account, `accounts a`.

/** The Indian date on which it was paid or, failing that, started. */
export const PAYMENT_DAY = indianDateSql('coalesce(p.paid_at, p.created_at)');

/** Since the last sale. A counter payment from before it may have been imported after it. */
export const PAYMENT_IS_VISIBLE = `
  p.created_at >= a.records_from
  and ${PAYMENT_DAY} >= ${indianDateSql('a.records_from')}`;

/**
 * Its page is unused and still worth using, at the time in the parameter `now`. Once other money
 * has come or is on its way, going back to the page could pay twice.
 */
export const canResumeAt = (now: `$${number}`) => `
  p.status = 'initiated' and ${now} < p.created_at + interval '${PAGE_LIFE} milliseconds'
  and not exists (
    select from service_requests where id = p.service_request_id and status <> 'awaiting_payment'
  )
  and not exists (
    select from payments other
    where other.customer_no = p.customer_no
      and other.service_request_id is not distinct from p.service_request_id
      and (
        other.status = 'pending'
        or other.status = 'success' and greatest(other.paid_at, other.created_at) > p.created_at
      )
  )`;
