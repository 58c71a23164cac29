import { parseMobile } from '@neeljyot/domain/contact';
import { countCharacters, parseEmail } from '@neeljyot/domain/contracts/fields';
import type { IsoDate } from '@neeljyot/domain/dates';
import { LARGEST_READING } from '@neeljyot/domain/meter';
import { formatMoney, parseRupees, type Paise } from '@neeljyot/domain/money';
import { compactDigits, formatNumber, parseScaled, toLatinDigits } from '@neeljyot/domain/numbers';

import { Misread, type Cell } from './cell';
import { readDate } from './dates';

export { optional } from './cell';

/** Case, spacing and punctuation tell no two headers or choices apart. */
export const simplified = (words: string) => words.toLowerCase().replace(/[^\p{L}\p{M}\d]/gu, '');

const SCIENTIFIC = /^\d([.,]\d+E\+?|E\+)\d+$/i;
const SHORTENED = new Misread(
  'is in scientific notation, in which a spreadsheet drops digits. Format the column as Text and fill it again',
);
const unless = (written: string, cause: string) =>
  SCIENTIFIC.test(written) ? SHORTENED : new Misread(cause);

// What a spreadsheet leaves of Gujarati or Hindi when it saves in a Western encoding.
const LOST_LETTERS = /(^|\s)\?{3}/;

const CONTROL_CHARACTER = /[^\P{Cc}\s]/u;

/** Text that keeps its line breaks. */
export const paragraphs = (longest: number): Cell<string> => ({
  sqlType: 'text',
  read(written) {
    if (LOST_LETTERS.test(written))
      return new Misread('has lost its letters. Save the original as "CSV UTF-8" or xlsx');
    if (CONTROL_CHARACTER.test(written)) return new Misread('holds a control character');
    if (written.length > longest && countCharacters(written) > longest)
      return new Misread(`is longer than ${formatNumber(longest)} characters`);
    return written.normalize();
  },
});

/** Text on one line. */
export function text(longest: number): Cell<string> {
  const { read } = paragraphs(longest);
  return { sqlType: 'text', read: (written) => read(written.replace(/\s+/g, ' ')) };
}

const shortText = text(64);

/** A bill number, reference or code. Two that a reader cannot tell apart are the same one. */
export const identifier: Cell<string> = {
  sqlType: 'text',
  read(written) {
    const plain = toLatinDigits(written.normalize('NFKC'))
      .replace(/\p{Cf}/gu, '')
      .trim();
    if (!plain) return new Misread('is empty');
    return SCIENTIFIC.test(plain) ? SHORTENED : shortText.read(plain);
  },
};

// Digits that have been a spreadsheet's number come back as 5,001,234,567 or 5001234567.0.
const asDigits = (written: string) => compactDigits(written).replace(/,|\.0{1,2}$/g, '');
const TEN_DIGITS = /^\d{10}$/;

export const customerNo: Cell<string> = {
  sqlType: 'text',
  read(written) {
    if (TEN_DIGITS.test(written)) return written;
    const digits = asDigits(written);
    return TEN_DIGITS.test(digits) ? digits : unless(written, 'is not a 10-digit customer number');
  },
};

export const mobile: Cell<string> = {
  sqlType: 'text',
  read: (written) =>
    parseMobile(asDigits(written)) ?? unless(written, 'is not a 10-digit Indian mobile number'),
};

export const email: Cell<string> = {
  sqlType: 'text',
  read: (written) =>
    (written.length <= 254 ? parseEmail(written) : null) ?? new Misread('is not an e-mail address'),
};

export const date: Cell<IsoDate> = { sqlType: 'date', read: readDate };

/** One of a closed list, in any case or spacing. `aliases` are other words for its members. */
export function oneOf<const Choice extends string>(
  choices: readonly Choice[],
  aliases: Record<string, Choice> = {},
): Cell<Choice> {
  const names = [...choices.map((choice) => [choice, choice] as const), ...Object.entries(aliases)];
  const known = new Map(names.map(([name, choice]) => [simplified(name), choice]));
  const unknown = new Misread(`is not one of ${choices.join(', ')}`);
  return { sqlType: 'text', read: (written) => known.get(simplified(written)) ?? unknown };
}

const LARGEST_AMOUNT: Paise = 1000_00_00_000_00;

/** Rupees in the file, paise once read. Accountants write a negative as (50.00) or 50.00-. */
export const money: Cell<Paise> = {
  sqlType: 'bigint',
  read(written) {
    const paise =
      parseRupees(written) ?? parseRupees(written.replace(/^\((.+)\)$|^(.+)-$/, '-$1$2'));
    if (paise === null)
      return unless(written, 'is not rupees with at most 2 decimals, such as 1,23,456.50');
    return Math.abs(paise) > LARGEST_AMOUNT
      ? new Misread(`is beyond ${formatMoney(LARGEST_AMOUNT)}`)
      : paise;
  },
};

/** An exact number with at most `decimals` places: none, unless told. */
export function number(range: { min: number; max: number; decimals?: number }): Cell<number> {
  const { min, max, decimals = 0 } = range;
  const kind = decimals
    ? `a number with at most ${decimals} decimals after a point`
    : 'a whole number';
  const outside = new Misread(`is not between ${formatNumber(min)} and ${formatNumber(max)}`);
  return {
    sqlType: decimals ? 'numeric' : 'integer',
    hasThousandths: decimals >= 3,
    read(written) {
      const scaled = parseScaled(written, decimals);
      if (scaled === null) return unless(written, `is not ${kind}`);
      const value = scaled / 10 ** decimals;
      return value < min || value > max ? outside : value;
    },
  };
}

export const reading = number({ min: 0, max: LARGEST_READING });
