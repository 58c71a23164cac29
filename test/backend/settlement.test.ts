import { DAY, MINUTE } from '@neeljyot/domain/dates';
import { afterEach, expect, test, vi } from 'vitest';

import { givenCounterPayment } from '../support/given';
import {
  givenUnpaidBill,
  outstandingOf,
  pay,
  providerRefOf,
  sendNotice,
  setOutcome,
  startPayment,
} from '../support/paying';
import { useBackend } from './use-backend';

const backend = useBackend();
afterEach(() => {
  backend.gateway.health = 'up';
  vi.restoreAllMocks();
});

async function sweepAfter(wait: number) {
  backend.clock.advance(wait);
  await backend.runScheduled('sweep_payments');
}

/** Read from the table, because the route would ask the provider. */
const stored = async (id) => (await backend.query('select * from payments where id = $1', [id]))[0];

async function openExceptions({ customerNo }) {
  const open = 'select kind from exceptions where customer_no = $1 and resolved_at is null';
  return (await backend.query(open, [customerNo])).map(({ kind }) => kind);
}

const updatesOf = (user) =>
  backend.query('select kind, status, amount from updates where user_id = $1', [user.id]);

test('the provider takes ₹658 and the app never comes back: the sweep books it', async () => {
  const { owner, order } = await givenUnpaidBill(backend);
  const id = await startPayment(owner, { ...order, amount: 658 });
  await sweepAfter(MINUTE);
  await setOutcome(backend, id, 'succeeded');
  await sweepAfter(MINUTE);

  expect(await outstandingOf(owner)).toBe(959);
  expect(await updatesOf(owner)).toEqual([{ kind: 'payment', status: 'success', amount: 65_800 }]);
});

test('neither the return page nor a notice is believed: only the provider is', async () => {
  const { owner, order } = await givenUnpaidBill(backend);
  const id = await startPayment(owner, order);
  await backend.visitor.get(`/payments/${id}/return/en?status=succeeded`);
  expect(await sendNotice(backend, id)).toBe(200);
  expect(await outstandingOf(owner)).toBe(1617);

  await setOutcome(backend, id, 'succeeded');
  await backend.visitor.get(`/payments/${id}/return/en?status=failed`);
  expect((await owner.get(`/payments/${id}`)).body.status).toBe('success');
});

test('a notice with a bad signature books nothing', async () => {
  const { owner, order } = await givenUnpaidBill(backend);
  const id = await startPayment(owner, order);
  await setOutcome(backend, id, 'succeeded');

  const forged = { headers: { 'x-signature': 'guess' }, body: await providerRefOf(backend, id) };
  for (const notice of [forged, {}]) {
    const answer = await fetch(`${backend.url}/payments/webhook`, { method: 'POST', ...notice });
    expect([answer.status, (await answer.json()).code]).toEqual([400, 'bad_signature']);
  }
  expect(await outstandingOf(owner)).toBe(1617);
  expect(await backend.gateway.notify('pay_of_another_system')).toBe(200);
});

test.each([
  ['a wrong amount', 'succeeded', { amount: 100 }, 'wrong_amount'],
  ['a wrong currency', 'succeeded', { currency: 'USD' }, 'wrong_amount'],
  ['an unknown status', 'unrecognised', {}, 'unknown_status'],
])('%s books nothing, and goes to the office once', async (_, state, changes, kind) => {
  const { account, owner, order } = await givenUnpaidBill(backend);
  const id = await startPayment(owner, order);
  await setOutcome(backend, id, state, changes);
  await sendNotice(backend, id);

  const { body } = await owner.get(`/payments/${id}`);
  expect(body).toMatchObject({ status: 'pending', receiptNo: null, outstanding: 1617 });
  expect(await openExceptions(account)).toEqual([kind]);
});

test('a payer who walks away locks the bill for 30 minutes, and late money is booked', async () => {
  const { owner, order } = await givenUnpaidBill(backend);
  const { id } = await pay(backend, backend.visitor, order, 'awaiting_payer');
  backend.clock.advance(28 * MINUTE);
  expect((await owner.post('/payments', order)).body.code).toBe('payment_pending');

  backend.clock.advance(2 * MINUTE);
  await pay(backend, owner, order);
  expect(await stored(id)).toMatchObject({ status: 'failed', failure: 'unconfirmed' });
  expect(await updatesOf(owner)).toContainEqual(expect.objectContaining({ status: 'failed' }));

  await setOutcome(backend, id, 'succeeded');
  await sweepAfter(6 * DAY);
  expect(await stored(id)).toMatchObject({ status: 'success', failure: null });
  expect(await outstandingOf(owner)).toBe(-1617);
});

test('a payment stays pending while the bank works, and is on the list from a day on', async () => {
  const { account, owner, order } = await givenUnpaidBill(backend);
  const { id } = await pay(backend, owner, order, 'processing');
  await sweepAfter(DAY / 2);
  expect(await openExceptions(account)).toEqual([]);

  await sweepAfter(DAY / 2);
  expect(await openExceptions(account)).toEqual(['long_pending']);
  await sweepAfter(9 * DAY);
  expect((await stored(id)).status).toBe('pending');

  await setOutcome(backend, id, 'succeeded');
  await sweepAfter(DAY);
  expect(await outstandingOf(owner)).toBe(0);
  expect(await openExceptions(account)).toEqual([]);
});

test('a pending payment that the provider has lost is not taken for failed', async () => {
  const { account, owner, order } = await givenUnpaidBill(backend);
  const { id } = await pay(backend, owner, order, 'processing');
  backend.gateway.charges.delete(await providerRefOf(backend, id));
  await sweepAfter(40 * MINUTE);

  expect((await stored(id)).status).toBe('pending');
  expect(await openExceptions(account)).toEqual(['unknown_status']);
});

test('the sweep gives up on a failed payment after 7 days, but a notice still books it', async () => {
  const { owner, order } = await givenUnpaidBill(backend);
  const { id, failure } = await pay(backend, owner, order, 'failed');
  expect(failure).toBe('declined');
  await sweepAfter(7 * DAY);

  await setOutcome(backend, id, 'succeeded');
  await sweepAfter(DAY);
  expect(await outstandingOf(owner)).toBe(1617);
  await sendNotice(backend, id);
  expect(await outstandingOf(owner)).toBe(0);
});

test('money is booked though the bill was paid meanwhile, and success never moves back', async () => {
  const { account, owner, order } = await givenUnpaidBill(backend);
  const id = await startPayment(owner, { ...order, amount: 16170 });
  await givenCounterPayment(backend, account, { amount: 161_700 });

  for (const state of ['succeeded', 'failed', 'processing']) {
    await setOutcome(backend, id, state);
    await sendNotice(backend, id);
    const { body } = await owner.get(`/payments/${id}`);
    expect(body).toMatchObject({ status: 'success', advance: 16170, outstanding: -16170 });
  }
});

test('an answer that is overtaken is dropped, and nothing is held while it is awaited', async () => {
  const { owner, order } = await givenUnpaidBill(backend);
  const id = await startPayment(owner, order);
  await setOutcome(backend, id, 'succeeded');

  let connectionsHeld;
  vi.spyOn(backend.gateway, 'retrieve').mockImplementationOnce(async () => {
    const pool = backend.ctx.db.$client;
    connectionsHeld = pool.totalCount - pool.idleCount;
    await sendNotice(backend, id);
    return { state: 'processing', providerStatus: '', amount: 161_700, currency: 'INR' };
  });

  expect((await owner.get(`/payments/${id}`)).body.status).toBe('success');
  expect(connectionsHeld).toBe(0);
});

test.each(['down', 'slow'])(
  'with the provider %s, a payer is answered and can retry',
  async (health) => {
    const waiting = await givenUnpaidBill(backend);
    const pending = await pay(backend, waiting.owner, waiting.order, 'awaiting_payer');
    const { owner, order } = await givenUnpaidBill(backend);
    const payer = owner.withHeaders({ 'idempotency-key': health });
    backend.clock.advance(40 * MINUTE);

    // The server's waits are cut short here, and what it would have waited is added up.
    const timeout = AbortSignal.timeout.bind(AbortSignal);
    const waits = vi.spyOn(AbortSignal, 'timeout').mockImplementation(() => timeout(10));
    await startPayment(owner, { ...order, amount: 5 });
    waits.mockClear();

    backend.gateway.health = health;
    expect(await payer.post('/payments', order)).toMatchObject({
      status: 502,
      body: {
        code: 'provider_unavailable',
        message: expect.stringContaining('No money was taken'),
      },
    });
    const [[askingAboutOthers], [makingThePage]] = waits.mock.calls;
    expect(askingAboutOthers + makingThePage).toBeLessThanOrEqual(8000);
    expect((await waiting.owner.get(`/payments/${pending.id}`)).body.status).toBe('pending');
    expect(await sendNotice(backend, pending.id)).toBe(502);

    backend.gateway.health = 'up';
    expect(await pay(backend, payer, order)).toMatchObject({ status: 'success', outstanding: 0 });
  },
);

test('a key whose payment expired without a page still leads to its result', async () => {
  const { owner, order } = await givenUnpaidBill(backend);
  const payer = owner.withHeaders({ 'idempotency-key': 'kept-with-the-draft' });
  backend.gateway.health = 'down';
  await payer.post('/payments', order);
  backend.gateway.health = 'up';
  backend.clock.advance(15 * MINUTE);

  const { id, redirectUrl } = (await payer.post('/payments', order)).body;
  expect(redirectUrl).toBe(`${backend.url}/payments/${id}/return/en`);
  expect(await stored(id)).toMatchObject({ status: 'failed', failure: 'expired' });
});
