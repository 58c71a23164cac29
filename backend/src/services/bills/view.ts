import { billStatus } from '@neeljyot/domain/bills';
import { getBillPdf, type Bill, type BillDetail } from '@neeljyot/domain/contracts/bills';
import type { IsoDate } from '@neeljyot/domain/dates';
import { historySpan, type FinancialYear } from '@neeljyot/domain/financial-year';

import { today, type Context, type ServerContext } from '../../context';
import { gatheredRead } from '../../db/gather';
import { BILL_IS_VISIBLE, OLDEST_BILL_FIRST } from '../accounts/sql';
import { PAYMENT_DAY, PAYMENT_IS_VISIBLE } from '../payments/sql';
import { notFound } from '../refusal';
import { lineReader } from './lines';
import { TARIFF_KEY, tariffOf, type TariffKey } from './tariff';

type Serving = Context & Pick<ServerContext, 'publicUrl'>;
type Stored<Shown> = Omit<Shown, 'status' | 'pdfUrl'>;

const BILL = `
  b.id, b.bill_no as "billNo", b.customer_no as "customerNo", b.source,
  b.period_from as "periodFrom", b.period_to as "periodTo", b.issued_on as "issuedOn",
  b.due_date as "dueDate", b.open_reading as "openReading", b.close_reading as "closeReading",
  b.scm, b.lines, b.total, b.paid,
  case when b.voided_at is null then greatest(b.total - b.paid, 0) else 0 end as due`;

async function presenter(ctx: Serving, tariffKey: TariffKey) {
  const linesOf = lineReader(await tariffOf(ctx, tariffKey));
  // Node 20 takes several times as long to add fields to a spread copy.
  return <Row extends Stored<Bill>>(bill: Row) =>
    Object.assign(bill, {
      lines: linesOf(bill),
      status: billStatus(bill),
      pdfUrl: ctx.publicUrl + getBillPdf.path.replace(':id', bill.id),
    });
}

const selectHistory = gatheredRead<
  [customerNo: string, from: IsoDate, to: IsoDate],
  { tariffKey: TariffKey; bills: Stored<Bill>[] | null }
>(
  ['text', 'date', 'date'],
  `
  select ${TARIFF_KEY} as "tariffKey", (
    select json_agg(bill) from (
      select ${BILL} from bills b
      where b.customer_no = a.customer_no and b.voided_at is null and ${BILL_IS_VISIBLE}
        and b.issued_on between $2 and $3
      order by (${OLDEST_BILL_FIRST}) desc
    ) bill
  ) as bills
  from accounts a where a.customer_no = $1`,
);

/** Void bills are left out. A year outside History has nothing in it. */
export async function billHistory(
  ctx: Serving,
  { customerNo, fy }: { customerNo: string; fy?: FinancialYear },
): Promise<Bill[]> {
  const { from, to } = historySpan(today(ctx), fy);
  const [found] = await selectHistory(ctx, customerNo, from, to);
  return found?.bills?.map(await presenter(ctx, found.tariffKey)) ?? [];
}

const selectBill = gatheredRead<
  [id: string, userId: string],
  { tariffKey: TariffKey; bill: Stored<BillDetail> }
>(
  ['uuid', 'uuid'],
  `
  select ${TARIFF_KEY} as "tariffKey", to_json(bill) as bill
  from bills b
  join accounts a using (customer_no)
  join account_links l on l.customer_no = b.customer_no and l.user_id = $2
  cross join lateral (select b.replaced_by, (${OLDEST_BILL_FIRST}) as place) this
  cross join lateral (
    select ${BILL}, b.voided_at is not null as "isVoid",
      (
        select json_build_object('id', b.id, 'billNo', b.bill_no) from bills b
        where b.id = this.replaced_by
      ) as "replacedBy",
      (
        select coalesce(sum(b.total - b.paid), 0) from bills b
        where b.customer_no = a.customer_no and b.voided_at is null and b.paid < b.total
          and (${OLDEST_BILL_FIRST}) < this.place
      ) as "earlierDues",
      coalesce((
        select json_agg(json_build_object(
          'id', p.id, 'paidOn', ${PAYMENT_DAY}, 'channel', p.channel, 'amount', share.amount
        ) order by p.paid_at, p.reference)
        from allocations share join payments p on p.id = share.source_id
        where share.bill_id = b.id and ${PAYMENT_IS_VISIBLE}
      ), '[]') as payments
  ) bill
  where b.id = $1 and ${BILL_IS_VISIBLE}`,
);

/** Its age is no bar: dues and receipts lead to bills that History no longer lists. */
export async function viewBill(ctx: Serving, id: string, userId: string): Promise<BillDetail> {
  const [found] = await selectBill(ctx, id, userId);
  if (!found) throw notFound();
  const present = await presenter(ctx, found.tariffKey);
  return present(found.bill);
}
