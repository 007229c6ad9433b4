import { defineConfig } from '@playwright/test';
import { findProgram } from '@wallet/testkit/programs';

import { commandUnderTest } from './support/command';

const chromium = findProgram('chromium');
const webServer = await commandUnderTest();

export default defineConfig({
  outputDir: '../test-results/e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  // Tests move the clock and take parties down, so each worker needs a product to itself.
  workers: process.env.WALLET_URL ? 1 : 2,
  webServer,
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromium, args: ['--disable-background-networking'] },
  },
});
