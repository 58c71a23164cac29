import { indianDate } from '@neeljyot/domain/dates';

import type { Context } from '../../context';
import { indianDateSql } from '../../db/indian-date';
import { batchStatement, statement } from '../../db/statement';
import { spendCredit } from './spending';

// The only writer of balances. Callers hold the lock of every account concerned, and each function
// takes many ids so that one payment and a whole import go the same way.

/** Appends the rows of a `source` query that are new, and moves the balances by them. */
const APPEND = `
  posted as (
    insert into ledger_entries (source_id, kind, customer_no, amount, effective_on, posted_at)
    select id, kind, customer_no, amount, effective_on, $2 from source
    on conflict do nothing
    returning source_id, customer_no, amount
  ),
  balances as (
    update accounts a set outstanding = a.outstanding + moved.amount
    from (select customer_no, sum(amount) as amount from posted group by customer_no) moved
    where a.customer_no = moved.customer_no
  )`;

// `is true` keeps this a hashed look-up. As a join, stale statistics make it compare every pair.
const KEEP_AS_CREDIT = `
  credited as (
    insert into credits (source_id, customer_no, named_bill_id, amount, received_at)
    select id, customer_no, named_bill_id, -amount, received_at from source
    where amount < 0 and (id in (select source_id from posted)) is true
  )`;

interface Touched {
  customerNo: string;
}
/** Those that may now have credit to spend. */
const TOUCHED_ACCOUNTS = `
  select distinct customer_no as "customerNo" from posted
  where amount < 0 or (select true from credits where customer_no = posted.customer_no limit 1)`;

const appendBills = batchStatement<[ids: readonly string[], now: Date], Touched>(`
  with source as (
    select id, 'bill' as kind, customer_no, total as amount, issued_on as effective_on,
      null::uuid as named_bill_id, created_at as received_at
    from bills where id = any($1::uuid[]) and voided_at is null
  ), ${APPEND}, ${KEEP_AS_CREDIT} ${TOUCHED_ACCOUNTS}`);

const appendPayments = batchStatement<[ids: readonly string[], now: Date], Touched>(`
  with source as (
    select id, 'payment' as kind, customer_no, -amount as amount,
      ${indianDateSql('paid_at')} as effective_on,
      (select coalesce(replaced_by, id) from bills where id = bill_id) as named_bill_id,
      paid_at as received_at
    from payments where id = any($1::uuid[]) and status = 'success' and service_request_id is null
  ), ${APPEND}, ${KEEP_AS_CREDIT} ${TOUCHED_ACCOUNTS}`);

const appendReversal = statement<
  [id: string, now: Date, today: string, replacedBy: string | null],
  Touched
>(`
  with source as (
    update bills set voided_at = $2, replaced_by = $4, paid = 0
    where id = $1 and voided_at is null
    returning id, 'reversal' as kind, customer_no, -total as amount, $3::date as effective_on
  ), ${APPEND},
  freed as (delete from allocations where bill_id = $1 returning source_id, amount),
  recredited as (
    insert into credits (source_id, customer_no, named_bill_id, amount, received_at)
    select freed.source_id, source.customer_no, $4, freed.amount, $2 from freed, source
    on conflict (source_id) do update
      set amount = credits.amount + excluded.amount, named_bill_id = excluded.named_bill_id
  ),
  -- A negative bill was a source of credit, which now goes back.
  withdrawn as (delete from allocations where source_id = $1 returning bill_id, amount),
  reopened as (
    update bills b set paid = b.paid - withdrawn.amount from withdrawn where b.id = withdrawn.bill_id
  ),
  cancelled as (delete from credits where source_id = $1)
  ${TOUCHED_ACCOUNTS}`);

const customerNos = (accounts: Touched[]) => accounts.map(({ customerNo }) => customerNo);

/** Charges stored bills to their accounts, and pays them from any credit. Repeats change nothing. */
export async function postBills(tx: Context, billIds: readonly string[]): Promise<void> {
  await spendCredit(tx, customerNos(await appendBills(tx, billIds, tx.clock.now())));
}

/** Books stored, successful payments. Service fees stand outside the ledger and are passed over. */
export async function postPayments(tx: Context, paymentIds: readonly string[]): Promise<void> {
  await spendCredit(tx, customerNos(await appendPayments(tx, paymentIds, tx.clock.now())));
}

/**
 * Voids a bill by posting its opposite. What was paid on it goes to its replacement, which must
 * be posted first, then to the oldest unpaid bills.
 */
export async function reverseBill(tx: Context, billId: string, replacedBy: string | null = null) {
  const now = tx.clock.now();
  const touched = await appendReversal(tx, billId, now, indianDate(now), replacedBy);
  await spendCredit(tx, customerNos(touched));
}
