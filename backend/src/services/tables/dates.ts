import { addDays, indianDate, type IsoDate } from '@neeljyot/domain/dates';
import { toLatinDigits } from '@neeljyot/domain/numbers';

import { Misread } from './cell';
import { remembering } from './remembering';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const [EARLIEST, LATEST] = ['1970-01-01', '2099-12-31'];

const ZONED_INSTANT = /^\d{4}-\d\d-\d\d[t ][\d:.]+(z|[+-]\d\d:?\d\d)$/;
const TIME_OF_DAY = /(t|,? )\d\d?:\d\d(:\d\d(\.\d+)?)? ?([ap]m)?(z|[+-]\d\d:?\d\d)?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const LAYOUTS = [
  /^(?<year>\d{4}) (?<month>\d\d?|[a-z]{3,}) (?<day>\d\d?)$/,
  /^(?<day>\d\d?)(st|nd|rd|th)? (?<month>\d\d?|[a-z]{3,}) (?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]{3,}) (?<day>\d\d?)(st|nd|rd|th)? (?<year>\d{4})$/,
  /^(?<year>20\d\d)(?<month>0\d|1[0-2])(?<day>\d\d)$/,
];

const NOT_A_DATE = new Misread('is not a date such as 07/01/2027, 7-Jan-2027 or 2027-01-07');

function calendarDay(written: string): IsoDate | Misread {
  if (/^\d{5}(\.\d+)?$/.test(written)) return addDays(SPREADSHEET_DAY_ZERO, parseInt(written));

  const words = written
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '')
    .replace(/[ ,./-]+/g, ' ');
  const parts = LAYOUTS.find((layout) => layout.test(words))?.exec(words)?.groups;
  if (!parts) return NOT_A_DATE;
  const { year = '', month = '', day = '' } = parts;
  const monthNo = Number(month) || MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  if (monthNo > 12 && Number(day) <= 12)
    return new Misread('has the month and the day swapped. Write every date day first: 31/01/2027');

  const iso = `${year.padStart(4, '20')}-${String(monthNo).padStart(2, '0')}-${day.padStart(2, '0')}`;
  const exists = !Number.isNaN(Date.parse(iso)) && addDays(iso, 0) === iso;
  return exists ? iso : new Misread('is not a day in the calendar');
}

function parseDate(text: string): IsoDate | Misread {
  const written = toLatinDigits(text).toLowerCase().replace(/\s+/g, ' ');
  const day = calendarDay(written);
  if (day instanceof Misread) return day;
  if (day < EARLIEST || day > LATEST)
    return new Misread(`is not between ${EARLIEST} and ${LATEST}`);
  if (!ZONED_INSTANT.test(written)) return day;
  const instant = new Date(written.toUpperCase());
  return Number.isNaN(instant.getTime()) ? NOT_A_DATE : indianDate(instant);
}

const LONGEST_DATE = 50;
const knownDate = remembering(parseDate);

/** Figures are read day first, as India writes them. A time of day is dropped. */
export const readDate = (text: string) =>
  text.length > LONGEST_DATE ? NOT_A_DATE : knownDate(text);
