import path from 'node:path';
import { defineConfig } from '@playwright/test';

import { WEBGPU_LAUNCH_OPTIONS } from './test/e2e/support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 5190);

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  outputDir: path.join(__dirname, 'output/playwright'),
  // The globe renders in software, on every core.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000, toPass: { timeout: 90_000 } },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: WEBGPU_LAUNCH_OPTIONS,
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
  },
  webServer: {
    command: `npm run dev -- --production --port ${port}`,
    url: `http://127.0.0.1:${port}`,
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 300_000,
  },
});
