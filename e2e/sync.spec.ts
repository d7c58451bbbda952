import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';

async function openSyncedSettings(page) {
  await launchApp(page, { content: {} });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByText('Up to date')).toBeVisible();
}

async function syncInScenario(page, name) {
  await page.evaluate((scenarioName) => window.setSyncScenario(scenarioName), name);
  await page.getByRole('button', { name: 'Sync now' }).tap();
}

test('offline, the chip leads to the pending changes, which sync on reconnection', async ({
  page,
  context,
}) => {
  await openSyncedSettings(page);
  await page.getByRole('tab', { name: 'Setups' }).tap();
  const chip = page.getByRole('button', { name: /^Not synced/ });
  await expect(chip).toBeHidden();

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Actions for Studio A' }).tap();
  await page.getByRole('button', { name: 'Duplicate' }).tap();
  await chip.tap();
  await expect(page.getByText('No internet connection')).toBeInViewport();
  await expect(page.getByText('2 changes')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('Up to date')).toBeVisible();
});

test('Settings names each cause, and "Sync now" recovers', async ({ page }) => {
  await openSyncedSettings(page);

  for (const [scenarioName, expectedText] of [
    ['noAccount', 'Not signed in to iCloud'],
    ['restricted', 'iCloud is restricted'],
    ['unavailable', 'iCloud is not available right now'],
    ['available', 'Up to date'],
  ]) {
    await syncInScenario(page, scenarioName);
    await expect(page.getByText(expectedText)).toBeVisible();
  }
});

test('an edit that a full iCloud refuses stays pending', async ({ page }) => {
  await openSyncedSettings(page);
  await page.evaluate(() => window.setSyncScenario('quotaExceeded'));

  await page.getByText('A3', { exact: true }).tap();

  await expect(page.getByText('Your iCloud storage is full')).toBeVisible();
  await expect(page.getByText('1 change', { exact: true })).toBeVisible();
});

for (const [scenarioName, expectedText] of [
  ['accountChanged', 'Another iCloud account is signed in'],
  ['userDeletedZone', 'Loomplan’s data was removed from iCloud'],
]) {
  test(`sync waits for consent after ${scenarioName}`, async ({ page }) => {
    await openSyncedSettings(page);
    await syncInScenario(page, scenarioName);
    await expect(page.getByText(expectedText)).toBeVisible();

    await page.getByRole('button', { name: 'Sync with this account' }).tap();
    await page.getByRole('button', { name: 'Upload and sync' }).tap();

    await expect(page.getByText('Up to date')).toBeVisible();
  });
}

test('without iCloud, Settings offers the backup instead', async ({ page }) => {
  await page.goto('/?sync=none');

  await page.getByRole('tab', { name: 'Settings' }).tap();

  await expect(page.getByText('Setups stay on this device')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Back up everything' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sync now' })).toBeHidden();
});
