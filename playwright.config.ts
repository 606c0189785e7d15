import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './dev/preview/chromiumLaunchOptions';

/** Every wait is for a condition. Software GL, axe and Python's start-up are slow on two cores. */
const WAIT_TIMEOUT_MS = 60_000;

export default defineConfig({
  testDir: 'e2e',
  timeout: 300_000,
  expect: { timeout: WAIT_TIMEOUT_MS },
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: WAIT_TIMEOUT_MS,
    screenshot: 'only-on-failure',
  },
});
