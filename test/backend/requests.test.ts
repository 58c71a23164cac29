import { verifyBooks } from '@neeljyot/backend/services/ledger/verify';
import { beforeAll, expect, test } from 'vitest';

import * as given from '../support/given';
import { simultaneously } from '../support/http';
import { office } from '../support/office';
import { pay, sendNotice, setOutcome, startPayment } from '../support/paying';
import {
  askFor,
  eventsOf,
  givenFees,
  givenRequest,
  givenSubmittedRequest,
  requestsOf,
} from '../support/requests';
import { useBackend } from './use-backend';

const backend = useBackend();
beforeAll(() => givenFees(backend));

async function givenOwnedAccount(overrides = {}) {
  const account = await given.givenAccount(backend, overrides);
  return { account, owner: await given.givenOwner(backend, account) };
}

const cancel = (user, id) => user.post(`/service-requests/${id}/cancel`);
const prefer = (user, id, preferredDate) =>
  user.patch(`/service-requests/${id}`, { preferredDate });

test('a fee comes from the segment’s rate card, with its tax', async () => {
  await given.givenRates(backend, { extra_kitchen_point: 2800.25 }, { segment: 'commercial' });
  const { account, owner } = await givenOwnedAccount({ segment: 'commercial' });
  const { body } = await owner.get(`/service-requests/fees?customerNo=${account.customerNo}`);
  expect(body).toMatchObject([
    { type: 'geyser_point', fee: 1770 },
    { fee: 3304.3, feeLines: [{ amount: 2800.25 }, { label: 'GST', amount: 504.05 }] },
    { type: 'temp_disconnection', fee: 295 },
  ]);
});

test('a rate change leaves a request’s fee alone, and is shown before a new one is made', async () => {
  const { account, owner } = await givenOwnedAccount({ segment: 'industrial' });
  const { customerNo } = account;
  const { body: made } = await askFor(owner, account, { expectedFee: 1770 });
  const dearer = { geyser_point: 2000, extra_kitchen_point: 2000 };
  await given.givenRates(backend, dearer, { segment: 'industrial', effectiveFrom: '2027-01-07' });

  const stale = await askFor(owner, account, { type: 'extra_kitchen_point', expectedFee: 1416 });
  expect(stale).toMatchObject({ status: 409, body: { code: 'fee_changed', fee: 2360 } });
  await pay(backend, owner, { customerNo, serviceRequestId: made.id, amount: 1770 });
  expect(await requestsOf(owner, account)).toMatchObject([{ status: 'submitted', fee: 1770 }]);
});

test('a free service is submitted at once, and one without a rate is not offered', async () => {
  await given.givenRates(backend, { geyser_point: 0 }, { segment: 'yhs' });
  const { account, owner } = await givenOwnedAccount({ segment: 'yhs' });
  expect((await askFor(owner, account)).body).toMatchObject({ status: 'submitted', fee: 0 });

  backend.clock.set('2019-06-01T06:30:00Z');
  const early = { type: 'extra_kitchen_point', preferredDate: '2019-06-02' };
  expect((await askFor(owner, account, early)).body.code).toBe('not_offered');
});

test.each([
  ['2027-01-08', 400],
  ['2027-01-09', 200],
  ['2027-03-09', 200],
  ['2027-03-10', 400],
  ['2027-02-30', 400],
])('just after midnight on 8 January in India, %s answers %i', async (preferredDate, status) => {
  backend.clock.set('2027-01-07T19:00:00Z');
  const { account, owner, id } = await givenRequest(backend, { type: 'extra_kitchen_point' });
  expect((await askFor(owner, account, { preferredDate })).status).toBe(status);
  expect((await prefer(owner, id, preferredDate)).status).toBe(status);
});

test('one request of a type is open at a time, however many are sent together', async () => {
  const { account, owner } = await givenOwnedAccount();
  const answers = await simultaneously(5, () => askFor(owner, account));
  const [{ id }, ...others] = await requestsOf(owner, account);
  expect(others).toEqual([]);
  expect(answers.filter(({ body }) => body.existingId === id)).toHaveLength(4);

  await cancel(owner, id);
  const retrying = owner.withHeaders({ 'idempotency-key': 'one-intent' });
  const [first, second] = await simultaneously(2, () => askFor(retrying, account));
  expect(second).toMatchObject({ status: 200, body: { id: first.body.id } });
});

test('guests are refused, and strangers find nothing', async () => {
  const { account, id } = await givenRequest(backend);
  const statusesFor = async (user) => {
    const answers = await Promise.all([
      user.get(`/service-requests?customerNo=${account.customerNo}`),
      user.get(`/service-requests/fees?customerNo=${account.customerNo}`),
      askFor(user, account, { type: 'extra_kitchen_point' }),
      prefer(user, id, '2027-01-20'),
      cancel(user, id),
    ]);
    return [...new Set(answers.map(({ status }) => status))];
  };
  expect(await statusesFor(await given.givenGuest(backend, account))).toEqual([403]);
  expect(await statusesFor(await given.givenUser(backend))).toEqual([404]);
  expect(await statusesFor(backend.visitor)).toEqual([401]);
});

test('dues stop a disconnection from being asked for, and later from being scheduled', async () => {
  const disconnection = { type: 'temp_disconnection' };
  const owing = await given.givenHousehold(backend);
  expect((await askFor(owing.owner, owing.account, disconnection)).body).toMatchObject({
    code: 'dues_outstanding',
    amountDue: 1617,
  });

  const { account, reference } = await givenSubmittedRequest(backend, disconnection);
  await given.givenBill(backend, account);
  const schedule = () => office(backend, 'status', reference, 'scheduled');
  expect((await schedule()).stderr).toContain('₹1,617.00 is due');
  await given.givenCounterPayment(backend, account, { amount: 161_700 });
  expect((await schedule()).exitCode).toBe(0);
});

test('two fees that arrive with the app closed give one submission and one refund', async () => {
  const { owner, order, current } = await givenRequest(backend);
  const late = (await pay(backend, owner, order, 'failed')).id;
  const retried = await startPayment(owner, order);
  for (const id of [retried, late]) {
    await setOutcome(backend, id, 'succeeded');
    await sendNotice(backend, id);
  }
  await backend.runJobs();

  const request = await current();
  expect(request).toMatchObject({ status: 'submitted', payment: { id: retried, refund: null } });
  expect(eventsOf(request).join(' ')).toBe(
    'awaiting_payment fee_paid submitted refund_started refunded',
  );
  expect((await verifyBooks(backend.ctx)).differences).toEqual([]);
});

test('the owner may change a request until it is scheduled, but not while money is pending', async () => {
  const { owner, id, reference, order } = await givenRequest(backend);
  const refusals = async () =>
    [await prefer(owner, id, '2027-01-25'), await cancel(owner, id)].map(({ body }) => body.code);

  const payment = await pay(backend, owner, order, 'processing');
  expect(await refusals()).toEqual(['payment_pending', 'payment_pending']);

  await setOutcome(backend, payment.id, 'succeeded');
  const { body } = await prefer(owner, id, '2027-01-20');
  expect(body).toMatchObject({ status: 'submitted', preferredDate: '2027-01-20' });
  expect(body.history.at(-1)).toMatchObject({ status: 'date_changed', date: '2027-01-20' });

  await office(backend, 'status', reference, 'scheduled');
  expect(await refusals()).toEqual(['too_late_to_change', 'too_late_to_change']);
});

test('the owner and the office cancelling together refund the fee once', async () => {
  const { owner, id, reference, current } = await givenSubmittedRequest(backend);
  await Promise.all([
    simultaneously(3, () => cancel(owner, id)),
    office(backend, 'status', reference, 'cancelled'),
  ]);
  await backend.runJobs();

  const request = await current();
  expect(eventsOf(request).slice(3)).toEqual(['cancelled', 'refund_started', 'refunded']);
  expect(request.payment.refund).toBe('refunded');
});
