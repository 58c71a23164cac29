import { sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { streamRows } from '../../db/stream';

export const readingsBetween = (ctx: Context, { start, end }: { start: Date; end: Date }) =>
  streamRows(
    ctx,
    sql`
      select r.submitted_at as at, r.customer_no as "customerNo", b.bill_no as "billNo",
        b.period_from as "periodFrom", b.period_to as "periodTo",
        b.open_reading as "openReading", r.value as reading, trim_scale(b.scm)::text as scm,
        round(b.total / 100.0, 2)::text as total,
        case when b.voided_at is null then 'live' when newer.id is null then 'void' else 'replaced' end
          as status,
        newer.bill_no as "replacedBy", r.photo_id as photo
      from meter_readings r
      join bills b on b.id = r.bill_id
      left join bills newer on newer.id = b.replaced_by
      where r.submitted_at >= ${start} and r.submitted_at < ${end}
      order by r.submitted_at`,
  );
