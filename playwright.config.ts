import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/testing/findChromium';
import { TEST_ADDRESS } from './dev/testing/testAddress';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'reports/playwright',
  globalSetup: './e2e/support/buildBundle.ts',
  reporter: [['list'], ['json', { outputFile: 'reports/playwright.json' }]],
  timeout: 600_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  use: {
    baseURL: `http://${TEST_ADDRESS.host}:${TEST_ADDRESS.metroPort}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    timezoneId: 'America/Chicago',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
    },
  },
});
