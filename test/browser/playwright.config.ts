import { defineConfig } from '@playwright/test';
import { loadEnvironmentFile } from '@whichdoor/server/settings';

import { CHROMIUM_ARGS } from './harness/chromium';

// Timeouts only detect a hang, so they leave room for a heavily loaded machine.
const TEST_TIMEOUT_MS = 180_000;
const STEP_TIMEOUT_MS = 30_000;

loadEnvironmentFile();

export default defineConfig({
  globalSetup: './global-setup.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: TEST_TIMEOUT_MS,
  expect: { timeout: STEP_TIMEOUT_MS },
  use: {
    actionTimeout: STEP_TIMEOUT_MS,
    screenshot: 'only-on-failure',
    // The global setup resolves CHROMIUM_PATH before a worker loads this file.
    launchOptions: { executablePath: process.env.CHROMIUM_PATH, args: CHROMIUM_ARGS },
  },
  projects: [
    { name: 'tests', testMatch: '*.test.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
});
