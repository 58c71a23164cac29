import { test as base } from '@playwright/test';

import { startBackend, type Backend } from '../support/backend';
import { Phone } from './phone';

export { expect } from '@playwright/test';

/** Each test has its own server and database, and a freshly installed app. */
export const test = base.extend<{ backend: Backend; phone: Phone; otherPhone: Phone }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern to find dependencies
  async backend({}, provide, run) {
    const backend = await startBackend();
    await provide(backend);
    if (run.status !== run.expectedStatus) console.error(backend.logLines.join(''));
    await backend.stop();
  },
  phone: ({ backend, page }, provide) => provide(new Phone(page, backend)),
  async otherPhone({ backend, browser }, provide) {
    const context = await browser.newContext();
    await provide(new Phone(await context.newPage(), backend));
    await context.close();
  },
});
