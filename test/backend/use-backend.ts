import { afterAll, beforeAll, beforeEach } from 'vitest';

import { startBackend, type Backend } from '../support/backend';
import { TEST_NOW } from '../support/clock';

/** One server and database for the calling file. Its tests keep apart by using new accounts. */
export function useBackend(): Backend {
  const backend = {} as Backend;
  beforeAll(async () => void Object.assign(backend, await startBackend()));
  beforeEach(({ onTestFailed }) => {
    backend.clock.set(TEST_NOW);
    backend.logLines.length = 0;
    onTestFailed(() => console.error(backend.logLines.join('')));
  });
  afterAll(() => backend.stop?.());
  return backend;
}
