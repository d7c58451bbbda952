import { createInstance } from '../dev/factories/records';
import {
  createStudioInstances,
  createWiredStudio,
  STUDIO_DEVICE_IDS,
} from '../dev/factories/studio';
import { CABLE_COLORS } from '../src/component/theme/colors';
import { expect, test } from './support/fixtures';
import { restartApp } from './support/launchApp';
import { WiringPage } from './support/WiringPage';

test.use({ colorScheme: 'dark' });

test('acceptance 2: a long press on a 12G output leaves only 12G inputs bright and shows a preview line', async ({
  page,
  touch,
}) => {
  const wiring = await WiringPage.openSetup(page, {});
  await wiring.addDevices({
    'Camera 1': STUDIO_DEVICE_IDS.camera12g,
    'Monitor 1': STUDIO_DEVICE_IDS.monitor12g,
    'Monitor 2': STUDIO_DEVICE_IDS.monitor3g,
  });
  const compatibleKeys = ['Monitor 1/sdi-in-1', 'Monitor 1/sdi-in-2'];
  const incompatibleKeys = ['Monitor 1/sdi-out', 'Monitor 2/sdi-in-1', 'Camera 1/sdi-in'];
  const sockets = [];
  for (const key of [...compatibleKeys, ...incompatibleKeys]) {
    const point = await wiring.locateSocket(key);
    sockets.push({ key, point, idleBrightness: await wiring.measureBrightness(point) });
  }

  await touch.longPress(await wiring.locateSocket('Camera 1/sdi-out'));

  await expect(page.getByText('Camera 1 · SDI OUT → drag to a lit socket')).toBeVisible();
  const brightKeys = [];
  for (const { key, point, idleBrightness } of sockets) {
    if ((await wiring.measureBrightness(point)) > 0.75 * idleBrightness) brightKeys.push(key);
  }
  expect(brightKeys).toEqual(compatibleKeys);
  await touch.moveTo(await wiring.locateSocket('Monitor 1/sdi-in-1'));
  // The default location's 2.5 m, plus 10 % slack.
  await expect(page.getByText('12G-SDI out → 12G-SDI in, 2.75 m estimated')).toBeInViewport({
    ratio: 1,
  });
});

test('acceptance 3: an output dragged onto an output draws no cable and states the direction', async ({
  page,
  touch,
}) => {
  const wiring = await WiringPage.openSetup(page, { instances: createStudioInstances() });

  await wiring.dragCable(touch, 'Camera/sdi-out', 'Router/sdi-out-1');

  await expect(page.getByRole('alert')).toContainText(/output/i);
  await expect(wiring.getCablePaths(CABLE_COLORS.video)).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('acceptance 4: a microphone into a line input is rejected with a level reason', async ({
  page,
  touch,
}) => {
  const wiring = await WiringPage.openSetup(page, {
    instances: [
      createInstance('Microphone', 'shure-sm58'),
      createInstance('Compressor', 'dbx-266xs', { canvasYMm: 200 }),
    ],
  });

  await wiring.dragCable(touch, 'Microphone/out', 'Compressor/in-1');

  await expect(page.getByRole('alert')).toContainText(/level.*mic.*line/i);
  await expect(wiring.getCablePaths(CABLE_COLORS.audio)).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a drawn cable is still there after a restart', async ({ page, touch }) => {
  const wiring = await WiringPage.openSetup(page, { instances: createStudioInstances() });
  await wiring.dragCable(touch, 'Camera/sdi-out', 'Router/sdi-in-3');
  const pathData = await wiring.getCablePaths(CABLE_COLORS.video).getAttribute('d');
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('button', { name: /^Studio A/ })).toContainText('1 cable');

  await restartApp(page);
  await page.getByRole('button', { name: /^Studio A/ }).tap();

  await expect(wiring.getCablePaths(CABLE_COLORS.video)).toHaveAttribute('d', pathData!);
});

test('a cable can be drawn from an input to an output', async ({ page, touch }) => {
  const wiring = await WiringPage.openSetup(page, { instances: createStudioInstances() });

  await wiring.dragCable(touch, 'Router/sdi-in-3', 'Camera/sdi-out');

  await expect(page.getByRole('status')).toContainText(/V001 connected.*BNC 3 m · 2.75 m run/);
});

test('a release away from every socket changes nothing', async ({ page, touch }) => {
  const wiring = await WiringPage.openSetup(page, { instances: createStudioInstances() });
  const origin = await wiring.locateSocket('Camera/sdi-out');
  await touch.longPressAndDrag(origin, await wiring.locateSocket('Router/sdi-in-3'));

  await touch.moveTo({ x: origin.x + 200, y: origin.y });
  await touch.release();

  await expect(page.getByText('drag to a lit socket')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a refusal leads to its details', async ({ page, touch }) => {
  const wiring = await WiringPage.openSetup(page, { instances: createStudioInstances() });
  await wiring.dragCable(touch, 'Camera/sdi-out', 'Monitor/sdi-in-1');

  await page.getByRole('button', { name: 'Details' }).tap();

  await expect(page.getByRole('complementary')).toContainText('Data rate too high');
});

test('the end of a selected cable moves to another socket and keeps its number', async ({
  page,
  touch,
}) => {
  const wiring = await WiringPage.openSetup(page, createWiredStudio());
  const source = await wiring.locateSocket('Camera/sdi-out');
  await touch.tap({ x: source.x, y: source.y + 32 });
  await expect(page.getByText('V001 → Router · SDI IN 1')).toBeVisible();

  await touch.pan(
    await wiring.locateSocket('Router/sdi-in-1'),
    await wiring.locateSocket('Router/sdi-in-9'),
  );

  await expect(page.getByText('V001 → Router · SDI IN 9')).toBeVisible();
});

test('the canvas pans while a cable is held at its edge', async ({ page, touch }) => {
  const wiring = await WiringPage.openSetup(page, { instances: createStudioInstances() });
  const origin = await wiring.locateSocket('Camera/sdi-out');

  await touch.longPressAndDrag(origin, { x: 385, y: origin.y });

  await expect(wiring.getPanel('Camera', 'left')).not.toBeInViewport();
});

test('a mouse draws a cable without a long press', async ({ page }) => {
  const wiring = await WiringPage.openSetup(page, { instances: createStudioInstances() });
  const source = await wiring.locateSocket('Camera/sdi-out');
  const destination = await wiring.locateSocket('Router/sdi-in-3');

  await page.mouse.move(source.x, source.y);
  await Promise.all([
    page.mouse.down(),
    page.mouse.move(destination.x, destination.y, { steps: 4 }),
  ]);
  await page.mouse.up();

  await expect(page.getByText('V001 connected')).toBeVisible();
});
