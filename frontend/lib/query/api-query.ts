import type { Contract, RequestOf, ResponseOf } from '@neeljyot/domain/contracts/route';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { queryOptions, type QueryKey, type QueryPersister } from '@tanstack/react-query';
import * as z from 'zod';

import { call } from '@/lib/api/client';

import { queryClient } from './client';
import { CACHE_PREFIX, cacheStorage, keyOf } from './saved-copies';

/** Whose data it is, which decides when it is wiped: never, at sign-out, or with the account. */
export type Scope = 'public' | 'user' | `account-${string}`;

export const accountScope = (customerNo: string): Scope => `account-${customerNo}`;

/** A copy that is damaged, or of an older shape, throws here and is fetched afresh. */
function readCopy(contract: Contract, text: string) {
  const saved = JSON.parse(text) as PersistedQuery;
  contract.response?.encode(saved.state.data);
  return saved;
}

function persisterFor<Data>(contract: Contract): QueryPersister<Data> {
  const { persisterFn } = experimental_createQueryPersister({
    prefix: CACHE_PREFIX,
    maxAge: Infinity,
    // The library's own refetch leaves a failure unhandled, which would be reported as a crash.
    refetchOnRestore: false,
    storage: cacheStorage,
    deserialize: (text) => readCopy(contract, text),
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

/** Brings a saved copy into memory before any screen asks. The first that does will refresh it. */
export async function restoreCopy<C extends Contract>(contract: C, queryKey: QueryKey) {
  const text = await cacheStorage.getItem(keyOf(queryKey));
  if (text === null) return undefined;
  const { data, dataUpdatedAt } = readCopy(contract, text).state;
  queryClient.setQueryData(queryKey, data, { updatedAt: z.number().parse(dataUpdatedAt) });
  await queryClient.invalidateQueries({ queryKey, exact: true });
  return data as ResponseOf<C>;
}
