import { allocate } from '@neeljyot/domain/allocation';
import { money } from '@neeljyot/domain/contracts/fields';
import { formatMoney, parseRupees, plainRupees } from '@neeljyot/domain/money';
import { formatNumber, sum } from '@neeljyot/domain/numbers';
import { percentLine, rateInForce, unitLine } from '@neeljyot/domain/rates';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const anyPaise = fc.integer({ min: -1e13, max: 1e13 });
const seeded = { seed: 2027, numRuns: 500 };

test.each([
  ['1,250.50', 125050],
  ['1024.35', 102435],
  ['₹1,23,456.50', 12345650],
  ['Rs. 500/-', 50000],
  ['૧૨૨૦', 122000],
  ['१२२०.५', 122050],
  ['-₹40', -4000],
  ['12,50', null],
  ['1.005', null],
  ['1e3', null],
  ['.', null],
  ['', null],
])('"%s" reads as %s paise', (typed, paise) => {
  expect(parseRupees(typed)).toBe(paise);
});

test('amounts are grouped the Indian way', () => {
  expect(formatMoney(123456750)).toBe('₹12,34,567.50');
  expect(formatMoney(-5)).toBe('−₹0.05');
  expect(formatNumber(12345678.1204)).toBe('1,23,45,678.12');
});

test('an amount survives the screen, a file and the wire', () => {
  const survives = fc.property(anyPaise, (paise) => {
    expect(parseRupees(formatMoney(paise))).toBe(paise);
    expect(parseRupees(plainRupees(paise))).toBe(paise);
    expect(money.decode(JSON.parse(JSON.stringify(money.encode(paise))))).toBe(paise);
  });
  fc.assert(survives, seeded);
});

test('the wire refuses part of a paisa', () => {
  expect(money.safeParse(10.005).success).toBe(false);
});

test('a line is rounded half up, where floating point would round down', () => {
  expect(unitLine({ price: 1.005 }, 1).amount).toBe(101);
  expect(unitLine({ price: 49.9999 }, 12_345_678.901).amount).toBe(61_728_271_048);
  expect(percentLine({ price: 5 }, 1010).amount).toBe(51);
});

test("a segment's rate beats a newer general one, and a future rate waits", () => {
  const rates = [
    { code: 'gas', segment: null, effectiveFrom: '2026-12-01', price: 60 },
    { code: 'gas', segment: 'domestic', effectiveFrom: '2026-01-01', price: 50 },
    { code: 'gas', segment: 'domestic', effectiveFrom: '2027-02-01', price: 55 },
  ];
  const price = (segment, on) => rateInForce(rates, { code: 'gas', segment, on })?.price;
  expect([price('domestic', '2027-01-31'), price('domestic', '2027-02-01')]).toEqual([50, 55]);
  expect([price('yhs', '2027-01-31'), price('yhs', '2026-11-30')]).toEqual([60, undefined]);
});

test('allocation loses nothing, overpays no bill, and leaves an advance only when all are paid', () => {
  const amount = fc.integer({ min: 1, max: 1e9 });
  const whole = fc.property(amount, fc.array(amount), fc.nat(12), (paid, dues, named) => {
    const bills = dues.map((due, index) => ({ id: String(index), due }));
    const { shares, advance } = allocate(paid, bills, String(named));
    expect(sum(shares.map((share) => share.amount)) + advance).toBe(paid);
    expect(shares.every((share) => share.amount <= share.bill.due)).toBe(true);
    expect(advance).toBe(Math.max(0, paid - sum(dues)));
  });
  fc.assert(whole, seeded);
});
