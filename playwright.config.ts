import { defineConfig } from '@playwright/test';
import { launchOptions, phoneOptions } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildApp.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...phoneOptions,
    launchOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
