import { EditorPage } from '../../../e2e/support/EditorPage';
import { launchApp } from '../../../e2e/support/launchApp';
import { createCustomDevice } from '../../factories/devices';
import { createCable, createInstance, createRackCase } from '../../factories/records';
import { test } from '../fixtures';

test('device editor', async ({ page, app, touch, content }) => {
  await launchApp(page);
  await app.tapControl('tab', 'catalogue.title');
  await app.fillSearch('Videohub 20x20 12G');
  const panelDrawing = app.getControl('button', 'Videohub 20x20 12G').locator('svg').first();
  const panelPicture = await panelDrawing.screenshot();
  await app.tapButtons('editor.newDevice');
  await app.fillField('editor.device.model', content.getName('router'));
  await app.captureScreen('editor-device');
  await app.fillField('editor.device.depthMm', '450');
  await app.fillField('editor.device.weightKg', '12');
  await app.fillField('editor.device.powerW', '1200');
  await app.captureScreen('editor-device-figures');

  await app.tapControl('tab', 'editor.steps.panel');
  await app.captureScreen('editor-panel');
  await app.chooseFile('editor.picture.library', 'panel.png', Buffer.from('text'), 'image/png');
  await app.captureScreen('editor-picture-error');
  await app.chooseFile('editor.picture.library', 'panel.png', panelPicture, 'image/png');
  await app.captureScreen('editor-picture');
  await app.tapButtons('editor.picture.confirm');
  await app.captureScreen('editor-picture-set');
  await app.tapButtons('editor.picture.remove');

  await app.tapControl('tab', 'editor.steps.sockets');
  await app.captureScreen('editor-sockets-empty');
  await app.tapButtons('editor.sockets.addRow');
  await app.getControl('radio', '16').tap();
  await app.captureScreen('editor-row');
  await app.tapButtons('editor.row.preset');
  await app.captureAndCloseSheet('editor-row-preset');
  await app.tapControl('button', 'editor.row.confirm', { count: 16 });
  await touch.tap(await new EditorPage(page).locatePanelPoint(0.7));
  await page.getByTestId('editor-panel').getByText(/17$/).waitFor();
  await app.captureScreen('editor-sockets');
  await app.tapControl('button', 'editor.socket.edit', { label: 'SDI IN 17' });
  await app.captureAndCloseSheet('editor-socket');

  await app.tapControl('tab', 'editor.steps.routes');
  await app.captureScreen('editor-routes');
  await app.tapButtons('editor.routes.manual.title', 'editor.route.confirm');
  await app.captureScreen('editor-route');
  await app.tapButtons('common.cancel', 'editor.routes.anyToAny.title');
  await app.captureScreen('editor-routes-refused');
});

test('editor pickers and discard dialog', async ({ page, app }) => {
  await launchApp(page);
  await app.tapControl('tab', 'catalogue.title');
  await app.tapButtons('editor.newDevice', 'common.save');
  await app.captureScreen('editor-errors');
  await app.tapButtons('editor.device.category');
  await app.captureAndCloseSheet('editor-category');

  await app.tapControl('tab', 'editor.steps.panel');
  await app.tapButtons('editor.panel.addSide');
  await app.captureScreen('editor-add-side');
  await app.tapControl('radio', 'common.panelSide.left');
  await app.tapButtons('editor.panel.widthMm');
  await app.captureAndCloseSheet('editor-panel-size');

  await app.tapControl('tab', 'editor.steps.sockets');
  await app.tapButtons('editor.presets.next');
  await app.captureAndCloseSheet('editor-presets');
  await app.tapButtons('editor.sockets.addOne', 'editor.sockets.list');
  await app.captureAndCloseSheet('editor-socket-list');
  await app.tapControl('button', 'editor.socket.edit', { label: 'SDI IN 1' });
  for (const field of ['applyPreset', 'connector', 'signals', 'maxRate', 'level'] as const) {
    await app.tapButtons(`editor.socket.${field}`);
    await app.captureAndCloseSheet(`editor-socket-${field}`);
  }
  await app.closeSheet();

  await app.tapControl('tab', 'editor.steps.routes');
  await app.tapButtons('editor.routes.manual.title', 'editor.route.fromSocketIds');
  await app.captureAndCloseSheet('editor-route-sockets');
  await app.tapButtons('editor.route.toSocketIds');
  await app.captureAndCloseSheet('editor-route-no-sockets');
  await app.tapButtons('common.cancel', 'common.back');
  await app.captureScreen('editor-discard');
});

test('deleting a custom device', async ({ page, app, content }) => {
  const device = createCustomDevice('custom', { model: content.getName('video') });
  await launchApp(page, { content: { customDevices: [device] } });
  await app.openCatalogueDevice(device.model);
  await app.captureScreen('editor-custom-detail');
  await app.tapButtons('editor.delete.action');
  await app.captureScreen('editor-delete');
});

test('usage conflicts', async ({ page, app, content }) => {
  const studio = content.createStudio();
  const model = 'TB-1';
  const device = createCustomDevice('custom', { model, sockets: [{ id: 'in', label: 'SDI IN' }] });
  await launchApp(page, {
    content: {
      ...studio,
      customDevices: [device],
      rackCases: [createRackCase({ id: 'case', name: content.getName('video') })],
      instances: [
        ...studio.instances!,
        createInstance(model, device.id, { caseId: 'case', rackUnitTop: 1 }),
      ],
      cables: [createCable('Router/sdi-out-1', `${model}/in`)],
    },
  });
  await app.openCatalogueDevice(model);
  await app.tapButtons('editor.delete.action');
  await app.captureAndCloseSheet('editor-conflict-device');

  await app.tapButtons('common.edit');
  const heightParameters = { label: app.translate('editor.device.height') };
  await app.tapControl('button', 'common.increase', heightParameters);
  await app.tapButtons('common.save');
  await app.captureAndCloseSheet('editor-conflict-size');
  await app.tapButtons('common.undo');
  await app.tapControl('button', 'common.decrease', heightParameters);
  await app.tapButtons('common.save');
  await app.captureAndCloseSheet('editor-conflict-mounted');
  await app.tapButtons('common.undo');

  await app.tapControl('tab', 'editor.steps.sockets');
  await app.tapButtons('editor.sockets.list');
  await app.getControl('radio', 'SDI IN').tap();
  await app.tapButtons('editor.socket.delete');
  await app.captureScreen('editor-conflict-socket');
});

test('routes and problems of a duplicate', async ({ page, app }) => {
  await launchApp(page);
  await app.openCatalogueDevice('Videohub 20x20 12G');
  await app.tapButtons('editor.duplicate');
  await app.tapControl('tab', 'editor.steps.routes');
  await app.captureScreen('editor-routes-list');
  await page
    .getByRole('button', { name: /SDI IN/ })
    .last()
    .tap();
  await app.tapControl('radio', 'editor.route.modes.oneWayConvert');
  await app.tapButtons('editor.route.outSignal');
  await app.captureAndCloseSheet('editor-route-signal');
  await app.scrollToButton('editor.route.delete');
  await app.captureScreen('editor-route-edit');
  await app.tapButtons('common.cancel');

  await app.tapControl('tab', 'editor.steps.sockets');
  await app.tapButtons('editor.sockets.addRow');
  await app.scrollToText('editor.row.firstNumber');
  await app.captureScreen('editor-row-no-space');
  await app.tapButtons('common.cancel');

  await app.tapControl('tab', 'editor.steps.device');
  await app.tapControl('radio', 'editor.device.widths.half');
  await app.captureScreen('editor-problems');
});
