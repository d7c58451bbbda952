import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';

for (const templateName of ['Four-camera flypack', 'Podcast studio', 'Conference room']) {
  test(`the template "${templateName}" gives a wired setup without warnings`, async ({ page }) => {
    await launchApp(page);
    await page.getByRole('button', { name: 'New', exact: true }).tap();
    await page.getByRole('textbox', { name: 'Name' }).fill('Tour');

    await page.getByRole('radio', { name: templateName }).tap();
    await page.getByRole('button', { name: 'Create' }).tap();

    await page.getByRole('button', { name: 'Back' }).tap();
    await expect(page.getByRole('button', { name: /^Tour.*\d\d cables/ })).toBeVisible();
    await expect(page.getByText('OK', { exact: true })).toBeVisible();
  });
}
