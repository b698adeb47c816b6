import { defineConfig } from 'vitest/config';

/** The server's tests once more, on MariaDB, and the tests that need more than Node. */
export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    include: [
      'tests/{server,cluster}/*.test.ts',
      'tests/sync/{servers,conflicts}.test.ts',
      'tests/sharing/links.test.ts',
    ],
    globalSetup: 'tests/cluster/setup.ts',
  },
});
