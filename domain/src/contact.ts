import { compactDigits } from './numbers';

/** An Indian mobile as its ten digits, however it was typed. Null when it is not one. */
export function parseMobile(text: string): string | null {
  const digits = compactDigits(text).replace(/[().]/g, '');
  return /^(?:(?:\+|00)?91)?0?([6-9]\d{9})$/.exec(digits)?.[1] ?? null;
}

/** Tells apart the two kinds of contact, once parsed. */
export function isEmail(contact: string): boolean {
  return contact.includes('@');
}

/** Mobiles and customer numbers are read aloud in two fives: "98250 12345". */
export function inFives(tenDigits: string): string {
  return `${tenDigits.slice(0, 5)}\u00A0${tenDigits.slice(5)}`;
}

/** For reading only: a long address may break before its @, rather than inside a word. */
export function formatContact(contact: string): string {
  return isEmail(contact) ? contact.replace('@', '\u200B@') : inFives(contact);
}

/** "Ramesh K Patel" becomes "R**** P****". The stars never give away a word's length. */
export function maskName(name: string): string {
  const words = name.trim().split(/\s+/);
  return words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map(([initial = '']) => `${initial}****`)
    .join(' ');
}
