import type { Bill, BillDetail } from '@neeljyot/domain/contracts/bills';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasCode, isWithheld } from '@/lib/api/errors';

import { billHistoryQuery, billQuery } from './bill-queries';

/** History's copy stands in until the whole bill comes, so any listed bill opens at once, and offline. */
export function useBill(
  customerNo: string,
  id: string,
): UseQueryResult<Bill | BillDetail | undefined> {
  const whole = useQuery(billQuery(customerNo, id));
  const listed = useQuery({
    ...billHistoryQuery(customerNo),
    enabled: !whole.data && hasCode(whole.error, 'offline'),
    select: (bills) => bills.find((bill) => bill.id === id),
  });
  return listed.data && !whole.data && !isWithheld(whole.error) ? listed : whole;
}
