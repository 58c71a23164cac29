import { listRates } from '@neeljyot/domain/contracts/content';
import { useQuery } from '@tanstack/react-query';

import { apiQuery } from '@/lib/query/api-query';

/** Asked for in English, since each rate carries its translations: word it with `labelIn`. */
export const ratesQuery = apiQuery('public', listRates, { query: { lang: 'en' } });

/** Announced changes are among them, so pick one with `rateInForce`. */
export const useRates = () => useQuery(ratesQuery);
