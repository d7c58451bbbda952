import { EditorPage } from '../../../e2e/support/EditorPage';
import { launchApp } from '../../../e2e/support/launchApp';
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

  await app.tapControl('tab', 'editor.steps.panel');
  await app.captureScreen('editor-panel');
  await app.chooseFile('editor.picture.library', 'panel.png', panelPicture, 'image/png');
  await app.captureScreen('editor-picture');
  await app.tapButtons('common.cancel');

  await app.tapControl('tab', 'editor.steps.sockets');
  await app.captureScreen('editor-sockets-empty');
  await app.tapButtons('editor.sockets.addRow');
  await app.getControl('radio', '16').tap();
  await app.captureScreen('editor-row');
  await app.tapControl('button', 'editor.row.confirm', { count: 16 });
  await touch.tap(await new EditorPage(page).locatePanelPoint(0.7));
  await app.captureScreen('editor-sockets');
  await app.tapControl('button', 'editor.socket.edit', { label: 'SDI IN 17' });
  await app.captureAndCloseSheet('editor-socket');

  await app.tapControl('tab', 'editor.steps.routes');
  await app.captureScreen('editor-routes');
  await app.tapButtons('editor.routes.manual.title', 'editor.route.confirm');
  await app.captureScreen('editor-route');
});
