import { defineConfig } from '@playwright/test';

// Playwright only runs the tests: it cannot drive these builds, so WebDriver does.
export default defineConfig({
  projects: [{ name: 'WebKit' }, { name: 'Firefox' }],
  outputDir: '../../test-results/engines',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: process.env.CI === 'true',
  reporter: 'list',
});
