import {
  createFlypack,
  createMountedInstance,
  createRackContent,
  RACK_DEVICE_IDS,
} from '../dev/factories/rack';
import { createInstance, createRackCase } from '../dev/factories/records';
import { expect, test } from './support/fixtures';
import { RackPage } from './support/RackPage';

test.describe('with units 1 to 9 of 24 filled', () => {
  const content = createRackContent({
    rackCases: [createRackCase({ id: 'case', heightRU: 24 })],
    instances: Array.from({ length: 9 }, (_, index) =>
      createMountedInstance(`Device ${index + 1}`, 'one-unit', index + 1),
    ),
  });

  test('resizing to 12 works', async ({ page }) => {
    const rack = await RackPage.openSetup(page, content);

    await rack.openDetails('Video case');
    await rack.submitField('Height', '12');

    await expect(rack.getPage('Video case')).toContainText(/9 of 12 U.*27 kg · 360 W/);
  });

  test('resizing to 8 is refused, naming the device', async ({ page }) => {
    const rack = await RackPage.openSetup(page, content);

    await rack.openDetails('Video case');
    await rack.submitField('Height', '8');

    await expect(page.getByRole('alert')).toHaveText('Device 9 at U 9 does not fit in 8 U');
    await expect(rack.getPage('Video case')).toContainText('9 of 24 U');
  });
});

test('a device deeper than its case is placed with a warning', async ({ page }) => {
  const rack = await RackPage.openSetup(page, {
    rackCases: [createRackCase({ depthMm: 200 })],
    instances: [createInstance('Router', RACK_DEVICE_IDS.router)],
  });

  await rack.getTrayCard('Router').tap();
  await rack.getSlot('U 12').tap();

  await expect(rack.getItem('Router, U 12, Deeper than its case')).toBeVisible();
  await page.getByRole('button', { name: '1 warning' }).tap();
  await expect(rack.inspector).toContainText('Router is 236 mm deep, Video case only 200 mm.');
});

test('a case of 49 RU is refused beside its field', async ({ page }) => {
  await RackPage.openSetup(page, {});
  await page.getByRole('button', { name: 'Add case' }).tap();
  const sheet = page.getByRole('dialog');

  await sheet.getByRole('textbox', { name: 'Height' }).fill('49');
  await sheet.getByRole('button', { name: 'Add case' }).tap();

  await expect(sheet.getByRole('alert')).toHaveText('Enter a value from 1 to 48.');
});

test('a swipe turns to the next case', async ({ page, touch }) => {
  const rack = await RackPage.openSetup(page, createFlypack());

  await touch.pan(
    await rack.locateUnit('Video case', 9, 0.95),
    await rack.locateUnit('Video case', 9, 0.05),
  );

  await expect(rack.getItem('Monitors, U 4–6')).toBeInViewport({ ratio: 1 });
});

test('deleting a case keeps its devices and cables', async ({ page }) => {
  const rack = await RackPage.openSetup(page, createFlypack());
  await rack.showPage('Monitor case');

  await rack.openDetails('Monitor case');
  await page.getByRole('button', { name: 'Delete case' }).tap();

  await expect(rack.getTrayCard('Monitors')).toBeVisible();
  await rack.openCable('V004');
  await expect(rack.inspector).toContainText('Room to the cases');
});

test('the gap and a flip lengthen a cable between two cases', async ({ page }) => {
  const rack = await RackPage.openSetup(page, createFlypack());
  await rack.showPage('Monitor case');

  await page.getByRole('button', { name: 'Flip case' }).tap();
  await rack.openDetails('Monitor case');
  await rack.submitField('Gap to the previous case', '2');

  // (2 × 44.45 to the top + 2000 gap + 600 depth + 600 loops) mm × 1.1
  await rack.openCable('V004');
  await expect(rack.inspector).toContainText(/Estimated\s*3\.62\sm/);
});

test('a device in a new location takes its cable length from that location', async ({ page }) => {
  const rack = await RackPage.openSetup(page, createFlypack());
  await page.getByRole('button', { name: 'Add a case, location or device' }).tap();
  await page.getByRole('button', { name: 'Add location' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Balcony');
  await page.getByRole('textbox', { name: 'Distance to the cases' }).fill('40');
  await page.getByRole('button', { name: 'Add location' }).tap();

  await rack.getTrayCard('Camera 1').tap();
  await page.getByRole('button', { name: 'Move here' }).tap();

  // (40 m + 2 × 44.45 mm + 600 mm) × 1.1
  await rack.openCable('V001');
  await expect(rack.inspector).toContainText(/Estimated\s*44\.76\sm/);
});

test("a cable's sheet leads to the distances of its location", async ({ page }) => {
  const rack = await RackPage.openSetup(page, createFlypack());
  await rack.openCable('V001');

  await rack.inspector.getByRole('button', { name: /^Stage/ }).tap();

  await expect(page.getByRole('textbox', { name: 'Distance to the cases' })).toHaveValue('25');
});

test('a device from the catalogue arrives in the tray', async ({ page }) => {
  const rack = await RackPage.openSetup(page, createRackContent());

  await page.getByRole('button', { name: 'Add device' }).tap();
  await page.getByRole('searchbox', { name: 'Search devices' }).fill('Videohub 20x20 12G');
  await page.getByRole('button', { name: 'Select Videohub 20x20 12G' }).tap();
  await page.getByRole('button', { name: 'Add 1 device' }).tap();

  await expect(rack.getTrayCard('Router 1')).toBeVisible();
});
