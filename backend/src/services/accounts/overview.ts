import type { Account } from '@neeljyot/domain/contracts/accounts';

import { gatheredRead } from '../../db/gather';
import { BILL_IS_VISIBLE, LAST_READING, OLDEST_BILL_FIRST } from './sql';

const BILL_AT_A_GLANCE = `json_build_object(
  'id', b.id, 'billNo', b.bill_no, 'periodFrom', b.period_from, 'periodTo', b.period_to,
  'dueDate', b.due_date, 'scm', b.scm, 'total', b.total, 'due', greatest(b.total - b.paid, 0))`;

const LIVE_BILLS = `
  from bills b where b.customer_no = a.customer_no and b.voided_at is null and ${BILL_IS_VISIBLE}`;

/** Everything that Home and the Dashboard's dues need. It runs at every launch, so it is one query. */
export const accountsOf = gatheredRead<[userId: string], Account>(
  ['uuid'],
  `
  select
    a.customer_no as "customerNo", l.role, a.segment, a.name, a.address,
    a.area_code as "areaCode", a.cycle_months as "cycleMonths", a.outstanding,
    ${LAST_READING} as "lastReading",
    unpaid.due_date as "dueDate",
    coalesce(unpaid.bills, '[]') as "unpaidBills",
    (select ${BILL_AT_A_GLANCE} ${LIVE_BILLS} order by b.period_to desc limit 1) as "latestBill",
    (
      select json_build_object('id', p.id, 'amount', p.amount) from payments p
      where p.customer_no = a.customer_no and p.status = 'pending' and p.service_request_id is null
        and p.created_at >= a.records_from
      order by p.created_at desc limit 1
    ) as "pendingPayment"
  from account_links l
  join accounts a using (customer_no)
  cross join lateral (
    select min(b.due_date) as due_date,
      json_agg(${BILL_AT_A_GLANCE} order by ${OLDEST_BILL_FIRST}) as bills
    ${LIVE_BILLS} and b.paid < b.total
  ) unpaid
  where l.user_id = $1
  order by l.created_at, l.customer_no`,
);
