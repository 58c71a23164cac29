import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { gu } from 'date-fns/locale/gu';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';

import { indianWallTime, type IsoDate } from './dates';
import type { Language } from './language';

// A locale gives only the words: the patterns below fix the order. The app loads one only.
const LOCALES = { en: () => enUS, gu: () => gu, hi: () => hi };

/** Dates in one language, always as they are in India, whatever zone the device is in. */
export function dateFormats(language: Language) {
  const write = (wallTime: string, pattern: string) =>
    format(parseISO(wallTime), pattern, { locale: LOCALES[language]() });
  // Hindi's short months read as other words: जन is "people", and नव is "new".
  const month = language === 'hi' ? 'MMMM' : 'MMM';
  const sameYear = (from: IsoDate, to: IsoDate) => from.slice(0, 4) === to.slice(0, 4);
  const sameMonth = (from: IsoDate, to: IsoDate) => from.slice(0, 7) === to.slice(0, 7);

  const span = (pattern: string) => (from: IsoDate, to: IsoDate) =>
    `${write(from, pattern)} – ${write(to, pattern)}`;
  const spanWithYear = (pattern: string) => (from: IsoDate, to: IsoDate) =>
    `${write(from, sameYear(from, to) ? pattern : `${pattern} y`)} – ${write(to, `${pattern} y`)}`;

  return {
    /** 18 Jan 2027 */
    date: (date: IsoDate) => write(date, `d ${month} y`),
    /** 18 Jan */
    day: (date: IsoDate) => write(date, `d ${month}`),
    /** Monday, 18 January */
    weekday: (date: IsoDate) => write(date, 'EEEE, d MMMM'),
    /** Jan */
    month: (date: IsoDate) => write(date, 'MMM'),
    /** 7 Jan 2027, 6:42 pm */
    moment: (instant: Date | string) => {
      const wallTime = indianWallTime(new Date(instant));
      return `${write(wallTime, `d ${month} y`)}, ${format(parseISO(wallTime), 'h:mm aaa')}`;
    },
    /** 1 Nov – 31 Dec */
    days: span(`d ${month}`),
    /** 1 Nov – 31 Dec 2026 */
    daysWithYear: spanWithYear(`d ${month}`),
    /** Nov – Dec, or December */
    months: (from: IsoDate, to: IsoDate) =>
      sameMonth(from, to) ? write(to, 'MMMM') : span(month)(from, to),
    /** Nov – Dec 2026, or December 2026 */
    monthsWithYear: (from: IsoDate, to: IsoDate) =>
      sameMonth(from, to) ? write(to, 'MMMM y') : spanWithYear(month)(from, to),
  };
}
