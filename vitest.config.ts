import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const SHARED_TESTS = '{core,backend,scripts}/**/*.shared.test.ts';
const limits = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    maxWorkers: Math.max(2, availableParallelism() - 1),
    projects: [
      {
        test: {
          ...limits,
          name: 'unit',
          include: ['{core,backend,scripts}/**/*.test.ts'],
          exclude: [SHARED_TESTS, '**/node_modules/**'],
        },
      },
      { test: { ...limits, name: 'shared', include: [SHARED_TESTS] } },
    ],
  },
});
