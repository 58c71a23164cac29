import type { Payment } from '@neeljyot/domain/contracts/payments';

import type { Look } from '@/constants/looks';

type NextStep = 'resume' | 'check' | 'receipt' | 'retry' | 'nothing';

/** Everything that can have become of a payment, and what the payer is offered next. */
export const OUTCOMES = {
  paying: { icon: 'card-outline', tone: 'blue', next: 'resume' },
  closed: { icon: 'pause', tone: 'grey', next: 'resume' },
  overtaken: { icon: 'people-outline', tone: 'grey', next: 'nothing' },
  pending: { icon: 'time-outline', tone: 'orange', next: 'check' },
  unknown: { icon: 'cloud-offline-outline', tone: 'orange', next: 'check' },
  success: { icon: 'checkmark', tone: 'green', next: 'receipt' },
  declined: { icon: 'close', tone: 'red', next: 'retry' },
  expired: { icon: 'hourglass-outline', tone: 'grey', next: 'retry' },
  unconfirmed: { icon: 'help', tone: 'red', next: 'retry' },
  refund_pending: { icon: 'arrow-undo-outline', tone: 'blue', next: 'receipt' },
  refund_refunded: { icon: 'arrow-undo-outline', tone: 'green', next: 'receipt' },
  refund_failed: { icon: 'arrow-undo-outline', tone: 'orange', next: 'receipt' },
} as const satisfies Record<string, Look & { next: NextStep }>;

export type Outcome = keyof typeof OUTCOMES;

/** `isStale` means that the server could not be asked again, so "not paid" may no longer be true. */
export function outcomeOf(
  { status, failure, refund, redirectUrl, providerSilent }: Payment,
  { isPageOpen = false, isStale = false },
): Outcome {
  switch (status) {
    case 'initiated':
      if (isStale || providerSilent) return 'unknown';
      if (isPageOpen) return 'paying';
      return redirectUrl === null ? 'overtaken' : 'closed';
    case 'pending':
      return 'pending';
    case 'success':
      return refund ? `refund_${refund}` : 'success';
    case 'failed':
      return failure ?? 'declined';
  }
}

/** Something went wrong, or nobody yet knows where the money is. */
export const mayNeedHelp = (outcome: Outcome) => ['red', 'orange'].includes(OUTCOMES[outcome].tone);

export const isSettled = ({ status }: Payment) => status === 'success' || status === 'failed';
