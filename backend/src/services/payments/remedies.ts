import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { payments } from '../../db/schema/payments';
import { officeRefusal } from '../office-refusal';
import { attemptByReference } from './attempts';
import { recordSetback } from './record';
import { endRefund } from './refunds';

// What the office can do about a payment on its exception list, under the account's lock.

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
  if (!attempt?.refund || attempt.refund === 'refunded') {
    throw officeRefusal(`${reference} is not waiting for a refund.`);
  }
  await endRefund(tx, attempt, 'refunded');
}
