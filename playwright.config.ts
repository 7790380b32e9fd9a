/** Runs the browser tests in Chromium at a phone's size. */
import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions, phoneOptions } from './test/support/browser/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/support/browser/preview.ts',
  fullyParallel: true,
  // Each worker has a browser and a server to run.
  workers: process.env.PREVIEW_URL
    ? 1
    : Math.min(4, Math.ceil(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...phoneOptions,
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
