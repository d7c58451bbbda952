// Usage: npm run screenshots -- [scene …] [--project <condition>]
// Writes screenshots/<condition>/<name>.png. The project `readme` writes docs/images/loomplan.png.

import path from 'node:path';

import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';
import type { ConditionOptions } from './fixtures';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const port = Number(process.env.LOOMPLAN_PORT ?? 5175);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig<ConditionOptions>({
  testDir: 'scenes',
  testMatch: '*.scene.ts',
  outputDir: path.join(ROOT_DIRECTORY, '.cache/screenshots'),
  fullyParallel: true,
  reporter: 'list',
  timeout: 240_000,
  expect: testConfig.expect,
  use: { ...testConfig.use, baseURL, actionTimeout: 20_000 },
  projects: [
    {
      name: 'phone',
      use: { colorScheme: 'dark', safeAreaInsets: { top: 47, bottom: 34 } },
    },
    {
      name: 'small-german',
      use: {
        viewport: { width: 360, height: 740 },
        locale: 'de-DE',
        hasLongNames: true,
        safeAreaInsets: { top: 24, bottom: 16 },
      },
    },
    {
      name: 'large-text',
      use: { fontScale: 1.65, safeAreaInsets: { top: 47, bottom: 34 } },
    },
    {
      name: 'landscape',
      use: {
        viewport: { width: 844, height: 390 },
        safeAreaInsets: { left: 47, right: 47, bottom: 21 },
      },
    },
    {
      name: 'tablet',
      use: {
        viewport: { width: 1180, height: 820 },
        colorScheme: 'dark',
        safeAreaInsets: { top: 24, bottom: 20 },
      },
    },
    {
      name: 'readme',
      testDir: '.',
      testMatch: 'readmePicture.ts',
      use: { colorScheme: 'dark', deviceScaleFactor: 2, safeAreaInsets: { top: 14, bottom: 8 } },
    },
  ],
  webServer: {
    command: `tsx dev/vite/serveBundle.mts production ${port}`,
    cwd: ROOT_DIRECTORY,
    url: baseURL,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
