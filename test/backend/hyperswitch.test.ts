import { hyperswitch } from '@neeljyot/backend/adapters/hyperswitch';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { startHyperswitch } from '../support/hyperswitch';

const providerRef = 'pay_23456789ABCDEFGHJKMNPQRSTU';
const refundRef = 'ref_23456789ABCDEFGHJKMNPQRSTU';
const order = {
  providerRef,
  amount: 65_800,
  description: 'Neeljyot payment P-23456789AB',
  returnUrl: 'https://gas.example/payments/1/return/en',
  life: 900_000,
};
const refundOrder = { refundRef, providerRef, amount: 65_800 };
const { signal } = new AbortController();

let server, gateway;
beforeEach(async () => {
  server = await startHyperswitch();
  gateway = hyperswitch(server);
});
afterEach(() => server.stop());

async function retrieveAfter(changes) {
  await gateway.create(order, signal);
  Object.assign(server.payments.get(providerRef), changes);
  return gateway.retrieve(providerRef, signal);
}

test('a payment is created in paise with a page, and creating it again gives the same page', async () => {
  const created = await gateway.create(order, signal);

  expect(created.pageUrl).toContain(`/payment_link/merchant_1/${providerRef}`);
  expect(await gateway.create(order, signal)).toEqual(created);
  expect([...server.payments.values()]).toMatchObject([
    { amount: 65_800, currency: 'INR', return_url: order.returnUrl, session_expiry: 900 },
  ]);
});

test('every status has a meaning, and one that we do not know is never taken for an outcome', async () => {
  const meanings = {
    untouched: ['requires_payment_method', 'requires_confirmation'],
    awaiting_payer: ['requires_customer_action'],
    processing: ['processing'],
    succeeded: ['succeeded'],
    failed: ['failed', 'cancelled', 'expired'],
    unrecognised: [
      'cancelled_post_capture',
      'requires_merchant_action',
      'requires_capture',
      'partially_captured',
      'partially_captured_and_capturable',
      'partially_authorized_and_requires_capture',
      'partially_captured_and_processing',
      'conflicted',
      'review',
      'invented_next_year',
    ],
  };
  for (const [state, statuses] of Object.entries(meanings)) {
    for (const status of statuses) {
      const expected = { state, providerStatus: status, amount: 65_800, currency: 'INR' };
      expect(await retrieveAfter({ status })).toEqual(expected);
    }
  }
});

test('a success counts only if all of the amount was received', async () => {
  const status = 'succeeded';
  expect((await retrieveAfter({ status, amount_received: 100 })).state).toBe('unrecognised');
  expect((await retrieveAfter({ status, amount_received: 65_800 })).state).toBe('succeeded');
});

test('an unknown payment or refund is null', async () => {
  expect(await gateway.retrieve(providerRef, signal)).toBeNull();
  expect(await gateway.retrieveRefund(refundRef, signal)).toBeNull();
});

test('a wrong key, an outage and a timeout are errors, not outcomes', async () => {
  const wrongKey = hyperswitch({ ...server, apiKey: 'guess' });
  await expect(wrongKey.retrieve(providerRef, signal)).rejects.toThrow('answered 401');

  server.health = 'down';
  await expect(gateway.create(order, signal)).rejects.toThrow('answered 503');

  server.health = 'slow';
  await expect(gateway.retrieve(providerRef, AbortSignal.timeout(20))).rejects.toThrow('timeout');
});

test('a refund that is asked for twice is made once, and is followed to its end', async () => {
  await retrieveAfter({ status: 'succeeded' });
  expect(await gateway.refund(refundOrder, signal)).toBe('pending');
  expect(await gateway.refund(refundOrder, signal)).toBe('pending');
  expect([...server.refunds.values()]).toMatchObject([{ refund_id: refundRef, amount: 65_800 }]);

  const meanings = { review: 'pending', failed: 'failed', succeeded: 'refunded' };
  for (const [status, meaning] of Object.entries(meanings)) {
    server.refunds.get(refundRef).status = status;
    expect(await gateway.retrieveRefund(refundRef, signal)).toBe(meaning);
  }
});

test('a notice names its payment only if the signature covers its exact bytes', () => {
  const verify = ({ body, headers }) => gateway.verifyWebhook(Buffer.from(body), headers);
  const notice = server.notice({ payment_id: providerRef, description: 'નીલજ્યોત' });
  const refund = { payment_id: providerRef, refund_id: refundRef };

  expect(verify(notice)).toEqual({ providerRef });
  expect(verify(server.notice(refund, 'refund_details', 'refund_failed'))).toEqual({ providerRef });
  expect(verify(server.notice({ payout_id: '1' }, 'payout_details', 'payout_success'))).toEqual({});

  expect(verify({ ...notice, body: `${notice.body} ` })).toBeNull();
  for (const signature of [undefined, '', 'zz', 'ab'.repeat(64)]) {
    expect(verify({ ...notice, headers: { 'x-webhook-signature-512': signature } })).toBeNull();
  }
});
