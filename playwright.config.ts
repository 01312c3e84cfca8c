import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/support/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.APP_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: launchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testIgnore: '*.shared.spec.ts' },
    { name: 'shared', testMatch: '*.shared.spec.ts' },
  ],
});
