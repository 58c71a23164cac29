import { financialYearCode } from '@neeljyot/domain/financial-year';

import { today, type Context } from '../../context';
import { statement } from '../../db/statement';
import { postPayments } from '../ledger/posting';
import { queueMessage, type Recipient } from '../messages';
import { acceptFee } from '../requests/fees';
import { announce } from '../updates/announce';
import type { Attempt } from './attempts';
import type { Verdict } from './verdict';
import { receiptMessage } from './words';

// Writes a verdict, under the account's lock. The attempt was read before the provider was asked,
// so each update checks the row again, and all that follows happens only for the one that moved it.

/** The receipt goes to the payer or, for a visitor, to the account's registered mobile. */
const markPaid = statement<
  [id: string, now: Date, yearCode: string],
  Recipient & { receiptNo: string }
>(`
  update payments p
  set status = 'success', failure = null, ask_at = null, paid_at = $2,
    receipt_no = 'R-' || $3 || '-' || to_char(nextval('receipt_serials'), 'FM999990000000')
  where id = $1 and status <> 'success'
  returning receipt_no as "receiptNo", coalesce(language, 'en') as language, coalesce(
    (select coalesce(mobile, email) from users where id = p.by_user_id),
    (select registered_mobile from accounts where customer_no = p.customer_no)
  ) as "to"`);

const move = statement<[id: string, from: string, to: string, failure: string | null]>(`
  update payments set status = $3, failure = $4
  where id = $1 and status = $2 and released_at is null returning 1`);

function tellAccount(tx: Context, attempt: Attempt, status: Verdict['status']) {
  const { id: subjectId, customerNo, amount, createdAt } = attempt;
  const audience = attempt.serviceRequestId ? 'owner' : 'member';
  return announce(tx, [
    { customerNo, audience, kind: 'payment', subjectId, status, amount, createdAt },
  ]);
}

/** Money that arrived is always booked, whatever the payment's status was, and only once. */
export async function recordSuccess(tx: Context, attempt: Attempt): Promise<void> {
  const [paid] = await markPaid(tx, attempt.id, tx.clock.now(), financialYearCode(today(tx)));
  if (!paid) return;

  if (attempt.serviceRequestId) {
    await acceptFee(tx, attempt.serviceRequestId, attempt.id);
  } else {
    await postPayments(tx, [attempt.id]);
    await tellAccount(tx, attempt, 'success');
  }
  await queueMessage(tx, paid, receiptMessage({ ...attempt, receiptNo: paid.receiptNo }));
}

/** Pending or failed. If the payment has moved since it was read, this older news is dropped. */
export async function recordSetback(tx: Context, attempt: Attempt, verdict: Verdict) {
  const moved = await move(tx, attempt.id, attempt.status, verdict.status, verdict.failure);
  // The account's users saw it as pending, so they hear how it ended.
  if (moved.length > 0 && attempt.status === 'pending') await tellAccount(tx, attempt, 'failed');
}
