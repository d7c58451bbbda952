import { createCustomDevice } from '../dev/factories/devices';
import { PANEL_IMAGE } from '../dev/factories/files';
import { createInstance, createRackCase } from '../dev/factories/records';
import { createWiredStudio, STUDIO_DEVICE_IDS } from '../dev/factories/studio';
import { CABLE_COLORS } from '../src/component/theme/colors';
import { putRecord } from '../src/utils/records/recordChanges';
import { expect, test } from './support/fixtures';
import { resolvePoint } from './support/TouchInput';
import { WiringPage } from './support/WiringPage';

test('a selected device shows the number and far end of each of its cables', async ({
  page,
  touch,
}) => {
  const wiring = await WiringPage.openSetup(page, createWiredStudio());
  const { x, y, width } = await wiring.measurePanel('Router');

  await touch.tap({ x: x + width - 30, y: y + 10 });

  await expect(page.getByText('V001 ← Camera · SDI OUT')).toBeVisible();
  await expect(page.getByText(/^D001 → Monitor · /)).toBeVisible();
});

test('a selected device moves with one finger while the others stay', async ({ page, touch }) => {
  const wiring = await WiringPage.openSetup(page, createWiredStudio());
  const { x, y } = await wiring.measurePanel('Camera', 'left');
  await touch.tap({ x: x + 10, y: y - 10 });
  await expect(page.getByText('V001 → Router · SDI IN 1')).toBeVisible();
  const cameraBox = await wiring.measurePanel('Camera', 'left');
  const routerBox = await wiring.measurePanel('Router');
  const start = await resolvePoint(wiring.getPanel('Camera', 'left'));

  await touch.pan(start, { x: start.x + 160, y: start.y });

  expect((await wiring.measurePanel('Camera', 'left')).x).toBeCloseTo(cameraBox.x + 160, -1);
  expect(await wiring.measurePanel('Router')).toEqual(routerBox);
});

test('the signal filter hides the other families', async ({ page }) => {
  const wiring = await WiringPage.openSetup(page, createWiredStudio());
  await expect(wiring.getCablePaths(CABLE_COLORS.data)).toHaveCount(1);

  await page.getByRole('button', { name: 'Filter by signal' }).tap();
  await page.getByRole('checkbox', { name: /^Video/ }).tap();

  await expect(wiring.getCablePaths(CABLE_COLORS.data)).toHaveCount(0);
  await expect(wiring.getCablePaths(CABLE_COLORS.video)).toHaveCount(1);
});

test('Find shows a socket clear of its sheet', async ({ page }) => {
  const wiring = await WiringPage.openSetup(page, createWiredStudio());

  await page.getByRole('button', { name: 'Find a device, socket or cable' }).tap();
  await page.getByRole('dialog').getByRole('searchbox').fill('router out 9');
  await page.getByRole('button', { name: /^SDI OUT 9/ }).tap();

  await expect(page.getByRole('complementary')).toContainText('SDI OUT 9');
  const socket = await wiring.locateSocket('Router/sdi-out-9');
  expect(socket.x).toBeCloseTo(390 / 2, 0);
  expect(socket.y).toBeLessThan((await page.getByRole('complementary').boundingBox())!.y);
});

test('Arrange stacks devices as they are racked', async ({ page }) => {
  const rackCase = createRackCase();
  const wiring = await WiringPage.openSetup(page, {
    rackCases: [rackCase],
    instances: [
      createInstance('Lower', STUDIO_DEVICE_IDS.router, { caseId: rackCase.id, rackUnitTop: 2 }),
      createInstance('Upper', STUDIO_DEVICE_IDS.router, {
        caseId: rackCase.id,
        rackUnitTop: 9,
        canvasXMm: 300,
        canvasYMm: 400,
      }),
    ],
  });

  await page.getByRole('button', { name: 'Arrange by case and location' }).tap();

  await expect(page.getByText('Arranged by case and location')).toBeVisible();
  const upperBox = await wiring.measurePanel('Upper');
  const lowerBox = await wiring.measurePanel('Lower');
  expect(upperBox.x).toBe(lowerBox.x);
  expect(upperBox.y).toBeLessThan(lowerBox.y);
});

test('a custom panel shows its picture', async ({ page }) => {
  const device = createCustomDevice('box');
  const panels = device.panels.map((panel) => ({ ...panel, imageId: PANEL_IMAGE.id }));
  const wiring = await WiringPage.openSetup(
    page,
    { customDevices: [{ ...device, panels }], instances: [createInstance('Box', 'box')] },
    { changes: [putRecord('panelImage', PANEL_IMAGE)] },
  );

  const panelBox = await wiring.measurePanel('Box');

  expect(await page.getByTestId('panel-image').boundingBox()).toEqual(panelBox);
});

test("the preview's address loads a sample setup", async ({ page }) => {
  await page.goto('/?sample=small&seed=2');

  await expect(page.getByRole('button', { name: /^Sample small 2.*60 cables/ })).toBeVisible();
});
