import * as z from 'zod';

import { parseMobile } from '../contact';
import { failsWith, type FieldError } from '../field-errors';
import { LANGUAGES } from '../language';
import { toPaise, toRupees } from '../money';
import { compactDigits } from '../numbers';

const LONGEST_TYPED_VALUE = 254;

/** A value as people type it. `read` gives its one clean form, or null. */
function typed<Value extends string | number>(
  error: FieldError,
  read: (text: string) => Value | null,
) {
  const input = z.string(failsWith(error)).max(LONGEST_TYPED_VALUE, failsWith(error));
  const clean = z.custom<Value>((value) => value !== null, failsWith(error));
  return z.codec(input, clean, { decode: read as (text: string) => Value, encode: String });
}

export function typedDigits(error: FieldError, pattern: RegExp) {
  return typed(error, (text) => pattern.exec(compactDigits(text))?.[0] ?? null);
}

export function parseEmail(text: string): string | null {
  const address = text.trim().toLowerCase();
  return z.regexes.email.test(address) ? address : null;
}

export const customerNo = typedDigits('customer_no', /^\d{10}$/);
export const oneTimeCode = typedDigits('code', /^\d{6}$/);
export const mobile = typed('mobile', parseMobile);
export const email = typed('email', parseEmail);
export const contact = typed('contact', (text) => parseMobile(text) ?? parseEmail(text));

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const isStorable = (text: string) => !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);

/** Characters as a person counts them in a text box: code points, not UTF-16 units. */
export const countCharacters = (text: string) => Array.from(text).length;

/** A person's own words, possibly none. */
export function optionalText(longest: number) {
  return z
    .string(failsWith('required'))
    .trim()
    .refine((text) => countCharacters(text) <= longest, failsWith('too_long'))
    .refine(isStorable, failsWith('invalid'));
}

export const requiredText = (longest: number) =>
  optionalText(longest).min(1, failsWith('required'));

/** Rupees with at most two decimals on the wire; paise once parsed. */
export const money = z.codec(
  z
    .number(failsWith('amount'))
    .refine((rupees) => toRupees(toPaise(rupees)) === rupees, failsWith('amount')),
  z.int(failsWith('amount')),
  { decode: toPaise, encode: toRupees },
);

/** PostgreSQL reads a UUID in either case, but our own comparisons are of text. */
export const id = z.uuid().toLowerCase();
export const isoDate = z.iso.date(failsWith('date'));
/** An instant stays a string, so that it reads back the same from the phone's cache. */
export const instant = z.iso.datetime({ offset: true });
export const language = z.enum(LANGUAGES);

export const byId = z.object({ id });
export const byCustomerNo = z.object({ customerNo });
export const inLanguage = z.object({ lang: language.optional() });
export const inFinancialYear = z.object({
  fy: z.coerce.number().int().min(2000).max(2200).optional(),
});
export const done = z.object({ ok: z.literal(true) });
