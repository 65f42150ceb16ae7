import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,tests}/**/*.test.ts'],
    globalSetup: [
      'tests/released/support/globalSetup.ts',
      'apps/server/src/testing/globalSetup.ts',
    ],
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
