import { billStatus } from '@neeljyot/domain/bills';

import type { Context } from '../../context';
import type { BillRow } from '../../db/schema/bills';
import { statement } from '../../db/statement';
import { BILL_IS_VISIBLE } from '../accounts/sql';
import { announce } from './announce';

const billsWithReaders = statement<
  [ids: string[]],
  Pick<BillRow, 'id' | 'customerNo' | 'total' | 'paid' | 'voidedAt'>
>(`
  select b.id, customer_no as "customerNo", b.total, b.paid, b.voided_at as "voidedAt"
  from bills b join accounts a using (customer_no)
  where b.id = any($1) and ${BILL_IS_VISIBLE}
    and exists (select from account_links l where l.customer_no = b.customer_no)
  order by b.issued_on`);

/** Tells accounts' users of bills, once they are posted or voided. */
export async function announceBills(tx: Context, ids: string[]) {
  const news = await billsWithReaders(tx, ids);
  await announce(
    tx,
    news.map((bill) => ({
      customerNo: bill.customerNo,
      audience: 'member',
      kind: 'bill',
      subjectId: bill.id,
      status: bill.voidedAt ? 'void' : billStatus(bill),
      amount: bill.total,
    })),
  );
}
