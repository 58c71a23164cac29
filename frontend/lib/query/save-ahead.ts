import { hashKey, QueryClient, type QueryExecuteOptions } from '@tanstack/react-query';

import type { Scope } from './api-query';
import { cacheStorage, keyOf } from './saved-copies';

/** The persister writes on the next tick, and touches get their turn there too. */
const nextTick = () => new Promise((resolve) => setTimeout(resolve));

/** Puts a query's answer on the phone. A copy that `isFinal` is not asked for again. */
export async function saveAhead<Data>(
  options: QueryExecuteOptions<Data>,
  isFinal: (saved: Data) => boolean = () => false,
): Promise<Data> {
  // A client of its own holds nothing in memory afterwards, and makes no screen's data seem fresh.
  const client = new QueryClient();
  const fetch = async () => {
    const data = await client.query({
      ...options,
      networkMode: 'always',
      staleTime: 0,
      gcTime: Infinity,
    });
    await nextTick();
    return data;
  };
  const wasSaved = (await cacheStorage.keys()).includes(keyOf(options.queryKey));
  // Where there is a saved copy, a client's first fetch gives that, and its second asks the server.
  const first = await fetch();
  return wasSaved && !isFinal(first) ? fetch() : first;
}

/** Queries that are saved together. */
export interface Batch {
  scope: Scope;
  name: string;
  /** How long it is left alone, unless its `state` changes. */
  goodFor: number;
  state?: unknown;
  save: () => Promise<unknown>;
}

/** Says whether it ran. Its note is kept in its scope, so the two are wiped together. */
export async function saveIfDue({ scope, name, goodFor, state, save }: Batch): Promise<boolean> {
  const key = keyOf([scope, 'saved-ahead', name]);
  const stateNow = hashKey([state]);
  const [savedAt, stateThen] = (await cacheStorage.getItem(key))?.split('\n') ?? [];
  if (stateThen === stateNow && Math.abs(Date.now() - Number(savedAt)) < goodFor) return false;
  await save();
  await cacheStorage.setItem(key, `${Date.now()}\n${stateNow}`);
  return true;
}
