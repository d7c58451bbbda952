import { getButton, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchApp, restartApp } from './support/launchApp';

async function enterSlack(page, text) {
  await tapButtons(page, /^Cable slack/);
  await page.getByRole('textbox', { name: 'Extra length' }).fill(text);
  await tapButtons(page, 'Save');
}

test.describe('in Settings', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await page.getByRole('tab', { name: 'Settings' }).tap();
  });

  test('slack accepts a decimal comma', async ({ page }) => {
    await enterSlack(page, '12,5');

    await expect(getButton(page, 'Cable slack, 12.5 %')).toBeVisible();
  });

  test('units and paper survive a restart', async ({ page }) => {
    await page.getByRole('radio', { name: 'Feet' }).tap();
    await page.getByRole('radio', { name: 'A3' }).tap();

    await restartApp(page);

    await page.getByRole('tab', { name: 'Settings' }).tap();
    await expect(page.getByRole('radio', { name: 'Feet' })).toBeChecked();
    await expect(page.getByRole('radio', { name: 'A3' })).toBeChecked();
  });
});
