import path from 'node:path';

import { test as baseTest } from '@playwright/test';

import { TouchInput } from '../../e2e/support/TouchInput';
import { AppDriver } from './AppDriver';
import { emulateFontScale } from './emulateFontScale';
import { SceneContent } from './SceneContent';

export interface ConditionOptions {
  fontScale: number;
  /** Gives the setup, a case and several devices names of the maximum length. */
  hasLongNames: boolean;
  safeAreaInsets: { top?: number; bottom?: number; left?: number; right?: number };
}

interface Fixtures {
  app: AppDriver;
  content: SceneContent;
  touch: TouchInput;
}

export const test = baseTest.extend<ConditionOptions & Fixtures>({
  fontScale: [1, { option: true }],
  hasLongNames: [false, { option: true }],
  safeAreaInsets: [{}, { option: true }],

  // Automatic, so that it precedes `app`: a new DevTools session resets the safe area.
  touch: [
    async ({ page }, provide) => provide(await TouchInput.attachToPage(page)),
    { auto: true },
  ],

  content: async ({ locale, hasLongNames }, provide) => {
    await provide(new SceneContent(locale?.startsWith('de') ? 'de' : 'en', hasLongNames));
  },

  app: async ({ page, content, fontScale, safeAreaInsets }, provide, { project }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    if (fontScale !== 1) await page.addInitScript(emulateFontScale, fontScale);
    const outputDirectory = path.join(__dirname, '../../screenshots', project.name);
    await provide(new AppDriver(page, content.language, outputDirectory));
  },
});
