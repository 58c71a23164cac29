import { rateInForce } from '@neeljyot/domain/rates';

import { useRates } from '@/hooks/information/use-rates';
import { useToday } from '@/hooks/use-today';

/** Today's rupees a kilogram, where the rate card has them. */
export function useCngPrice() {
  const { data: rates = [], isFetched } = useRates();
  const rate = rateInForce(rates, { code: 'cng', segment: null, on: useToday() });
  return { price: rate?.price, isLoading: !isFetched };
}
