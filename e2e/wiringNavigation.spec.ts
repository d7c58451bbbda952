import { createWiredStudio } from '../dev/factories/studio';
import { expect, test } from './support/fixtures';
import { WiringPage } from './support/WiringPage';

const RACK_WIDTH_MM = 482.6;
const BACKGROUND_POINT = { x: 280, y: 250 };

let wiring: WiringPage;
let initialBox: Awaited<ReturnType<WiringPage['measurePanel']>>;

test.beforeEach(async ({ page }) => {
  wiring = await WiringPage.openSetup(page, createWiredStudio());
  initialBox = await wiring.measurePanel('Router');
});

async function measureRouterWidth() {
  return (await wiring.measurePanel('Router')).width;
}

test('one finger pans', async ({ touch }) => {
  await touch.pan(BACKGROUND_POINT, { ...BACKGROUND_POINT, y: BACKGROUND_POINT.y + 160 });

  const { y } = await wiring.measurePanel('Router');
  expect(y - initialBox.y).toBeGreaterThan(110);
  expect(y - initialBox.y).toBeLessThanOrEqual(160);
});

test('two fingers zoom around their centre', async ({ touch }) => {
  await touch.pinch(wiring.getPanel('Router'), 100, 300);

  const { x, width } = await wiring.measurePanel('Router');
  expect(width / initialBox.width).toBeGreaterThan(1.5);
  expect(Math.abs(x + width / 2 - (initialBox.x + initialBox.width / 2))).toBeLessThan(20);
});

test('a tap on sockets that are too small to hit zooms to 2 points a millimetre', async ({
  touch,
}) => {
  await touch.tap(await wiring.locateSocket('Router/sdi-in-5'));

  await expect.poll(measureRouterWidth).toBeCloseTo(2 * RACK_WIDTH_MM, 0);
});

test('a double tap on a device fits it', async ({ touch }) => {
  await touch.doubleTap(wiring.getPanel('Camera', 'left'));

  // The camera's side is 100 mm wide, and fitting stops at 2 points a millimetre.
  await expect
    .poll(async () => (await wiring.measurePanel('Camera', 'left')).width)
    .toBeCloseTo(200, 0);
});

test('a double tap on the background fits the setup', async ({ touch }) => {
  await touch.pinch(wiring.getPanel('Router'), 300, 120);
  expect(await measureRouterWidth()).toBeLessThan(initialBox.width);

  await touch.doubleTap(BACKGROUND_POINT);

  await expect.poll(measureRouterWidth).toBeCloseTo(initialBox.width, 0);
});

test('the viewport is kept across another view', async ({ page, touch }) => {
  await touch.pinch(wiring.getPanel('Router'), 100, 240);
  const zoomedBox = await wiring.measurePanel('Router');

  await page.getByRole('tab', { name: 'Signal path' }).tap();
  await page.getByRole('tab', { name: 'Wiring' }).tap();

  expect(await wiring.measurePanel('Router')).toEqual(zoomedBox);
});

test('a rotation keeps the scale and the centre', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });

  await expect
    .poll(async () => (await wiring.measurePanel('Router')).x)
    .toBeCloseTo(initialBox.x + (844 - 390) / 2, 0);
  expect(await measureRouterWidth()).toBeCloseTo(initialBox.width, 0);
});

test.describe('with a mouse and a trackpad', () => {
  test.use({ viewport: { width: 1180, height: 820 }, isMobile: false });

  test('a zoom button changes the scale', async ({ page }) => {
    await page.getByRole('button', { name: 'Zoom out' }).click();

    await expect.poll(measureRouterWidth).toBeCloseTo(initialBox.width / 1.6, 0);
  });

  test('a trackpad scroll pans, also above a socket', async ({ page }) => {
    const socket = await wiring.locateSocket('Router/sdi-in-5');

    // The events of one scroll must follow each other within 30 ms, so the page sends them.
    await page.evaluate(({ x, y }) => {
      for (const deltaY of [5, 50]) {
        const event = new WheelEvent('wheel', { clientX: x, clientY: y, deltaY, bubbles: true });
        Object.defineProperty(event, 'wheelDeltaY', { value: -3 * deltaY });
        document.elementFromPoint(x, y)!.dispatchEvent(event);
      }
    }, socket);

    await expect
      .poll(async () => (await wiring.measurePanel('Router')).y)
      .toBeLessThan(initialBox.y - 45);
  });
});
