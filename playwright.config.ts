import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/support/browser';

/** These play video in real time through the model, so each needs the processor to itself. */
const CAMERA_TESTS = ['formCheck.spec.ts', 'lan.spec.ts', 'pose.spec.ts'];
const SHARED_TESTS = '*.shared.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  workers: 2,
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
    { name: 'app', testIgnore: [SHARED_TESTS, ...CAMERA_TESTS] },
    { name: 'camera', testMatch: CAMERA_TESTS, workers: 1 },
    { name: 'shared', testMatch: SHARED_TESTS, workers: 1 },
  ],
});
