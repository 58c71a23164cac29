import { hash, randomBytes } from 'node:crypto';

import type { User } from '@neeljyot/domain/contracts/auth';
import { DAY } from '@neeljyot/domain/dates';
import type { Role } from '@neeljyot/domain/vocabulary';
import { and, eq, ne } from 'drizzle-orm';

import type { Context } from '../../context';
import { gatheredRead } from '../../db/gather';
import { sessions } from '../../db/schema/users';
import { badSession } from './words';

// A household opens the app six times a year, and should not have to sign in each time.
const SESSION_LIFE = 365 * DAY;

const hashToken = (token: string) => hash('sha256', token, 'base64url');

export async function openSession({ db, clock }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(clock.now().getTime() + SESSION_LIFE);
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt });
  return token;
}

export async function closeSession({ db }: Context, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

export async function closeOtherSessions({ db }: Context, userId: string, keptToken: string) {
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, hashToken(keptToken))));
}

const selectCaller = gatheredRead<
  [tokenHash: string, now: Date, customerNo: string | null],
  User & { role: Role | null }
>(
  ['text', 'timestamptz', 'text'],
  `
  select u.id, u.mobile, u.email, u.language, l.role
  from sessions s
  join users u on u.id = s.user_id
  left join account_links l on l.user_id = u.id and l.customer_no = $3
  where s.token_hash = $1 and s.expires_at > $2`,
);

/** The session's user and their role on an account, read afresh in one query. */
export async function identify(ctx: Context, token: string, customerNo: string | null = null) {
  const [caller] = await selectCaller(ctx, hashToken(token), ctx.clock.now(), customerNo);
  if (!caller) throw badSession();
  const { role, ...user } = caller;
  return { user, role };
}
