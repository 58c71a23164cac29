import type { IncomingHttpHeaders } from 'node:http';

import { SECOND } from '@neeljyot/domain/dates';

import type { ServerContext } from '../../context';
import { statement } from '../../db/statement';
import { ATTEMPT_COLUMNS, attemptByProviderRef, type Attempt } from './attempts';
import { pursueRefund } from './refunds';
import { settle } from './settle';
import { badSignature, providerUnavailable } from './words';

// The two ways in which we learn of money when the app never comes back.

/** No customer is waiting, so a slow provider gets longer than it does in a request. */
const PATIENCE = 15 * SECOND;

function followUp(ctx: ServerContext, attempt: Attempt): Promise<boolean> {
  return attempt.refund ? pursueRefund(ctx, attempt) : settle(ctx, attempt, PATIENCE);
}

/** A notice is only a signed prompt to ask: nothing else that it says is believed. */
export async function heedNotice(ctx: ServerContext, body: Buffer, headers: IncomingHttpHeaders) {
  const notice = ctx.gateway.verifyWebhook(body, headers);
  if (!notice) throw badSignature();
  const [attempt] = notice.providerRef ? await attemptByProviderRef(ctx, notice.providerRef) : [];
  // An error makes the provider send the notice again.
  if (attempt && !(await followUp(ctx, attempt))) throw providerUnavailable();
}

/**
 * Takes some payments whose turn has come and sets their next turn, so no two sweeps share one.
 * The wait grows with age. A failed payment has its last turn once it is seven days old.
 */
const takeDue = statement<[now: Date], Attempt>(`
  update payments set ask_at = case
    when status = 'failed' and $1 - created_at >= interval '7 days' then null
    else $1 + least(interval '6 hours', greatest(interval '50 seconds',
      ($1 - created_at) / case status when 'failed' then 2 else 10 end))
  end
  where id = any(array(
    select id from payments where ask_at <= $1::timestamptz
    order by ask_at limit 20 for no key update skip locked
  ))
  returning ${ATTEMPT_COLUMNS}`);

/** A sweep starts every minute, and leaves what it has not reached by then to the next. */
const LONGEST_SWEEP = 45 * SECOND;

export async function sweepPayments(ctx: ServerContext): Promise<void> {
  const startedAt = ctx.clock.now();
  const followUpAlone = (attempt: Attempt) =>
    followUp(ctx, attempt).catch((err: unknown) => {
      ctx.log.error({ err, payment: attempt.id }, 'A payment could not be settled');
    });

  while (ctx.clock.now().getTime() - startedAt.getTime() < LONGEST_SWEEP) {
    const due = await takeDue(ctx, startedAt);
    if (due.length === 0) return;
    await Promise.all(due.map(followUpAlone));
  }
}
