import path from 'node:path';

import type { SetupContent } from '../factories/graph';
import { createInstance } from '../factories/records';
import { createWiredContent, type Wire } from '../factories/wiring';
import { FakeRouter } from '../router/FakeRouter';
import { test } from './fixtures';

const OUTPUT_PATH = path.join(__dirname, '../../docs/images/loomplan.png');
/** A path that fits on one screen, and ends in the faulty cable. */
const PATH_CABLE_NUMBERS = ['V001', 'V005', 'V012', 'V019'];

/** Camera 3 has no cable yet. */
function createDragContent(): SetupContent {
  const instances = [
    ...[1, 2, 3].map((number) =>
      createInstance(`Camera ${number}`, 'blackmagic-studio-camera-4k-pro-g2', {
        canvasXMm: (number - 1) * 180,
        visiblePanelSides: ['left'],
      }),
    ),
    createInstance('Router', 'blackmagic-videohub-20x20-12g', { canvasYMm: 350 }),
    createInstance('Switcher', 'blackmagic-atem-1-me-constellation-4k', { canvasYMm: 490 }),
    createInstance('Recorder', 'blackmagic-hyperdeck-studio-4k-pro', { canvasYMm: 605 }),
    createInstance('Sync generator', 'rosendahl-nanosyncs-hd', { canvasYMm: 720 }),
  ];
  const wires: Wire[] = [
    ['Camera 1/sdi-out', 'Router/sdi-in-1'],
    ['Camera 2/sdi-out', 'Router/sdi-in-3'],
    ...[1, 3, 5, 7].map((number): Wire => [
      `Router/sdi-out-${number}`,
      `Switcher/sdi-in-${number}`,
    ]),
    ['Switcher/sdi-out-2', 'Recorder/sdi-in'],
    ['Sync generator/ref-out-1', 'Switcher/ref-in'],
    ['Sync generator/ref-out-3', 'Recorder/ref-in'],
    ['Switcher/ethernet', 'Recorder/ethernet'],
  ];
  return createWiredContent({}, wires, { instances });
}

function formatPictureHtml(screens: readonly Buffer[]): string {
  const images = screens.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  return `<style>
    main { display: inline-flex; gap: 24px; padding: 32px; background: #2A2F37; }
    img { width: 390px; border-radius: 32px; outline: 1px solid #454C57; }
  </style><main>${images.join('')}</main>`;
}

test('README picture', async ({ browser, app, touch, content }) => {
  const wiring = await app.openSetup(createDragContent());
  await touch.longPressAndDrag(
    await wiring.locateSocket('Camera 3/sdi-out'),
    await wiring.locateSocket('Router/sdi-in-15'),
  );
  const wiringScreen = await app.captureScreen('wiring');
  await touch.release();

  const flypack = content.createRackedSetup();
  await app.openSetup(flypack);
  await app.tapControl('tab', 'workspace.views.rack');
  const rackScreen = await app.captureScreen('rack');

  const router = new FakeRouter();
  router.setCrosspoint(2, 8);
  await app.tapControl('tab', 'workspace.views.live');
  await app.connectRouter(await router.startServer());
  await app.waitForLinkStatus('live');
  const liveScreen = await app.captureScreen('live');
  await router.stopServer();

  const cables = flypack.cables?.filter(({ cableNumber }) =>
    PATH_CABLE_NUMBERS.includes(cableNumber),
  );
  await app.openSetup({ ...flypack, cables });
  await app.tapControl('tab', 'workspace.views.signalPath');
  const signalPathScreen = await app.captureScreen('signal-path');

  const page = await browser.newPage({
    viewport: { width: 1800, height: 1000 },
    deviceScaleFactor: 1,
    isMobile: false,
  });
  await page.setContent(
    formatPictureHtml([wiringScreen, rackScreen, signalPathScreen, liveScreen]),
  );
  await page.getByRole('main').screenshot({ path: OUTPUT_PATH });
});
