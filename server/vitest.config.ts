import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'api', include: ['test/**/*.test.ts'], exclude: ['test/faults/**'] },
      },
      { extends: true, test: { name: 'faults', include: ['test/faults/*.test.ts'] } },
    ],
  },
});
