import { defineConfig } from '@playwright/test';

import { findChromiumPath } from '../../e2e/support/chromium';

export default defineConfig({
  testDir: 'scenarios',
  testMatch: '*.ts',
  outputDir: '../../test-results/screenshots',
  globalSetup: ['../../e2e/support/globalSetup.ts', './support/seed.ts'],
  reporter: 'list',
  // The scenarios share the demo data, and some of them change it.
  workers: 1,
  timeout: 600_000,
  expect: { timeout: 60_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromiumPath() },
  },
});
