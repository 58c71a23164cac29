import type { Complaint } from '@neeljyot/domain/contracts/complaints';
import type { Role } from '@neeljyot/domain/vocabulary';

import type { Context } from '../../context';
import { gatheredRead } from '../../db/gather';
import { checkRole } from '../accounts/access';
import { historySql } from '../tracking/timeline';

/** The reader is `$1`. A photo is served only to its sender, so nobody else is told of it. */
const complaintsWhere = (condition: string) => `
  select c.id, c.reference, c.kind, c.customer_no as "customerNo", c.station_id as "stationId",
    s.name as "stationName", c.category, c.text, c.about, c.status,
    case when c.by_user_id = $1 then c.photo_id end as "photoId",
    case when c.by_user_id = $1 then '/photos/' || c.photo_id end as "photoUri",
    to_json(c.created_at) as "createdAt", ${historySql('c.id')} as history
  from complaints c left join stations s on s.id = c.station_id
  where ${condition} order by c.created_at desc`;

const selectOfDriver = gatheredRead<[userId: string], Complaint>(
  ['uuid'],
  complaintsWhere(`c.by_user_id = $1 and c.kind = 'cng'`),
);

const SINCE_LAST_SALE = 'c.customer_no = a.customer_no and c.created_at >= a.records_from';

const selectOfAccount = gatheredRead<
  [userId: string, customerNo: string],
  { role: Role; complaints: Complaint[] | null }
>(
  ['uuid', 'text'],
  `
  select l.role, (select json_agg(c) from (${complaintsWhere(SINCE_LAST_SALE)}) c) as complaints
  from account_links l join accounts a using (customer_no)
  where l.user_id = $1 and l.customer_no = $2`,
);

/** An account's complaints, for its owner only. Without an account, the user's own about CNG. */
export async function complaintsOf(ctx: Context, userId: string, customerNo?: string | null) {
  if (!customerNo) return selectOfDriver(ctx, userId);
  const [link] = await selectOfAccount(ctx, userId, customerNo);
  checkRole(link?.role ?? null, 'owner');
  return link?.complaints ?? [];
}
