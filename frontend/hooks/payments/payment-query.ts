import { getPayment, type Payment } from '@neeljyot/domain/contracts/payments';
import { HOUR, SECOND } from '@neeljyot/domain/dates';
import { queryOptions } from '@tanstack/react-query';

import { isSettled } from '@/lib/payment-outcome';
import { apiQuery } from '@/lib/query/api-query';

const WHILE_PAYING = 5 * SECOND;
const WHILE_PENDING = 30 * SECOND;
/** Past this the app asks only when it is opened. The server keeps asking for days. */
const STOP_AFTER = HOUR;

function waitBeforeAsking(payment: Payment | undefined): number | false {
  if (!payment || isSettled(payment)) return false;
  if (Date.now() - Date.parse(payment.createdAt) > STOP_AFTER) return false;
  return payment.status === 'pending' ? WHILE_PENDING : WHILE_PAYING;
}

export const paymentQuery = (id: string) =>
  queryOptions({
    ...apiQuery('user', getPayment, { params: { id } }),
    staleTime: 0,
    refetchInterval: ({ state }) => waitBeforeAsking(state.data),
  });
