import { listStations } from '@neeljyot/domain/contracts/cng';
import { MINUTE } from '@neeljyot/domain/dates';
import { useQuery } from '@tanstack/react-query';

import { apiQuery } from '@/lib/query/api-query';

/** One copy serves every language, since a station has one name. */
export const stationsQuery = {
  ...apiQuery('public', listStations, { query: {} }),
  staleTime: MINUTE,
};

export const useStations = () => useQuery(stationsQuery);
