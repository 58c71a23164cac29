import { plainRupees, type Paise } from '@neeljyot/domain/money';
import { sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { PaymentRow } from '../../db/schema/payments';
import { streamRows } from '../../db/stream';

type Entry = Pick<
  PaymentRow,
  'reference' | 'providerRef' | 'receiptNo' | 'customerNo' | 'status' | 'channel' | 'refund'
> & { at: Date; amount: Paise; billNo: string | null; request: string | null };

/** The office's register, oldest first: money received or, with `all`, every attempt too. */
export async function* paymentsBetween(
  ctx: Context,
  { start, end, all = false }: { start: Date; end: Date; all?: boolean },
) {
  const entries = streamRows<Entry>(
    ctx,
    sql`
      select coalesce(p.paid_at, p.created_at) as at, p.reference, p.provider_ref as "providerRef",
        p.receipt_no as "receiptNo", p.customer_no as "customerNo", p.amount, p.status, p.channel,
        p.refund, b.bill_no as "billNo", r.reference as request
      from payments p
      left join bills b on b.id = p.bill_id
      left join service_requests r on r.id = p.service_request_id
      where coalesce(p.paid_at, p.created_at) >= ${start} and coalesce(p.paid_at, p.created_at) < ${end}
        and (p.status = 'success' or ${all})
      order by at, p.reference`,
  );
  for await (const entry of entries) yield { ...entry, amount: plainRupees(entry.amount) };
}
