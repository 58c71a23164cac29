import { sum } from '@neeljyot/domain/numbers';
import { hashKey, type QueryKey } from '@tanstack/react-query';

import { storage } from '@/lib/storage';
import { useSession } from '@/stores/session';

export const CACHE_PREFIX = 'cache';

// Android's storage holds 6 MB in all, and cannot read back a row of more than 2 MB.
const MOST_BYTES = 4_000_000;
const MOST_BYTES_IN_A_ROW = 1_500_000;

/** Without these the app cannot show dues or call for help. */
const ALWAYS_KEPT = ['/accounts', '/emergency'];

const bytesIn = (text: string) => new TextEncoder().encode(text).length;

export const keyOf = (queryKey: QueryKey) => `${CACHE_PREFIX}-${hashKey(queryKey)}`;

/** A key is the prefix and the query's key, which starts with its scope and its route's path. */
function copyAt(key: string) {
  const [, scope, path] = /^cache-\["([^"]+)","([^"]+)"/.exec(key) ?? [];
  return scope && path ? { key, scope, path } : undefined;
}

export const savedCopies = async () => (await storage.keys()).flatMap((key) => copyAt(key) ?? []);

/** Storage as the cache may use it: nothing private once the user has gone, and no giant row. */
export const cacheStorage = {
  ...storage,
  async setItem(key: string, value: string) {
    const mayKeep = copyAt(key)?.scope === 'public' || useSession.getState().token !== null;
    if (mayKeep && bytesIn(value) <= MOST_BYTES_IN_A_ROW) await storage.setItem(key, value);
  },
};

/** Drops copies until the rest fit: single bills and receipts before lists, and oldest first. */
export async function trimSavedCopies(mostBytes = MOST_BYTES): Promise<void> {
  const rows = [];
  for (const { key, path } of await savedCopies()) {
    const text = (await storage.getItem(key)) ?? '';
    const savedAt = Number(/"dataUpdatedAt":(\d+)/.exec(text)?.[1] ?? Date.now());
    rows.push({ key, path, savedAt, bytes: bytesIn(text), worth: path.endsWith(':id') ? 0 : 1 });
  }
  let excess = sum(rows.map(({ bytes }) => bytes)) - mostBytes;
  const spare = rows.filter(({ path }) => !ALWAYS_KEPT.includes(path));
  for (const { key, bytes } of spare.sort((a, b) => a.worth - b.worth || a.savedAt - b.savedAt)) {
    if (excess <= 0) return;
    await storage.removeItem(key);
    excess -= bytes;
  }
}
