import { defineConfig } from '@playwright/test';
import { chromiumPath } from './harness/chromium';

export default defineConfig({
  testDir: 'tests',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromiumPath() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    // A service worker would hide requests from `page.route`. The tests of offline starts allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
