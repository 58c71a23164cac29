import type { IsoDate } from './dates';
import type { Language } from './language';
import { multiplyRounded, type Paise } from './money';
import type { Segment } from './vocabulary';

export const PRICE_DECIMALS = 4;
export const SCM_DECIMALS = 3;

export interface Labelled {
  label: string;
  labelGu?: string | null;
  labelHi?: string | null;
}

export interface Rate extends Labelled {
  code: string;
  segment: Segment | null;
  /** Rupees a unit, or a percentage for the two taxes. */
  price: number;
  effectiveFrom: IsoDate;
}

/** One line of a bill or a fee, frozen with the words and the price that it was made from. */
export interface ChargeLine extends Labelled {
  amount: Paise;
  code?: string;
  price?: number;
}

export function labelIn(item: Labelled, language: Language): string {
  return { en: item.label, gu: item.labelGu, hi: item.labelHi }[language] ?? item.label;
}

/** The newest rate that has started. A segment's own row beats a general one. */
export function rateInForce<Row extends Pick<Rate, 'code' | 'segment' | 'effectiveFrom'>>(
  rates: readonly Row[],
  { code, segment, on }: { code: string; segment: Segment | null; on: IsoDate },
): Row | undefined {
  const started = rates
    .filter((rate) => rate.code === code && rate.effectiveFrom <= on)
    .sort((a, b) => b.effectiveFrom.localeCompare(a.effectiveFrom));
  return (
    started.find((rate) => rate.segment === segment) ??
    started.find((rate) => rate.segment === null)
  );
}

const scaled = (value: number, decimals: number) => Math.round(value * 10 ** decimals);

function lineOf({ code, label, labelGu, labelHi, price }: Rate, amount: Paise): ChargeLine {
  return { code, label, labelGu, labelHi, price, amount };
}

/** So many units at a rate, rounded half up to the paisa. */
export function unitLine(rate: Rate, units: number): ChargeLine {
  const toPaise = 10 ** (PRICE_DECIMALS + SCM_DECIMALS - 2);
  const price = scaled(rate.price, PRICE_DECIMALS);
  return lineOf(rate, multiplyRounded(price, scaled(units, SCM_DECIMALS), toPaise));
}

/** A percentage rate on an amount, rounded half up to the paisa. */
export function percentLine(rate: Rate, base: Paise): ChargeLine {
  const percent = scaled(rate.price, PRICE_DECIMALS);
  return lineOf(rate, multiplyRounded(base, percent, 100 * 10 ** PRICE_DECIMALS));
}
