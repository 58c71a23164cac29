import { wordLine } from '@neeljyot/domain/bill-lines';
import { beforeAll, expect, test } from 'vitest';

import { recordSale, voidBill } from '../support/billing';
import * as given from '../support/given';
import { useBackend } from './use-backend';

const backend = useBackend();

beforeAll(async () => {
  await given.givenRates(backend, { gas: 48, tax: 5 });
  await given.givenRates(backend, { gas: 50 }, { effectiveFrom: '2026-10-01' });
  await given.givenRates(backend, { gas: 43.675 }, { segment: 'industrial' });
  await given.givenRates(backend, { rubber_tube: 190 }, { labelGu: 'રબર ટ્યુબ' });
});

const listed = async (user, { customerNo }, query = '') =>
  (await user.get(`/accounts/${customerNo}/bills${query}`)).body;
const opened = async (user, { id }) => (await user.get(`/bills/${id}`)).body;

test('a listed bill has its figures in rupees, and an address that serves its PDF', async () => {
  const { account, bill, owner } = await given.givenHousehold(backend);
  const [first] = await listed(owner, account);
  expect(first).toMatchObject({
    id: bill.id,
    customerNo: account.customerNo,
    periodFrom: '2026-11-01',
    periodTo: '2026-12-31',
    openReading: 1170,
    closeReading: 1200,
    scm: 30,
    lines: [
      { label: 'Gas', amount: 1500 },
      { label: 'Fixed charge', amount: 40 },
      { label: 'VAT 5%', amount: 77 },
    ],
    total: 1617,
    dueDate: '2027-01-18',
    status: 'unpaid',
    source: 'system',
  });
  const pdf = await fetch(first.pdfUrl, { headers: { authorization: `Bearer ${owner.token}` } });
  expect(pdf.headers.get('content-type')).toBe('application/pdf');
});

test('History has two financial years, by the date of issue, and turns at Indian midnight', async () => {
  const account = await given.givenAccount(backend);
  for (const issuedOn of ['2026-04-01', '2025-03-31', '2026-03-31', '2025-04-01'])
    await given.givenBill(backend, account, { issuedOn });
  backend.clock.set('2027-03-31T18:00Z');
  const owner = await given.givenOwner(backend, account);
  const issued = async (query) =>
    (await listed(owner, account, query)).map((bill) => bill.issuedOn);

  expect(await issued('')).toEqual(['2026-04-01', '2026-03-31', '2025-04-01']);
  expect(await issued('?fy=2026')).toEqual(['2026-04-01']);
  expect(await issued('?fy=2025')).toEqual(['2026-03-31', '2025-04-01']);
  expect(await issued('?fy=2024')).toEqual([]);
  expect((await owner.get(`/accounts/${account.customerNo}/bills?fy=last`)).status).toBe(400);

  backend.clock.set('2027-03-31T18:30:01Z');
  expect(await issued('')).toEqual(['2026-04-01']);
});

test('an unpaid bill older than History opens, and stands beside later bills as earlier dues', async () => {
  const { account, bill, owner } = await given.givenHousehold(backend);
  const old = await given.givenBill(backend, account, { total: 90_000, issuedOn: '2023-05-03' });
  const payment = await given.givenCounterPayment(backend, account, {
    amount: 200_000,
    billId: bill.id,
    paidAt: new Date('2027-01-05T19:00Z'),
  });

  expect(await listed(owner, account)).toHaveLength(1);
  expect(await opened(owner, old)).toMatchObject({
    status: 'part',
    due: 517,
    earlierDues: 0,
    payments: [{ id: payment.id, amount: 383, paidOn: '2027-01-06' }],
  });
  expect(await opened(owner, bill)).toMatchObject({
    status: 'paid',
    total: 1617,
    earlierDues: 517,
  });
});

test('a void bill leaves History, owes nothing, and names its replacement', async () => {
  const { account, bill, owner } = await given.givenHousehold(backend);
  await given.givenCounterPayment(backend, account, { amount: 100_000 });
  const replacement = await given.givenBill(backend, account);
  await voidBill(backend, bill, replacement);

  expect(await listed(owner, account)).toMatchObject([{ id: replacement.id, paid: 1000 }]);
  expect(await opened(owner, bill)).toMatchObject({
    isVoid: true,
    due: 0,
    payments: [],
    replacedBy: { id: replacement.id, billNo: replacement.billNo },
  });
});

test('bills are open to guests, closed to others, and hidden from a buyer', async () => {
  const { account, bill, owner } = await given.givenHousehold(backend);
  const ofAccount = ['bills', 'statement'].map((part) => `/accounts/${account.customerNo}/${part}`);
  const paths = [...ofAccount, `/bills/${bill.id}`, `/bills/${bill.id}/pdf`];
  const statuses = (user) => Promise.all(paths.map(async (path) => (await user.get(path)).status));

  expect(await statuses(await given.givenGuest(backend, account))).toEqual([200, 200, 200, 200]);
  expect(await statuses((await given.givenHousehold(backend)).owner)).toEqual([404, 404, 404, 404]);
  expect(await statuses(backend.visitor)).toEqual([401, 401, 401, 401]);

  await recordSale(backend, account);
  const sellersLast = await given.givenBill(backend, account, { periodTo: '2027-01-06' });
  expect(await statuses(owner)).toEqual([200, 200, 404, 404]);
  expect(await listed(owner, account)).toEqual([]);
  expect(await opened(owner, sellersLast)).toMatchObject({ code: 'not_found' });
});

async function worded(lines, language, segment = 'domestic') {
  const account = await given.givenAccount(backend, { segment });
  const bill = await given.givenBill(backend, account, { lines });
  const seen = await opened(await given.givenOwner(backend, account), bill);
  return seen.lines.map((line) => wordLine(line, seen.scm, language));
}

test.each([
  ['GAS CHARGES', 'ગેસ'],
  ['Gas Consumption Charges', 'ગેસ'],
  ['Fixed charges', 'ફિક્સ ચાર્જ'],
  ['Min. Charge', 'લઘુતમ ચાર્જ'],
  ['VAT 5%', 'વેટ 5%'],
  ['V.A.T. @ 12.5 %', 'વેટ 12.5%'],
  ['CGST (9%)', 'સીજીએસટી 9%'],
  ['Late fee', 'લેટ ફી'],
  ['Late Payment Charges', 'લેટ ફી'],
  ['Rebate', 'વળતર'],
  ['round_off', 'રાઉન્ડ-ઑફ'],
  ['RUBBER TUBE', 'રબર ટ્યુબ'],
  ['Gas leak repair', 'Gas leak repair'],
  ['5%', '5%'],
])('the imported line "%s" reads "%s" in Gujarati', async (label, expected) => {
  expect(await worded([{ label, amount: 100 }], 'gu')).toEqual([{ label: expected }]);
});

test('a price is shown only where it yields the amount', async () => {
  const lines = (gas, tax) => [
    { label: 'Gas charges', amount: gas },
    { label: 'VAT', amount: tax },
  ];
  expect(await worded(lines(150_000, 7_500), 'en')).toEqual([
    { label: 'Gas charges', hint: '30 SCM × ₹50.00' },
    { label: 'VAT 5%' },
  ]);
  expect(await worded(lines(149_000, 7_500), 'en')).toEqual([
    { label: 'Gas charges' },
    { label: 'VAT' },
  ]);
  expect(await worded(lines(131_025, 6_551), 'hi', 'industrial')).toEqual([
    { label: 'गैस', hint: '30 SCM × ₹43.675' },
    { label: 'वैट 5%' },
  ]);
});
