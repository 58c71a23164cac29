import { formatPrice } from '@neeljyot/domain/bill-lines';
import type { RateItem } from '@neeljyot/domain/contracts/content';
import { formatNumber } from '@neeljyot/domain/numbers';
import { labelIn, PRICE_DECIMALS } from '@neeljyot/domain/rates';

import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';

const KNOWN_UNITS = ['scm', 'kg', 'bill', 'month', 'each'] as const;

const isPercentage = ({ code, unit }: RateItem) =>
  code === 'tax' || code === 'fee_tax' || unit.includes('%');

/** Offices write a unit as "SCM", "per SCM", "Rs./SCM" or "% per month". */
const bareUnit = ({ unit }: RateItem) =>
  unit.replace(/^(₹|%|percent\b|rs\b\.?|inr\b)?\s*(\/|per\b)?\s*/i, '');

const priceOf = (rate: RateItem, price = rate.price) =>
  isPercentage(rate) ? `${formatNumber(price, PRICE_DECIMALS)}%` : formatPrice(price);

export function useRateWords() {
  const { t, language, dates } = useWords();
  const today = useToday();
  return {
    priceOf,
    nameOf: (rate: RateItem) => labelIn(rate, language),
    /** Empty for a plain percentage. */
    unitOf: (rate: RateItem) => {
      const unit = bareUnit(rate);
      const known = KNOWN_UNITS.find((name) => name === unit.toLowerCase());
      return known ? t(`information.unit.${known}`) : unit && t('information.rates.per', { unit });
    },
    startOf: ({ effectiveFrom }: RateItem) =>
      t(effectiveFrom > today ? 'information.rates.from' : 'information.rates.since', {
        date: dates.date(effectiveFrom),
      }),
  };
}
