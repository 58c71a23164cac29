import { calculateSavings, type Figure, type Fuel } from '@neeljyot/domain/savings';
import { useState } from 'react';

import { useDraft } from '@/hooks/use-draft';

import { useCngPrice } from './use-cng-price';

/** A small car's round figures, for the user to change. Each fuel keeps its own. */
const TO_START_WITH = {
  fuel: 'petrol' as Fuel,
  dailyKm: '30',
  cngMileage: '24',
  petrol: { fuelPrice: '95', fuelMileage: '16' },
  diesel: { fuelPrice: '90', fuelMileage: '20' },
};

export function useSavings() {
  const { values, change } = useDraft('cng-savings', null, TO_START_WITH);
  const { fuel, dailyKm, cngMileage } = values;
  const { price, isLoading } = useCngPrice();
  // Not remembered, or an old price would hide the rate card's next one.
  const [ownPrice, setOwnPrice] = useState<string | null>(null);

  const cardPrice = price === undefined ? '' : String(Number(price.toFixed(2)));
  const typed = { dailyKm, cngMileage, ...values[fuel], cngPrice: ownPrice ?? cardPrice };

  return {
    ...calculateSavings(typed),
    typed,
    fuel,
    cardPrice: price,
    isAwaitingPrice: isLoading && ownPrice === null,
    chooseFuel: (chosen: Fuel) => change({ fuel: chosen }),
    type: (figure: Figure, text: string) => {
      if (figure === 'cngPrice') setOwnPrice(text);
      else if (figure in values[fuel]) change({ [fuel]: { ...values[fuel], [figure]: text } });
      else change({ [figure]: text });
    },
  };
}
