import { parseReading, withoutRedDigits } from '@neeljyot/domain/meter';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each(['૧૨૨૦', '१२२०', '01220', ' 1 220 ', '1,220'])('%s is the reading 1220', (typed) => {
  expect(parseReading(typed)).toBe(1220);
});

test.each(['', '-5', '1220.5', '12,20', '1e3', 'abc', '1000000000'])(
  '"%s" is no reading',
  (typed) => {
    expect(parseReading(typed)).toBeNull();
  },
);

test.each([
  ['00350105', 350],
  ['0035010', 350],
  ['003501', 350],
  ['350', null],
  ['900', null],
  ['00900105', null],
])('after 330, %s suggests %s', (typed, meant) => {
  const dial = { lastReading: 330, carriedScm: 0, averageScm: 30 };
  expect(withoutRedDigits(dial, parseReading(typed))).toBe(meant);
});

test('an ordinary reading is found again behind any three red digits', () => {
  const dials = fc.integer({ min: 1, max: 99_999 });
  fc.assert(
    fc.property(dials, fc.nat(150), fc.nat(999), (lastReading, used, red) => {
      const meant = lastReading + used;
      const dial = { lastReading, carriedScm: 0, averageScm: 30 };
      expect(withoutRedDigits(dial, meant * 1000 + red)).toBe(meant);
    }),
    { seed: 5 },
  );
});
