import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { findChromium } from './scripts/steps/findChromium.js';

const unwantedFeatures = [
  // Each new window would spend a second drawing an address bar that nobody sees.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,PreloadTopChromeWebUI',
  // This list replaces Playwright's own, which has these.
  'DestroyProfileOnBrowserClose,HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,PaintHolding',
  'MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,PreconnectToSearch',
];

// Their names start with a number.
const acceptanceCheck = / \d+\. /;

export default defineConfig({
  testDir: 'tests/acceptance',
  projects: [
    { name: 'acceptance', grep: acceptanceCheck },
    { name: 'features', grepInvert: acceptanceCheck },
  ],
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 3),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: process.env.CI === 'true',
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Storing the offline copy takes time; the tests of it allow service workers themselves.
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--host-resolver-rules=MAP notebook.test 127.0.0.1',
        `--disable-features=${unwantedFeatures}`,
      ],
    },
  },
});
