import {defineConfig} from '@playwright/test';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: [
    './test/e2e/support/buildApp.ts',
    './test/support/templateDatabase.ts',
  ],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    viewport: {width: 390, height: 844},
    // Far from the test venues' zone, so that use of the device's own shows.
    timezoneId: 'Asia/Tokyo',
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    // A test that restarts offline allows them.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
