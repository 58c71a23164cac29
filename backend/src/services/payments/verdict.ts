import { DAY, MINUTE } from '@neeljyot/domain/dates';
import { formatMoney, plainRupees } from '@neeljyot/domain/money';

import type { ProviderPayment } from '../../ports/payment-gateway';
import type { Attempt } from './attempts';

// What the provider's answer means for a payment. Nothing here reads or writes.

export const PAGE_LIFE = 15 * MINUTE;
/** After this a payer who walked away no longer locks the bill. */
const LONGEST_WAIT_ON_PAYER = 30 * MINUTE;
export const LONGEST_WAIT_ON_BANK = DAY;

/** `unheard_of`: the provider has no such payment. `no_answer`: it failed or was too slow. */
export type Answer = ProviderPayment | { state: 'unheard_of' } | { state: 'no_answer' };

export type Verdict = Pick<Attempt, 'status' | 'failure'>;

const SUCCESS: Verdict = { status: 'success', failure: null };
const PENDING: Verdict = { status: 'pending', failure: null };
const failed = (failure: Attempt['failure']): Verdict => ({ status: 'failed', failure });

const ageOf = ({ createdAt }: Attempt, now: Date) => now.getTime() - createdAt.getTime();

export const isLate = (attempt: Attempt, now: Date) => ageOf(attempt, now) >= LONGEST_WAIT_ON_BANK;

const isAsOrdered = (attempt: Attempt, { amount, currency }: ProviderPayment) =>
  amount === attempt.amount && currency === 'INR';

/** The provider once told us of this payment, and now denies knowing it. */
const isLost = (attempt: Attempt, answer: Answer) =>
  answer.state === 'unheard_of' && attempt.status === 'pending';

/** Where an unsettled payment stands now. That is where it stood, unless the answer says more. */
export function judge(attempt: Attempt, answer: Answer, now: Date): Verdict {
  if (answer.state === 'succeeded' && isAsOrdered(attempt, answer)) return SUCCESS;
  if (attempt.releasedAt !== null || isLost(attempt, answer)) return attempt;

  const age = ageOf(attempt, now);
  const waitingOnPayer = age < LONGEST_WAIT_ON_PAYER ? PENDING : failed('unconfirmed');
  switch (answer.state) {
    case 'no_answer':
      return attempt;
    case 'unheard_of':
    case 'untouched':
      if (attempt.status === 'pending') return waitingOnPayer;
      return age < PAGE_LIFE ? attempt : failed(attempt.failure ?? 'expired');
    case 'awaiting_payer':
      return waitingOnPayer;
    case 'failed':
      return attempt.failure === 'expired' ? attempt : failed('declined');
    // Money may have left the payer, so they must not be invited to pay again.
    case 'processing':
    case 'succeeded':
    case 'unrecognised':
      return PENDING;
  }
}

/** What the office should look into, if anything. */
export function doubtAbout(attempt: Attempt, answer: Answer, now: Date) {
  if ('amount' in answer && !isAsOrdered(attempt, answer)) {
    const reported = `${answer.currency} ${plainRupees(answer.amount)}, ${answer.providerStatus}`;
    const detail = `We asked for ${formatMoney(attempt.amount)}. The provider reports ${reported}.`;
    return { kind: 'wrong_amount', detail };
  }
  if (answer.state === 'unrecognised') {
    return { kind: 'unknown_status', detail: `The provider reports ${answer.providerStatus}.` };
  }
  if (isLost(attempt, answer)) {
    return { kind: 'unknown_status', detail: 'The provider no longer knows this payment.' };
  }
  if (isLate(attempt, now) && judge(attempt, answer, now).status === 'pending') {
    const detail = `${formatMoney(attempt.amount)} has been pending for more than a day.`;
    return { kind: 'long_pending', detail };
  }
  return null;
}
