import * as z from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { trimSavedCopies } from '@/lib/query/saved-copies';
import { storage } from '@/lib/storage';

/** Raise it, and give `persist` a `migrate`, when the shape of a saved store changes. */
const FORMAT_VERSION = 1;

/** On a full phone the cache gives way, since a draft or a payment's id cannot be fetched again. */
function insistentStorage() {
  let latest = '';
  return {
    ...storage,
    async setItem(key: string, value: string) {
      latest = value;
      if (await storage.setItem(key, value)) return;
      await trimSavedCopies(0);
      await storage.setItem(key, latest);
    },
  };
}

/**
 * State that outlives a restart. `startUp` loads it before the first screen. Each field's `catch`
 * is its first value, and also takes the place of a saved one that is damaged.
 */
export function savedStore<Fields extends Record<string, z.ZodCatch>>(
  name: string,
  fields: Fields,
) {
  const shape = z.object(fields);
  return create<z.output<typeof shape>>()(
    persist(() => shape.parse({}), {
      name,
      version: FORMAT_VERSION,
      storage: createJSONStorage(insistentStorage),
      merge: (saved, initial) => shape.safeParse(saved).data ?? initial,
      skipHydration: true,
    }),
  );
}
