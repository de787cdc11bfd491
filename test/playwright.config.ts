import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { launchOptions, phone } from './support/chromium';

// Sample workouts are made here and read in the browser, and both must agree on the day.
process.env.TZ = phone.timezoneId;

export default defineConfig({
  tsconfig: './tsconfig.json',
  globalSetup: './support/webApp.ts',
  outputDir: './test-results',
  fullyParallel: true,
  // More than four workers can exhaust PostgreSQL's default max_connections of 100.
  workers: Math.min(4, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...phone,
    launchOptions,
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: './journeys' },
    { name: 'shots', testDir: './shots', testMatch: '*.shots.ts', timeout: 300_000 },
  ],
});
