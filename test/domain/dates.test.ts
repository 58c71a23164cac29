import { dateFormats } from '@neeljyot/domain/date-format';
import { addDays, daysBetween, indianDate, startOfIndianDay } from '@neeljyot/domain/dates';
import * as years from '@neeljyot/domain/financial-year';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'America/New_York', 'Pacific/Auckland'])('dates are Indian in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  const paidAt = new Date('2025-03-31T19:00Z');
  expect(years.financialYearOf(indianDate(paidAt))).toBe(2025);
  expect(dateFormats('en').date('2025-04-01')).toBe('1 Apr 2025');
  expect(dateFormats('en').moment(paidAt)).toBe('1 Apr 2025, 12:30 am');
});

test('History on 10 May 2025 covers two years', () => {
  const shown = years.historyYears('2025-05-10').map(years.formatFinancialYear);
  expect(shown).toEqual(['2025–26', '2024–25']);
});

test('every day lies in its financial year, and starts at midnight in India', () => {
  const holds = fc.property(fc.nat(30_000), (offset) => {
    const day = addDays('2000-01-01', offset);
    const { from, to } = years.financialYearSpan(years.financialYearOf(day));
    expect(from <= day && day <= to).toBe(true);
    expect(daysBetween('2000-01-01', day)).toBe(offset);
    const start = startOfIndianDay(day);
    expect([indianDate(new Date(+start - 1)), indianDate(start)]).toEqual([addDays(day, -1), day]);
  });
  fc.assert(holds, { seed: 2027, numRuns: 500 });
});

test("a period is named in the reader's language, with both years when it crosses one", () => {
  expect(dateFormats('gu').months('2026-11-01', '2026-12-31')).toBe('નવે – ડિસે');
  expect(dateFormats('hi').months('2026-12-01', '2026-12-31')).toBe('दिसंबर');
  expect(dateFormats('en').daysWithYear('2026-12-01', '2027-01-31')).toBe(
    '1 Dec 2026 – 31 Jan 2027',
  );
});
