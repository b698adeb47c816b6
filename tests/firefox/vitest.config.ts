import { defineConfig } from 'vitest/config';
import everywhere from '../../vitest.config.js';

/** The main jobs of the built web app, in Firefox. */
export default defineConfig({
  test: {
    ...everywhere.test,
    include: ['tests/firefox/*.test.ts'],
    exclude: [],
    // Nothing waits for these to pass. They are long for the sake of a busy machine.
    testTimeout: 240_000,
    expect: { poll: { timeout: 40_000, interval: 100 } },
  },
});
