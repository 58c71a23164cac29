import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isSettled } from '@/lib/payment-outcome';
import { forgetPayment, noteResultShown } from '@/stores/open-payments';

import { paymentQuery } from './payment-query';

/** For the result screen. Once the payer has seen how it ended and left, Home stops reminding them. */
export function usePayment(id: string) {
  const query = useQuery(paymentQuery(id));
  const hasEnded = query.data !== undefined && isSettled(query.data);
  useEffect(() => (hasEnded ? () => forgetPayment(id) : undefined), [hasEnded, id]);
  useEffect(() => noteResultShown(id), [id]);
  return query;
}
