import { MINUTE } from '@neeljyot/domain/dates';
import { expect, test } from 'vitest';

import * as given from '../support/given';
import { givenUnpaidBill, pay, sendNotice, setOutcome, startPayment } from '../support/paying';
import { useBackend } from './use-backend';

const backend = useBackend();

const overview = async (user) => (await user.get('/accounts')).body[0];

test('a bill is paid on the payment page, which leads back to the app', async () => {
  const { account, bill, owner, order } = await givenUnpaidBill(backend);
  const inGujarati = owner.withHeaders({ 'accept-language': 'gu' });
  const { id, redirectUrl } = (await inGujarati.post('/payments', order)).body;
  expect(await (await fetch(redirectUrl)).text()).toContain('₹1,617.00');

  const body = new URLSearchParams({ choice: 'Pay successfully' });
  const returnPage = await fetch(redirectUrl, { method: 'POST', body });
  expect(await returnPage.text()).toContain(`"neeljyot://payments/${id}">નીલજ્યોત પર પાછા જાઓ`);
  // Such a policy would cut a pop-up off from its opener, and it could not close itself.
  expect(returnPage.headers.get('cross-origin-opener-policy')).toBeNull();
  expect(returnPage.headers.get('content-security-policy')).toContain("script-src 'sha256-");

  expect(await overview(owner)).toMatchObject({ outstanding: 0, unpaidBills: [] });
  const payment = (await owner.get(`/payments/${id}`)).body;
  expect(payment).toMatchObject({
    status: 'success',
    channel: 'app',
    accountName: 'Ramesh K Patel',
    receiptNo: expect.stringMatching(/^R-2627-\d{7}$/),
    appliedTo: [{ billId: bill.id, amount: 1617, billStatus: 'paid' }],
    advance: 0,
    redirectUrl: null,
  });

  await backend.runJobs();
  expect(backend.outbox.sentTo(account.registeredMobile)).toMatchObject([
    { template: 'receipt.gu', text: expect.stringContaining(payment.receiptNo) },
  ]);
});

test('a guest pays in part, then in advance, and gets the receipts by e-mail', async () => {
  const { account, order } = await givenUnpaidBill(backend);
  const guest = await given.givenUser(backend, 'meera@example.com');
  await given.givenLink(backend, guest, account, 'guest');

  expect(await pay(backend, guest, { ...order, amount: 1024.35 })).toMatchObject({
    appliedTo: [{ amount: 1024.35, billStatus: 'part' }],
    outstanding: 592.65,
  });
  expect(await pay(backend, guest, { ...order, billId: undefined, amount: 1000 })).toMatchObject({
    appliedTo: [{ amount: 592.65, billStatus: 'paid' }],
    advance: 407.35,
    outstanding: -407.35,
  });
  await backend.runJobs();
  expect(backend.outbox.sentTo('meera@example.com')).toHaveLength(2);
});

test('an amount is above zero, in whole paise, and at most ten times the dues', async () => {
  const { owner, order } = await givenUnpaidBill(backend);
  for (const amount of [0, -5, 10.001, '1617', 1e30]) {
    const { status, body } = await owner.post('/payments', { ...order, amount });
    expect([status, body.field]).toEqual([400, 'amount']);
  }
  expect(await owner.post('/payments', { ...order, amount: 16170.01 })).toMatchObject({
    status: 400,
    body: { code: 'amount_too_large', field: 'amount' },
  });
  await pay(backend, owner, { ...order, amount: 16170 });
  expect(await owner.post('/payments', order)).toMatchObject({
    status: 409,
    body: { code: 'nothing_due' },
  });
});

test('a stale screen is told that someone else has paid, even before any notice', async () => {
  const { owner, order } = await givenUnpaidBill(backend);
  const theirs = await startPayment(backend.visitor, { ...order, amount: 1000 });
  await setOutcome(backend, theirs, 'succeeded');

  expect(await owner.post('/payments', { ...order, expectedDue: 1617 })).toMatchObject({
    status: 409,
    body: { code: 'dues_changed', amountDue: 617 },
  });
});

test('a page closed without paying blocks nobody, and resumes for its payer alone', async () => {
  const { account, owner, order } = await givenUnpaidBill(backend);
  const guest = await given.givenGuest(backend, account);
  const first = (await owner.post('/payments', order)).body;

  expect((await owner.post('/payments', order)).body).toEqual(first);
  expect((await owner.get(`/payments/${first.id}`)).body).toMatchObject(first);
  expect((await guest.get(`/payments/${first.id}`)).body.redirectUrl).toBeNull();
  expect(await startPayment(guest, order)).not.toBe(first.id);
  expect(await startPayment(owner, { ...order, amount: 500 })).not.toBe(first.id);

  backend.clock.advance(15 * MINUTE);
  expect(await startPayment(owner, order)).not.toBe(first.id);
  expect((await owner.get(`/payments/${first.id}`)).body).toMatchObject({
    status: 'failed',
    failure: 'expired',
    redirectUrl: null,
  });
});

test('a page is no longer offered once someone else’s money is on its way or in', async () => {
  const { owner, order } = await givenUnpaidBill(backend);
  const id = await startPayment(owner, order);
  const pageOffered = async () => (await owner.get(`/payments/${id}`)).body.redirectUrl;

  const theirs = await pay(backend, backend.visitor, order, 'processing');
  expect(await pageOffered()).toBeNull();
  await setOutcome(backend, theirs.id, 'failed');
  await sendNotice(backend, theirs.id);
  expect(await pageOffered()).toContain('/gateway/');
  await pay(backend, backend.visitor, order);
  expect(await pageOffered()).toBeNull();
});

test('a pending payment blocks every bill that it would reach, and no other', async () => {
  const { account, owner, order } = await givenUnpaidBill(backend);
  const oldest = await given.givenBill(backend, account, { total: 50_000, issuedOn: '2026-09-03' });
  const middle = await given.givenBill(backend, account, { total: 60_000, issuedOn: '2026-11-03' });
  const pending = await pay(backend, owner, { ...order, amount: 1700 }, 'processing');
  expect((await overview(owner)).pendingPayment).toEqual({ id: pending.id, amount: 1700 });

  for (const blocked of [
    order,
    { ...order, billId: oldest.id, amount: 1 },
    { ...order, billId: middle.id, amount: 600.01 },
  ]) {
    expect(await owner.post('/payments', blocked)).toMatchObject({
      status: 409,
      body: { code: 'payment_pending', paymentId: pending.id },
    });
  }
  expect((await backend.visitor.post('/payments', order)).body).toEqual({
    code: 'payment_pending',
    message: expect.any(String),
  });
  await startPayment(owner, { ...order, billId: middle.id, amount: 600 });

  await setOutcome(backend, pending.id, 'failed');
  expect((await owner.post('/payments', order)).status).toBe(200);
});

test('a repeated key answers with its payment, also after that has ended', async () => {
  const { owner, order } = await givenUnpaidBill(backend);
  const keyed = owner.withHeaders({ 'idempotency-key': 'one-intent' });
  const { id } = await pay(backend, keyed, order);

  expect(await startPayment(keyed, order)).toBe(id);
  expect(await keyed.post('/payments', { ...order, amount: 5 })).toMatchObject({
    status: 409,
    body: { code: 'already_sent', existingId: id },
  });
});

test('a payment made in the app is closed to strangers and visitors', async () => {
  const { owner, order } = await givenUnpaidBill(backend);
  const { id } = await pay(backend, owner, order);
  for (const outsider of [backend.visitor, await given.givenUser(backend)]) {
    expect((await outsider.get(`/payments/${id}`)).status).toBe(404);
  }
});
