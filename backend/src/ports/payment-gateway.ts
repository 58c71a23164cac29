import type { IncomingHttpHeaders } from 'node:http';

import type { Paise } from '@neeljyot/domain/money';
import type { REFUND_STATUSES } from '@neeljyot/domain/vocabulary';

export interface PaymentOrder {
  /** The id that we give the payment at the provider: exactly 30 characters. */
  providerRef: string;
  amount: Paise;
  description: string;
  /** Where the payment page sends the payer afterwards. */
  returnUrl: string;
  /** How long the payment page may be used, in milliseconds. */
  life: number;
}

export interface RefundOrder {
  /** The id that we give the refund at the provider: exactly 30 characters. */
  refundRef: string;
  providerRef: string;
  amount: Paise;
}

export interface ProviderPayment {
  state: 'untouched' | 'awaiting_payer' | 'processing' | 'succeeded' | 'failed' | 'unrecognised';
  /** The provider's own word for the state, for the office to quote. */
  providerStatus: string;
  amount: Paise;
  currency: string;
}

export type RefundStatus = (typeof REFUND_STATUSES)[number];

/**
 * A payment provider. A call that throws has an unknown outcome and is made again, so `create` and
 * `refund` must be safe to repeat with the same order. Every call gives up when `signal` aborts.
 */
export interface PaymentGateway {
  create(order: PaymentOrder, signal: AbortSignal): Promise<{ pageUrl: string }>;
  /** Null when the provider has never heard of the payment. */
  retrieve(providerRef: string, signal: AbortSignal): Promise<ProviderPayment | null>;
  refund(order: RefundOrder, signal: AbortSignal): Promise<RefundStatus>;
  /** Null when the provider has never heard of the refund. */
  retrieveRefund(refundRef: string, signal: AbortSignal): Promise<RefundStatus | null>;
  /** Null unless the provider signed this notice. `providerRef` is the payment it concerns, if any. */
  verifyWebhook(body: Buffer, headers: IncomingHttpHeaders): { providerRef?: string } | null;
}
