import { connect } from '@neeljyot/backend/db/connect';
import { buildServer } from '@neeljyot/backend/server';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { httpClient, simultaneously } from '../support/http';
import {
  givenUnpaidBill,
  outstandingOf,
  sendNotice,
  setOutcome,
  startPayment,
} from '../support/paying';
import { useBackend } from './use-backend';

// Two servers, each with its own pool, share one database and one provider.
const backend = useBackend();
let twin, urls;
beforeAll(async () => {
  const { db, pool } = connect(backend.databaseUrl);
  twin = await buildServer({ ...backend.ctx, db });
  twin.addHook('onClose', () => pool.end());
  urls = [backend.url, await twin.listen({ host: '127.0.0.1', port: 0 })];
});
afterAll(() => twin.close());

const onEither = (user, turn: number) =>
  httpClient(urls[turn % 2], { authorization: `Bearer ${user.token}` });

const rowsOf = (table: string, { customerNo }) =>
  backend.query(`select * from ${table} where customer_no = $1`, [customerNo]);

test('50 notices of one payment, with polls and a sweep, give one credit and one receipt', async () => {
  const { account, owner, order } = await givenUnpaidBill(backend);
  const id = await startPayment(owner, { ...order, amount: 658 });
  await setOutcome(backend, id, 'succeeded');

  const [notices, polls] = await Promise.all([
    simultaneously(50, (turn) => sendNotice(backend, id, urls[turn % 2])),
    simultaneously(10, (turn) => onEither(owner, turn).get(`/payments/${id}`)),
    backend.runScheduled('sweep_payments'),
  ]);
  await backend.runJobs();

  expect(new Set(notices)).toEqual(new Set([200]));
  expect(new Set(polls.map(({ body }) => body.receiptNo))).toEqual(new Set(['R-2627-0000001']));
  expect(await outstandingOf(owner)).toBe(959);
  const entries = await rowsOf('ledger_entries', account);
  expect(entries.filter(({ kind }) => kind === 'payment')).toMatchObject([{ amount: -65_800 }]);
  expect(await rowsOf('updates', account)).toHaveLength(1);
  expect(backend.outbox.sentTo(account.registeredMobile)).toHaveLength(1);
});

test('50 different payments on one account leave an exact balance', async () => {
  const { account, owner, order } = await givenUnpaidBill(backend);
  const ids = await simultaneously(50, (turn) =>
    startPayment(onEither(owner, turn), { ...order, amount: (5001 + turn) / 100 }),
  );
  await simultaneously(50, async (turn) => {
    await setOutcome(backend, ids[turn], 'succeeded');
    await sendNotice(backend, ids[turn], urls[turn % 2]);
  });

  // ₹50.01 + ₹50.02 + … + ₹50.50 is ₹2,512.75.
  expect(await outstandingOf(owner)).toBe(-895.75);
  expect(await rowsOf('bills', account)).toMatchObject([{ paid: 161_700 }]);
});

test('50 repeats of one idempotency key make one payment', async () => {
  const { account, order } = await givenUnpaidBill(backend);
  const chargesBefore = backend.gateway.charges.size;
  // A visitor without a device id cannot resume a payment, so only the key can join these.
  const answers = await simultaneously(50, (turn) =>
    httpClient(urls[turn % 2], { 'idempotency-key': 'one-intent' }).post('/payments', order),
  );

  const [payment, ...others] = await rowsOf('payments', account);
  expect(others).toEqual([]);
  for (const { body } of answers) {
    expect(body).toEqual({ id: payment.id, redirectUrl: payment.page_url });
  }
  expect(backend.gateway.charges.size).toBe(chargesBefore + 1);
});
