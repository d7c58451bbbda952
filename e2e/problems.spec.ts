import type { Page } from '@playwright/test';

import { DEVICE_IDS } from '../dev/factories/testDeviceIds';
import { createWiredContent } from '../dev/factories/wiring';
import { expect, test } from './support/fixtures';
import { WiringPage } from './support/WiringPage';

const CONTENT = createWiredContent(
  { Camera: DEVICE_IDS.camera12g, Monitor: DEVICE_IDS.monitor3g },
  [['Camera/sdi-out', 'Monitor/sdi-in-1']],
);

function getWarningChip(page: Page) {
  return page.getByRole('button', { name: '1 warning', exact: true });
}

test.beforeEach(async ({ page }) => {
  await WiringPage.openSetup(page, CONTENT);
  await getWarningChip(page).tap();
});

test('an inserted converter and its cables are one undo step', async ({ page }) => {
  await page.getByRole('button', { name: /^Ways to fix it/ }).tap();
  await page
    .getByRole('button', { name: /^Insert converter/ })
    .first()
    .tap();
  await expect(page.getByText('Nothing to fix')).toBeVisible();

  const undoButton = page.getByRole('button', { name: 'Undo' }).first();
  await undoButton.tap();

  await expect(getWarningChip(page)).toBeVisible();
  await expect(undoButton).toBeDisabled();
});
