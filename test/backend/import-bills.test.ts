import { withAccountsLocked } from '@neeljyot/backend/services/accounts/lock';
import { reverseBill } from '@neeljyot/backend/services/ledger/posting';
import { verifyBooks } from '@neeljyot/backend/services/ledger/verify';
import { afterEach, describe, expect, test } from 'vitest';

import { givenAccount, givenBill, givenCounterPayment, givenOwner } from '../support/given';
import { simultaneously } from '../support/http';
import { officeImport } from '../support/office';
import { accountRow, billRow } from '../support/office-rows';
import { useBackend } from './use-backend';

const backend = useBackend();
afterEach(async () => expect((await verifyBooks(backend.ctx)).differences).toEqual([]));

const importBills = (rows, ...flags) => officeImport(backend, 'bills', rows, ...flags);
const totals = async () => (await verifyBooks(backend.ctx)).totals;
const rowsOf = (table: string, { customerNo }) =>
  backend.query(`select * from ${table} where customer_no = $1`, [customerNo]);
const liveBills = async (account) =>
  (await rowsOf('bills', account)).filter((bill) => !bill.voided_at);
const voidBill = ({ id, customerNo }) =>
  withAccountsLocked(backend.ctx, [customerNo], (tx) => reverseBill(tx, id));

test('an imported bill is due in the app and announced, once', async () => {
  const account = await givenAccount(backend);
  const owner = await givenOwner(backend, account);
  const file = [billRow(account)];
  expect((await importBills(file)).stdout).toBe('Imported bills: 1 added, 0 unchanged.\n');
  expect((await importBills(file)).stdout).toBe('Imported bills: 0 added, 1 unchanged.\n');
  expect((await owner.get('/accounts')).body).toMatchObject([
    { outstanding: 1617, dueDate: '2027-01-18' },
  ]);
  expect(await rowsOf('updates', account)).toMatchObject([
    { kind: 'bill', amount: 161_700, user_id: owner.id },
  ]);
});

test('a buyer is not told of a bill for the days before the sale', async () => {
  const account = await givenAccount(backend, { recordsFrom: new Date('2027-01-02') });
  await givenOwner(backend, account);
  expect((await importBills([billRow(account)])).stdout).toContain('1 added');
  expect(await rowsOf('updates', account)).toEqual([]);
});

test('lines read the same in any order or case, and paise left over become a round-off', async () => {
  const account = await givenAccount(backend);
  const lines = {
    'LINE:REBATE': '(20.00)',
    'line:vat': 77.4,
    'line:Arrears': 0,
    'Line: Fixed charge': 40,
    'line:Gas': 1500,
  };
  await importBills([billRow(account, { total: 1597, ...lines })]);
  expect(
    (await liveBills(account))[0].lines.map(({ label, amount }) => `${label} ${amount}`),
  ).toEqual(['Gas 150000', 'Fixed charge 4000', 'VAT 7740', 'Rebate -2000', 'Round-off -40']);
});

test('one bad row keeps the whole file out, and every error is named', async () => {
  const [good, billed, twice, ...others] = await simultaneously(9, () => givenAccount(backend));
  const known = await givenBill(backend, billed);
  const before = await totals();
  const { exitCode, stderr } = await importBills([
    billRow(good),
    billRow({ customerNo: '5999999999' }),
    billRow(billed, { billNo: known.billNo, total: 1700 }),
    billRow(twice),
    billRow(twice, { periodFrom: '2026-12-01', openReading: 1185 }),
    billRow(others[0], { 'line:Gas': 1499 }),
    billRow(others[1], { 'line:Gas': 1000, 'line:Previous Balance': 500 }),
    billRow(others[2], { dueDate: '01/18/2027' }),
    billRow(others[3], { periodTo: '2026-10-31' }),
    billRow(others[4], { openReading: 1200, closeReading: 1170 }),
    billRow(others[5], { periodTo: '2027-12-31' }),
  ]);
  expect(exitCode).toBe(1);
  expect(stderr.trim().split('\n')).toEqual(
    [
      '9 errors. Nothing was changed',
      'line 3, column customerNo: there is no account 5999999999',
      'line 4, column billNo: .* differs in total, its lines',
      'line 6, column periodFrom: it overlaps .* on line 5',
      'line 7, column total: the lines add up to ₹1,616.00, not ₹1,617.00',
      'line 8, column line:Previous Balance: arrears',
      'line 9, column dueDate: .*day first',
      'line 10, column periodTo: .*before periodFrom',
      'line 11, column closeReading: it is below',
      'line 12, column periodTo: .*future',
    ].map((pattern) => expect.stringMatching(pattern)),
  );
  expect(await totals()).toEqual(before);
});

test('the same gas is billed under a new number only once the first bill is void', async () => {
  const account = await givenAccount(backend);
  const first = await givenBill(backend, account);
  const file = [billRow(account, { billNo: first.billNo }), billRow(account, { total: 1400 })];
  expect((await importBills(file)).stderr).toContain(`it overlaps bill ${first.billNo}`);
  await voidBill(first);
  expect((await importBills(file)).stdout).toContain('1 added, 1 unchanged');
  expect(await liveBills(account)).toMatchObject([{ total: 140_000 }]);
});

test('a shared boundary day, an extra charge, a credit note and a new meter all load', async () => {
  const account = await givenAccount(backend);
  const { stdout } = await importBills([
    billRow(account),
    billRow(account, {
      openReading: 1200,
      scm: 0,
      total: 50,
      'line:Gas': 0,
      'line:Interest on arrears': 50,
    }),
    billRow(account, { total: -200 }),
    billRow(account, {
      periodFrom: '2026-12-31',
      periodTo: '2027-01-03',
      openReading: 1200,
      closeReading: 7,
      scm: 17,
      total: 850,
    }),
  ]);
  expect(stdout).toContain('4 added');
  expect(await rowsOf('accounts', account)).toMatchObject([{ outstanding: 231_700 }]);
});

test('a credit note may give gas back, and a charge on arrears is no arrears', async () => {
  const account = await givenAccount(backend);
  const owner = await givenOwner(backend, account);
  const overRead = { openReading: 1200, closeReading: 1190, scm: -10 };
  const lateFee = { openReading: 0, closeReading: 0, scm: 0, total: 50, 'line:Gas': 0 };
  const charged = await importBills([billRow(account, { ...overRead, total: 500 })]);
  expect(charged.stderr).toContain('column scm: only a credit note');

  const { stdout } = await importBills([
    billRow(account),
    billRow(account, { ...overRead, total: -500 }),
    billRow(account, { ...lateFee, 'line:Delayed payment charges on outstanding': 50 }),
  ]);
  expect(stdout).toContain('3 added');
  expect((await owner.get('/accounts')).body).toMatchObject([{ lastReading: 1190 }]);
  expect((await owner.get(`/accounts/${account.customerNo}/consumption`)).body).toMatchObject([
    { scm: 20, amount: 1167 },
  ]);
});

test('a cell that cannot be read neither hides the faults of its row nor invents any', async () => {
  const [account, other] = [await givenAccount(backend), await givenAccount(backend)];
  const { stderr } = await importBills([
    billRow({ customerNo: '5999999999' }, { dueDate: 'soon', 'line:VAT': 7 }),
    billRow(account, { 'line:Gas': 'free', openReading: '' }),
    billRow({ customerNo: '12' }),
    billRow(other, { total: 'all', 'line:Gas': 5 }),
  ]);
  expect(stderr.match(/^line .*?(?=: )/gm).sort()).toEqual([
    'line 2, column customerNo',
    'line 2, column dueDate',
    'line 2, column total',
    'line 3, column line:Gas',
    'line 3, column openReading',
    'line 4, column customerNo',
    'line 5, column total',
  ]);
});

describe('over a self bill', () => {
  async function givenPaidSelfBill() {
    const account = await givenAccount(backend);
    const self = await givenBill(backend, account, {
      source: 'self',
      periodTo: '2026-12-10',
      closeReading: 1190,
      scm: 20,
      total: 100_000,
    });
    await givenCounterPayment(backend, account, { amount: 100_000, billId: self.id });
    return { account, self };
  }

  test('a bill that covers it replaces it and takes over its payments', async () => {
    const { account, self } = await givenPaidSelfBill();
    expect((await importBills([billRow(account)])).stdout).toContain(
      `replaces self bill ${self.billNo}`,
    );
    expect(await liveBills(account)).toMatchObject([{ source: 'system', paid: 100_000 }]);
    expect(await rowsOf('accounts', account)).toMatchObject([{ outstanding: 61_700 }]);
  });

  test('one that covers part of it waits on the exception list while the rest load', async () => {
    const { account, self } = await givenPaidSelfBill();
    const file = [
      billRow(account, { periodTo: '2026-11-30' }),
      billRow(await givenAccount(backend)),
    ];
    const { exitCode, stdout } = await importBills(file);
    expect(exitCode).toBe(0);
    expect(stdout).toContain(
      `1 added, 0 unchanged, 1 on the exception list.\nline 2: bill ${file[0].billNo} overlaps`,
    );
    expect(await liveBills(account)).toMatchObject([{ source: 'self' }]);
    expect(await rowsOf('exceptions', account)).toMatchObject([
      { subject: file[0].billNo, resolved_at: null },
    ]);

    await voidBill(self);
    expect((await importBills(file)).stdout).toContain('1 added, 1 unchanged');
    expect(await rowsOf('exceptions', account)).toMatchObject([{ resolved_at: expect.any(Date) }]);
  });

  test('a dry run says so, and changes nothing', async () => {
    const { account } = await givenPaidSelfBill();
    const before = await totals();
    const { stdout } = await importBills([billRow(account)], '--dry-run');
    expect(stdout).toMatch(
      /^Dry run of bills: 1 added.*\n.*replaces self bill.*\nNothing was changed/,
    );
    expect(await totals()).toEqual(before);
  });
});

describe('a file of several batches', () => {
  async function givenLongFile() {
    const accounts = Array.from({ length: 2500 }, () => accountRow());
    await officeImport(backend, 'accounts', accounts);
    return accounts.map((account) => billRow(account));
  }

  test('is booked once when two clerks import it together', async () => {
    const file = await givenLongFile();
    const before = await totals();
    const runs = await simultaneously(2, () => importBills(file));
    expect(runs.map(({ stdout }) => stdout).sort()).toEqual([
      'Imported bills: 0 added, 2,500 unchanged.\n',
      'Imported bills: 2,500 added, 0 unchanged.\n',
    ]);
    expect((await totals()).outstanding - before.outstanding).toBe(2500 * 161_700);
  });

  test('is finished by running it again after a failure', async () => {
    const file = await givenLongFile();
    await backend.query(
      `alter table bills add constraint fault check (bill_no <> '${file.at(-1).billNo}')`,
    );
    const failed = await importBills(file);
    await backend.query('alter table bills drop constraint fault');
    expect(failed).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('again to finish'),
    });
    expect((await importBills(file)).stdout).toContain('500 added, 2,000 unchanged');
  });
});
