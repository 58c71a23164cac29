import type { IsoDate } from '@neeljyot/domain/dates';
import type { Paise } from '@neeljyot/domain/money';

import type { Context } from '../../context';
import { updates } from '../../db/schema/tracking';
import { statement } from '../../db/statement';
import type { Standing } from '../accounts/access';

interface News {
  kind: (typeof updates.$inferInsert)['kind'];
  subjectId: string;
  status: string;
  reference?: string;
  amount?: Paise;
  /** The day of a visit. */
  date?: IsoDate | null;
}

interface Announcement extends News {
  customerNo: string;
  /** Who among the account's users is told. */
  audience: Standing;
  /** When the subject was made. News of one from before the last sale is kept from new owners. */
  createdAt?: Date;
}

const insertUpdates = statement<[announcements: string, now: Date]>(`
  insert into updates
    (user_id, customer_no, kind, subject_id, status, reference, amount, date, created_at)
  select l.user_id, l.customer_no, kind, "subjectId", status, reference, amount, date, $2
  from json_to_recordset($1)
    as news ("customerNo" text, audience text, kind text, "subjectId" uuid, status text,
      reference text, amount bigint, date date, "createdAt" timestamptz)
  join account_links l on l.customer_no = "customerNo" and (audience = 'member' or l.role = 'owner')
  where "createdAt" is null
    or "createdAt" >= (select records_from from accounts where customer_no = l.customer_no)`);

/** Tells accounts' users of changes. Call it in the transaction that makes them. */
export async function announce(tx: Context, announcements: readonly Announcement[]) {
  await insertUpdates(tx, JSON.stringify(announcements), tx.clock.now());
}

/** The same for what belongs to a person and to no account, such as a driver's complaint. */
export async function announceToUser({ db, clock }: Context, userId: string, news: News) {
  await db.insert(updates).values({ ...news, userId, createdAt: clock.now() });
}
