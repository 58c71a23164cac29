import { allocate, type OpenBill } from '@neeljyot/domain/allocation';
import type { Paise } from '@neeljyot/domain/money';

import type { Context } from '../../context';
import { batchStatement, statement } from '../../db/statement';
import { OLDEST_BILL_FIRST } from '../accounts/sql';

interface Position {
  credits: { sourceId: string; namedBillId: string | null; amount: Paise }[];
  openBills: OpenBill[] | null;
}

const selectPositions = batchStatement<[customerNos: string[]], Position>(`
  select
    json_agg(
      json_build_object('sourceId', source_id, 'namedBillId', named_bill_id, 'amount', amount)
      order by received_at, source_id
    ) as credits,
    (
      select json_agg(json_build_object('id', b.id, 'due', b.total - b.paid) order by ${OLDEST_BILL_FIRST})
      from bills b where b.customer_no = c.customer_no and b.voided_at is null and b.paid < b.total
    ) as "openBills"
  from credits c where customer_no = any($1::text[])
  group by customer_no`);

const writeShares = statement<[shares: string]>(`
  with share as (
    select * from json_to_recordset($1) as share ("sourceId" uuid, "billId" uuid, amount bigint)
  ),
  allocated as (
    insert into allocations (source_id, bill_id, amount) select * from share
    on conflict (source_id, bill_id) do update set amount = allocations.amount + excluded.amount
  ),
  received as (select "billId" as id, sum(amount) as amount from share group by 1),
  paid as (
    update bills b set paid = b.paid + received.amount from received where b.id = received.id
  ),
  spent as (select "sourceId" as id, sum(amount) as amount from share group by 1),
  emptied as (
    delete from credits c using spent where c.source_id = spent.id and c.amount = spent.amount
  )
  update credits c set amount = c.amount - spent.amount
  from spent where c.source_id = spent.id and c.amount <> spent.amount`);

function sharesOf({ credits, openBills }: Position) {
  return credits.flatMap(({ sourceId, namedBillId, amount }) =>
    allocate(amount, openBills ?? [], namedBillId).shares.map((share) => {
      share.bill.due -= share.amount;
      return { sourceId, billId: share.bill.id, amount: share.amount };
    }),
  );
}

/** Leaves no account with both unspent credit and an unpaid bill. */
export async function spendCredit(tx: Context, customerNos: string[]): Promise<void> {
  if (customerNos.length === 0) return;
  const shares = (await selectPositions(tx, customerNos)).flatMap(sharesOf);
  if (shares.length > 0) await writeShares(tx, JSON.stringify(shares));
}
