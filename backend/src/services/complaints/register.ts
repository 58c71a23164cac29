import type { ComplaintStatus } from '@neeljyot/domain/vocabulary';
import { sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { complaints } from '../../db/schema/complaints';
import { streamRows } from '../../db/stream';

type Entry = Omit<typeof complaints.$inferSelect, 'id' | 'byUserId' | 'photoId'> &
  Record<'name' | 'mobile' | 'email' | 'areaCode' | 'address' | 'station' | 'photo', string | null>;

/**
 * The office's work list: gas leaks, then the longest waiting. The contacts are the complainant's
 * own, so a seller's complaint never bears the buyer's name or number.
 */
export const complaintsIn = (ctx: Context, statuses: readonly ComplaintStatus[]) =>
  streamRows<Entry>(
    ctx,
    sql`
      select c.reference, c.status, c.kind, c.category, c.created_at as "createdAt",
        c.customer_no as "customerNo", u.mobile, u.email, a.area_code as "areaCode",
        case when c.created_at >= a.records_from then a.name end as name,
        coalesce(a.address, s.address) as address, c.station_id as "stationId", s.name as station,
        c.about, c.text, c.photo_id as photo
      from complaints c
      left join accounts a using (customer_no)
      left join stations s on s.id = c.station_id
      left join users u on u.id = c.by_user_id
      where c.status in ${statuses}
      order by c.category <> 'gas_leak', c.created_at`,
  );
