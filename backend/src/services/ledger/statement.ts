import { indianDate, type IsoDate } from '@neeljyot/domain/dates';
import { historySpan, type FinancialYear } from '@neeljyot/domain/financial-year';
import type { Paise } from '@neeljyot/domain/money';

import { today, type Context } from '../../context';
import { statement } from '../../db/statement';
import { getAccount } from '../accounts/find';
import { BILL_IS_VISIBLE } from '../accounts/sql';
import { noStatement } from '../documents/words';
import { PAYMENT_IS_VISIBLE } from '../payments/sql';

type Entry = { on: IsoDate; reference: string; amount: Paise } & (
  { kind: 'bill' | 'reversal'; periodFrom: IsoDate; periodTo: IsoDate } | { kind: 'payment' }
);

// An earlier owner's entries are never listed, whatever their date. What they left owing is
// part of the opening balance, so the closing balance is still what the account owes.
const selectEntries = statement<
  [customerNo: string, from: IsoDate, to: IsoDate],
  { opening: Paise | null; entries: Entry[] | null }
>(`
  select
    (sum(e.amount) filter (where not seen or e.effective_on < $2))::bigint as opening,
    json_agg(json_build_object(
      'on', e.effective_on, 'kind', e.kind, 'amount', e.amount,
      'reference', coalesce(b.bill_no, p.receipt_no, p.reference),
      'periodFrom', b.period_from, 'periodTo', b.period_to
    ) order by e.effective_on, e.posted_at, e.kind, b.bill_no, p.reference)
      filter (where seen and e.effective_on between $2 and $3) as entries
  from ledger_entries e
  join accounts a using (customer_no)
  left join bills b on b.id = e.source_id and b.customer_no = $1
  left join payments p on p.id = e.source_id and p.customer_no = $1
  cross join lateral (
    select case when e.kind = 'payment' then ${PAYMENT_IS_VISIBLE} else ${BILL_IS_VISIBLE} end as seen
  ) visibility
  where e.customer_no = $1`);

/** One year of History from the ledger, starting no earlier than the account's last sale. */
export async function yearStatement(ctx: Context, customerNo: string, fy: FinancialYear) {
  const account = await getAccount(ctx, customerNo);
  const day = today(ctx);
  const year = historySpan(day, fy);
  const soldOn = indianDate(account.recordsFrom);
  const from = soldOn > year.from ? soldOn : year.from;
  if (from > year.to) throw noStatement();

  const [found] = await selectEntries(ctx, customerNo, from, year.to);
  const opening = found?.opening ?? 0;
  let closing = opening;
  let to = day < year.to ? day : year.to;
  const entries = (found?.entries ?? []).map((entry) => {
    closing += entry.amount;
    if (entry.on > to) to = entry.on;
    return { ...entry, balance: closing };
  });
  return { account, fy, from, to, opening, entries, closing };
}

export type YearStatement = Awaited<ReturnType<typeof yearStatement>>;
