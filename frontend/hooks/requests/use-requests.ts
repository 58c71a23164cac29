import {
  cancelRequest,
  changeRequestDate,
  listFees,
  listRequests,
} from '@neeljyot/domain/contracts/requests';
import type { IsoDate } from '@neeljyot/domain/dates';
import { useMutation } from '@tanstack/react-query';

import { useWords } from '@/hooks/use-words';
import { call } from '@/lib/api/client';
import { accountScope, apiQuery } from '@/lib/query/api-query';
import { showSuccess } from '@/lib/toast';

export const requestsQuery = (customerNo: string) =>
  apiQuery(accountScope(customerNo), listRequests, { query: { customerNo } });

export const feesQuery = (customerNo: string) =>
  apiQuery(accountScope(customerNo), listFees, { query: { customerNo } });

export const requestHref = ({ customerNo, id }: { customerNo: string; id: string }) =>
  `/accounts/${customerNo}/requests/${id}` as const;

export function useChangeRequestDate(id: string) {
  const { t } = useWords();
  return useMutation({
    mutationFn: (preferredDate: IsoDate) =>
      call(changeRequestDate, { params: { id }, body: { preferredDate } }),
    onSuccess: () => showSuccess(t('requests.date.changed')),
  });
}

export function useCancelRequest(id: string) {
  const { t } = useWords();
  return useMutation({
    mutationFn: () => call(cancelRequest, { params: { id } }),
    onSuccess: () => showSuccess(t('requests.cancel.done')),
  });
}
