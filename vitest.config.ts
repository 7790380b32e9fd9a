/** Runs every workspace's tests of plain logic, SQL and HTTP. */
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['**/test/**/*.test.ts'],
    globalSetup: 'test/support/prepareDictionary.ts',
    // Many tests open a real database or the whole dictionary.
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
