import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './test/support/chromium';

export default defineConfig({
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'endurance', testDir: 'test/endurance', timeout: 900_000 },
  ],
  globalSetup: './test/browser/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    // Not Europe/London, so a time formatted in the device's zone fails.
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
  },
});
