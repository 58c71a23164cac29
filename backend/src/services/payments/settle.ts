import { SECOND } from '@neeljyot/domain/dates';

import type { ServerContext } from '../../context';
import { gathered } from '../../db/gather';
import { isOutage } from '../../db/outage';
import { withAccountsLocked } from '../accounts/lock';
import { raiseException } from '../exceptions';
import { attemptById, openAttempts, type Attempt } from './attempts';
import { recordSetback, recordSuccesses } from './record';
import { doubtAbout, judge, type Answer } from './verdict';

/** With the wait for a new payment page, this fits in the ten seconds that the app allows. */
const PATIENCE = 3 * SECOND;

async function ask(ctx: ServerContext, providerRef: string, patience: number): Promise<Answer> {
  try {
    const answer = await ctx.gateway.retrieve(providerRef, AbortSignal.timeout(patience));
    return answer ?? { state: 'unheard_of' };
  } catch (err) {
    ctx.log.warn({ err }, 'The payment provider did not answer');
    return { state: 'no_answer' };
  }
}

function book(ctx: ServerContext, attempts: readonly Attempt[]): Promise<void> {
  const customerNos = attempts.map(({ customerNo }) => customerNo);
  return withAccountsLocked(ctx, customerNos, (tx) => recordSuccesses(tx, attempts));
}

/** Small, so that a rush is still spread over several connections. */
const LARGEST_GROUP = 5;

const bookInGroup = gathered(
  LARGEST_GROUP,
  async (ctx: ServerContext, attempts: readonly Attempt[]) => {
    await book(ctx, attempts);
    return attempts.map(() => undefined);
  },
);

/**
 * Payments that succeed together share a transaction. If it fails, each is tried alone, so that one
 * bad payment cannot keep out the rest.
 */
const bookSuccess = (ctx: ServerContext, attempt: Attempt) =>
  bookInGroup(ctx, attempt).catch((error: unknown) => {
    if (isOutage(error)) throw error;
    return book(ctx, [attempt]);
  });

/**
 * The one routine that settles a payment, behind polling, webhooks and the sweep. It believes only
 * the provider's own answer, and holds no lock or connection while it waits for it. Any number may
 * run at once for one payment. Returns whether the provider answered.
 */
export async function settle(ctx: ServerContext, attempt: Attempt, patience = PATIENCE) {
  if (attempt.status === 'success') return true;
  const { customerNo, reference: subject } = attempt;
  const answer = await ask(ctx, attempt.providerRef, patience);
  const now = ctx.clock.now();

  const doubt = doubtAbout(attempt, answer, now);
  if (doubt) await raiseException(ctx, { ...doubt, subject, customerNo });

  const verdict = judge(attempt, answer, now);
  if (verdict.status === 'success') {
    await bookSuccess(ctx, attempt);
  } else if (verdict.status !== attempt.status || verdict.failure !== attempt.failure) {
    await withAccountsLocked(ctx, [customerNo], (tx) => recordSetback(tx, attempt, verdict));
  }
  return answer.state !== 'no_answer';
}

/** False when the provider was asked and did not answer. */
export async function refreshPayment(ctx: ServerContext, id: string): Promise<boolean> {
  const [attempt] = await attemptById(ctx, id);
  return !attempt || settle(ctx, attempt);
}

/** Brings an account's open payments up to date. Call it before taking the account's lock. */
export async function refreshOpenPayments(ctx: ServerContext, customerNo: string): Promise<void> {
  const open = await openAttempts(ctx, customerNo);
  await Promise.all(open.map((attempt) => settle(ctx, attempt)));
}
