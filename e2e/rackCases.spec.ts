import {
  createRackedSetup,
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

test('a swipe turns to the next case', async ({ page, touch }) => {
  const rack = await RackPage.openSetup(page, createRackedSetup());

  await touch.pan(
    await rack.locateUnit('Video case', 9, 0.95),
    await rack.locateUnit('Video case', 9, 0.05),
  );

  await expect(rack.getItem('Monitors, U 4–6')).toBeInViewport({ ratio: 1 });
});

test('a device in a new location takes its cable length from that location', async ({ page }) => {
  const rack = await RackPage.openSetup(page, createRackedSetup());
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
