import type { Contract, RequestOf, ResponseOf } from '@neeljyot/domain/contracts/route';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { queryOptions } from '@tanstack/react-query';

import { call } from '@/lib/api/client';
import { storage } from '@/lib/storage';
import { useSession } from '@/stores/session';

/** Whose data it is, which decides when it is wiped: never, at sign-out, or with the account. */
export type Scope = 'public' | 'user' | `account-${string}`;

export const accountScope = (customerNo: string): Scope => `account-${customerNo}`;

const CACHE_PREFIX = 'cache';

/** The scope of a cached query's storage key. Other keys have none. */
export const scopeOfStorageKey = (key: string) => /^cache-\["([^"]+)"/.exec(key)?.[1];

function persisterFor(scope: Scope, contract: Contract) {
  const mayKeep = () => scope === 'public' || useSession.getState().token !== null;
  return experimental_createQueryPersister({
    prefix: CACHE_PREFIX,
    maxAge: Infinity,
    refetchOnRestore: 'always',
    storage: { ...storage, setItem: (key, value) => mayKeep() && storage.setItem(key, value) },
    deserialize(text) {
      const saved = JSON.parse(text) as PersistedQuery;
      // A copy that is damaged, or of an older shape, throws here and is fetched afresh.
      contract.response?.encode(saved.state.data);
      return saved;
    },
  }).persisterFn;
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
    persister: persisterFor(scope, contract),
  });
}
