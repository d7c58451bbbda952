import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';

test('the flypack template gives a wired setup without warnings', async ({ page }) => {
  await launchApp(page);
  await page.getByRole('button', { name: 'New', exact: true }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Tour');

  await page.getByRole('radio', { name: 'Four-camera flypack' }).tap();
  await page.getByRole('button', { name: 'Create' }).tap();

  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('button', { name: /^Tour.*\d\d cables/ })).toBeVisible();
  await expect(page.getByText('OK', { exact: true })).toBeVisible();
});
