import { groupDigits, parseScaled } from './numbers';

/** A whole number of paise. Rupees exist only on the wire, in files and on screen. */
export type Paise = number;

export const toPaise = (rupees: number): Paise => Math.round(rupees * 100);
export const toRupees = (paise: Paise): number => paise / 100;

/** Reads "₹1,23,456.50", "Rs. 500/-" or "૧૨૨૦". Null when it is not an exact amount. */
export function parseRupees(text: string): Paise | null {
  return parseScaled(text.trim().replace(/^([-−]?)\s*(?:₹|rs\.?|inr)|\/-$/gi, '$1'), 2);
}

/** "1234567.50": for files and input fields. */
export function plainRupees(paise: Paise): string {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  return `${paise < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** "₹12,34,567.50", in every language. */
export function formatMoney(paise: Paise): string {
  const plain = plainRupees(Math.abs(paise));
  return `${paise < 0 ? '−' : ''}₹${groupDigits(plain.slice(0, -3))}${plain.slice(-3)}`;
}

/** a × b ÷ divisor for whole numbers, exactly, with halves rounded away from zero. */
export function multiplyRounded(a: number, b: number, divisor: number): number {
  const product = BigInt(a) * BigInt(b);
  const half = BigInt(divisor) * (product < 0n ? -1n : 1n);
  return Number((product * 2n + half) / (BigInt(divisor) * 2n));
}
