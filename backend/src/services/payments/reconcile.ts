import { indianDate, type IsoDate } from '@neeljyot/domain/dates';
import { formatMoney } from '@neeljyot/domain/money';
import { sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { PaymentRow } from '../../db/schema/payments';
import { statement } from '../../db/statement';
import { streamRows } from '../../db/stream';
import * as cell from '../tables/cells';
import type { RowOf } from '../tables/row';
import { Table } from '../tables/table';

const COLUMNS = { reference: cell.identifier, amount: cell.money };
/** A line of the gateway's settlement file. A negative amount is a refund. */
type Line = RowOf<typeof COLUMNS>;

type Ours = Pick<PaymentRow, 'reference' | 'amount' | 'status' | 'refund' | 'paidAt'>;

/** The gateway may quote our reference, its own id for the payment, or its id for the refund. */
const selectQuoted = statement<[references: string[]], Ours & { quoted: string }>(`
  select quoted, reference, amount, status, refund, paid_at as "paidAt"
  from unnest($1::text[]) quoted
  cross join lateral (
    select * from payments where provider_ref = regexp_replace(quoted, '^ref_', 'pay_')
    union all
    select * from payments where reference = upper(quoted) and provider_ref is not null
    limit 1
  ) payment`);

const askAgain = statement<[references: string[], now: Date]>(`
  update payments set ask_at = $2 where reference = any($1) and status <> 'success'`);

function differenceOf({ amount }: Line, ours: Ours): string | undefined {
  const theirs = formatMoney(Math.abs(amount));
  if (amount < 0 && !ours.refund) return `the gateway refunded ${theirs}, which we did not ask for`;
  if (Math.abs(amount) !== ours.amount) {
    return `the gateway has ${theirs}, and we have ${formatMoney(ours.amount)}`;
  }
  if (ours.status !== 'success') {
    return `the gateway settled ${theirs}, and ours is ${ours.status}. The server will ask about it again`;
  }
  return undefined;
}

/** Compares a settlement file with our records. It books nothing: only the provider's answer does. */
export class Reconciliation {
  readonly differences: string[] = [];
  agreed = 0;
  /** The days on which the file's payments were booked. */
  readonly days = new Set<IsoDate>();
  /** By our reference, the line that settled or refunded each payment. */
  private readonly settledOn = new Map<string, number>();
  private readonly refundedOn = new Map<string, number>();
  private readonly unbooked: string[] = [];

  constructor(private readonly ctx: Context) {}

  async compareFile(path: string): Promise<void> {
    const table = new Table(path, COLUMNS);
    for await (const lines of table.chunks()) {
      const quoted = lines.map(({ reference }) => reference);
      const ours = new Map((await selectQuoted(this.ctx, quoted)).map((row) => [row.quoted, row]));
      for (const line of lines) {
        const difference = this.compareLine(line, ours.get(line.reference));
        if (difference)
          this.differences.push(`line ${line.line}, ${line.reference}: ${difference}`);
        else this.agreed++;
      }
    }
    table.faults.refuseIfAny();
    await askAgain(this.ctx, this.unbooked, this.ctx.clock.now());
  }

  /** Adds the online payments that we booked in a period and the file does not have. */
  async findUnsettled({ start, end }: { start: Date; end: Date }): Promise<void> {
    const booked = streamRows<Pick<Ours, 'reference' | 'amount'> & { paidAt: Date }>(
      this.ctx,
      sql`
        select reference, amount, paid_at as "paidAt" from payments
        where status = 'success' and provider_ref is not null
          and coalesce(paid_at, created_at) >= ${start} and coalesce(paid_at, created_at) < ${end}
        order by coalesce(paid_at, created_at)`,
    );
    for await (const { reference, amount, paidAt } of booked) {
      if (this.settledOn.has(reference)) continue;
      const booking = `${formatMoney(amount)} on ${indianDate(paidAt)}`;
      this.differences.push(`not in the file, ${reference}: we booked ${booking}`);
    }
  }

  private compareLine(line: Line, ours: Ours | undefined): string | undefined {
    if (!ours)
      return `the gateway has ${formatMoney(line.amount)}, and we have no such online payment`;
    const seenOn = line.amount < 0 ? this.refundedOn : this.settledOn;
    const earlier = seenOn.get(ours.reference);
    if (earlier) return `the same payment is on line ${earlier}`;

    seenOn.set(ours.reference, line.line);
    if (!ours.paidAt) this.unbooked.push(ours.reference);
    else if (line.amount >= 0) this.days.add(indianDate(ours.paidAt));
    return differenceOf(line, ours);
  }
}
