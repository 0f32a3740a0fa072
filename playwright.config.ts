import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';

const SCREENSHOT_DIRECTORY = 'e2e/screenshots';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: `**/${SCREENSHOT_DIRECTORY}/**` },
    { name: 'light', testDir: SCREENSHOT_DIRECTORY, use: { deviceScaleFactor: 2 } },
    {
      name: 'dark',
      testDir: SCREENSHOT_DIRECTORY,
      use: { deviceScaleFactor: 2, colorScheme: 'dark' },
    },
    {
      name: 'german',
      testDir: SCREENSHOT_DIRECTORY,
      use: { deviceScaleFactor: 2, locale: 'de-DE', viewport: { width: 320, height: 568 } },
    },
  ],
});
