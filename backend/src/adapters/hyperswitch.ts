import { createHmac, timingSafeEqual } from 'node:crypto';

import { SECOND } from '@neeljyot/domain/dates';
import * as z from 'zod';

import type { PaymentGateway, ProviderPayment, RefundStatus } from '../ports/payment-gateway';

const PAYMENT_STATES = new Map<string, ProviderPayment['state']>([
  ['requires_payment_method', 'untouched'],
  ['requires_confirmation', 'untouched'],
  ['requires_customer_action', 'awaiting_payer'],
  ['processing', 'processing'],
  ['succeeded', 'succeeded'],
  ['failed', 'failed'],
  ['cancelled', 'failed'],
  ['expired', 'failed'],
]);

const REFUND_STATES = new Map<string, RefundStatus>([
  ['succeeded', 'refunded'],
  ['failed', 'failed'],
]);

const ALREADY_EXISTS = 'HE_01';
const NOT_FOUND = 'HE_02';
const MORE_THAN_IS_LEFT = 'IR_13';

const withPage = z
  .object({ payment_link: z.object({ link: z.url({ protocol: /^https?$/ }) }) })
  .transform(({ payment_link }) => ({ pageUrl: payment_link.link }));

const payment = z
  .object({
    status: z.string(),
    amount: z.int(),
    amount_received: z.int().nullish(),
    currency: z.string(),
  })
  .transform(({ status, amount, amount_received: received, currency }): ProviderPayment => {
    if (status === 'succeeded' && (received ?? amount) !== amount) {
      const providerStatus = `succeeded, with ${String(received)} of ${amount} paise received`;
      return { state: 'unrecognised', providerStatus, amount, currency };
    }
    const state = PAYMENT_STATES.get(status) ?? 'unrecognised';
    return { state, providerStatus: status, amount, currency };
  });

const refund = z
  .object({ status: z.string() })
  .transform(({ status }) => REFUND_STATES.get(status) ?? 'pending');

const notice = z.object({ content: z.object({ object: z.object({ payment_id: z.string() }) }) });

const failure = z.object({ error: z.object({ code: z.string() }) });

class HyperswitchError extends Error {
  constructor(
    status: number,
    readonly code = 'no code',
  ) {
    super(`Hyperswitch answered ${status}`);
  }
}

/** For `catch`: recovers from the given error codes, and from nothing else. */
const on =
  <Result>(codes: string[], recover: () => Result) =>
  (error: unknown) => {
    if (error instanceof HyperswitchError && codes.includes(error.code)) return recover();
    throw error;
  };

interface HyperswitchSettings {
  url: string;
  apiKey: string;
  webhookSecret: string;
}

/** Hyperswitch v1. It never cancels: that does not reach the bank, and would hide a later success. */
export function hyperswitch({ url, apiKey, webhookSecret }: HyperswitchSettings): PaymentGateway {
  async function call(path: string, signal: AbortSignal, body?: object): Promise<unknown> {
    const response = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers: { 'api-key': apiKey, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
      // A redirect would carry the key to wherever it points.
      redirect: 'error',
      signal,
    });
    if (response.ok) return response.json();
    const { data } = failure.safeParse(await response.json().catch(() => null));
    throw new HyperswitchError(response.status, data?.error.code);
  }

  // Without `force_sync` Hyperswitch answers from its own records, and does not ask the bank.
  const getPayment = (id: string, signal: AbortSignal) =>
    call(`/payments/${id}?force_sync=true`, signal);
  const getRefund = (id: string, signal: AbortSignal) =>
    call(`/refunds/${id}?force_sync=true`, signal);

  return {
    async create({ providerRef, amount, description, returnUrl, life }, signal) {
      const created = await call('/payments', signal, {
        payment_id: providerRef,
        amount,
        currency: 'INR',
        description,
        payment_link: true,
        return_url: returnUrl,
        session_expiry: life / SECOND,
      }).catch(on([ALREADY_EXISTS], () => getPayment(providerRef, signal)));
      return withPage.parse(created);
    },

    async retrieve(providerRef, signal) {
      const found = await getPayment(providerRef, signal).catch(on([NOT_FOUND], () => null));
      return payment.nullable().parse(found);
    },

    async refund({ refundRef, providerRef, amount }, signal) {
      const order = { refund_id: refundRef, payment_id: providerRef, amount };
      const made = await call('/refunds', signal, order).catch(
        on([ALREADY_EXISTS, MORE_THAN_IS_LEFT], () => getRefund(refundRef, signal)),
      );
      return refund.parse(made);
    },

    async retrieveRefund(refundRef, signal) {
      const found = await getRefund(refundRef, signal).catch(on([NOT_FOUND], () => null));
      return refund.nullable().parse(found);
    },

    verifyWebhook(body, headers) {
      const expected = createHmac('sha512', webhookSecret).update(body).digest();
      const given = Buffer.from(String(headers['x-webhook-signature-512']), 'hex');
      if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null;
      const { data } = notice.safeParse(JSON.parse(body.toString()));
      return { providerRef: data?.content.object.payment_id };
    },
  };
}
