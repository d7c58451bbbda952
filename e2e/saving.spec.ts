import { expect, test } from './support/fixtures';
import { launchApp, restartApp } from './support/launchApp';

test('a failed write is shown, retried and kept', async ({ page }) => {
  await launchApp(page, { content: {} });
  const banner = page.getByRole('alert').filter({ hasText: 'Changes are not saved yet' });
  const copyCard = page.getByRole('button', { name: /^Studio A copy/ });
  await page.getByRole('button', { name: 'Actions for Studio A' }).tap();
  await page.evaluate(() => window.setStorageFull(true));

  await page.getByRole('button', { name: 'Duplicate' }).tap();
  await expect(banner).toBeVisible();
  await expect(copyCard).toBeVisible();

  await page.evaluate(() => window.setStorageFull(false));
  await expect(banner).toBeHidden();
  await restartApp(page);
  await expect(copyCard).toBeVisible();
});
