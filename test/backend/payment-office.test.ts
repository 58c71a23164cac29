import { DAY } from '@neeljyot/domain/dates';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { withFile } from '../../dev/data/files';
import { givenCounterPayment } from '../support/given';
import { office } from '../support/office';
import {
  givenUnpaidBill,
  givenUnpaidFee,
  outstandingOf,
  pay,
  providerRefOf,
  sendNotice,
  setOutcome,
  startPayment,
} from '../support/paying';
import { useBackend } from './use-backend';

// These commands read every account, so each test keeps to days of its own.
const backend = useBackend();

const reconcile = (lines: string[], ...flags: string[]) =>
  withFile(['Reference,Amount', ...lines].join('\r\n'), (path) =>
    office(backend, 'reconcile', path, ...flags),
  );

test('the export has the money received on the Indian days asked for', async () => {
  const { account, bill, owner, order } = await givenUnpaidBill(backend);
  backend.clock.set('2027-02-01T18:00:00Z');
  await pay(backend, owner, { ...order, amount: 1 });
  backend.clock.set('2027-02-01T18:30:00Z');
  const { reference, receiptNo } = await pay(backend, owner, { ...order, amount: 1024.35 });
  await pay(backend, owner, { ...order, amount: 3 }, 'failed');
  await givenCounterPayment(backend, account, { amount: 400, reference: '=SUM(A1)' });

  async function exported(...flags: string[]) {
    const period = ['--from', '02/02/2027', '--to', '2027-02-02'];
    const { stdout } = await office(backend, 'export', 'payments', ...period, ...flags);
    return Papa.parse(stdout, { header: true, skipEmptyLines: true }).data;
  }
  expect(await exported()).toMatchObject([
    { reference, receiptNo, amount: '1024.35', channel: 'app', billNo: bill.billNo },
    { reference: "'=SUM(A1)", amount: '4.00', channel: 'counter', customerNo: account.customerNo },
  ]);
  expect(await exported('--all')).toHaveLength(3);
});

test('the office unblocks a stuck payment, which is still booked if it succeeds', async () => {
  const { owner, order } = await givenUnpaidBill(backend);
  const id = await startPayment(owner, order);
  await setOutcome(backend, id, 'succeeded', { amount: 100 });
  await sendNotice(backend, id);

  const { stdout } = await office(backend, 'exceptions');
  expect(stdout).toContain('We asked for ₹1,617.00. The provider reports INR 1.00, succeeded.');
  const resolve = (...flags) =>
    office(backend, 'exceptions', 'resolve', stdout.split(' ')[0], ...flags);
  expect((await resolve()).stderr).toContain('is still pending');
  expect((await resolve('--refunded')).stderr).toContain('is not waiting for a refund');
  expect((await resolve('--unblock')).exitCode).toBe(0);
  expect((await resolve('--unblock')).stderr).toContain('There is no open exception');

  expect((await owner.get(`/payments/${id}`)).body.failure).toBe('unconfirmed');
  expect((await owner.post('/payments', order)).status).toBe(200);
  expect((await office(backend, 'exceptions')).stdout).toBe('0 open exceptions.\n');

  await setOutcome(backend, id, 'succeeded', { amount: 161_700 });
  await sendNotice(backend, id);
  expect(await outstandingOf(owner)).toBe(0);
});

test('a settlement file agrees by either reference, refunds included', async () => {
  backend.clock.set('2027-03-01T06:30:00Z');
  const { owner, order } = await givenUnpaidFee(backend);
  const late = await pay(backend, owner, order, 'failed');
  const { reference } = await pay(backend, owner, order);
  await setOutcome(backend, late.id, 'succeeded');
  await sendNotice(backend, late.id);
  const providerRef = await providerRefOf(backend, late.id);

  const refund = `${providerRef.replace('pay', 'ref')},-1770`;
  const { exitCode, stdout } = await reconcile([
    `${reference},"₹1,770.00"`,
    `${providerRef},1770`,
    refund,
  ]);
  expect(stdout).toContain('3 lines agreed, with 0 differences.');
  expect(exitCode).toBe(0);
});

test('each difference is listed, and money that we had given up on is asked about again', async () => {
  const { owner, order } = await givenUnpaidBill(backend);
  const payOf = (amount, state?) => pay(backend, owner, { ...order, amount }, state);
  backend.clock.set('2027-04-01T06:30:00Z');
  const forgotten = await payOf(400, 'failed');
  backend.clock.advance(8 * DAY);
  await backend.runScheduled('sweep_payments');
  await setOutcome(backend, forgotten.id, 'succeeded');
  const [right, short, missing] = [await payOf(100), await payOf(200), await payOf(300)];

  const { exitCode, stdout, stderr } = await reconcile([
    `${right.reference},100`,
    `${right.reference},100`,
    `${right.reference},-100`,
    `${short.reference},199.99`,
    `${forgotten.reference},400`,
    'UTR991,500',
  ]);
  expect(stdout.trim().split('\n')).toEqual([
    'Our online payments from 2027-04-09 to 2027-04-09 were looked for in the file.',
    `line 3, ${right.reference}: the same payment is on line 2`,
    `line 4, ${right.reference}: the gateway refunded ₹100.00, which we did not ask for`,
    `line 5, ${short.reference}: the gateway has ₹199.99, and we have ₹200.00`,
    `line 6, ${forgotten.reference}: the gateway settled ₹400.00, and ours is failed. The server will ask about it again`,
    'line 7, UTR991: the gateway has ₹500.00, and we have no such online payment',
    `not in the file, ${missing.reference}: we booked ₹300.00 on 2027-04-09`,
  ]);
  expect([exitCode, stderr]).toEqual([1, '1 line agreed, with 6 differences.\n']);

  expect(await outstandingOf(owner)).toBe(1017);
  await backend.runScheduled('sweep_payments');
  expect(await outstandingOf(owner)).toBe(617);
});

test('a damaged settlement file is refused by line and column', async () => {
  const { exitCode, stdout, stderr } = await reconcile(['UTR991,500', 'UTR992,five']);
  expect([exitCode, stdout]).toEqual([1, '']);
  expect(stderr).toContain('line 3, column amount: "five" is not rupees');
});
