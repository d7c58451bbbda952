import { test } from '../fixtures';

test('rack', async ({ page, app, touch, content }) => {
  await app.openSetup(content.createFlypack());
  await app.tapControl('tab', 'workspace.views.rack');
  await app.captureScreen('rack-front');
  await app.tapControl('radio', 'rack.side.rear');
  await app.captureScreen('rack-rear');
  await app.tapButtons('rack.showCables');
  await app.captureScreen('rack-cables');
  await app.tapButtons('rack.hideCables', 'rack.itemKind.drawer');
  await app.captureAndCloseSheet('rack-drawer');

  await app.tapControl('button', 'rack.edit', { name: content.getName('video') });
  await app.captureAndCloseSheet('rack-case');
  await app.tapButtons('rack.add.menu');
  await app.captureScreen('rack-add-menu');
  await app.tapButtons('rack.add.case');
  await app.captureAndCloseSheet('rack-add-case');
  await app.tapButtons('rack.add.menu', 'rack.add.location');
  await app.captureAndCloseSheet('rack-add-location');

  const trayLabel = app.translate('rack.tray.place', { name: content.getName('patch-panel') });
  const trayCard = app.getControl('button', trayLabel);
  await trayCard.tap();
  await app.captureScreen('rack-slots');
  await app.tapButtons('common.cancel');
  const switcher = page.getByTestId('case-elevation').getByLabel(content.getName('switcher'));
  await touch.longPressAndDrag(trayCard, switcher.first());
  await app.captureScreen('rack-drag');
  await touch.release();
  await app.captureScreen('rack-refused');

  await app.getControl('button', content.getName('stage')).tap();
  await app.captureScreen('rack-location');
  await app.tapControl('button', 'rack.edit', { name: content.getName('stage') });
  await app.captureScreen('rack-location-details');
});

test('moving devices to a location', async ({ page, app, content }) => {
  await app.openSetup(content.createFlypack());
  await app.tapControl('tab', 'workspace.views.rack');
  await app.getControl('button', content.getName('stage')).tap();
  await page
    .getByRole('group', { name: content.getName('stage') })
    .getByRole('button', { name: app.translate('rack.location.chooseDevices') })
    .tap();
  await page.getByRole('checkbox').first().tap();
  await app.captureScreen('rack-move-devices');
});
