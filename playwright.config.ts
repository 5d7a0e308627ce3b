import {defineConfig} from '@playwright/test';

import {getChromiumLaunchOptions} from '@bhunadi/dev/scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: {timeout: 20_000},
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: {width: 360, height: 800},
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'tests', testMatch: '*.test.ts'},
    {
      name: 'screenshots',
      testMatch: 'screenshots.ts',
      use: {deviceScaleFactor: 2},
    },
  ],
});
