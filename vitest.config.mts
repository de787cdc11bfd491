import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // More than four workers can exhaust PostgreSQL's default max_connections of 100.
    maxWorkers: Math.min(4, availableParallelism()),
    projects: [
      {
        test: {
          name: 'rules',
          include: ['{core,mobile,server}/src/**/*.test.ts'],
          setupFiles: ['test/support/seedProperties.ts'],
          isolate: false,
        },
      },
      {
        test: {
          name: 'system',
          include: ['test/{server,faults,release}/**/*.test.ts'],
          globalSetup: ['test/support/templateDatabase.ts'],
          setupFiles: ['test/support/seedProperties.ts'],
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
