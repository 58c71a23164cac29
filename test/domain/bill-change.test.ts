import { explainBill, explainChange } from '@neeljyot/domain/consumption/change';
import { billedPeriods } from '@neeljyot/domain/consumption/periods';
import { percentLine, unitLine } from '@neeljyot/domain/rates';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const seeded = { seed: 2027, numRuns: 1000 };

function bill({ scm, price = 50, fixed = 4000, percent = 5, untaxed = 0, ...rest }) {
  const gas = unitLine({ price }, scm).amount;
  const tax = percentLine({ price: percent }, gas + fixed).amount;
  const charges = gas + fixed + Math.max(0, untaxed);
  const amount = gas + fixed + tax + untaxed;
  return {
    periodFrom: '2026-11-01',
    periodTo: '2026-12-31',
    scm,
    gas,
    charges,
    tax,
    amount,
    ...rest,
  };
}

const split = (before, after) => {
  const { use, price, other } = explainChange([bill(before)], [bill(after)]);
  return [use, price, other];
};

const anyScm = fc.oneof(
  fc.nat(60),
  fc.nat(1e9).map((thousandths) => thousandths / 1000),
);
const anyTerms = fc.record({
  scm: anyScm,
  price: fc.integer({ min: 100_000, max: 999_999 }).map((scaled) => scaled / 1e4),
  fixed: fc.nat(2e6),
  percent: fc.nat(28),
  untaxed: fc.integer({ min: -1e5, max: 1e5 }),
});

test('the explanation adds up to the difference, in whole paise', () => {
  const anyBills = fc.array(anyTerms.map(bill), { minLength: 1, maxLength: 3 });
  const total = (bills) => bills.reduce((sum, { amount }) => sum + amount, 0);
  const property = fc.property(anyBills, anyBills, (before, after) => {
    const { use, price, other } = explainChange(before, after);
    expect([use, price, other].every(Number.isSafeInteger)).toBe(true);
    expect(use + price + other).toBe(total(after) - total(before));
  });
  fc.assert(property, seeded);
});

test('at one tariff, use explains everything', () => {
  const property = fc.property(anyTerms, anyScm, (terms, scm) => {
    fc.pre(Math.abs(scm - terms.scm) >= 1);
    const [before, after] = [terms.scm, scm].map((scm) => bill({ ...terms, scm, untaxed: 0 }));
    const use = after.amount - before.amount;
    expect(explainChange([before], [after])).toMatchObject({ use, price: 0, other: 0 });
  });
  fc.assert(property, seeded);
});

test.each([
  ['more gas', { scm: 26 }, { scm: 30 }, [21_000, 0, 0]],
  ['a higher price', { scm: 30 }, { scm: 30, price: 52 }, [0, 6300, 0]],
  ['less gas at a higher price', { scm: 30 }, { scm: 20, price: 52 }, [-52_500, 4200, 0]],
  ['an empty house lived in again', { scm: 0 }, { scm: 10, price: 52 }, [54_600, 0, 0]],
  ['a late fee', { scm: 26 }, { scm: 30, untaxed: 10_000 }, [21_000, 0, 10_000]],
  ['a fee and a rise', { scm: 30 }, { scm: 5, price: 51.5, untaxed: 1e4 }, [-131_250, 788, 1e4]],
  ['a late fee gone', { scm: 26, untaxed: 10_000 }, { scm: 30 }, [21_000, 0, -10_000]],
  ['a higher fixed charge', { scm: 30 }, { scm: 30, fixed: 6000 }, [0, 0, 2100]],
  ['a round-off', { scm: 26, untaxed: -40 }, { scm: 30 }, [21_040, 0, 0]],
])('%s is split into use, price and the rest', (_, before, after, parts) => {
  expect(split(before, after)).toEqual(parts);
});

test('a bill is explained against the bill before it, not against a credit note', () => {
  const autumn = { periodFrom: '2026-09-01', periodTo: '2026-10-31' };
  const bills = [
    bill({ id: 'first', scm: 26, ...autumn }),
    bill({ id: 'credit', scm: 0, fixed: 0, untaxed: -5000, ...autumn }),
    bill({ id: 'second', scm: 30 }),
  ];
  const history = billedPeriods(bills, 2);

  expect(explainBill('second', history)).toMatchObject({ difference: 21_000 });
  for (const id of ['first', 'credit', 'unknown']) expect(explainBill(id, history)).toBeNull();
});
