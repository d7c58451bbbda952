import { test as baseTest, expect } from '@playwright/test';

import { TouchInput } from './TouchInput';

/** Reanimated logs this warning in development whenever the system asks for reduced motion. */
const REDUCED_MOTION_NOTICE = '[Reanimated] Reduced motion setting is enabled';

interface Fixtures {
  touch: TouchInput;
  /** Fails the test after any console error, console warning or uncaught exception. */
  consoleCheck: void;
}

export const test = baseTest.extend<Fixtures>({
  touch: async ({ page }, provide) => {
    await provide(await TouchInput.attachToPage(page));
  },

  consoleCheck: [
    async ({ context }, provide) => {
      const messages: string[] = [];
      context.on('console', (message) => {
        if (message.text().startsWith(REDUCED_MOTION_NOTICE)) return;
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      context.on('weberror', (webError) =>
        messages.push(webError.error().stack || String(webError.error())),
      );
      await provide();
      expect(messages, 'console errors, warnings and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
