import type { Period } from './billing-period';
import { periodOfBill } from './consumption/periods';
import type { IsoDate } from './dates';
import { parseScaled, sum } from './numbers';
import type { Segment } from './vocabulary';

export const LARGEST_READING = 999_999_999;
/** Use of more than so many times the average must be confirmed, with a photo. */
export const HIGH_USE_FACTOR = 5;
const PERIODS_AVERAGED = 6;
const MOST_RED_DIGITS = 3;

/** Stands for the average, in SCM a period, until an account has a bill. */
const USUAL_SCM: Record<Segment, number> = {
  domestic: 30,
  commercial: 300,
  industrial: 30_000,
  noncommercial: 200,
  yhs: 100,
};

export interface Dial {
  lastReading: number;
  /** Gas that passed through a meter which has since been changed, and is not billed yet. */
  carriedScm: number;
  averageScm: number;
}

/** A reading as people type it, in any of our scripts. Null when it is no whole number. */
export function parseReading(text: string): number | null {
  const value = parseScaled(text, 0);
  return value !== null && value >= 0 && value <= LARGEST_READING ? value : null;
}

export function judgeReading({ lastReading, carriedScm, averageScm }: Dial, value: number) {
  const scm = Math.max(0, value - lastReading + carriedScm);
  const isLow = value < lastReading;
  return { scm, isLow, isHigh: !isLow && scm > HIGH_USE_FACTOR * averageScm };
}

/** What a high reading would be without the meter's red digits, if that is an ordinary one. */
export function withoutRedDigits(dial: Dial, value: number): number | null {
  if (!judgeReading(dial, value).isHigh) return null;
  for (let red = MOST_RED_DIGITS; red > 0; red--) {
    const black = Math.floor(value / 10 ** red);
    const { isLow, isHigh } = judgeReading(dial, black);
    if (black > 0 && !isLow && !isHigh) return black;
  }
  return null;
}

/** The mean use of the latest billing periods that have a bill. `bills` come newest first. */
export function averageUse(
  bills: readonly (Period & { scm: number })[],
  { segment, cycleMonths }: { segment: Segment; cycleMonths: number },
): number {
  const byPeriod = new Map<IsoDate, number>();
  for (const bill of bills) {
    const { periodFrom } = periodOfBill(bill, cycleMonths);
    byPeriod.set(periodFrom, (byPeriod.get(periodFrom) ?? 0) + bill.scm);
  }
  const latest = [...byPeriod.values()].slice(0, PERIODS_AVERAGED);
  return latest.length > 0 ? sum(latest) / latest.length : USUAL_SCM[segment];
}

export interface MeterChange {
  changedOn: IsoDate;
  oldMeterFinal: number;
  newMeterStart: number;
}

/** What each old meter counted after the last billed reading. `changes` come oldest first. */
export function carriedUse(billedReading: number, changes: readonly MeterChange[]): number {
  return sum(
    changes.map(
      ({ oldMeterFinal }, at) => oldMeterFinal - (changes[at - 1]?.newMeterStart ?? billedReading),
    ),
  );
}
