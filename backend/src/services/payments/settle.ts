import { SECOND } from '@neeljyot/domain/dates';

import type { ServerContext } from '../../context';
import { withAccountsLocked } from '../accounts/lock';
import { raiseException, resolveException } from '../exceptions';
import { attemptById, openAttempts, type Attempt } from './attempts';
import { recordSetback, recordSuccess } from './record';
import { doubtAbout, isLate, judge, type Answer } from './verdict';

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
  if (verdict.status !== attempt.status || verdict.failure !== attempt.failure) {
    await withAccountsLocked(ctx, [customerNo], async (tx) => {
      if (verdict.status === 'success') await recordSuccess(tx, attempt);
      else await recordSetback(tx, attempt, verdict);
      if (attempt.status === 'pending' && isLate(attempt, now)) {
        await resolveException(tx, { kind: 'long_pending', subject });
      }
    });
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
