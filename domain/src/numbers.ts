/** Rewrites Gujarati and Devanagari digits as 0–9. Both blocks put zero at offset 6. */
export function toLatinDigits(text: string): string {
  return text.replace(/[૦-૯०-९]/g, (digit) => String((digit.charCodeAt(0) & 0xf) - 6));
}

/** Digits as people type or paste them, without spaces, dashes or invisible direction marks. */
export function compactDigits(text: string): string {
  return toLatinDigits(text).replace(/[\s\u200B-\u2015\u202A-\u202E-]/g, '');
}

// Commas must group thousands, the Indian or the Western way: "12,50" is not 1250.
const DECIMAL = /^([+-]?)(\d*|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;

// Nearly every figure in a large file. Within 15 digits a float tells any two decimals apart.
const SHORT_AND_PLAIN = /^\d{1,9}(?:\.\d{1,6})?$/;

/**
 * Reads a typed decimal exactly, as a whole number of 10^-places: ("1,250.5", 2) is 125050.
 * Null when it is no number, or has more decimals than `places`.
 */
export function parseScaled(text: string, places: number): number | null {
  if (SHORT_AND_PLAIN.test(text)) {
    const value = Number(text);
    const scaled = Math.round(value * 10 ** places);
    if (scaled / 10 ** places === value && scaled < 1e15) return scaled;
  }
  const match = DECIMAL.exec(toLatinDigits(text).replace(/\s/g, '').replace('−', '-'));
  if (!match) return null;
  const [, sign, whole = '', fraction = ''] = match;
  if (whole + fraction === '' || /[1-9]/.test(fraction.slice(places))) return null;
  const size = Number(whole.replaceAll(',', '') + fraction.slice(0, places).padEnd(places, '0'));
  if (!Number.isSafeInteger(size)) return null;
  return sign === '-' && size !== 0 ? -size : size;
}

/** Indian grouping, written out because phones differ in what `Intl` gives each language. */
export function groupDigits(whole: string): string {
  return whole.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

/** 1234567.5 reads "12,34,567.5". Trailing zeros are dropped. */
export function formatNumber(value: number, maxDecimals = 3): string {
  const rounded = Number(value.toFixed(maxDecimals));
  const [whole = '0', fraction] = String(Math.abs(rounded)).split('.');
  return `${rounded < 0 ? '−' : ''}${groupDigits(whole)}${fraction ? `.${fraction}` : ''}`;
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
