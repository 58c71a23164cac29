import { financialYearCode } from '@neeljyot/domain/financial-year';

import { today, type Context } from '../../context';
import { batchStatement, statement } from '../../db/statement';
import { resolveException } from '../exceptions';
import { postPayments } from '../ledger/posting';
import { compose, deliveryJob, type Recipient } from '../messages';
import { acceptFee } from '../requests/fees';
import { announce } from '../updates/announce';
import type { Attempt } from './attempts';
import { isLate, type Verdict } from './verdict';
import { receiptMessage } from './words';

// Writes verdicts, under the accounts' locks. An attempt was read before the provider was asked,
// so each update checks the row again, and all that follows happens only for the one that moved it.

type Subject = Pick<Attempt, 'id' | 'customerNo' | 'serviceRequestId' | 'amount' | 'createdAt'>;

/** The receipt goes to the payer or, for a visitor, to the account's registered mobile. */
const markPaid = batchStatement<
  [ids: string[], now: Date, yearCode: string],
  Subject & Recipient & { receiptNo: string }
>(`
  update payments p
  set status = 'success', failure = null, ask_at = null, paid_at = $2,
    receipt_no = 'R-' || $3 || '-' || to_char(nextval('receipt_serials'), 'FM999990000000')
  where id = any($1::uuid[]) and status <> 'success'
  returning id, customer_no as "customerNo", service_request_id as "serviceRequestId", amount,
    created_at as "createdAt", receipt_no as "receiptNo", coalesce(language, 'en') as language,
    coalesce(
      (select coalesce(mobile, email) from users where id = p.by_user_id),
      (select registered_mobile from accounts where customer_no = p.customer_no)
    ) as "to"`);

const move = statement<[id: string, from: string, to: string, failure: string | null]>(`
  update payments set status = $3, failure = $4
  where id = $1 and status = $2 and released_at is null returning 1`);

function newsOf(payment: Subject, status: Verdict['status']) {
  const { id: subjectId, customerNo, amount, createdAt } = payment;
  const audience = payment.serviceRequestId ? 'owner' : 'member';
  return { customerNo, audience, kind: 'payment', subjectId, status, amount, createdAt } as const;
}

async function endLongWait(tx: Context, attempt: Attempt) {
  if (attempt.status !== 'pending' || !isLate(attempt, tx.clock.now())) return;
  await resolveException(tx, { kind: 'long_pending', subject: attempt.reference });
}

/** Money that arrived is always booked, whatever the payment's status was, and only once. */
export async function recordSuccesses(tx: Context, attempts: readonly Attempt[]): Promise<void> {
  const ids = attempts.map(({ id }) => id);
  const paid = await markPaid(tx, ids, tx.clock.now(), financialYearCode(today(tx)));
  for (const attempt of attempts) await endLongWait(tx, attempt);
  if (paid.length === 0) return;

  for (const { id, serviceRequestId } of paid) {
    if (serviceRequestId) await acceptFee(tx, serviceRequestId, id);
  }
  const dues = paid.filter(({ serviceRequestId }) => !serviceRequestId);
  const duesIds = dues.map(({ id }) => id);
  const news = dues.map((payment) => newsOf(payment, 'success'));
  const receipts = paid.map((payment) => compose(payment, receiptMessage(payment)));
  await postPayments(tx, duesIds);
  await announce(tx, news);
  await deliveryJob.enqueue(tx, ...receipts);
}

/** Pending or failed. If the payment has moved since it was read, this older news is dropped. */
export async function recordSetback(tx: Context, attempt: Attempt, verdict: Verdict) {
  const moved = await move(tx, attempt.id, attempt.status, verdict.status, verdict.failure);
  await endLongWait(tx, attempt);
  // The account's users saw it as pending, so they hear how it ended.
  if (moved.length > 0 && attempt.status === 'pending') {
    await announce(tx, [newsOf(attempt, 'failed')]);
  }
}
