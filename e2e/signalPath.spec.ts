import type { Page } from '@playwright/test';

import type { SetupContent } from '../dev/factories/graph';
import { createStudioInstances } from '../dev/factories/studio';
import { createCrossConnectedRouters, createGalleryContent } from '../dev/factories/wiring';
import { expect, test } from './support/fixtures';
import { WiringPage } from './support/WiringPage';

async function openSignalPath(page: Page, content: SetupContent) {
  await WiringPage.openSetup(page, content);
  await page.getByRole('tab', { name: 'Signal path' }).tap();
}

function getHop(page: Page, deviceName: string) {
  return page.getByRole('button', { name: new RegExp(`^${deviceName}, V\\d+`) });
}

test('acceptance 7: the signal path from a camera shows the router and the monitor', async ({
  page,
  touch,
}) => {
  const wiring = await WiringPage.openSetup(page, { instances: createStudioInstances() });
  await wiring.dragCable(touch, 'Camera/sdi-out', 'Router/sdi-in-1');
  await wiring.dragCable(touch, 'Router/sdi-out-1', 'Monitor/sdi-in-1');

  await page.getByRole('tab', { name: 'Signal path' }).tap();

  await expect(page.getByRole('button', { name: /^Source: Camera/ })).toBeVisible();
  await expect(getHop(page, 'Router')).toContainText('V001');
  await expect(getHop(page, 'Monitor')).toContainText('V002');
});

test('another source can be picked', async ({ page }) => {
  await openSignalPath(page, createGalleryContent());

  await page.getByRole('button', { name: /^Source:/ }).tap();
  await page.getByRole('radio', { name: /^Camera 2/ }).tap();

  await expect(page.getByText('2 destinations', { exact: true })).toBeVisible();
});

test('a path can be shown on the wiring canvas', async ({ page }) => {
  await openSignalPath(page, createGalleryContent());

  await getHop(page, 'Gallery monitor').tap();
  await page.getByRole('button', { name: 'Show this path in Wiring' }).tap();

  await expect(page.getByRole('tab', { name: 'Wiring', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show all' })).toBeVisible();
});

test('a tree through two 80 × 80 routers mounts only the rows near the screen', async ({
  page,
}) => {
  await openSignalPath(page, createCrossConnectedRouters());
  await getHop(page, 'Router B').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 8000);
    await expect(page.getByText('V002', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await getHop(page, 'Router [AB]').count()).toBeLessThan(40);
});
