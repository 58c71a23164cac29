import type { Account } from '@neeljyot/domain/contracts/accounts';
import { getMeter, type Meter } from '@neeljyot/domain/contracts/readings';
import { useQuery } from '@tanstack/react-query';

import { accountScope, apiQuery } from '@/lib/query/api-query';
import { useIsOffline } from '@/stores/connection';

export const meterQuery = (customerNo: string) =>
  apiQuery(accountScope(customerNo), getMeter, { params: { customerNo } });

/** Meters stand where there is no signal, so the last reading alone is enough to start a draft. */
export function useMeter({ customerNo, lastReading }: Account) {
  const query = useQuery(meterQuery(customerNo));
  const isUnreachable = useIsOffline() && query.isFetched;
  const asFarAsKnown: Meter = {
    lastReading,
    lastReadOn: null,
    carriedScm: 0,
    averageScm: Infinity,
    nextOn: null,
    selfBillId: null,
  };
  return { query, meter: query.data ?? (isUnreachable ? asFarAsKnown : undefined) };
}
