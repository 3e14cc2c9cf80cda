import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  timeout: 600_000,
  use: { deviceScaleFactor: 2 },
  projects: ['en', 'ja'].map(locale => ({ name: locale, use: { locale } })),
});
