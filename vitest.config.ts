import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each file's server has its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    // Loading the server's packages again for each file would take a third of the run.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      { extends: true, test: { name: 'domain', include: ['packages/domain/test/**/*.test.ts'] } },
      { extends: true, test: { name: 'adapters', include: ['apps/server/test/adapters/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/test/**/*.test.ts'],
          exclude: ['apps/server/test/adapters/**'],
          globalSetup: 'apps/server/test/support/globalSetup.ts',
          setupFiles: 'apps/server/test/support/setUpTestFile.ts',
        },
      },
    ],
  },
});
