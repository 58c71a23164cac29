import type { User } from '@neeljyot/domain/contracts/auth';
import type { ContactChange } from '@neeljyot/domain/contracts/people';
import { DAY } from '@neeljyot/domain/dates';
import type { Language } from '@neeljyot/domain/language';
import { DrizzleQueryError, eq } from 'drizzle-orm';
import pg from 'pg';

import type { Context, ServerContext } from '../../context';
import { users } from '../../db/schema/users';
import { checkRole } from '../accounts/access';
import { redeemCode, sendCode, type Challenge } from '../auth/codes';
import { withUserLocked } from '../auth/lock';
import { closeOtherSessions } from '../auth/sessions';
import { contactKind } from '../auth/users';
import { queueMessage } from '../messages';
import { spendQuota } from '../quota';
import { contactsOf, replaceContact } from './account-contacts';
import { asOwner, roleOf } from './members';
import { contactTaken, sameContact, signInChanged } from './words';

// The limit for each target would not stop one user from writing to every number in turn.
const CODES_PER_USER = { name: 'contact_codes', limit: 30, per: DAY };
const UNIQUE_VIOLATION = '23505';

interface Caller {
  user: User;
  language: Language;
}

const targetOf = ({ mobile, email }: ContactChange) => mobile ?? email ?? '';

function challengeFor(user: User, change: ContactChange): Challenge {
  const target = targetOf(change);
  const requester = [user.id, change.customerNo, contactKind(target)].join('/');
  return { purpose: 'contact', requester, target };
}

async function checkMayChange(ctx: Context, user: User, { customerNo }: ContactChange) {
  if (customerNo) checkRole(await roleOf(ctx, { userId: user.id, customerNo }), 'owner');
}

/** It answers alike whether or not the contact is another user's. */
export async function startContactChange(
  ctx: ServerContext,
  { user, language }: Caller,
  change: ContactChange,
) {
  await checkMayChange(ctx, user, change);
  const target = targetOf(change);
  const present = change.customerNo ? await contactsOf(ctx, change.customerNo) : user;
  if (present[contactKind(target)] === target) throw sameContact(contactKind(target));
  await spendQuota(ctx, CODES_PER_USER, user.id);
  await sendCode(ctx, challengeFor(user, change), language);
}

const isTaken = (error: unknown) =>
  error instanceof DrizzleQueryError &&
  error.cause instanceof pg.DatabaseError &&
  error.cause.code === UNIQUE_VIOLATION;

async function replaceSignIn(tx: Context, caller: Caller & { token: string }, target: string) {
  const { user, language, token } = caller;
  const kind = contactKind(target);
  try {
    await tx.db
      .update(users)
      .set({ [kind]: target })
      .where(eq(users.id, user.id));
  } catch (error) {
    throw isTaken(error) ? contactTaken(kind) : error;
  }
  const old = user[kind];
  if (!old || old === target) return;
  // Whoever holds the old number may have signed in with it.
  await closeOtherSessions(tx, user.id, token);
  await queueMessage(tx, { to: old, language }, signInChanged);
}

export async function finishContactChange(
  ctx: ServerContext,
  caller: Caller & { token: string },
  { code, alsoSignIn, ...change }: ContactChange & { code: string; alsoSignIn?: boolean },
) {
  await checkMayChange(ctx, caller.user, change);
  await redeemCode(ctx, challengeFor(caller.user, change), code);

  const { customerNo } = change;
  const newValue = targetOf(change);
  await withUserLocked(ctx, caller.user.id, async (tx, user) => {
    if (customerNo) {
      const made = { customerNo, kind: contactKind(newValue), newValue, reason: 'owner' } as const;
      await asOwner(tx, { userId: user.id, customerNo }, (locked) =>
        replaceContact(locked, made, caller.language),
      );
    }
    if (!customerNo || alsoSignIn) await replaceSignIn(tx, { ...caller, user }, newValue);
  });
}
