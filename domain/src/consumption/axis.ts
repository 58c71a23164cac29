import { formatNumber } from '../numbers';

const MOST_STEPS = 5;
const LAKH = 1e5;
const CRORE = 1e7;

/** Ticks that take in zero and every value, a step of 1, 2 or 5 times a power of ten apart. */
export function roundTicks(values: readonly number[]): number[] {
  const [least, most] = [Math.min(0, ...values), Math.max(1, ...values)];
  const roughStep = Math.max(1, (most - least) / MOST_STEPS);
  const power = 10 ** Math.floor(Math.log10(roughStep));
  const step = power * ([1, 2, 5].find((times) => times * power >= roughStep) ?? 10);
  const [first, last] = [Math.floor(least / step), Math.ceil(most / step)];
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

/** A number short enough for a chart: 12,50,000 is 12.5 lakh. */
export function shorten(value: number): { figure: string; scale: 'plain' | 'lakh' | 'crore' } {
  const size = Math.round(Math.abs(value));
  if (size < LAKH) return { figure: formatNumber(value, size < 100 ? 1 : 0), scale: 'plain' };
  return Number((size / LAKH).toFixed(1)) < CRORE / LAKH
    ? { figure: formatNumber(value / LAKH, 1), scale: 'lakh' }
    : { figure: formatNumber(value / CRORE, 2), scale: 'crore' };
}
