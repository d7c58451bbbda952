import { getButton, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';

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

  test('German applies to every tab at once', async ({ page }) => {
    await page.getByRole('radio', { name: 'Deutsch' }).tap();
    await page.getByRole('tab', { name: 'Setups' }).tap();

    await expect(page.getByText('Erstes Setup anlegen')).toBeVisible();
  });

  test('the dark appearance overrides a light system', async ({ page }) => {
    await page.getByRole('radio', { name: 'Dark' }).tap();

    await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
      'color',
      'rgb(242, 244, 247)',
    );
  });

  test('slack accepts a decimal comma', async ({ page }) => {
    await enterSlack(page, '12,5');

    await expect(getButton(page, 'Cable slack, 12.5 %')).toBeVisible();
  });

  test('negative slack gets a message at the field', async ({ page }) => {
    await enterSlack(page, '-5');

    await expect(page.getByRole('alert')).toHaveText('Enter a value from 0 to 100.');
  });

  test('units and paper survive a restart', async ({ page }) => {
    await page.getByRole('radio', { name: 'Feet' }).tap();
    await page.getByRole('radio', { name: 'A3' }).tap();
    await page.getByRole('tab', { name: 'Setups' }).tap();

    await page.reload();

    await page.getByRole('tab', { name: 'Settings' }).tap();
    await expect(page.getByRole('radio', { name: 'Feet' })).toBeChecked();
    await expect(page.getByRole('radio', { name: 'A3' })).toBeChecked();
  });
});

test.describe('on a German system', () => {
  test.use({ locale: 'de-DE' });

  test('the first launch is in German', async ({ page }) => {
    await launchApp(page);

    await expect(page.getByRole('tab', { name: 'Einstellungen' })).toBeVisible();
  });
});
