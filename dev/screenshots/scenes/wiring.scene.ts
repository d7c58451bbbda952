import { launchApp } from '../../../e2e/support/launchApp';
import { test } from '../fixtures';

test('dragging a cable', async ({ app, touch, content }) => {
  const wiring = await app.openSetup(content.createStudio());
  const router = content.getName('router');
  const outputKey = `${router}/sdi-out-1`;
  const inputKey = `${content.getName('floor-monitor')}/sdi-in-1`;
  const ownInput = await wiring.locateSocket(`${router}/sdi-in-1`);
  await app.captureScreen('wiring');

  await touch.longPress(await wiring.locateSocket(outputKey));
  await app.captureScreen('wiring-drag-start');
  await touch.moveTo(ownInput);
  await app.captureScreen('wiring-drag-invalid');
  await touch.release();
  await app.captureScreen('wiring-refused');
  await app.tapButtons('wiring.details');
  await app.captureAndCloseSheet('wiring-refusal-details');

  await touch.longPressAndDrag(
    await wiring.locateSocket(outputKey),
    await wiring.locateSocket(inputKey),
  );
  await app.captureScreen('wiring-drag-valid');
  await touch.release();
  await app.captureScreen('wiring-connected');
  await app.tapButtons('inspector.repeat.action');
  await app.captureScreen('wiring-repeat');
});

test('workspace tools', async ({ app, content }) => {
  await app.openSetup(content.createRackedSetup());
  await app.captureScreen('wiring-overview');
  await app.tapButtons('wiring.filter.title');
  await app.tapControl('checkbox', 'common.family.video');
  await app.captureAndCloseSheet('tools-filter');
  await app.captureScreen('wiring-filtered');
  await app.tapButtons('common.showAll', 'wiring.find.open');
  await app.fillSearch('Zeppelin');
  await app.captureScreen('tools-find-no-results');
  await app.fillSearch('2');
  await app.captureAndCloseSheet('tools-find');

  await app.tapButtons('workspace.menu');
  await app.captureScreen('tools-menu');
  await app.tapButtons('workspace.details.title');
  await app.captureAndCloseSheet('tools-setup-details');
  await app.tapControl('button', 'common.warningCount', { count: 1 });
  await app.tapButtons('problems.showFixes');
  await app.captureAndCloseSheet('tools-warnings');

  await app.tapButtons('wiring.addDevices');
  await app.fillSearch('Videohub');
  await app.tapControl('button', 'catalogue.picker.select', { model: 'Videohub 10x10 12G' });
  await app.captureScreen('tools-device-picker');
});

test('first cable hint and device detail sheet', async ({ app, content }) => {
  await app.openSetup({ ...content.createStudio(), cables: [] });
  await app.waitForText('wiring.firstCable.title');
  await app.captureScreen('wiring-first-cable');

  await app.tapButtons('wiring.addDevices');
  await app.fillSearch('Videohub 10x10 12G');
  await app.tapControl('button', 'catalogue.picker.showDetail', { model: 'Videohub 10x10 12G' });
  await app.captureScreen('tools-device-detail');
});

test('setup pickers', async ({ app, content }) => {
  await app.openSetup(content.createStudio());
  await app.tapButtons('workspace.menu', 'workspace.details.title');
  for (const field of ['mainsRegion', 'sdiRate'] as const) {
    await app.tapButtons(`workspace.details.${field}`);
    await app.captureAndCloseSheet(`tools-${field}`);
  }
});

test('loading a setup', async ({ page, app, content }) => {
  await launchApp(page, { content: content.createStudio() });
  const setupCard = app.getControl('button', content.getName('setup'));
  await setupCard.waitFor();
  await page.evaluate(() => window.stallQueries());
  await setupCard.tap();
  await app.waitForText('workspace.loading');
  await app.captureScreen('wiring-loading');
});

test('moving a device, and a setup without warnings', async ({ app, touch, content }) => {
  const wiring = await app.openSetup(content.createStudio());
  const { x, y, width, height } = await wiring.measurePanel(content.getName('floor-monitor'));
  const grabPoint = { x: x + width / 10, y: y + height / 4 };
  await touch.longPressAndDrag(grabPoint, { x: grabPoint.x + 40, y: grabPoint.y - 20 });
  await app.captureScreen('wiring-drag-device');
  await touch.release();
  await app.tapControl('button', 'common.warningCount', { count: 0 });
  await app.captureAndCloseSheet('tools-no-warnings');
  await app.tapButtons('wiring.arrange');
  await app.captureScreen('wiring-undo-toast');
});
