import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { storage } from '@/lib/storage';

/** Raise it, and give `persist` a `migrate`, when the shape of a saved store changes. */
const FORMAT_VERSION = 1;

/** State that outlives a restart. `startUp` loads it before the first screen. */
export function savedStore<State>(name: string, initial: State) {
  return create<State>()(
    persist(() => initial, {
      name,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
