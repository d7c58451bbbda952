import { tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';

async function openSyncedSettings(page) {
  await launchApp(page, { content: {} });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByText('Up to date')).toBeVisible();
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

test('sync waits for consent after a change of account', async ({ page }) => {
  await openSyncedSettings(page);
  await page.evaluate(() => window.setSyncScenario('accountChanged'));
  await tapButtons(page, 'Sync now');
  await expect(page.getByText('Another iCloud account is signed in')).toBeVisible();

  await tapButtons(page, 'Sync with this account', 'Upload and sync');

  await expect(page.getByText('Up to date')).toBeVisible();
});
