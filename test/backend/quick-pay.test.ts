import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { givenUser } from '../support/given';
import { givenUnpaidBill, pay, startPayment } from '../support/paying';
import { useBackend } from './use-backend';

const backend = useBackend();

const newPhone = () => backend.visitor.withHeaders({ 'x-device-id': randomUUID() });

test('a visitor sees a masked name and the dues, pays, and gets a masked receipt', async () => {
  const { account, bill, owner, order } = await givenUnpaidBill(backend);
  const phone = newPhone();
  const lookUp = async () => (await phone.get(`/quickpay/${account.customerNo}`)).body;
  const maskedName = 'R**** P****';
  const paymentPending = false;
  expect(await lookUp()).toEqual({ maskedName, amountDue: 1617, billId: bill.id, paymentPending });

  const receipt = await pay(backend, phone, { ...order, amount: 2000 });
  expect(receipt).toMatchObject({
    status: 'success',
    channel: 'quickpay',
    accountName: maskedName,
    appliedTo: [],
    advance: null,
    outstanding: null,
  });
  expect(await lookUp()).toEqual({ maskedName, amountDue: 0, billId: null, paymentPending });
  expect((await owner.get(`/payments/${receipt.id}`)).body).toMatchObject({
    accountName: account.name,
    advance: 383,
  });

  await backend.runJobs();
  expect(backend.outbox.sentTo(account.registeredMobile)).toHaveLength(1);
});

test('a signed-in user pays for a neighbour, sees no more than a visitor, and gets the SMS', async () => {
  const { order } = await givenUnpaidBill(backend);
  const neighbour = await givenUser(backend);

  const receipt = await pay(backend, neighbour, order);
  expect(receipt).toMatchObject({ channel: 'quickpay', accountName: 'R**** P****' });
  await backend.runJobs();
  expect(backend.outbox.sentTo(neighbour.contact)).toHaveLength(1);
});

test('every mismatch of bill and customer number is the same 404, before any other check', async () => {
  const { order, owner } = await givenUnpaidBill(backend);
  const other = await givenUnpaidBill(backend);
  await pay(backend, owner, order, 'processing');

  for (const mismatch of [
    { billId: other.bill.id },
    { billId: randomUUID() },
    { billId: undefined },
    { customerNo: '5999999999' },
  ]) {
    expect(await newPhone().post('/payments', { ...order, ...mismatch })).toMatchObject({
      status: 404,
      body: { code: 'not_found', message: 'We could not find that.' },
    });
  }
});

test('a visitor’s payment is resumed, or named as pending, only on their own phone', async () => {
  const { account, order } = await givenUnpaidBill(backend);
  const [phone, otherPhone] = [newPhone(), newPhone()];
  const id = await startPayment(phone, order);
  expect(await startPayment(otherPhone, order)).not.toBe(id);
  const nameless = await startPayment(backend.visitor, order);
  expect(await startPayment(backend.visitor, order)).not.toBe(nameless);

  expect((await pay(backend, phone, order, 'processing')).id).toBe(id);
  expect((await phone.post('/payments', order)).body.paymentId).toBe(id);
  expect((await otherPhone.post('/payments', order)).body.paymentId).toBeUndefined();
  expect((await otherPhone.get(`/quickpay/${account.customerNo}`)).body.paymentPending).toBe(true);
});

test('a phone has ten look-ups an hour, misses included', async () => {
  const { account } = await givenUnpaidBill(backend);
  const path = `/quickpay/${account.customerNo}`;
  const phone = newPhone();
  for (let pair = 0; pair < 5; pair++) {
    expect((await phone.get(path)).status).toBe(200);
    expect((await phone.get('/quickpay/5999999999')).status).toBe(404);
  }

  const eleventh = await phone.get(path);
  expect(eleventh.status).toBe(429);
  expect(Number(eleventh.headers.get('retry-after'))).toBeGreaterThan(3000);
  expect((await newPhone().get(path)).status).toBe(200);
  expect((await backend.visitor.get(path)).body.code).toBe('no_device_id');
});
