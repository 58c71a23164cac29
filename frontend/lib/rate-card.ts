import type { RateItem } from '@neeljyot/domain/contracts/content';
import type { IsoDate } from '@neeljyot/domain/dates';
import { rateInForce } from '@neeljyot/domain/rates';
import { REQUEST_TYPES, type Segment } from '@neeljyot/domain/vocabulary';

interface Reader {
  segment: Segment | null;
  on: IsoDate;
}

/** A charge as one segment pays it: today's price if it has begun, then each announced one. */
export function pricesOf(rates: RateItem[], code: string, { segment, on }: Reader): RateItem[] {
  const own = rates.filter((rate) => rate.code === code);
  const laterDays = own.map(({ effectiveFrom }) => effectiveFrom).filter((day) => day > on);
  // Asking day by day leaves out a general change that the segment's own price overrides.
  const prices = [on, ...laterDays.sort()].flatMap(
    (day) => rateInForce(own, { code, segment, on: day }) ?? [],
  );
  return [...new Set(prices)];
}

const GROUPS = [
  { name: 'bill', codes: ['gas', 'fixed', 'tax'] },
  { name: 'cng', codes: ['cng'] },
  { name: 'services', codes: [...REQUEST_TYPES, 'fee_tax'] },
] as const;
const GROUPED: string[] = GROUPS.flatMap(({ codes }) => codes);

/** What one segment pays today, in groups, and the changes announced for it, soonest first. */
export function rateCard(rates: RateItem[], reader: Reader) {
  const codes = [...new Set([...GROUPED, ...rates.map(({ code }) => code)])];
  const prices = codes.flatMap((code) => pricesOf(rates, code, reader));
  const inForce = prices.filter(({ effectiveFrom }) => effectiveFrom <= reader.on);
  const among = (wanted: readonly string[]) => inForce.filter(({ code }) => wanted.includes(code));

  return {
    groups: [...GROUPS, { name: 'other' as const, codes: codes.slice(GROUPED.length) }]
      .map((group) => ({ name: group.name, rates: among(group.codes) }))
      .filter((group) => group.rates.length > 0),
    announced: prices
      .filter(({ effectiveFrom }) => effectiveFrom > reader.on)
      .sort((a, b) => a.effectiveFrom.localeCompare(b.effectiveFrom)),
  };
}
