import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { bills } from '../../db/schema/bills';
import { statement } from '../../db/statement';
import { withAccountsLocked } from '../accounts/lock';
import { raiseException } from '../exceptions';
import { postBills, reverseBill } from '../ledger/posting';
import { announceBills } from '../updates/announce-bills';
import type { Summary } from './importer';
import type { Span } from './staging';

export const BILL_OVERLAP = 'bill_overlap';

// One look in the index for each row. As an anti-join it could read every bill for every batch.
const IS_NEW = '(select true from bills where bill_no = s.bill_no) is null';

/** One column as one JSON value: far less garbage than an object for each row. */
function listOf(query: string) {
  const run = statement<unknown[], { list: string[] | null }>(
    `with found (value) as (${query}) select json_agg(value) as list from found`,
  );
  return async (tx: Context, ...values: unknown[]) => (await run(tx, ...values))[0]?.list ?? [];
}

const accountsWithNewBills = listOf(`
  select distinct customer_no from staged s where customer_no between $1 and $2 and ${IS_NEW}`);

interface Overlap {
  line: number;
  billNo: string;
  customerNo: string;
  selfId: string;
  selfNo: string;
  covers: boolean;
}

// A period may start on the day that a self bill ended, if it starts from that bill's reading.
const SHARES_DAYS = `
  s.period_from <= b.period_to and b.period_from <= s.period_to
  and not (s.period_from = b.period_to and s.open_reading = b.close_reading and b.scm > 0)`;

// Whatever their dates say, two bills for one stretch of one dial charge for the same gas.
const SHARES_GAS = `
  greatest(s.open_reading, b.open_reading) < least(s.close_reading, b.close_reading)
  and s.total > 0 and s.period_from - 366 < b.period_to and b.period_from - 366 < s.period_to
  and not exists (
    select from meter_changes m where m.customer_no = b.customer_no and m.changed_on
      between least(s.period_from, b.period_from) and greatest(s.period_to, b.period_to))`;

// A credit note, or a bill that starts further on the dial, leaves the self bill's gas uncharged.
const COVERS = `
  s.period_from <= b.period_from and b.period_to <= s.period_to and s.total >= 0
  and b.open_reading between s.open_reading and greatest(s.close_reading, s.open_reading + s.scm)`;

const overlapsWithSelfBills = statement<unknown[], Overlap>(`
  select s.line, s.bill_no as "billNo", s.customer_no as "customerNo",
    b.id as "selfId", b.bill_no as "selfNo", ${COVERS} as covers
  from staged s join bills b using (customer_no)
  where s.customer_no between $1 and $2 and b.customer_no between $1 and $2
    and b.source = 'self' and b.voided_at is null
    and (${SHARES_DAYS} or ${SHARES_GAS})
    and ${IS_NEW}
  order by s.scm desc`);

const insertBills = listOf(`
  insert into bills (
    bill_no, customer_no, period_from, period_to, issued_on, due_date,
    open_reading, close_reading, scm, lines, total, source, created_at)
  select bill_no, customer_no, period_from, period_to, issued_on, due_date,
    open_reading, close_reading, scm, lines, total, 'system', $4
  from staged s
  where customer_no between $1 and $2 and bill_no <> all ($3)
    and ${IS_NEW}
  returning id`);

const closeOverlaps = statement<unknown[]>(`
  update exceptions set resolved_at = $3
  where kind = '${BILL_OVERLAP}' and resolved_at is null and customer_no between $1 and $2
    and exists (select from bills where bill_no = subject)`);

/** Answers the numbers of the bills that must wait for the office. */
async function holdBack(tx: Context, overlaps: Overlap[], summary: Summary): Promise<string[]> {
  const held = new Map(overlaps.filter(({ covers }) => !covers).map((bill) => [bill.billNo, bill]));
  for (const { line, billNo, customerNo, selfNo } of held.values()) {
    const detail = `bill ${billNo} overlaps self bill ${selfNo} only in part, so it was not booked`;
    await raiseException(tx, { kind: BILL_OVERLAP, subject: billNo, customerNo, detail });
    summary.note(`line ${line}: ${detail}`);
  }
  return [...held.keys()];
}

async function replaceSelfBills(tx: Context, overlaps: Overlap[], summary: Summary) {
  for (const { line, billNo, selfId, selfNo } of overlaps) {
    const [booked] = await tx.db
      .select({ id: bills.id })
      .from(bills)
      .where(eq(bills.billNo, billNo));
    if (!booked) continue;
    await reverseBill(tx, selfId, booked.id);
    summary.note(`line ${line}: bill ${billNo} replaces self bill ${selfNo}`);
  }
}

/** Books one batch of checked bills. Those that are known already are passed over. */
export async function bookBills(ctx: Context, { first, last, size }: Span, summary: Summary) {
  summary.count('added', 0);
  const customerNos = await accountsWithNewBills(ctx, first, last);
  if (customerNos.length === 0) return summary.count('unchanged', size);

  await withAccountsLocked(ctx, customerNos, async (tx) => {
    const now = tx.clock.now();
    const overlaps = await overlapsWithSelfBills(tx, first, last);
    const held = await holdBack(tx, overlaps, summary);
    const added = await insertBills(tx, first, last, held, now);
    await postBills(tx, added);
    await replaceSelfBills(tx, overlaps, summary);
    await closeOverlaps(tx, first, last, now);
    await announceBills(tx, added);

    summary.count('added', added.length);
    summary.count('unchanged', size - added.length - held.length);
    if (held.length > 0) summary.count('on the exception list', held.length);
  });
}
