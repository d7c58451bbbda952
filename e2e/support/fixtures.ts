import { test as baseTest, expect } from '@playwright/test';

import { TouchInput } from './TouchInput';

const LOCAL_URL = /^(blob:|data:|http:\/\/127\.0\.0\.1:)/;

interface Fixtures {
  touch: TouchInput;
  /** Fails the test after any console error, console warning or uncaught exception. */
  consoleCheck: void;
  /** Fails the test after any request that does not go to the preview's own server. */
  networkCheck: void;
}

export const test = baseTest.extend<Fixtures>({
  touch: async ({ page }, provide) => {
    await provide(await TouchInput.attachToPage(page));
  },

  consoleCheck: [
    async ({ context }, provide) => {
      const messages: string[] = [];
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      context.on('weberror', (webError) => messages.push(String(webError.error().stack)));
      await provide();
      expect(messages, 'console errors, warnings and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],
  networkCheck: [
    async ({ context }, provide) => {
      const urls: string[] = [];
      context.on('request', (request) => urls.push(request.url()));
      await provide();
      expect(
        urls.filter((url) => !LOCAL_URL.test(url)),
        'network requests',
      ).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
