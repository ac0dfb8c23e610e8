import { defineConfig } from '@playwright/test';
import { chromiumPath } from './harness/chromium';

// Set once, so that the workers, which read this file again, agree with the run that started them.
process.env.E2E_RUN ??= String(process.pid);

export default defineConfig({
  testDir: 'tests',
  outputDir: `test-results/${process.env.E2E_RUN}`,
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
