import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/bundles/*.test.ts'],
    testTimeout: 60_000,
    // An export with an empty Metro cache takes about two minutes of CPU time.
    hookTimeout: 900_000,
  },
});
