import { defineConfig } from '@playwright/test';

import { findChromium } from './tests/e2e/support/findChromium';

// Workers inherit the variable, so simultaneous runs write to separate output directories.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: './tests/e2e/support/servePreview.ts',
  outputDir: `test-results/${process.env.PLAYWRIGHT_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    // Workers load this file after the global setup has set the variable.
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'rendering', testDir: 'tests/rendering' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
