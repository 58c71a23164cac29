import { getRoads } from '@neeljyot/domain/contracts/cng';
import { HOUR } from '@neeljyot/domain/dates';
import { useQuery } from '@tanstack/react-query';

import { apiQuery } from '@/lib/query/api-query';

export const roadsQuery = { ...apiQuery('public', getRoads, {}), staleTime: HOUR };

export const useRoads = () => useQuery(roadsQuery);
