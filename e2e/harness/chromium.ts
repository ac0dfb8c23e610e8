import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** The browser that CHROMIUM_PATH names, else one on PATH, else Playwright's own if it is installed. */
export function findChromium(): string | undefined {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const folders = (process.env.PATH ?? '').split(delimiter);
  return [
    ...NAMES.flatMap(name => folders.map(folder => join(folder, name))),
    chromium.executablePath(),
  ].find(existsSync);
}

export function chromiumPath(): string {
  const path = findChromium();
  if (path !== undefined && existsSync(path)) return path;
  throw new Error(
    'Chromium was not found. Install it (`apt-get install chromium` or `npx playwright install chromium`), or set CHROMIUM_PATH to its executable.',
  );
}
