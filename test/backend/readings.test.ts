import { verifyBooks } from '@neeljyot/backend/services/ledger/verify';
import { addDays } from '@neeljyot/domain/dates';
import { toPaise } from '@neeljyot/domain/money';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test } from 'vitest';

import * as given from '../support/given';
import { simultaneously } from '../support/http';
import { givenPhoto, picture } from '../support/photos';
import { givenMeter } from '../support/readings';
import { useBackend } from './use-backend';

const backend = useBackend();

async function setRates(prices) {
  await backend.query('delete from rates');
  await given.givenRates(backend, prices);
}
beforeEach(() => setRates({ gas: 50, fixed: 40, tax: 5 }));
afterEach(async () => expect((await verifyBooks(backend.ctx)).differences).toEqual([]));

const amounts = ({ lines }) => Object.fromEntries(lines.map(({ code, amount }) => [code, amount]));
const refusal = (status, code, more = {}) => ({ status, body: { code, ...more } });

test('a confirmed reading makes a self bill, and the dues, chart and meter follow', async () => {
  const home = await givenMeter(backend);
  expect(await home.meter()).toMatchObject({ lastReading: 1200, averageScm: 30, nextOn: null });

  const { billId } = (await home.confirm(1220)).body;
  const bill = await home.bill(billId);
  expect(amounts(bill)).toEqual({ gas: 1000, fixed: 40, tax: 52 });
  expect(bill).toMatchObject({
    source: 'self',
    periodFrom: '2027-01-01',
    periodTo: '2027-01-07',
    dueDate: '2027-01-22',
  });
  expect(await home.overview()).toMatchObject({ outstanding: 2709, lastReading: 1220 });
  expect(await home.meter()).toMatchObject({ nextOn: '2027-03-01', selfBillId: billId });
  const chart = (await home.owner.get(`${home.path}/consumption`)).body;
  expect(chart.at(-1)).toMatchObject({ scm: 20, amount: 1092 });
  expect(await backend.query('select kind from updates where subject_id = $1', [billId])).toEqual([
    { kind: 'bill' },
  ]);
});

test.each([
  [1150, 'low_reading'],
  [1220.5, 'invalid_input'],
  ['1220', 'invalid_input'],
  [-1, 'invalid_input'],
  [1e10, 'invalid_input'],
])('%j is refused beside its field, and makes no bill', async (value, code) => {
  const home = await givenMeter(backend);
  expect(await home.confirm(value)).toMatchObject(refusal(400, code, { field: 'value' }));
  expect(await home.liveBills()).toHaveLength(1);
});

test('guests and strangers can neither read the meter nor bill it', async () => {
  const { account, path } = await givenMeter(backend);
  const body = { value: 1220, expectedTotal: 1092 };
  for (const [user, status] of [
    [await given.givenGuest(backend, account), 403],
    [await given.givenUser(backend), 404],
  ]) {
    expect((await user.get(`${path}/meter`)).status).toBe(status);
    expect((await user.post(`${path}/readings/estimate`, body)).status).toBe(status);
    expect((await user.post(`${path}/readings`, body)).status).toBe(status);
  }
});

test('over five times the average takes a confirmation and the owner’s own photo', async () => {
  const home = await givenMeter(backend);
  expect((await home.estimate(1350)).body.isHigh).toBe(false);
  expect((await home.estimate(1_220_105)).body).toMatchObject({ isHigh: true, suggestion: 1220 });

  const photoId = await givenPhoto(home.owner);
  for (const half of [{}, { photoId }, { highConfirmed: true }])
    expect(await home.confirm(1351, half)).toMatchObject(refusal(400, 'high_reading'));
  const borrowed = {
    photoId: await givenPhoto(await given.givenUser(backend)),
    highConfirmed: true,
  };
  expect(await home.confirm(1351, borrowed)).toMatchObject(refusal(404, 'photo_missing'));

  const { photoUri } = (await home.confirm(1351, { photoId, highConfirmed: true })).body;
  expect((await home.owner.get(photoUri)).status).toBe(200);
});

test('the average is of the last six periods, however many bills they have', async () => {
  const month = (number, scm) => ({
    periodFrom: `2026-${number}-01`,
    periodTo: `2026-${number}-28`,
    scm,
  });
  const bills = [
    month('06', 900),
    ...['07', '08', '09', '10', '11', '12', '12'].map((m) => month(m, 12)),
  ];
  expect((await (await givenMeter(backend, { cycleMonths: 1, bills })).meter()).averageScm).toBe(
    14,
  );
});

test('an account with no bills starts from its first reading and its segment’s usual use', async () => {
  const shop = await givenMeter(backend, {
    bills: [],
    segment: 'commercial',
    cycleMonths: 1,
    seedReadingOn: '2026-12-20',
  });
  const { body } = await shop.estimate(2000);
  expect(body).toMatchObject({ periodFrom: '2026-12-21', scm: 800, isHigh: false });
  expect(amounts(body).fixed).toBe(80);
});

test('the next self bill waits for the next period in India, and each period’s fixed charge posts once', async () => {
  const home = await givenMeter(backend);
  await home.confirm(1220);
  backend.clock.set('2027-02-28T18:20:00Z');
  expect(await home.confirm(1250)).toMatchObject(
    refusal(409, 'already_billed', { nextOn: '2027-03-01' }),
  );

  backend.clock.set('2027-02-28T18:30:00Z');
  const bill = await home.bill((await home.confirm(1250)).body.billId);
  expect(bill).toMatchObject({ periodFrom: '2027-01-08', periodTo: '2027-03-01', scm: 30 });
  expect(amounts(bill).fixed).toBe(40);
});

test.each([
  ['2027-01-04', undefined],
  ['2026-08-31', 120],
])('after a bill to %s the fixed charge is %s', async (periodTo, fixed) => {
  const home = await givenMeter(backend, { bills: [{ periodFrom: '2026-07-01', periodTo }] });
  expect(amounts((await home.estimate(1220)).body).fixed).toBe(fixed);
});

test('an account that is billed up to today can send a reading tomorrow', async () => {
  const home = await givenMeter(backend, { bills: [{ periodTo: '2027-01-07' }] });
  expect(await home.meter()).toMatchObject({ nextOn: '2027-01-08', selfBillId: null });
});

test.each([{ fixed: 40 }, { gas: 0 }])(
  'with only %j in force, nothing is billed',
  async (prices) => {
    await setRates(prices);
    await given.givenRates(backend, { gas: 50 }, { effectiveFrom: '2027-01-08' });
    expect(await (await givenMeter(backend)).confirm(1220)).toMatchObject(refusal(409, 'no_rate'));
  },
);

test('a total that has moved is answered with the new estimate', async () => {
  const home = await givenMeter(backend);
  await given.givenRates(backend, { gas: 60 }, { segment: 'domestic' });
  const answer = await home.owner.post(`${home.path}/readings`, {
    value: 1220,
    expectedTotal: 1092,
  });
  expect(answer).toMatchObject(refusal(409, 'estimate_changed', { estimate: { total: 1302 } }));
  expect(await home.liveBills()).toHaveLength(1);
});

test('twenty simultaneous confirmations make one bill', async () => {
  const home = await givenMeter(backend);
  const answers = await simultaneously(20, () =>
    home.owner.post(`${home.path}/readings`, { value: 1220, expectedTotal: 1092 }),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
  expect((await home.overview()).outstanding).toBe(2709);
});

test('a retry that uploads its photo again gets the same reading back', async () => {
  const home = await givenMeter(backend);
  const bytes = await picture().jpeg().toBuffer();
  const send = async (value) => {
    const photoId = (await home.owner.post('/photos', bytes)).body.id;
    return home.owner
      .withHeaders({ 'idempotency-key': 'one-intent' })
      .post(`${home.path}/readings`, { value, expectedTotal: 1092, photoId });
  };
  const { body } = await send(1220);
  expect(await send(1220)).toMatchObject({ status: 200, body });
  expect(await send(1221)).toMatchObject(refusal(409, 'already_sent', { existingId: body.billId }));
});

test('whatever the rates and the history, the confirmed bill equals its estimate', async () => {
  const price = (most) => fc.integer({ min: 1, max: most * 10_000 }).map((parts) => parts / 10_000);
  const cases = fc.record({
    prices: fc.record(
      { gas: price(99), fixed: price(20_000), tax: price(28) },
      { requiredKeys: ['gas'] },
    ),
    cycleMonths: fc.constantFrom(1, 2, 3),
    daysUnbilled: fc.integer({ min: 1, max: 300 }),
    used: fc.nat(500_000),
  });
  await fc.assert(
    fc.asyncProperty(cases, async ({ prices, cycleMonths, daysUnbilled, used }) => {
      await setRates(prices);
      const periodTo = addDays('2027-01-07', -daysUnbilled);
      const bills = [{ periodFrom: '2026-01-01', periodTo, scm: 100_000 }];
      const home = await givenMeter(backend, { cycleMonths, bills });

      const shown = (await home.estimate(1200 + used)).body;
      const bill = await home.bill((await home.confirm(1200 + used)).body.billId);
      expect({ ...bill, isHigh: false, suggestion: null }).toMatchObject(shown);
      expect(Math.abs(amounts(bill).gas - used * prices.gas)).toBeLessThan(0.0051);
      const total = bill.lines.reduce((paise, { amount }) => paise + toPaise(amount), 0);
      expect(toPaise(bill.total)).toBe(total);
      expect(toPaise((await home.overview()).outstanding)).toBe(161_700 + total);
    }),
    { seed: 5, numRuns: 25 },
  );
});
