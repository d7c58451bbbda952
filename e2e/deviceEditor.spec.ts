import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { createInstance, createRackCase } from '../dev/factories/records';
import { STUDIO_DEVICE_IDS } from '../dev/factories/studio';
import { getButton, tapButtons } from './support/controls';
import { EditorPage } from './support/EditorPage';
import { expect, test } from './support/fixtures';
import { restartApp } from './support/launchApp';
import { RackPage } from './support/RackPage';
import { WiringPage } from './support/WiringPage';

const PHOTO = PNG.sync.write(new PNG({ width: 2000, height: 300 }));

const CAMERA = createInstance('Camera', STUDIO_DEVICE_IDS.camera12g, {
  visiblePanelSides: ['left'],
});
const MONITOR = createInstance('Monitor', STUDIO_DEVICE_IDS.monitor12g, { canvasYMm: 280 });

/** Counts each gesture, whatever its number of fingers, and each text entry. */
async function trackInteractionCount(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { count: 0 };
    addEventListener('touchend', ({ touches }) => (state.count += touches.length ? 0 : 1), true);
    addEventListener('input', () => (state.count += 1), true);
    return state;
  });
  return () => counter.evaluate(({ count }) => count);
}

async function openBlankPanel(page: Page) {
  const editor = await EditorPage.openCatalogue(page);
  await tapButtons(page, 'New custom device');
  await editor.showTab('Sockets');
  return editor;
}

test('a 16 × 16 router is built in 25 interactions, wired, racked, traced and kept', async ({
  page,
  touch,
}) => {
  test.slow();
  const content = { instances: [CAMERA, MONITOR], rackCases: [createRackCase()] };
  const wiring = await WiringPage.openSetup(page, content);
  const editor = new EditorPage(page);
  const rack = new RackPage(page);
  await tapButtons(page, 'Add devices');

  await test.step('build', async () => {
    const getInteractionCount = await trackInteractionCount(page);
    await page.getByRole('searchbox', { name: 'Search devices' }).fill('Quartzline 16');
    await tapButtons(page, 'New custom device', /^Category, Camera/);
    await editor.selectOption('Router');
    await tapButtons(page, 'Next: Panel');
    await editor.choosePicture(PHOTO);
    await touch.pinch(page.getByTestId('picture-frame'), 100, 300);
    await tapButtons(page, 'Use picture', 'Next: Sockets', 'Add a row');
    await editor.selectOption('16');
    await tapButtons(page, 'Add 16 sockets');
    await editor.selectOption('12G-SDI out');
    await tapButtons(page, 'Add a row', 'Add 16 sockets', 'Next: Routes');
    await tapButtons(page, /^Any input to any output/, 'Save device', 'Add 1 device');
    expect(await getInteractionCount()).toBeLessThanOrEqual(25);
  });

  await test.step('wire', async () => {
    // Input 1 and output 1 lead the upper row, 31 mm and 179 mm from the left edge.
    for (const [socketKey, xMm] of [
      ['Camera/sdi-out', 31],
      ['Monitor/sdi-in-1', 179],
    ] as const) {
      const { x, y, width, height } = await wiring.measurePanel('Router 1');
      const routerPoint = { x: x + (xMm / 482.6) * width, y: y + 0.28 * height };
      await touch.longPressAndDrag(await wiring.locateSocket(socketKey), routerPoint);
      await touch.release();
    }
  });

  await test.step('rack', async () => {
    await editor.showTab('Rack');
    await rack.getTrayCard('Router 1').tap();
    await rack.getSlot('U 4').tap();
    await expect(rack.getItem('Router 1, U 4')).toBeVisible();
  });

  await test.step('trace', async () => {
    await editor.showTab('Signal path');
    await expect(getButton(page, /^Router 1, V001/)).toContainText('SDI IN 1');
    await expect(getButton(page, /^Monitor, V002/)).toContainText('SDI OUT 1');
  });

  await test.step('restart', async () => {
    await restartApp(page);
    await editor.showTab('Catalogue');
    await editor.openDetail('Quartzline 16');
    await expect(page.getByText('SDI IN 1–16 can reach any of SDI OUT 1–16')).toBeVisible();
    const picture = page.getByTestId('panel-image').last().locator('img');
    await expect(picture).toHaveJSProperty('naturalWidth', 1600);
    // The pinch made the picture wider than its panel, which fits the screen.
    expect((await picture.boundingBox())!.width).toBeGreaterThan(page.viewportSize()!.width);
  });
});

test('a socket that is dragged onto another snaps to its row and reports the overlap', async ({
  page,
  touch,
}) => {
  const editor = await openBlankPanel(page);
  await touch.tap(await editor.locatePanelPoint(0.5));
  await expect(getButton(page, 'Edit SDI IN 1')).toBeVisible();
  await touch.tap(await editor.locatePanelPoint(0.6));
  await expect(getButton(page, 'Edit SDI IN 2')).toBeVisible();

  await touch.press(await editor.locatePanelPoint(0.6));
  await touch.moveTo(await editor.locatePanelPoint(0.505, 0.53));
  await expect(page.getByTestId('snap-guide')).toBeVisible();
  await touch.release();

  await expect(page.getByRole('alert')).toContainText('SDI IN 2 overlaps SDI IN 1');
});

test('a tapped route is refused until it has an input', async ({ page, touch }) => {
  const editor = await openBlankPanel(page);
  await touch.tap(await editor.locatePanelPoint(0.5));
  await expect(getButton(page, 'Edit SDI IN 1')).toBeVisible();
  await editor.selectOption('HDMI 2.0 out');
  await touch.tap(await editor.locatePanelPoint(0.6));
  await expect(getButton(page, 'Edit HDMI OUT 1')).toBeVisible();
  await editor.showTab('Routes');

  await touch.tap(await editor.locatePanelPoint(0.6));
  await editor.selectOption('Conversion');
  await tapButtons(page, 'Add route');
  await expect(page.getByRole('alert')).toContainText('A route needs an input');
  await touch.tap(await editor.locatePanelPoint(0.5));
  await expect(page.getByRole('alert')).toBeHidden();
  await tapButtons(page, 'Add route');

  await expect(page.getByText('Converts SDI IN 1 to HDMI OUT 1, one way only')).toBeVisible();
});

test('a copy of a catalogue device can be saved and deleted', async ({ page }) => {
  const editor = await EditorPage.openCatalogue(page);
  await editor.openDetail('Videohub 10x10 12G');

  await tapButtons(page, 'Duplicate and edit', 'Save');
  await expect(page.getByRole('heading', { name: 'Videohub 10x10 12G copy' })).toBeVisible();
  await tapButtons(page, 'Delete device', 'Delete');

  await expect(getButton(page, /^Videohub 10x10 12G/)).toHaveCount(1);
});
