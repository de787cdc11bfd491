import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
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
