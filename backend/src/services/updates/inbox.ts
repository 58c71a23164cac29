import { MOST_UPDATES, type Update } from '@neeljyot/domain/contracts/updates';
import { DAY } from '@neeljyot/domain/dates';
import { and, eq, inArray, isNull, lt } from 'drizzle-orm';

import type { Context } from '../../context';
import { gatheredRead } from '../../db/gather';
import { updates } from '../../db/schema/tracking';

const KEPT_FOR = 180 * DAY;

/** News of an account lasts only as long as the link through which it came. */
const USERS_OWN = `
  from updates u where u.user_id = $1 and (u.customer_no is null or exists (
    select from account_links l
    where l.user_id = $1 and l.customer_no = u.customer_no and l.created_at <= u.created_at
  ))`;

// A "since this id" cursor would pass over an update whose transaction commits after a later one's.
const selectUnread = gatheredRead<[userId: string], { id: number }>(
  ['uuid'],
  `select id ${USERS_OWN} and read_at is null order by id desc limit ${MOST_UPDATES}`,
);

export const unreadUpdateIds = async (ctx: Context, userId: string) =>
  (await selectUnread(ctx, userId)).map(({ id }) => id);

/** Where there are too many to send, those that were read give way first. */
export const updatesOf = gatheredRead<[userId: string], Update>(
  ['uuid'],
  `
  select id, kind, subject_id as "subjectId", customer_no as "customerNo", status, reference,
    amount, date, to_json(created_at) as "createdAt", read_at is not null as "isRead",
    (select type from service_requests where kind = 'request' and id = subject_id)
  from (select * ${USERS_OWN} order by read_at is not null, id desc limit ${MOST_UPDATES}) kept
  order by id desc`,
);

export async function markRead({ db, clock }: Context, userId: string, ids: number[]) {
  await db
    .update(updates)
    .set({ readAt: clock.now() })
    .where(and(eq(updates.userId, userId), inArray(updates.id, ids), isNull(updates.readAt)));
}

export async function dropOldUpdates({ db, clock }: Context): Promise<void> {
  await db.delete(updates).where(lt(updates.createdAt, new Date(clock.now().getTime() - KEPT_FOR)));
}
