import { SECOND } from '@neeljyot/domain/dates';
import { formatMoney } from '@neeljyot/domain/money';
import { and, eq, isNull, notInArray } from 'drizzle-orm';

import type { Context, ServerContext } from '../../context';
import { payments, type PaymentRow } from '../../db/schema/payments';
import type { RefundStatus } from '../../ports/payment-gateway';
import { withAccountsLocked } from '../accounts/lock';
import { raiseException, resolveException } from '../exceptions';
import { defineJob } from '../queue';
import { addTimelineEntry } from '../tracking/timeline';
import { announce } from '../updates/announce';
import { attemptById, type Attempt } from './attempts';
import { LONGEST_WAIT_ON_BANK } from './verdict';

// Only service fees are refunded. Dues that are paid twice stay on the account as an advance.

const PATIENCE = 15 * SECOND;

export const refundJob = defineJob<{ paymentId: string }>('refund_payment');

async function tellOwner(tx: Context, fee: PaymentRow, status: string) {
  const { serviceRequestId: subjectId, customerNo, amount, createdAt } = fee;
  if (!subjectId) throw new Error('Only a service fee can be refunded');
  await addTimelineEntry(tx, { subjectId, status });
  await announce(tx, [
    { customerNo, audience: 'owner', kind: 'request', subjectId, status, amount, createdAt },
  ]);
}

/** Promises a successful payment back, once. The provider is called after the caller commits. */
export async function startRefund(tx: Context, paymentId: string): Promise<void> {
  const [fee] = await tx.db
    .update(payments)
    .set({ refund: 'pending', refundStartedAt: tx.clock.now(), askAt: tx.clock.now() })
    .where(and(eq(payments.id, paymentId), eq(payments.status, 'success'), isNull(payments.refund)))
    .returning();
  if (!fee) return;
  await tellOwner(tx, fee, 'refund_started');
  await refundJob.enqueue(tx, { paymentId });
}

/** The refund's id follows from the payment's, so however often we ask, the provider makes one. */
async function askForRefund({ gateway, log }: ServerContext, { providerRef, amount }: Attempt) {
  const refundRef = providerRef.replace(/^pay/, 'ref');
  const signal = AbortSignal.timeout(PATIENCE);
  try {
    const known = await gateway.retrieveRefund(refundRef, signal);
    return known ?? (await gateway.refund({ refundRef, providerRef, amount }, signal));
  } catch (err) {
    log.warn({ err }, 'The payment provider did not answer about a refund');
    return null;
  }
}

function tellOffice(ctx: Context, attempt: Attempt, kind: string, trouble: string) {
  const { reference: subject, customerNo, amount } = attempt;
  const detail = `The refund of ${formatMoney(amount)} ${trouble}.`;
  return raiseException(ctx, { kind, subject, customerNo, detail });
}

/** Under the account's lock. A refund that was made stays made. */
export async function endRefund(
  tx: Context,
  attempt: Attempt,
  refund: Exclude<RefundStatus, 'pending'>,
) {
  const [fee] = await tx.db
    .update(payments)
    .set({ refund, askAt: null })
    .where(and(eq(payments.id, attempt.id), notInArray(payments.refund, [refund, 'refunded'])))
    .returning();
  if (!fee) return;
  await tellOwner(tx, fee, refund === 'failed' ? 'refund_failed' : 'refunded');
  await resolveException(tx, { kind: 'long_refund', subject: attempt.reference });
  if (refund === 'failed') await tellOffice(tx, attempt, 'refund_failed', 'failed at the provider');
}

/** Takes a promised refund one step on. Returns whether the provider answered. */
export async function pursueRefund(ctx: ServerContext, attempt: Attempt): Promise<boolean> {
  if (attempt.refund !== 'pending' || !attempt.refundStartedAt) return true;
  const status = await askForRefund(ctx, attempt);
  const waited = ctx.clock.now().getTime() - attempt.refundStartedAt.getTime();

  if (status === 'refunded' || status === 'failed') {
    await withAccountsLocked(ctx, [attempt.customerNo], (tx) => endRefund(tx, attempt, status));
  } else if (waited >= LONGEST_WAIT_ON_BANK) {
    await tellOffice(ctx, attempt, 'long_refund', 'has been pending for more than a day');
  }
  return status !== null;
}

/** The first try, made at once. The sweep keeps at a refund until it ends. */
export async function sendRefund(ctx: ServerContext, { paymentId }: { paymentId: string }) {
  const [attempt] = await attemptById(ctx, paymentId);
  if (attempt) await pursueRefund(ctx, attempt);
}
