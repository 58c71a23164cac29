import type { Contract, RequestOf, ResponseOf } from '@neeljyot/domain/contracts/route';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { queryOptions, type QueryPersister } from '@tanstack/react-query';

import { call } from '@/lib/api/client';

import { CACHE_PREFIX, cacheStorage } from './saved-copies';

/** Whose data it is, which decides when it is wiped: never, at sign-out, or with the account. */
export type Scope = 'public' | 'user' | `account-${string}`;

export const accountScope = (customerNo: string): Scope => `account-${customerNo}`;

function persisterFor<Data>(contract: Contract): QueryPersister<Data> {
  const { persisterFn } = experimental_createQueryPersister({
    prefix: CACHE_PREFIX,
    maxAge: Infinity,
    // The library's own refetch leaves a failure unhandled, which would be reported as a crash.
    refetchOnRestore: false,
    storage: cacheStorage,
    deserialize(text) {
      const saved = JSON.parse(text) as PersistedQuery;
      // A copy that is damaged, or of an older shape, throws here and is fetched afresh.
      contract.response?.encode(saved.state.data);
      return saved;
    },
  });

  return async (ask, context, query) => {
    const answer = { isSavedCopy: true };
    const askServer = () => {
      answer.isSavedCopy = false;
      return ask(context);
    };
    const data = await persisterFn(askServer, context, query);
    const { client, queryKey } = context;
    if (answer.isSavedCopy)
      setTimeout(() => void client.refetchQueries({ queryKey, exact: true, type: 'active' }));
    return data;
  };
}

/** A read of our API, saved on the phone so that it shows at once and offline. */
export function apiQuery<C extends Contract>(
  scope: Scope,
  contract: C,
  request: RequestOf<C> & object,
) {
  return queryOptions<ResponseOf<C>>({
    queryKey: [scope, contract.path, request],
    queryFn: () => call(contract, request),
    persister: persisterFor(contract),
  });
}
