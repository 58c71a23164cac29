import { getYear } from 'date-fns/getYear';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';

import type { IsoDate } from './dates';

/** 1 April to 31 March, named by the year in which it starts. */
export type FinancialYear = number;

export function financialYearOf(date: IsoDate): FinancialYear {
  return getYear(subMonths(parseISO(date), 3));
}

export function financialYearSpan(year: FinancialYear): { from: IsoDate; to: IsoDate } {
  return { from: `${year}-04-01`, to: `${year + 1}-03-31` };
}

/** The years that History covers: the current one, then the previous. */
export function historyYears(today: IsoDate): [FinancialYear, FinancialYear] {
  const current = financialYearOf(today);
  return [current, current - 1];
}

/** The days of one year of History, or of both. For any other year it ends before it starts. */
export function historySpan(today: IsoDate, year?: FinancialYear): { from: IsoDate; to: IsoDate } {
  const [current, previous] = historyYears(today);
  return {
    from: financialYearSpan(Math.max(year ?? previous, previous)).from,
    to: financialYearSpan(Math.min(year ?? current, current)).to,
  };
}

/** "2025–26" */
export function formatFinancialYear(year: FinancialYear): string {
  return `${year}–${String(year + 1).slice(-2)}`;
}

/** "2526", as bill and receipt numbers carry it. */
export function financialYearCode(date: IsoDate): string {
  return formatFinancialYear(financialYearOf(date)).slice(2).replace('–', '');
}
