import { multiplyRounded, parseRupees, type Paise } from './money';

export const FUELS = ['petrol', 'diesel'] as const;
export type Fuel = (typeof FUELS)[number];

const DAYS_IN_MONTH = 30;
const DAYS_IN_YEAR = 12 * DAYS_IN_MONTH;

/** The calculator's figures, and the most that each can sensibly be. */
export const LARGEST = {
  dailyKm: 2000,
  fuelPrice: 1000,
  fuelMileage: 200,
  cngPrice: 1000,
  cngMileage: 200,
};
export type Figure = keyof typeof LARGEST;

export type FigureFault = 'empty' | 'notNumber' | 'zero' | 'tooLarge';

/** A saving below zero is a loss. */
export type Savings = Record<'fuelCost' | 'cngCost' | 'monthly' | 'yearly', Paise>;

/** In hundredths, so that the sums are exact. */
function readFigure(figure: Figure, typed: string): number | FigureFault {
  if (typed.trim() === '') return 'empty';
  const hundredths = parseRupees(typed);
  if (hundredths === null) return 'notNumber';
  if (hundredths <= 0) return 'zero';
  return hundredths > LARGEST[figure] * 100 ? 'tooLarge' : hundredths;
}

function savingsOf(figures: Record<Figure, number>): Savings {
  const { dailyKm, fuelPrice, fuelMileage, cngPrice, cngMileage } = figures;
  // Over one denominator, so that each result is rounded once, at the end.
  const savedIn = (days: number) =>
    multiplyRounded(
      days * dailyKm,
      fuelPrice * cngMileage - cngPrice * fuelMileage,
      fuelMileage * cngMileage,
    );
  return {
    fuelCost: multiplyRounded(DAYS_IN_MONTH * dailyKm, fuelPrice, fuelMileage),
    cngCost: multiplyRounded(DAYS_IN_MONTH * dailyKm, cngPrice, cngMileage),
    monthly: savedIn(DAYS_IN_MONTH),
    yearly: savedIn(DAYS_IN_YEAR),
  };
}

/** The savings from figures as they are typed, or else what is wrong with them. */
export function calculateSavings(typed: Record<Figure, string>) {
  const figures = { ...LARGEST };
  const faults: Partial<Record<Figure, FigureFault>> = {};
  for (const figure of Object.keys(LARGEST) as Figure[]) {
    const read = readFigure(figure, typed[figure]);
    if (typeof read === 'number') figures[figure] = read;
    else faults[figure] = read;
  }
  return { faults, savings: Object.keys(faults).length === 0 ? savingsOf(figures) : null };
}

/** What a press of + or − leaves in a figure's box. It never steps out of bounds. */
export function nudged(figure: Figure, typed: string, by: number): string {
  const hundredths = (parseRupees(typed) ?? 0) + by * 100;
  return hundredths > 0 ? String(Math.min(hundredths / 100, LARGEST[figure])) : typed;
}
