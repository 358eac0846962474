import {defineConfig} from '@playwright/test';

import {PHONE, launchOptions} from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each test runs a server and several windows of its own.
  workers: 2,
  // Tests wait on conditions, so long limits cost nothing unless one fails.
  timeout: 180_000,
  expect: {timeout: 30_000},
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
