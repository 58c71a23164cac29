import { verifyBooks } from '@neeljyot/backend/services/ledger/verify';
import { afterEach, expect, test } from 'vitest';

import { givenAccount, givenBill, givenCounterPayment, givenHousehold } from '../support/given';
import { officeImport } from '../support/office';
import { paymentRow } from '../support/office-rows';
import { useBackend } from './use-backend';

const backend = useBackend();
afterEach(async () => expect((await verifyBooks(backend.ctx)).differences).toEqual([]));

const importPayments = (rows) => officeImport(backend, 'payments', rows);
const summaryOf = async (owner) => (await owner.get('/accounts')).body[0];

test('a payment goes to its named bill, then the oldest, and is booked and announced once', async () => {
  const { account, bill, owner } = await givenHousehold(backend);
  const older = await givenBill(backend, account, { issuedOn: '2026-11-03', total: 50_000 });
  const file = [paymentRow(account, { amount: '₹1,700', billNo: bill.billNo })];
  expect((await importPayments(file)).stdout).toContain('1 added, 0 unchanged');
  expect((await importPayments(file)).stdout).toContain('0 added, 1 unchanged');
  expect(await summaryOf(owner)).toMatchObject({
    outstanding: 417,
    unpaidBills: [{ id: older.id, due: 417 }],
  });
  expect(
    await backend.query('select kind, amount from updates where user_id = $1', [owner.id]),
  ).toEqual([{ kind: 'payment', amount: 170_000 }]);
});

test('1 April is booked in the new financial year', async () => {
  const account = await givenAccount(backend);
  await importPayments([paymentRow(account, { paidOn: '01/04/2026' })]);
  expect(
    await backend.query(
      'select effective_on, paid_at from ledger_entries join payments using (customer_no) where customer_no = $1',
      [account.customerNo],
    ),
  ).toEqual([{ effective_on: '2026-04-01', paid_at: new Date('2026-03-31T18:30Z') }]);
});

test('an online payment is skipped under any of its numbers', async () => {
  const { account, owner } = await givenHousehold(backend);
  const numbers = { reference: '7QK2M9XD41', providerRef: 'pay_0001', receiptNo: 'R-2627-0091204' };
  await givenCounterPayment(backend, account, { ...numbers, channel: 'app', amount: 161_700 });
  const file = Object.values(numbers).map((reference) => paymentRow(account, { reference }));
  expect((await importPayments(file)).stdout).toContain('0 added, 3 unchanged');
  expect(await summaryOf(owner)).toMatchObject({ outstanding: 0 });
});

test('a known reference with another amount is skipped, and put on the exception list', async () => {
  const { account, owner } = await givenHousehold(backend);
  const row = paymentRow(account, { amount: 1000 });
  await importPayments([row]);
  const { exitCode, stdout } = await importPayments([{ ...row, amount: 617 }]);
  expect(exitCode).toBe(0);
  expect(stdout).toMatch(/1 on the exception list.\nline 2: .*₹617.00.*₹1,000.00/);
  expect(await summaryOf(owner)).toMatchObject({ outstanding: 617 });
  expect(await backend.query('select subject from exceptions')).toEqual([
    { subject: row.reference },
  ]);
});

test('a wrong bill, amount or date refuses the whole file', async () => {
  const { account, owner } = await givenHousehold(backend);
  const neighbour = await givenHousehold(backend);
  const { stderr } = await importPayments([
    paymentRow(account),
    paymentRow(account, { billNo: neighbour.bill.billNo }),
    paymentRow(account, { amount: -5 }),
    paymentRow(account, { paidOn: '01/07/2027' }),
  ]);
  expect(stderr.match(/^line [^:]+/gm)).toEqual([
    'line 3, column billNo',
    'line 4, column amount',
    'line 5, column paidOn',
  ]);
  expect(await summaryOf(owner)).toMatchObject({ outstanding: 1617 });
});

test('a reference that a spreadsheet stripped of its zeros is not booked again', async () => {
  const { account, owner } = await givenHousehold(backend);
  await importPayments([paymentRow(account, { reference: '004512' })]);
  const { stderr } = await importPayments([paymentRow(account, { reference: '4512' })]);
  expect(stderr).toMatch(/line 2, column reference: .*004512/);
  expect(await summaryOf(owner)).toMatchObject({ outstanding: 0 });
});

test('a reference in wide letters, other digits or with an invisible mark is booked once', async () => {
  const { account, owner } = await givenHousehold(backend);
  for (const reference of ['UTR-70', 'ＵＴＲ－７０', 'UTR-૭૦', 'UTR-\u200B70'])
    expect((await importPayments([paymentRow(account, { reference })])).exitCode).toBe(0);
  expect((await summaryOf(owner)).outstanding).toBe(0);
});
