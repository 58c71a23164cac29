import { toLatinDigits } from '@neeljyot/domain/numbers';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { officeActions } from '../db/schema/audit';
import { streamRows } from '../db/stream';

type Action = typeof officeActions.$inferSelect;

const EMAIL = /(?<!\S)\S+@\S+/g;
const MOBILE = /(?<!\d)(?:(?:\+|00)?91[\s().-]*)?0?[6-9](?:[\s().\u200B-\u2015-]*\d){9}(?!\d)/g;

export const withoutContacts = (text: string) =>
  toLatinDigits(text).replace(EMAIL, '[e-mail]').replace(MOBILE, '[mobile]');

/** Written before the action runs, so that one which never ends still leaves a trace. */
export async function recordStart({ db, clock }: Context, operator: string, action: string) {
  const [started] = await db
    .insert(officeActions)
    .values({ at: clock.now(), operator, action, outcome: 'started' })
    .returning();
  return started?.id;
}

export async function recordEnd(
  { db }: Context,
  id: number,
  end: Pick<Action, 'outcome' | 'detail'>,
) {
  const detail = end.detail && withoutContacts(end.detail);
  await db
    .update(officeActions)
    .set({ outcome: end.outcome, detail })
    .where(eq(officeActions.id, id));
}

export const actionsBetween = (ctx: Context, { start, end }: { start: Date; end: Date }) =>
  streamRows<Action>(
    ctx,
    sql`select * from office_actions where at >= ${start} and at < ${end} order by id desc`,
  );
