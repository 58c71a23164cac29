import { defineConfig } from '@playwright/test';

import tests from '../../test/playwright.config';

export default defineConfig(tests, {
  testDir: '.',
  testMatch: 'take.js',
  outputDir: '../../test-results',
  globalSetup: '../../test/support/serve-app.ts',
  use: {
    viewport: { width: 412, height: 915 },
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
  },
});
