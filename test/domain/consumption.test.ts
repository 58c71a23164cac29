import { billingPeriodOf, billingPeriodsReached } from '@neeljyot/domain/billing-period';
import { roundTicks, shorten } from '@neeljyot/domain/consumption/axis';
import { averageOf, compare } from '@neeljyot/domain/consumption/figures';
import { billedPeriods } from '@neeljyot/domain/consumption/periods';
import { billedIn, earlierPeriods, slotsIn } from '@neeljyot/domain/consumption/ranges';
import { addDays } from '@neeljyot/domain/dates';
import { sum } from '@neeljyot/domain/numbers';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const seeded = { seed: 2027, numRuns: 300 };
const today = '2027-01-07';
const anyCycle = fc.constantFrom(1, 2, 3, 4, 6, 12);

const bill = (periodFrom, periodTo, scm = 30, amount = scm * 5000) => ({
  periodFrom,
  periodTo,
  scm,
  amount,
});

const anyBill = fc
  .tuple(fc.nat(520), fc.nat(130), fc.nat(1e10), fc.integer({ min: -1e6, max: 1e11 }))
  .map(([start, days, thousandths, amount]) => {
    const from = addDays('2025-04-01', start);
    return bill(from, addDays(from, days), thousandths / 1000, amount);
  });

const totals = (items) => ({
  scm: sum(items.map(({ scm }) => Math.round(scm * 1000))),
  amount: sum(items.map(({ amount }) => amount)),
});

test('the bars of the two financial years add up to the bills, however those fall', () => {
  const property = fc.property(
    fc.array(anyBill, { maxLength: 30 }),
    anyCycle,
    (bills, cycleMonths) => {
      const history = billedPeriods(bills, cycleMonths);
      const bars = [2025, 2026].flatMap((year) =>
        billedIn(slotsIn(year, history, { cycleMonths, today })),
      );
      expect(totals(bars)).toEqual(totals(bills));
      expect(bars.flatMap((bar) => bar.bills)).toHaveLength(bills.length);
      for (const bar of bars) expect(totals([bar])).toEqual(totals(bar.bills));
    },
  );
  fc.assert(property, seeded);
});

test('a meter read on the same day of each cycle gives one whole bar for each bill', () => {
  const property = fc.property(fc.nat(27), anyCycle, (daysLate, cycleMonths) => {
    const cycles = billingPeriodsReached(
      { periodFrom: '2024-01-01', periodTo: today },
      cycleMonths,
    );
    const bills = cycles.map((each) =>
      bill(addDays(each.periodFrom, daysLate), addDays(each.periodTo, daysLate)),
    );
    const history = billedPeriods(bills, cycleMonths);
    expect(history.map(({ bills }) => bills)).toEqual(bills.map((each) => [each]));
    expect(history.filter(({ isPartial }) => isPartial)).toEqual([]);
  });
  fc.assert(property, seeded);
});

test.each([
  ['2028-02-29', 2, '2028-01-01', '2028-02-29'],
  ['2027-03-01', 2, '2027-03-01', '2027-04-30'],
  ['2026-12-31', 1, '2026-12-01', '2026-12-31'],
  ['2026-08-15', 3, '2026-07-01', '2026-09-30'],
])('%s, in cycles of %i months, is in %s to %s', (day, months, periodFrom, periodTo) => {
  expect(billingPeriodOf(day, months)).toEqual({ periodFrom, periodTo });
});

test.each([
  ['2026-11-05', '2027-01-04', '2026-11-01'],
  ['2026-11-16', '2027-01-15', '2027-01-01'],
  ['2026-12-30', '2027-01-05', '2027-01-01'],
  ['2027-01-01', '2027-01-01', '2027-01-01'],
])('a bill from %s to %s is charted in the period from %s', (from, to, periodFrom) => {
  expect(billedPeriods([bill(from, to)], 2)).toMatchObject([{ periodFrom }]);
});

test('a period is partly billed until its bills cover it, and shared days count once', () => {
  const bills = [bill('2026-11-01', '2026-11-20'), bill('2026-11-10', '2026-11-20', 0, -500)];
  expect(billedPeriods(bills, 2)).toMatchObject([{ days: 20, isPartial: true }]);
  bills.push(bill('2026-11-20', '2026-12-31'));
  expect(billedPeriods(bills, 2)).toMatchObject([{ days: 61, isPartial: false }]);
});

test('the last 12 months keep their gaps, and take in the running period once it is billed', () => {
  const long = bill('2026-05-01', '2026-08-31');
  const recent = (bills) => slotsIn('recent', billedPeriods(bills, 2), { cycleMonths: 2, today });

  expect(recent([long]).map((slot) => [slot.periodTo, slot.billed?.scm, slot.includedIn])).toEqual([
    ['2026-02-28', undefined, undefined],
    ['2026-04-30', undefined, undefined],
    ['2026-06-30', undefined, long],
    ['2026-08-31', 30, undefined],
    ['2026-10-31', undefined, undefined],
    ['2026-12-31', undefined, undefined],
  ]);
  const moved = recent([long, bill('2027-01-01', today)]).map(({ periodTo }) => periodTo);
  expect([moved.length, moved[0], moved[5]]).toEqual([6, '2026-04-30', '2027-02-28']);
});

test('a short period is compared per day, and does not drag the average down', () => {
  const bills = [
    bill('2026-01-01', '2026-02-28', 59),
    bill('2026-11-01', '2026-12-31', 61),
    bill('2027-01-01', today, 7),
  ];
  const history = billedPeriods(bills, 2);
  const [lastYear, previous, short] = history;

  expect(earlierPeriods(short, history)).toEqual({ previous, lastYear });
  expect(compare('scm', previous, short)).toEqual({
    direction: 'same',
    percent: 0,
    isPerDay: true,
  });
  expect(averageOf('scm', history)).toBeCloseTo((59 + 61 + 59) / 3);
  expect(averageOf('rupees', [lastYear, previous])).toBe(60 * 5000);
  expect(averageOf('scm', [previous])).toBeNull();
});

test.each([
  [26, 30, 'more', 15],
  [30, 0, 'less', 100],
  [0, 30, 'more', null],
  [0, 0, 'same', null],
])('from %i SCM to %i is %s, by %s percent', (was, is, direction, percent) => {
  const bills = [bill('2026-09-01', '2026-10-31', was), bill('2026-11-01', '2026-12-31', is)];
  const [before, after] = billedPeriods(bills, 2);
  expect(compare('scm', before, after)).toEqual({ direction, percent, isPerDay: false });
});

test('an axis has a few round ticks around zero and every value, and each label is exact', () => {
  const anyValue = fc
    .tuple(fc.integer({ min: -200, max: 999 }), fc.nat(9))
    .map(([digits, power]) => (digits * 10 ** power) / 1000);
  const property = fc.property(fc.array(anyValue, { maxLength: 3 }), (values) => {
    const ticks = roundTicks(values);
    expect(ticks).toContain(0);
    expect(ticks.length).toBeLessThanOrEqual(7);
    expect(String(ticks[1] - ticks[0])).toMatch(/^[125]0*$/);
    expect(values.filter((value) => value < ticks[0] || value > ticks.at(-1))).toEqual([]);
    for (const tick of ticks) {
      const { figure, scale } = shorten(tick);
      const times = { plain: 1, lakh: 1e5, crore: 1e7 }[scale];
      expect(Number(figure.replaceAll(',', '').replace('−', '-')) * times).toBeCloseTo(tick);
    }
  });
  fc.assert(property, seeded);
});

test.each([
  [20_000, '20,000', 'plain'],
  [99_999.6, '1', 'lakh'],
  [1_250_000, '12.5', 'lakh'],
  [9_999_999, '1', 'crore'],
  [14_613_161, '1.46', 'crore'],
])('%d is shortened to %s (%s)', (value, figure, scale) => {
  expect(shorten(value)).toEqual({ figure, scale });
});
