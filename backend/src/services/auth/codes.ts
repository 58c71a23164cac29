import { CODE_RULES } from '@neeljyot/domain/contracts/auth';
import { DAY, HOUR, MINUTE, SECOND } from '@neeljyot/domain/dates';
import type { Language } from '@neeljyot/domain/language';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { oneTimeCodes } from '../../db/schema/users';
import { compose, deliver } from '../messages';
import { spendQuota } from '../quota';
import { keyedHash, randomText } from '../secrets';
import { codeJustSent, codeMessage, codeNotSent, spentCode, wrongCode } from './words';
import type { CodePurpose } from './words';

/** What a code proves: that this requester can read messages to this target, for this purpose. */
export interface Challenge {
  purpose: CodePurpose;
  /** Who asks, and about which account. Each requester has one live code for a purpose. */
  requester: string;
  target: string;
}

const SEND_GAP = CODE_RULES.secondsBetweenSends * SECOND;
const SENDS_PER_TARGET = [
  { name: 'codes_hourly', limit: 10, per: HOUR },
  { name: 'codes_daily', limit: 20, per: DAY },
];

const slotOf = (ctx: ServerContext, { purpose, requester }: Challenge) =>
  keyedHash(ctx, purpose, requester);

const hashOf = (ctx: ServerContext, { purpose, requester, target }: Challenge, code: string) =>
  keyedHash(ctx, purpose, requester, target, code);

/** Stores a new code in place of the old one, and returns its message for the caller to deliver. */
export async function issueCode(ctx: ServerContext, challenge: Challenge, language: Language) {
  const slotHash = slotOf(ctx, challenge);
  const sentAt = ctx.clock.now();
  const longEnoughAgo = new Date(sentAt.getTime() - SEND_GAP);

  const [last] = await ctx.db
    .select()
    .from(oneTimeCodes)
    .where(eq(oneTimeCodes.slotHash, slotHash));
  const wait = last ? last.sentAt.getTime() - longEnoughAgo.getTime() : 0;
  if (wait > 0) throw codeJustSent(Math.ceil(wait / SECOND));
  // Before the code is stored: even an unsent code is three more guesses.
  for (const quota of SENDS_PER_TARGET) await spendQuota(ctx, quota, challenge.target);

  const code = randomText('0123456789', CODE_RULES.length);
  const fresh = { codeHash: hashOf(ctx, challenge, code), attempts: 0, sentAt };
  const { rowCount } = await ctx.db
    .insert(oneTimeCodes)
    .values({ slotHash, ...fresh })
    .onConflictDoUpdate({
      target: oneTimeCodes.slotHash,
      set: fresh,
      setWhere: lte(oneTimeCodes.sentAt, longEnoughAgo),
    });
  if (!rowCount) throw codeJustSent(CODE_RULES.secondsBetweenSends);
  return compose({ to: challenge.target, language }, codeMessage(challenge.purpose, code));
}

/** Codes skip the job queue, which would store them as plain text. */
export async function sendCode(ctx: ServerContext, challenge: Challenge, language: Language) {
  const message = await issueCode(ctx, challenge, language);
  try {
    await deliver(ctx, message);
  } catch (err) {
    ctx.log.error({ err }, 'A code was not delivered');
    await ctx.db.delete(oneTimeCodes).where(eq(oneTimeCodes.slotHash, slotOf(ctx, challenge)));
    throw codeNotSent();
  }
}

/** Call it outside a transaction: a rollback would give a wrong guess back. */
export async function redeemCode(ctx: ServerContext, challenge: Challenge, code: string) {
  const inSlot = eq(oneTimeCodes.slotHash, slotOf(ctx, challenge));
  const oldestValid = new Date(ctx.clock.now().getTime() - CODE_RULES.minutesValid * MINUTE);

  const [tried] = await ctx.db
    .update(oneTimeCodes)
    .set({ attempts: sql`${oneTimeCodes.attempts} + 1` })
    .where(
      and(
        inSlot,
        lt(oneTimeCodes.attempts, CODE_RULES.attempts),
        gt(oneTimeCodes.sentAt, oldestValid),
      ),
    )
    .returning();
  if (!tried) throw spentCode();

  const { rowCount } = await ctx.db
    .delete(oneTimeCodes)
    .where(and(inSlot, eq(oneTimeCodes.codeHash, hashOf(ctx, challenge, code))));
  if (!rowCount) throw wrongCode(CODE_RULES.attempts - tried.attempts);
}
