import { createCable, createInstance, createLocation } from '../../factories/records';
import { STUDIO_DEVICE_IDS } from '../../factories/studio';
import type { AppDriver } from '../AppDriver';
import { test } from '../fixtures';

async function openFromList(
  app: AppDriver,
  kind: 'patch' | 'devices',
  name: string,
): Promise<void> {
  await app.tapControl('tab', 'workspace.views.lists');
  await app.tapButtons(`lists.${kind}.title`);
  await app.fillSearch(name);
  await app.getControl('button', name).tap();
}

test('device, socket and cable sheets', async ({ page, app, content }) => {
  const wiring = await app.openSetup(content.createRackedSetup());
  const openRouter = (): Promise<void> => wiring.getPanel(content.getName('router')).press('Enter');
  await openRouter();
  await app.captureScreen('inspector-device');
  await app.scrollToText('rack.device.remove');
  await app.captureScreen('inspector-device-position');
  await app.scrollToButton('inspector.device.delete');
  await app.captureScreen('inspector-device-end');

  await app.tapButtons('inspector.replace.action');
  await app.captureScreen('inspector-replace-models');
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
  await app.scrollToText('inspector.length.route');
  await app.captureScreen('inspector-cable-length');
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

test('faulty cables and an unknown device', async ({ app, content }) => {
  const studio = content.createStudio();
  await app.openSetup({
    ...studio,
    instances: [...studio.instances!, createInstance('Encoder', 'acme-encoder-8k')],
    cables: [
      createCable('Camera/sdi-out', 'Monitor/sdi-in-1', { cableNumber: 'V001' }),
      createCable('Router/sdi-out-1', 'Router/sdi-in-1', {
        cableNumber: 'V002',
        acceptedRuleIds: ['self-loop'],
      }),
      createCable('Router/sdi-out-2', 'Deleted/sdi-in', { cableNumber: 'V003' }),
    ],
  });
  for (const [cableNumber, state] of [
    ['V001', 'invalid'],
    ['V002', 'accepted'],
    ['V003', 'missing-end'],
  ] as const) {
    await openFromList(app, 'patch', cableNumber);
    await app.captureAndCloseSheet(`inspector-cable-${state}`);
  }
  await app.fillSearch('');
  await app.captureScreen('lists-faulty-cables');
  await openFromList(app, 'devices', 'Encoder');
  await app.fillField('common.name', '');
  await app.getControl('textbox', app.translate('common.name')).press('Enter');
  await app.captureScreen('inspector-device-unknown');
});

test('warning without a fix', async ({ app, content }) => {
  const cables = [createCable('Router/sdi-in-3', 'Monitor/sdi-in-2')];
  await app.openSetup({ ...content.createStudio(), cables });
  await app.tapControl('button', 'common.warningCount', { count: 1 });
  await app.tapButtons('problems.showFixes');
  await app.scrollToText('problems.noFixTitle');
  await app.captureScreen('inspector-no-fix');
});

test('refusal without a fix', async ({ app, touch, content }) => {
  const wiring = await app.openSetup(content.createStudio());
  await wiring.dragCable(
    touch,
    `${content.getName('router')}/sdi-in-3`,
    `${content.getName('floor-monitor')}/sdi-in-2`,
  );
  await app.tapButtons('wiring.details');
  await app.waitForText('inspector.refusal.noFix');
  await app.captureScreen('inspector-refusal-no-fix');
});

test('refusal of a long run', async ({ app, touch, content }) => {
  const locations = [createLocation({ name: content.getName('stage'), localRunM: 400 })];
  const wiring = await app.openSetup({ ...content.createStudio(), locations });
  await wiring.dragCable(
    touch,
    `${content.getName('router')}/sdi-out-1`,
    `${content.getName('floor-monitor')}/sdi-in-1`,
  );
  await app.tapButtons('wiring.details');
  await app.captureScreen('inspector-refusal-length');
  await app.fillField('inspector.length.real', '20');
  await app.getControl('textbox', app.translate('inspector.length.real')).press('Enter');
  await app.scrollToText('inspector.length.total');
  await app.captureScreen('inspector-refusal-resolved');
});

test('repeating a cable over a long range', async ({ app, content }) => {
  const studio = content.createStudio();
  const secondRouter = createInstance('Videohub', STUDIO_DEVICE_IDS.router, { canvasYMm: 700 });
  await app.openSetup({
    ...studio,
    instances: [...studio.instances!, secondRouter],
    cables: [createCable('Router/sdi-out-1', 'Videohub/sdi-in-1', { cableNumber: 'V001' })],
  });
  await openFromList(app, 'patch', 'V001');
  await app.tapButtons('inspector.repeat.action');
  await app.captureScreen('inspector-repeat-range');
});

test('replacement that does not fit the slot', async ({ app, content }) => {
  await app.openSetup({ ...content.createRackedSetup(), cables: [] });
  await openFromList(app, 'devices', content.getName('router'));
  await app.tapButtons('inspector.replace.action');
  await app.fillSearch('Videohub 40x40 12G');
  await app.getControl('button', 'Videohub 40x40 12G').tap();
  await app.captureScreen('inspector-replace-unracked');
});
