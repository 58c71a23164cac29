import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './support/chromium';

export default defineConfig({
  testDir: 'acceptance',
  outputDir: '../test-results',
  globalSetup: './support/serve-app.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    // Far from India, so that any use of the device's own zone shows.
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
