import { defineConfig } from '@playwright/test';
import { launchOptions, phoneOptions } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildApp.ts',
  fullyParallel: true,
  projects: [
    { name: 'bench', testDir: 'bench', timeout: 1_800_000 },
    { name: 'app', testIgnore: 'package.spec.ts' },
    {
      name: 'package',
      testMatch: 'package.spec.ts',
      timeout: 1_800_000,
      workers: 1,
    },
  ],
  forbidOnly: Boolean(process.env.CI),
  // The server's jobs run on timers beside the test. One that needs its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    ...phoneOptions,
    launchOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
