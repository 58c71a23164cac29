import { HOUR } from '@neeljyot/domain/dates';
import { expect, test } from 'vitest';

import { givenCounterPayment, givenUser } from '../support/given';
import { givenUnpaidBill, pay, sendNotice, setOutcome, startPayment } from '../support/paying';
import { useBackend } from './use-backend';

const backend = useBackend();

async function amountsIn(user, { customerNo }, query = '') {
  const { body } = await user.get(`/accounts/${customerNo}/payments${query}`);
  return body.map(({ amount }) => amount);
}

test('History has two financial years, by the date in India, newest first', async () => {
  const { account, owner } = await givenUnpaidBill(backend);
  const paidAt = [
    '2025-03-31T18:29Z',
    '2025-03-31T19:00Z',
    '2026-03-31T18:29Z',
    '2026-03-31T18:30Z',
  ];
  for (const [index, instant] of paidAt.entries()) {
    const amount = (index + 1) * 100;
    await givenCounterPayment(backend, account, { amount, paidAt: new Date(instant) });
  }

  expect(await amountsIn(owner, account)).toEqual([4, 3, 2]);
  expect(await amountsIn(owner, account, '?fy=2026')).toEqual([4]);
  expect(await amountsIn(owner, account, '?fy=2025')).toEqual([3, 2]);
  expect(await amountsIn(owner, account, '?fy=2024')).toEqual([]);
});

test('History leaves out payment pages that were never used, and is closed to strangers', async () => {
  const { account, owner, order } = await givenUnpaidBill(backend);
  await startPayment(owner, { ...order, amount: 1 });
  backend.clock.advance(HOUR);
  await startPayment(owner, { ...order, amount: 2 });
  await pay(backend, owner, { ...order, amount: 3 }, 'failed');
  await pay(backend, owner, { ...order, amount: 4 });
  await pay(backend, owner, { ...order, amount: 5 }, 'processing');

  expect(await amountsIn(owner, account)).toEqual([5, 4, 3]);
  const stranger = await givenUser(backend);
  expect((await stranger.get(`/accounts/${account.customerNo}/payments`)).status).toBe(404);
});

test('after a sale, earlier payments are neither listed, opened nor announced', async () => {
  const { account, owner, order } = await givenUnpaidBill(backend);
  const inFlight = await pay(backend, owner, { ...order, amount: 1 }, 'processing');
  backend.clock.advance(HOUR);
  const sale = 'update accounts set records_from = $2 where customer_no = $1';
  await backend.query(sale, [account.customerNo, backend.clock.now()]);

  await setOutcome(backend, inFlight.id, 'succeeded');
  await sendNotice(backend, inFlight.id);
  const paidAt = new Date('2026-12-01');
  const importedLate = await givenCounterPayment(backend, account, { amount: 200, paidAt });
  await pay(backend, owner, { ...order, amount: 3 });

  expect(await amountsIn(owner, account)).toEqual([3]);
  for (const { id } of [inFlight, importedLate]) {
    expect((await owner.get(`/payments/${id}`)).status).toBe(404);
  }
  const updates = await backend.query('select amount from updates where user_id = $1', [owner.id]);
  expect(updates).toEqual([{ amount: 300 }]);
});
