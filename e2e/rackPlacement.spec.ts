import {
  createRackedSetup,
  createMountedInstance,
  createRackContent,
  RACK_DEVICE_IDS,
} from '../dev/factories/rack';
import { createInstance, createRackCase } from '../dev/factories/records';
import { expect, test } from './support/fixtures';
import { restartApp } from './support/launchApp';
import { RackPage } from './support/RackPage';
import { resolvePoint } from './support/TouchInput';
import { WiringPage } from './support/WiringPage';

const { router, switcher, halfWidthRecorder } = RACK_DEVICE_IDS;
const RIGHT_EDGE_X = 382;

/** Returns the distance from the bottom of the item `label` down to the inspector sheet. */
async function measureGapToSheet(rack: RackPage, label: string): Promise<number> {
  const itemBox = (await rack.getItem(label).boundingBox())!;
  const sheetBox = (await rack.inspector.boundingBox())!;
  return sheetBox.y - itemBox.y - itemBox.height;
}

test('acceptance 5: a cable between devices 10 RU apart is 0.82 m, packed as 1 m', async ({
  page,
  touch,
}) => {
  const instances = [
    createInstance('Router', router),
    createInstance('Switcher', switcher, { canvasYMm: 200 }),
  ];
  const wiring = await WiringPage.openSetup(page, { instances });
  const rack = new RackPage(page);
  await page.getByRole('tab', { name: 'Rack' }).tap();
  await page.getByRole('button', { name: 'Add case' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Add case' }).tap();

  await touch.pan(rack.getTrayCard('Router'), await rack.locateUnit('Case 1', 12));
  await expect(rack.getItem('Router, U 12')).toBeVisible();
  await touch.pan(rack.getTrayCard('Switcher'), await rack.locateUnit('Case 1', 2, 0.25));
  await expect(rack.getItem('Switcher, U 2')).toBeVisible();
  await page.getByRole('tab', { name: 'Wiring' }).tap();
  await wiring.dragCable(touch, 'Switcher/sdi-out-1', 'Router/sdi-in-1');
  await rack.openCable('V001');

  await expect(rack.inspector).toContainText(/Estimated\s*0\.82\sm/);
  await expect(rack.inspector).toContainText(/Pack\s*1\sm/);
});

test('acceptance 6: a 1U device dropped on an occupied RU is refused and highlighted', async ({
  page,
  touch,
}) => {
  const rack = await RackPage.openSetup(page, createRackedSetup());

  await touch.longPressAndDrag(rack.getTrayCard('Patch panel'), rack.getItem('Switcher, U 8'));
  await touch.release();

  await expect(page.getByRole('alert')).toHaveText('U 8 is taken by Switcher');
  expect(await page.getByTestId('rack-obstacle').boundingBox()).toEqual(
    await rack.getItem('Switcher, U 8').boundingBox(),
  );
  await expect(rack.getTrayCard('Patch panel')).toBeVisible();
});

test('two half-width recorders keep their columns after a restart and in a duplicate', async ({
  page,
  touch,
}) => {
  const instances = ['Recorder A', 'Recorder B'].map((name) =>
    createInstance(name, halfWidthRecorder),
  );
  const rack = await RackPage.openSetup(page, createRackContent({ instances }));
  await rack.getTrayCard('Recorder A').tap();
  await rack.getSlot('U 11, right').tap();
  await rack.getTrayCard('Recorder B').tap();
  await rack.getSlot('U 11, left').tap();
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: /^Actions for Studio A/ }).tap();
  await page.getByRole('button', { name: 'Duplicate' }).tap();
  const setupCards = page.getByRole('button', { name: /^Studio A.*2 devices/ });
  await expect(setupCards).toHaveCount(2);

  for (const cardIndex of [0, 1]) {
    await restartApp(page);
    await setupCards.nth(cardIndex).tap();
    await page.getByRole('tab', { name: 'Rack' }).tap();

    await touch.tap(await rack.locateUnit('Video case', 11, 0.3));
    await expect(rack.inspector.getByRole('heading', { name: 'Recorder B' })).toBeVisible();
    await touch.tap(await rack.locateUnit('Video case', 11, 0.7));
    await expect(rack.inspector.getByRole('heading', { name: 'Recorder A' })).toBeVisible();
  }
});

test('"Mount behind" shares an occupied unit', async ({ page, touch }) => {
  const rack = await RackPage.openSetup(page, createRackedSetup());

  await rack.getTrayCard('Recorder 2').tap();
  await rack.getItem('U 8 is taken by Switcher').first().tap();
  await page.getByRole('button', { name: 'Mount behind' }).tap();

  await page.getByRole('radio', { name: 'Rear' }).tap();
  await touch.tap(await rack.locateUnit('Video case', 8, 0.7));
  await expect(rack.inspector).toContainText(/Recorder 2.*Video case · U 8 · rear/);
});

test('a camera on a new 1 U shelf gets a warning', async ({ page, touch }) => {
  const rack = await RackPage.openSetup(page, createRackedSetup());
  await page.getByRole('button', { name: 'Shelves & blanks' }).tap();
  await touch.pan(rack.getTrayCard('Shelf'), await rack.locateUnit('Video case', 5, 0.25));
  await page.getByRole('button', { name: 'Not in a case' }).tap();
  await rack.getTrayCard('Camera 1').tap();
  await rack.getSlot('U 5, Shelf').tap();

  await expect(rack.getItem('Camera 1, U 5, Too tall for its shelf or drawer')).toBeVisible();
});

test('a device on a shelf moves with that shelf', async ({ page, touch }) => {
  const rack = await RackPage.openSetup(page, createRackedSetup());

  await touch.longPressAndDrag(
    await rack.locateUnit('Video case', 3, 0.8),
    await rack.locateUnit('Video case', 9, 0.8),
  );
  await touch.release();

  await expect(rack.getItem('Converter, U 9')).toBeVisible();
});

test('a device held at the edge of the screen turns the pages up to a location', async ({
  page,
  touch,
}) => {
  const rack = await RackPage.openSetup(page, createRackedSetup());

  await touch.longPressAndDrag(rack.getItem('Router, U 10'), { x: RIGHT_EDGE_X, y: 400 });
  await rack.waitForPage('Stage');
  await touch.moveTo(rack.getPage('Stage'));
  await touch.release();

  await expect(rack.getPage('Stage').getByRole('button', { name: /^Router/ })).toBeVisible();
});

test('a drag between enlarged units ends on the unit under the finger', async ({ page, touch }) => {
  const rack = await RackPage.openSetup(page, createRackedSetup());
  await page.getByRole('button', { name: 'Enlarge the units' }).tap();

  await touch.longPressAndDrag(
    rack.getItem('Router, U 10'),
    await rack.locateUnit('Video case', 7),
  );
  await touch.release();

  await expect(rack.getItem('Router, U 7')).toBeVisible();
});

test('a tap placement scrolls to the only free slot', async ({ page }) => {
  const mountedInstances = Array.from({ length: 11 }, (_, index) =>
    createMountedInstance(`Device ${index}`, 'one-unit', index + 2),
  );
  const instances = [...mountedInstances, createInstance('Router', router)];
  const rack = await RackPage.openSetup(page, createRackContent({ instances }));

  await rack.getTrayCard('Router').tap();

  await expect(rack.getSlot('U 1')).toBeInViewport({ ratio: 0.99 });
});

test('a device dropped on the tray leaves its case', async ({ page, touch }) => {
  const rack = await RackPage.openSetup(page, createRackedSetup());

  await touch.longPressAndDrag(rack.getItem('Router, U 10'), rack.tray);
  await touch.release();

  await expect(rack.getTrayCard('Router')).toBeAttached();
});

test('the device sheet starts a move to a highlighted slot in another case', async ({ page }) => {
  const rack = await RackPage.openSetup(page, createRackedSetup());

  await rack.getItem('Router, U 10').tap();
  await page.getByRole('button', { name: 'Move to a slot or location' }).tap();
  await rack.showPage('Monitor case');
  await rack.getSlot('U 1').tap();

  await expect(rack.getItem('Router, U 1')).toBeVisible();
});

test.describe('a 48 RU case', () => {
  const content = createRackContent({
    rackCases: [createRackCase({ id: 'case', heightRU: 48 })],
    instances: [createMountedInstance('Router', router, 40)],
  });

  test('scrolls during a drag', async ({ page, touch }) => {
    const rack = await RackPage.openSetup(page, content);
    const trayBox = await rack.tray.boundingBox();

    await touch.longPressAndDrag(rack.getItem('Router, U 40'), { x: 200, y: trayBox!.y - 4 });
    await expect
      .poll(() =>
        page
          .getByTestId('case-scroll-view')
          .evaluate((view) => view.scrollHeight - view.clientHeight - view.scrollTop),
      )
      .toBeLessThan(2);
    await touch.moveTo(await rack.locateUnit('Video case', 1));
    await touch.release();

    await expect(rack.getItem('Router, U 1')).toBeInViewport();
  });

  test('scrolls on a swipe that starts on a device, which stays in its unit', async ({
    page,
    touch,
  }) => {
    const rack = await RackPage.openSetup(page, content);

    await touch.pan(rack.getItem('Router, U 40'), await rack.locateUnit('Video case', 48));

    await expect(rack.getPage('Video case').getByText('48', { exact: true })).not.toBeInViewport();
    await expect(rack.getItem('Router, U 40')).toBeAttached();
  });
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test('a device is dragged between two cases side by side', async ({ page, touch }) => {
    const rack = await RackPage.openSetup(page, createRackedSetup());

    await touch.longPressAndDrag(
      rack.getItem('Router, U 10'),
      await rack.locateUnit('Monitor case', 2),
    );
    await touch.release();

    await expect(
      rack.getPage('Monitor case').getByRole('button', { name: 'Router, U 2' }),
    ).toBeVisible();
  });

  test('a mouse drags a device without a long press and opens no sheet', async ({ page }) => {
    const rack = await RackPage.openSetup(page, createRackedSetup());
    const { x, y } = await rack.locateUnit('Video case', 4);

    await rack.getItem('Router, U 10').hover();
    await page.mouse.down();
    await page.mouse.move(x, y, { steps: 20 });
    await page.mouse.up();

    await expect(rack.getItem('Router, U 4')).toBeVisible();
    await expect(rack.inspector).toBeHidden();
  });
});

test.describe('with the sheet of a device in the lowest unit open', () => {
  test.beforeEach(async ({ page }) => {
    const instances = [createMountedInstance('Router', router, 1)];
    const rack = await RackPage.openSetup(page, createRackContent({ instances }));
    await rack.getItem('Router, U 1').tap();
  });

  test('the device scrolls above the sheet', async ({ page }) => {
    const rack = new RackPage(page);

    await expect.poll(() => measureGapToSheet(rack, 'Router, U 1')).toBeGreaterThan(0);
  });

  test('lifting the device and releasing it leaves it in its unit', async ({ page, touch }) => {
    const rack = new RackPage(page);
    await expect.poll(() => measureGapToSheet(rack, 'Router, U 1')).toBeGreaterThan(0);
    await rack.getItem('Router, U 1').tap({ trial: true });
    const point = await resolvePoint(rack.getItem('Router, U 1'));

    await touch.longPressAndDrag(point, { x: point.x + 4, y: point.y });
    await expect(rack.inspector).toBeHidden();
    await touch.release();

    await expect(rack.getItem('Router, U 1')).toBeVisible();
  });
});
