import { SECOND } from '@neeljyot/domain/dates';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { describeError, isRefusal } from '@/lib/api/errors';
import { showError } from '@/lib/toast';

export const queryClient = new QueryClient({
  defaultOptions: {
    // "always", so that a call made offline fails with a message rather than waiting unseen.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      retry: false,
      staleTime: 15 * SECOND,
    },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError(error, query) {
      if (isRefusal(error) && query.isActive()) showError(error.message);
    },
  }),
  mutationCache: new MutationCache({
    onError: (error) => showError(describeError(error)),
    // Also after a refusal, which often means that the screen was stale.
    onSettled: () => void refreshUserData(),
  }),
});

/**
 * The one rule for staleness: after any write or update, all of the user's data is stale.
 * Only what is on screen is fetched again at once.
 */
export function refreshUserData(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'public' });
}
