import { defineConfig } from 'vitest/config';
import everywhere from '../../vitest.config.js';

/** The server's tests once more, on MariaDB, and the tests that need more than Node. */
export default defineConfig({
  test: {
    ...everywhere.test,
    include: [
      'tests/{server,cluster}/*.test.ts',
      'tests/sync/{servers,conflicts,history}.test.ts',
      'tests/sharing/{links,history}.test.ts',
      'tests/notebooks/{history,members,moves,roles,together}.test.ts',
    ],
    exclude: [],
    // A file's connections end with its process, and so does its choice of MariaDB.
    isolate: true,
    globalSetup: 'tests/cluster/setup.ts',
  },
});
