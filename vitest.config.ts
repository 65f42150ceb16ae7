import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,tests}/**/*.test.ts'],
    globalSetup: [
      'tests/released/support/globalSetup.ts',
      'apps/server/src/testing/globalSetup.ts',
    ],
    maxWorkers: '100%',
    // Loading the product anew costs more than most files' tests. So files share a process, and a
    // test puts back any global, clock or module that it changes.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
