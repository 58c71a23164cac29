import { withAccountsLocked } from '@neeljyot/backend/services/accounts/lock';
import { refundFee } from '@neeljyot/backend/services/requests/fees';
import { DAY, HOUR } from '@neeljyot/domain/dates';
import { afterEach, expect, test, vi } from 'vitest';

import * as given from '../support/given';
import { simultaneously } from '../support/http';
import { office } from '../support/office';
import {
  givenUnpaidFee,
  outstandingOf,
  pay,
  sendNotice,
  setOutcome,
  startPayment,
} from '../support/paying';
import { useBackend } from './use-backend';

const backend = useBackend();
afterEach(() => {
  Object.assign(backend.gateway, { health: 'up', refundOutcome: 'refunded' });
  vi.restoreAllMocks();
});

async function progressOf({ id }) {
  const [progress] = await backend.query(
    `select status, array(select status from timeline_entries where subject_id = $1 order by id) as timeline
    from service_requests where id = $1`,
    [id],
  );
  return progress;
}
const lastStepOf = async (request) => (await progressOf(request)).timeline.at(-1);

async function cancel({ id, customerNo }) {
  await backend.query(`update service_requests set status = 'cancelled' where id = $1`, [id]);
  await withAccountsLocked(backend.ctx, [customerNo], (tx) => refundFee(tx, id));
}

test('only confirmed money submits a request, and the fee stays outside the dues', async () => {
  const { request, owner, order } = await givenUnpaidFee(backend);
  await pay(backend, owner, order, 'failed');
  const { id } = await pay(backend, owner, order, 'processing');
  expect(await progressOf(request)).toEqual({ status: 'awaiting_payment', timeline: [] });
  expect((await owner.post('/payments', order)).body).toMatchObject({
    code: 'payment_pending',
    paymentId: id,
  });

  await setOutcome(backend, id, 'succeeded');
  await backend.runScheduled('sweep_payments');
  expect(await progressOf(request)).toEqual({
    status: 'submitted',
    timeline: ['fee_paid', 'submitted'],
  });
  expect(await backend.query('select * from updates where user_id = $1', [owner.id])).toMatchObject(
    [{ kind: 'request', subject_id: request.id, status: 'submitted' }],
  );
  expect(await outstandingOf(owner)).toBe(0);
  expect((await owner.post('/payments', order)).body.code).toBe('fee_not_due');
});

test('a fee is paid exactly, by the owner alone, and guests never see it', async () => {
  const { account, owner, order } = await givenUnpaidFee(backend);
  const guest = await given.givenGuest(backend, account);
  const other = await givenUnpaidFee(backend);
  const throughOwnAccount = { ...order, customerNo: other.account.customerNo };

  expect((await owner.post('/payments', { ...order, amount: 1 })).body.code).toBe('wrong_fee');
  expect((await guest.post('/payments', order)).status).toBe(403);
  expect((await backend.visitor.post('/payments', order)).status).toBe(404);
  expect((await other.owner.post('/payments', order)).status).toBe(404);
  expect((await other.owner.post('/payments', throughOwnAccount)).status).toBe(404);

  const { id } = await pay(backend, owner, order);
  const history = `/accounts/${account.customerNo}/payments`;
  expect((await owner.get(history)).body).toMatchObject([{ id, feeFor: 'geyser_point' }]);
  expect((await guest.get(history)).body).toEqual([]);
  expect((await guest.get(`/payments/${id}`)).status).toBe(403);
});

test('dues stop a disconnection’s fee from starting, but not one already in flight', async () => {
  const { account, request, owner, order } = await givenUnpaidFee(backend, 'temp_disconnection');
  const inFlight = await startPayment(owner, order);
  await given.givenBill(backend, account);
  expect(await owner.post('/payments', order)).toMatchObject({
    status: 409,
    body: { code: 'dues_outstanding', amountDue: 1617 },
  });

  await setOutcome(backend, inFlight, 'succeeded');
  await sendNotice(backend, inFlight);
  expect((await progressOf(request)).status).toBe('submitted');
});

test('two successful payments give one submission and one refund', async () => {
  const { account, request, owner, order } = await givenUnpaidFee(backend);
  const ids = [(await pay(backend, owner, order, 'failed')).id, await startPayment(owner, order)];
  const refunds = vi.spyOn(backend.gateway, 'refund');
  for (const id of ids) await setOutcome(backend, id, 'succeeded');
  await simultaneously(10, (turn) => owner.get(`/payments/${ids[turn % 2]}`));
  await backend.runJobs();
  await backend.runScheduled('sweep_payments');

  expect(await progressOf(request)).toEqual({
    status: 'submitted',
    timeline: ['fee_paid', 'submitted', 'refund_started', 'refunded'],
  });
  expect(refunds).toHaveBeenCalledOnce();
  const { body: history } = await owner.get(`/accounts/${account.customerNo}/payments`);
  expect(history.map(({ refund }) => refund).sort()).toEqual([null, 'refunded']);
});

test('a fee that arrives after its request was cancelled goes back', async () => {
  const { request, owner, order } = await givenUnpaidFee(backend);
  const id = await startPayment(owner, order);
  await cancel(request);
  await setOutcome(backend, id, 'succeeded');
  await sendNotice(backend, id);
  await backend.runJobs();

  expect(await progressOf(request)).toEqual({
    status: 'cancelled',
    timeline: ['refund_started', 'refunded'],
  });
});

test('a refund outlasts an outage, and is on the office’s list while it is late', async () => {
  const { request, owner, order } = await givenUnpaidFee(backend);
  const { reference } = await pay(backend, owner, order);
  await cancel(request);
  await cancel(request);
  backend.gateway.health = 'down';
  await backend.runJobs();
  backend.clock.advance(DAY);
  await backend.runScheduled('sweep_payments');
  expect((await progressOf(request)).timeline).toEqual(['fee_paid', 'submitted', 'refund_started']);
  expect((await office(backend, 'exceptions')).stdout).toContain(`long_refund  ${reference}`);

  backend.gateway.health = 'up';
  backend.clock.advance(6 * HOUR);
  await backend.runScheduled('sweep_payments');
  expect(await lastStepOf(request)).toBe('refunded');
  expect((await office(backend, 'exceptions')).stdout).not.toContain(reference);
});

test('a refund that fails says so, until the office has paid it by other means', async () => {
  const { request, owner, order } = await givenUnpaidFee(backend);
  await pay(backend, owner, order);
  await cancel(request);
  backend.gateway.refundOutcome = 'failed';
  await backend.runJobs();
  expect(await lastStepOf(request)).toBe('refund_failed');

  const [number] = (await office(backend, 'exceptions')).stdout.match(/^\d+(?=.*refund_failed)/m);
  await office(backend, 'exceptions', 'resolve', number, '--refunded');
  expect(await lastStepOf(request)).toBe('refunded');
});
