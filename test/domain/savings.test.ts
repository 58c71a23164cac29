import { calculateSavings, nudged } from '@neeljyot/domain/savings';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const CAR = {
  dailyKm: '40',
  fuelPrice: '100',
  fuelMileage: '15',
  cngPrice: '80',
  cngMileage: '25',
};
const withFigures = (figures) => calculateSavings({ ...CAR, ...figures });

test('a month is 30 days, and a year is 12 of those', () => {
  expect(withFigures({}).savings).toEqual({
    fuelCost: 8000_00,
    cngCost: 3840_00,
    monthly: 4160_00,
    yearly: 49920_00,
  });
  expect(withFigures({ dailyKm: '૪૦', fuelPrice: ' ₹१००.० ' })).toEqual(withFigures({}));
});

test('the year is rounded once, and is not twelve rounded months', () => {
  // 1,200 km × (100/17 − 80/25) is ₹3,218.8235…
  expect(withFigures({ fuelMileage: '17' }).savings).toMatchObject({
    monthly: 3218_82,
    yearly: 38625_88,
  });
});

test('a loss is below zero', () => {
  expect(withFigures({ cngMileage: '10' }).savings.monthly).toBe(-1600_00);
});

test.each([
  ['', 'empty'],
  ['0.00', 'zero'],
  ['-5', 'zero'],
  ['15,5', 'notNumber'],
  ['1e3', 'notNumber'],
  ['.', 'notNumber'],
  ['201', 'tooLarge'],
])('a mileage of "%s" gives no result, and the cause', (fuelMileage, fault) => {
  expect(withFigures({ fuelMileage })).toEqual({ savings: null, faults: { fuelMileage: fault } });
});

test('any sensible figures agree with plain arithmetic to the paisa', () => {
  const upTo = (most) => fc.integer({ min: 1, max: most * 100 }).map((n) => String(n / 100));
  const figures = fc.record({
    dailyKm: upTo(2000),
    fuelPrice: upTo(1000),
    fuelMileage: upTo(200),
    cngPrice: upTo(1000),
    cngMileage: upTo(200),
  });
  fc.assert(
    fc.property(figures, (f) => {
      const rupees =
        30 * +f.dailyKm * (+f.fuelPrice / +f.fuelMileage - +f.cngPrice / +f.cngMileage);
      expect(Math.abs(calculateSavings(f).savings.monthly - rupees * 100)).toBeLessThan(0.501);
    }),
    { seed: 10, numRuns: 500 },
  );
});

test('the keys step exactly, and stay in bounds', () => {
  expect(nudged('fuelPrice', '94.49', 1)).toBe('95.49');
  expect(nudged('dailyKm', '', 5)).toBe('5');
  expect(nudged('dailyKm', '5', -5)).toBe('5');
  expect(nudged('cngMileage', '199.5', 1)).toBe('200');
});
