import { getBill, listBills } from '@neeljyot/domain/contracts/bills';
import { listPayments } from '@neeljyot/domain/contracts/payments';

import { accountScope, apiQuery } from '@/lib/query/api-query';

export const billQuery = (customerNo: string, id: string) =>
  apiQuery(accountScope(customerNo), getBill, { params: { id } });

// Both years come in one answer, so that History's filter is instant and works offline.
export const billHistoryQuery = (customerNo: string) =>
  apiQuery(accountScope(customerNo), listBills, { params: { customerNo }, query: {} });

export const paymentHistoryQuery = (customerNo: string) =>
  apiQuery(accountScope(customerNo), listPayments, { params: { customerNo }, query: {} });
