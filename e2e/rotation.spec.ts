import { createFlypackContent } from '../dev/factories/flypack';
import { getButton, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { RackPage } from './support/RackPage';
import { WiringPage } from './support/WiringPage';

const LANDSCAPE_SIZE = { width: 844, height: 390 };

test('a rotation turns a sheet into a dialog that keeps its typed text', async ({ page }) => {
  await RackPage.openSetup(page, {});
  await tapButtons(page, 'Add case');
  const field = page.getByRole('textbox', { name: 'Name' });
  await field.fill('Audio case');

  await page.setViewportSize(LANDSCAPE_SIZE);

  // A dialog is 480 points wide and centred.
  await expect.poll(async () => (await field.boundingBox()).x).toBeGreaterThan((844 - 480) / 2);
  await expect(field).toHaveValue('Audio case');
});

test('a rotation adds the source list and keeps a collapsed branch', async ({ page }) => {
  await WiringPage.openSetup(page, createFlypackContent());
  await page.getByRole('tab', { name: 'Signal path' }).tap();
  await tapButtons(page, 'Collapse Router');

  await page.setViewportSize(LANDSCAPE_SIZE);

  await expect(page.getByRole('radio', { name: /^Camera/ })).toBeChecked();
  await expect(getButton(page, 'Expand Router')).toBeVisible();
});
