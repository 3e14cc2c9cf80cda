import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import which from 'which';

import { PHONES } from './e2e/support/phones';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  tsconfig: 'tsconfig.dev.json',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  // Each worker runs a browser and an API server.
  workers: Math.min(4, Math.ceil(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: PHONES.large.viewport,
    isMobile: true,
    hasTouch: true,
    locale: 'en',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      // Without either, Playwright uses the browser of `npx playwright install chromium`.
      executablePath:
        process.env.CHROMIUM_PATH ??
        which.sync('chromium', { nothrow: true }) ??
        undefined,
      args: ['--disable-gpu', '--disable-quic', '--disable-lcd-text'],
    },
  },
});
