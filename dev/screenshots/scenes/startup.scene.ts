import { launchApp } from '../../../e2e/support/launchApp';
import { test } from '../fixtures';

test('loading', async ({ page, app }) => {
  await page.route('**/*.wasm', () => undefined);
  await launchApp(page);
  await page.getByText(app.translate('common.app.loading')).waitFor();
  await app.captureScreen('startup-loading');
});

test('unreadable database', async ({ page, app }) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('unable to open database file');
    };
  });
  await launchApp(page);
  await page.getByText(app.translate('common.app.loadFailed')).waitFor();
  await app.captureScreen('startup-failed');
});

test('render error', async ({ page, app, content }) => {
  // A setup card formats its time of day while it renders.
  await page.addInitScript(() => {
    Date.prototype.toLocaleTimeString = () => {
      throw new RangeError('Invalid time value');
    };
  });
  await launchApp(page, { content: content.createStudio() });
  await page.getByText(app.translate('common.app.renderFailed')).waitFor();
  await app.tapButtons('common.technicalDetails');
  await app.captureScreen('startup-recovery');
});
