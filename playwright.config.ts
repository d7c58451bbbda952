import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/findChromiumPath';

const port = Number(process.env.LOOMPLAN_PORT ?? 5174);
const baseURL = `http://127.0.0.1:${port}`;

const DISABLED_CHROMIUM_FEATURES = [
  // These start further renderer processes for every test.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  // The switch replaces Playwright's own list. These contact outside hosts or drop early input.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.cache/playwright',
  fullyParallel: true,
  // The default is half of the cores, which on two cores is one worker.
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  // Touch timing depends on the machine's load. A test that needed its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-DE',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`],
    },
  },
  webServer: {
    command: `tsx dev/vite/serveBundle.mts development ${port}`,
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
