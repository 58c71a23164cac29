import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { verifyBooks } from '@neeljyot/backend/services/ledger/verify';
import Papa from 'papaparse';
import { afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { givenCounterPayment, givenRates } from '../support/given';
import { office, officeImport } from '../support/office';
import { billRow } from '../support/office-rows';
import { givenPhoto } from '../support/photos';
import { givenMeter } from '../support/readings';
import { useBackend } from './use-backend';

const backend = useBackend();
beforeAll(() => givenRates(backend, { gas: 50, fixed: 40, tax: 5 }));
afterEach(async () => expect((await verifyBooks(backend.ctx)).differences).toEqual([]));

const changeMeter = ({ account }, final, start, ...more) =>
  office(backend, 'meter', 'change', account.customerNo, '--old', final, '--new', start, ...more);

/** 1200 to 1220, for 1 to 7 January, with nothing left to pay. */
async function givenPaidSelfBill() {
  const home = await givenMeter(backend);
  const self = await home.bill((await home.confirm(1220)).body.billId);
  await givenCounterPayment(backend, home.account, { amount: 270_900 });
  return { ...home, self };
}

function importBill({ account }, [periodFrom, periodTo], [openReading, closeReading], more = {}) {
  const scm = closeReading - openReading;
  const dates = { periodFrom, periodTo, issuedOn: periodTo, dueDate: periodTo };
  const row = billRow(account, {
    ...dates,
    openReading,
    closeReading,
    scm,
    total: scm * 50,
    ...more,
  });
  return officeImport(backend, 'bills', [row]);
}

describe('a meter change', () => {
  test('at 1210 for one at 0, after a bill to 1200, makes a reading of 7 into 17 SCM, once', async () => {
    const home = await givenMeter(backend);
    expect((await changeMeter(home, '1210', '0')).stdout).toContain(
      'stands at 0, with 10 SCM carried',
    );
    expect((await home.overview()).lastReading).toBe(0);
    expect(await home.bill((await home.confirm(7)).body.billId)).toMatchObject({ scm: 17 });

    expect((await office(backend, 'meter', 'undo', home.account.customerNo)).exitCode).toBe(1);
    backend.clock.set('2027-03-05T06:30:00Z');
    expect((await home.estimate(30)).body.scm).toBe(23);
  });

  test('can follow another, and be undone until it is billed', async () => {
    const home = await givenMeter(backend);
    await changeMeter(home, '1210', '0', '--date', '02-01-2027');
    await changeMeter(home, '4', '500');
    expect((await home.estimate(503)).body.scm).toBe(17);
    await office(backend, 'meter', 'undo', home.account.customerNo);
    expect(await home.meter()).toMatchObject({ lastReading: 0, carriedScm: 10 });
  });

  test('is refused when it is repeated, in the future, or behind the last bill', async () => {
    const home = await givenMeter(backend);
    const refused = async (...args) => (await changeMeter(home, ...args)).stderr;
    expect(await refused('1150', '0')).toContain('1200 on 2026-12-31');
    expect(await refused('1210', '0', '--date', '2026-12-20')).toContain('1200 on 2026-12-31');
    expect(await refused('1210', '0', '--date', '2027-01-08')).toContain('in the future');
    await changeMeter(home, '1210', '0', '--date', '2027-01-06');
    expect(await refused('1210', '0')).toContain('already recorded');
    expect((await home.meter()).carriedScm).toBe(10);
  });

  test.each([
    ['the old meter’s final bill', '2027-01-03', 1210, 10, 7],
    ['a bill across the change', '2027-01-05', 3, 13, 4],
  ])('is not billed again after %s is imported', async (_, periodTo, close, scm, left) => {
    const home = await givenMeter(backend);
    await changeMeter(home, '1210', '0', '--date', '2027-01-03');
    await importBill(home, ['2027-01-01', periodTo], [1200, close], { scm, total: 500 });
    expect((await home.estimate(7)).body.scm).toBe(left);
  });
});

describe('voiding', () => {
  test('tells the account’s users', async () => {
    const home = await givenMeter(backend);
    const [{ id, billNo }] = await home.liveBills();
    await office(backend, 'void', billNo);
    expect((await home.owner.get('/updates')).body).toMatchObject([
      { kind: 'bill', status: 'void', subjectId: id, amount: 1617 },
    ]);
  });

  test('a self bill gives back its money, its gas and the period’s turn', async () => {
    const home = await givenPaidSelfBill();
    expect((await office(backend, 'void', home.self.billNo)).stdout).toContain(
      '20 SCM go on the next bill',
    );
    expect(await home.overview()).toMatchObject({ outstanding: -1092, lastReading: 1200 });
    expect((await office(backend, 'void', home.self.billNo)).stderr).toContain('void already');

    const again = await home.bill((await home.confirm(1210)).body.billId);
    expect(again).toMatchObject({ periodFrom: '2027-01-01', total: 567, status: 'paid' });
  });

  test('an earlier bill says that its gas stays unbilled, and an unknown one is refused', async () => {
    const home = await givenPaidSelfBill();
    const { billNo } = (await home.liveBills()).find(({ source }) => source === 'system');
    expect((await office(backend, 'void', billNo)).stdout).toContain('30 SCM stay unbilled');
    expect(await office(backend, 'void', 'X-1')).toMatchObject({
      exitCode: 1,
      stderr: 'There is no bill X-1.\n',
    });
  });
});

describe('an imported bill', () => {
  test.each([
    ['beyond', 1260, 10],
    ['short of', 1210, 60],
  ])(
    'that covers a self bill and closes %s it leaves each SCM billed once',
    async (_, close, left) => {
      const home = await givenPaidSelfBill();
      backend.clock.set('2027-03-05T06:30:00Z');
      await importBill(home, ['2027-01-01', '2027-02-28'], [1200, close]);
      expect((await home.bill(home.self.id)).isVoid).toBe(true);
      expect((await home.overview()).outstanding).toBe((close - 1200) * 50 - 1092);
      expect((await home.estimate(1270)).body).toMatchObject({
        periodFrom: '2027-03-01',
        scm: left,
      });
    },
  );

  test('that replaces a self bill gives no second turn in the period', async () => {
    const home = await givenPaidSelfBill();
    backend.clock.set('2027-01-20T06:30:00Z');
    expect((await importBill(home, ['2027-01-01', '2027-01-15'], [1200, 1225])).stdout).toContain(
      'replaces',
    );
    expect((await home.meter()).nextOn).toBe('2027-03-01');
  });

  test('that carries on from a self bill stands beside it', async () => {
    const home = await givenPaidSelfBill();
    await importBill(home, ['2027-01-08', '2027-02-28'], [1220, 1260]);
    expect((await home.liveBills()).map(({ scm }) => scm)).toEqual([40, 20, 30]);
  });

  test.each([
    ['repeats its gas on later days', ['2027-01-08', '2027-02-28'], [1200, 1260], {}],
    ['covers its days but not its gas', ['2027-01-01', '2027-02-28'], [1220, 1260], {}],
    ['is a credit note over its days', ['2027-01-01', '2027-02-28'], [1200, 1200], { total: -50 }],
  ])('waits for the office if it meets a self bill and %s', async (_, days, dial, more) => {
    const home = await givenPaidSelfBill();
    expect((await importBill(home, days, dial, more)).stdout).toContain('1 on the exception list');
    expect(await home.overview()).toMatchObject({ outstanding: 0, lastReading: 1220 });
  });
});

test('readings are exported with their photos, even after the reader is erased', async () => {
  backend.clock.set('2027-02-02T06:30:00Z');
  const home = await givenMeter(backend);
  const { photoUri } = (await home.confirm(1220, { photoId: await givenPhoto(home.owner) })).body;
  const sent = (await home.owner.get(photoUri)).body;
  await (await givenMeter(backend)).confirm(1230);
  await backend.query('delete from users where id = $1', [home.owner.id]);

  const folder = await mkdtemp(join(tmpdir(), 'readings-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, 'feb.csv');
  await office(backend, 'export', 'readings', file, '--from', '2027-02-02', '--to', '2027-02-02');

  const { data } = Papa.parse(await readFile(file, 'utf8'), { header: true, skipEmptyLines: true });
  expect(data).toMatchObject([
    {
      customerNo: home.account.customerNo,
      reading: '1220',
      scm: '20',
      total: '1092.00',
      status: 'live',
    },
    { reading: '1230', photo: '' },
  ]);
  expect(await readFile(join(folder, data[0].photo))).toEqual(sent);
});

describe('a bill that did not read the meter', () => {
  test.each([
    ['a late fee with zeros for readings', ['2026-11-01', '2026-12-31'], [0, 0], 100],
    ['an extra charge at the opening reading', ['2026-11-01', '2026-12-31'], [1170, 1170], 100],
    ['a fee dated after the last bill', ['2027-01-04', '2027-01-04'], [0, 0], 100],
    ['a credit note dated after the last bill', ['2027-01-04', '2027-01-04'], [1170, 1170], -100],
  ])('changes nothing on the next self bill: %s', async (_, days, readings, total) => {
    const home = await givenMeter(backend);
    expect((await importBill(home, days, readings, { total })).stdout).toContain('1 added');
    expect((await home.estimate(1220)).body).toMatchObject({
      periodFrom: '2027-01-01',
      scm: 20,
      total: 1092,
    });
  });

  test('leaves a meter change still to be billed', async () => {
    const home = await givenMeter(backend);
    await changeMeter(home, '1210', '0', '--date', '2027-01-02');
    await importBill(home, ['2027-01-04', '2027-01-04'], [0, 0], { total: 500 });
    expect((await home.estimate(7)).body.scm).toBe(17);
  });
});
