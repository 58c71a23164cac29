import { addDays } from '@neeljyot/domain/dates';
import { localDayOf, localNoonOf } from '@neeljyot/domain/local-day';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Asia/Kolkata', '2027-01-12T06:30'],
  ['America/New_York', '2027-01-12T17:00'],
  ['Pacific/Kiritimati', '2027-01-11T22:00'],
])('every day of a year crosses to a picker in %s and back', (zone, noon) => {
  vi.stubEnv('TZ', zone);
  expect(localNoonOf('2027-01-12').toISOString()).toContain(noon);
  const days = Array.from({ length: 365 }, (_, count) => addDays('2027-01-01', count));
  expect(days.map(localNoonOf).map(localDayOf)).toEqual(days);
});
