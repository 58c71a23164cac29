import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { payments } from '../../db/schema/payments';
import { officeRefusal } from '../office-refusal';
import { attemptByReference, type Attempt } from './attempts';
import { recordSetback } from './record';
import { endRefund } from './refunds';

// What the office can do about a payment on its exception list, under the account's lock.

const isRefundOwed = ({ refund }: Attempt) => refund === 'pending' || refund === 'failed';

/** Shows a stuck payment as failed, so its bills can be paid. If it succeeds later, it is booked. */
export async function unblockPayment(tx: Context, reference: string): Promise<void> {
  const [attempt] = await attemptByReference(tx, reference);
  if (attempt?.status !== 'pending') throw officeRefusal(`${reference} is not a pending payment.`);
  await recordSetback(tx, attempt, { status: 'failed', failure: 'unconfirmed' });
  await tx.db
    .update(payments)
    .set({ releasedAt: tx.clock.now() })
    .where(eq(payments.id, attempt.id));
}

/** For a fee that the office gave back by other means, after the provider could not. */
export async function markRefunded(tx: Context, reference: string): Promise<void> {
  const [attempt] = await attemptByReference(tx, reference);
  if (!attempt || !isRefundOwed(attempt)) {
    throw officeRefusal(`${reference} is not waiting for a refund.`);
  }
  await endRefund(tx, attempt, 'refunded');
}

/** A resolved exception never returns, so none may go while a customer is still waiting on it. */
export async function checkNobodyWaits(tx: Context, reference: string): Promise<void> {
  const [attempt] = await attemptByReference(tx, reference);
  if (attempt?.status === 'pending') {
    throw officeRefusal(`${reference} is still pending. Wait for it to end, or add --unblock.`);
  }
  if (attempt && isRefundOwed(attempt)) {
    throw officeRefusal(`${reference} is still to be refunded. Once it is, add --refunded.`);
  }
}
