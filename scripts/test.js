import { existsSync } from 'node:fs';
import { findChromium } from './steps/findChromium.js';
import { install } from './steps/install.js';
import { fail, mobile, run } from './steps/run.js';

install();

const failed = [];
if (!run('npx vitest run')) failed.push('packages, server and sync');
if (!run('npx jest', { cwd: mobile })) failed.push('native paths');

if (await haveBrowser()) {
  await import('./build.js');
  if (!run('npx playwright test')) failed.push('browser');
} else {
  console.warn(
    'Left out: the browser suite (tests/acceptance), because there is no Chromium. Install it ' +
      '(on Debian: apt-get install chromium), or set CHROMIUM_PATH to one.',
  );
  if (process.env.CI === 'true') failed.push('browser');
}

if (failed.length > 0) fail(`Failed suites: ${failed.join('; ')}.`);

async function haveBrowser() {
  const { chromium } = await import('@playwright/test');
  const found = findChromium();
  if (found) return existsSync(found);
  return existsSync(chromium.executablePath()) || run('npx playwright install chromium');
}
