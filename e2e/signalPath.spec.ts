import type { Page } from '@playwright/test';

import type { SetupContent } from '../dev/factories/graph';
import { createStudioInstances } from '../dev/factories/studio';
import { DEVICE_IDS } from '../dev/factories/testDeviceIds';
import { createCrossConnectedRouters, createWiredContent } from '../dev/factories/wiring';
import { expect, test } from './support/fixtures';
import { WiringPage } from './support/WiringPage';

const GALLERY = createWiredContent(
  {
    'Camera 1': DEVICE_IDS.camera12g,
    'Camera 2': DEVICE_IDS.camera3g,
    Router: DEVICE_IDS.router,
    'Gallery monitor': DEVICE_IDS.monitor12g,
    'Floor monitor': DEVICE_IDS.monitor3g,
  },
  [
    ['Camera 1/sdi-out', 'Router/sdi-in-1'],
    ['Camera 2/sdi-out', 'Router/sdi-in-2'],
    ['Router/sdi-out-6', 'Gallery monitor/sdi-in-1'],
    ['Router/sdi-out-7', 'Floor monitor/sdi-in-1'],
  ],
);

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

test('a broken hop states its reason', async ({ page }) => {
  await openSignalPath(page, GALLERY);

  await expect(page.getByText('1 destination · 1 broken hop')).toBeVisible();
  await expect(getHop(page, 'Floor monitor')).toContainText('input only takes 3G-SDI');
});

test('another source can be picked', async ({ page }) => {
  await openSignalPath(page, GALLERY);

  await page.getByRole('button', { name: /^Source:/ }).tap();
  await page.getByRole('radio', { name: /^Camera 2/ }).tap();

  await expect(page.getByText('2 destinations', { exact: true })).toBeVisible();
});

test('an input shows what can feed it', async ({ page }) => {
  await openSignalPath(page, GALLERY);

  await page.getByRole('button', { name: 'What feeds it' }).tap();

  await expect(getHop(page, 'Camera 1')).toBeVisible();
  await expect(getHop(page, 'Camera 2')).toBeVisible();
});

test('a collapsed branch counts what it hides', async ({ page }) => {
  await openSignalPath(page, GALLERY);

  await page.getByRole('button', { name: 'Collapse Router' }).tap();

  await expect(getHop(page, 'Gallery monitor')).toBeHidden();
  await expect(getHop(page, 'Router')).toContainText('1 destination · 1 broken hop');
});

test('a path can be shown on the wiring canvas', async ({ page }) => {
  await openSignalPath(page, GALLERY);

  await getHop(page, 'Gallery monitor').tap();
  await page.getByRole('button', { name: 'Show this path in Wiring' }).tap();

  await expect(page.getByRole('tab', { name: 'Wiring', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show all' })).toBeVisible();
});

test('a setup without cables leads to the wiring canvas', async ({ page }) => {
  await openSignalPath(page, {});

  await page.getByRole('button', { name: 'Go to Wiring' }).tap();

  await expect(page.getByRole('tab', { name: 'Wiring', selected: true })).toBeVisible();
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
