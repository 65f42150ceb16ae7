import { existsSync } from 'node:fs';
import { findChromium } from './steps/findChromium.js';
import { install } from './steps/install.js';
import { mobile, run, runAside } from './steps/run.js';

await install(() => import('./build.js'));

// Beside the other two suites, this one uses the time that they spend waiting.
const nativePaths = runAside('npx jest --maxWorkers=50%', { cwd: mobile });

const failed = [];
if (!run('npx vitest run')) failed.push('packages, server and sync');

if (await haveBrowser()) {
  if (!run('npx playwright test --project acceptance')) failed.push('browser');
} else {
  console.warn(
    'Left out: the browser suite (tests/acceptance), because there is no Chromium. Install it ' +
      '(on Debian: apt-get install chromium), or set CHROMIUM_PATH to one.',
  );
  if (process.env.CI === 'true') failed.push('browser');
}

const { succeeded, output } = await nativePaths;
console.log(output);
if (!succeeded) failed.push('native paths');

if (failed.length > 0) {
  console.error(`Failed suites: ${failed.join('; ')}.`);
  // Exiting at once could cut the output short.
  process.exitCode = 1;
}

async function haveBrowser() {
  const { chromium } = await import('@playwright/test');
  const found = findChromium();
  if (found) return existsSync(found);
  return existsSync(chromium.executablePath()) || run('npx playwright install chromium');
}
