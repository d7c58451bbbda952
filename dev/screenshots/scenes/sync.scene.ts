import { launchApp } from '../../../e2e/support/launchApp';
import type { SyncStatus } from '../../../src/screens/sync/SyncStatusRow';
import type { AppDriver } from '../AppDriver';
import { test } from '../fixtures';

const CLOUD_PROBLEMS = [
  'offline',
  'noAccount',
  'restricted',
  'unavailable',
  'accountChanged',
] as const;

async function captureStatus(app: AppDriver, status: SyncStatus): Promise<void> {
  await app.scrollToText(`sync.status.${status}.title`);
  await app.captureScreen(`sync-${status}`);
}

async function editSlack(app: AppDriver): Promise<void> {
  await app.tapButtons('settings.slack');
  await app.fillField('settings.slackField', '35');
  await app.tapButtons('common.save');
  // Closing returns the focus to the row, which scrolls the screen.
  await app.getControl('dialog', app.translate('settings.slack')).waitFor({ state: 'detached' });
}

test.beforeEach(async ({ page, app, content }) => {
  await launchApp(page, { content: content.createStudio() });
  await app.tapControl('tab', 'settings.title');
  await app.waitForText('sync.status.synced.title');
});

test('account and service problems', async ({ page, app }) => {
  await captureStatus(app, 'synced');
  for (const problem of CLOUD_PROBLEMS) {
    await page.evaluate((name) => window.setSyncScenario(name), problem);
    await app.tapButtons('sync.syncNow');
    await captureStatus(app, problem);
  }
  await app.tapButtons('sync.resume');
  await app.captureScreen('sync-consent');
});

test('technical details', async ({ page, app }) => {
  await page.evaluate(() => window.setSyncScenario('unavailable'));
  await app.tapButtons('sync.syncNow', 'common.technicalDetails');
  await app.captureScreen('sync-details');
});

test('upload of an edit', async ({ page, app }) => {
  await page.evaluate(() => window.setSyncScenario('slow'));
  await editSlack(app);
  for (const status of ['pending', 'syncing', 'slow'] as const) await captureStatus(app, status);
});

test('full iCloud', async ({ page, app }) => {
  await page.evaluate(() => window.setSyncScenario('quotaExceeded'));
  await editSlack(app);
  await captureStatus(app, 'quotaExceeded');
});

test('full device', async ({ page, app }) => {
  await page.evaluate(() => window.setStorageFull(true));
  await editSlack(app);
  await app.tapButtons('sync.syncNow');
  await captureStatus(app, 'localStorage');
});

test('deleted iCloud data', async ({ page, app }) => {
  await page.evaluate(() => window.setSyncScenario('userDeletedZone'));
  await app.tapButtons('sync.syncNow');
  await captureStatus(app, 'userDeletedZone');
});

test('device without iCloud', async ({ page, app }) => {
  await page.goto('/?sync=none');
  await app.tapControl('tab', 'settings.title');
  await captureStatus(app, 'localOnly');
});
