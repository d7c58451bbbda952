import { test } from '../fixtures';

test('device, socket and cable sheets', async ({ page, app, content }) => {
  const wiring = await app.openSetup(content.createFlypack());
  const openRouter = (): Promise<void> => wiring.getPanel(content.getName('router')).press('Enter');
  await openRouter();
  await app.captureScreen('inspector-device');
  await app.scrollToButton('inspector.device.delete');
  await app.captureScreen('inspector-device-end');

  await app.tapButtons('inspector.replace.action');
  await app.fillSearch('Videohub 10x10 12G');
  await app.getControl('button', 'Videohub 10x10 12G').tap();
  await app.captureAndCloseSheet('inspector-replace');
  await app.tapButtons('common.back', 'live.planned.title');
  await app.captureAndCloseSheet('inspector-planned-routing');

  await app.tapButtons('inspector.device.sockets');
  await app.captureScreen('inspector-sockets');
  await app.fillSearch('SDI OUT 1');
  await app.getControl('radio', 'SDI OUT 1').tap();
  await app.captureScreen('inspector-socket');
  await app.tapButtons('inspector.connect.title');
  await app.captureAndCloseSheet('inspector-connect');

  await page.getByRole('button', { name: /V005$/ }).tap();
  await app.captureScreen('inspector-cable');
  await app.scrollToButton('inspector.cable.delete');
  await app.captureScreen('inspector-cable-end');
});

test('planned source and cable pickers', async ({ page, app, content }) => {
  const wiring = await app.openSetup(content.createStudio());
  await wiring.getPanel(content.getName('router')).press('Enter');
  await app.tapButtons('live.planned.title');
  await page
    .getByRole('dialog')
    .last()
    .getByText(app.translate('live.planned.unset'))
    .first()
    .tap();
  await app.captureAndCloseSheet('inspector-planned-source');
  await app.closeSheet();

  await app.tapButtons('inspector.device.sockets');
  await app.fillSearch('SDI IN 1');
  await app.getControl('radio', 'SDI IN 1').tap();
  await page.getByRole('button', { name: /V001$/ }).tap();
  await app.tapButtons('inspector.cable.type');
  await app.captureAndCloseSheet('inspector-cable-type');
  await page.getByText(app.translate('inspector.cable.move'), { exact: true }).last().tap();
  await app.captureScreen('inspector-move-cable');
});

test('socket without a target', async ({ app, content }) => {
  const studio = content.createStudio();
  const instances = studio.instances?.filter(({ id }) => id === 'Router');
  const wiring = await app.openSetup({ ...studio, instances, cables: [] });
  await wiring.getPanel(content.getName('router')).press('Enter');
  await app.tapButtons('inspector.device.sockets');
  await app.fillSearch('ETHERNET');
  await app.getControl('radio', 'ETHERNET').tap();
  await app.tapButtons('inspector.connect.title');
  await app.captureScreen('inspector-connect-empty');
});
