import { createMountedInstance, RACK_DEVICE_IDS } from '../../factories/rack';
import {
  createInstance,
  createLocation,
  createRackCase,
  createRackItem,
} from '../../factories/records';
import { test } from '../fixtures';

test('rack', async ({ app, content }) => {
  await app.openSetup(content.createRackedSetup());
  await app.tapControl('tab', 'workspace.views.rack');
  await app.captureScreen('rack-front');
  await app.tapControl('radio', 'rack.side.rear');
  await app.captureScreen('rack-rear');
  await app.tapButtons('rack.showCables');
  await app.captureScreen('rack-cables');
  await app.tapButtons('rack.hideCables', 'rack.itemKind.drawer');
  await app.captureAndCloseSheet('rack-drawer');

  await app.tapControl('button', 'rack.edit', { name: content.getName('video') });
  await app.captureScreen('rack-case');
  await app.scrollToText('rack.totals.footnote');
  await app.captureAndCloseSheet('rack-case-contents');
  await app.tapButtons('rack.add.menu');
  await app.captureScreen('rack-add-menu');
  await app.tapButtons('rack.add.case');
  await app.captureAndCloseSheet('rack-add-case');
  await app.tapButtons('rack.add.menu', 'rack.add.location');
  await app.fillField('common.name', 'FOH');
  await app.tapButtons('rack.add.location');
  await app.captureAndCloseSheet('rack-add-location');
  await app.captureScreen('rack-discard');
  await app.tapButtons('common.discard.confirm');

  await app.getControl('button', content.getName('stage')).tap();
  await app.captureScreen('rack-location');
  await app.tapControl('button', 'rack.edit', { name: content.getName('stage') });
  await app.captureScreen('rack-location-details');
});

test('selecting a device in a low unit', async ({ page, app, content }) => {
  await app.openSetup(content.createRackedSetup());
  await app.tapControl('tab', 'workspace.views.rack');
  await page.getByTestId('case-elevation').getByLabel(content.getName('power')).tap();
  await app.captureScreen('rack-device');
});

test('moving devices to a location', async ({ page, app, content }) => {
  await app.openSetup(content.createRackedSetup());
  await app.tapControl('tab', 'workspace.views.rack');
  await app.getControl('button', content.getName('stage')).tap();
  await page
    .getByRole('group', { name: content.getName('stage') })
    .getByRole('button', { name: app.translate('rack.location.chooseDevices') })
    .tap();
  await page.getByRole('checkbox').first().tap();
  await app.captureScreen('rack-move-devices');
});

test('placing a device', async ({ page, app, touch, content }) => {
  await app.openSetup(content.createRackedSetup());
  await app.tapControl('tab', 'workspace.views.rack');
  const trayLabel = app.translate('rack.tray.place', { name: content.getName('patch-panel') });
  const trayCard = app.getControl('button', trayLabel);
  const router = page.getByTestId('case-elevation').getByLabel(content.getName('router'));
  await touch.longPressAndDrag(trayCard, router);
  await app.captureScreen('rack-drag');
  await touch.release();
  await app.captureScreen('rack-refused');
  await trayCard.tap();
  await app.captureScreen('rack-slots');
  await app.getControl('button', content.getName('stage')).tap();
  await app.captureScreen('rack-move-here');
});

test('full, flipped case with an overlap', async ({ app, touch, content }) => {
  const { router, switcher, halfWidthRecorder, converter } = RACK_DEVICE_IDS;
  await app.openSetup({
    rackCases: [
      createRackCase({ id: 'case', name: content.getName('video'), heightRU: 4, flipped: true }),
    ],
    locations: [createLocation({ name: content.getName('stage') })],
    rackItems: [createRackItem('case', { id: 'shelf' })],
    instances: [
      createMountedInstance('Videohub', router, 4),
      createMountedInstance('ATEM', switcher, 3),
      createMountedInstance('HyperDeck 1', halfWidthRecorder, 2),
      createMountedInstance('HyperDeck 2', halfWidthRecorder, 2),
      createInstance('Micro Converter', converter, { shelfId: 'shelf' }),
    ],
  });
  await app.tapControl('tab', 'workspace.views.rack');
  await app.tapButtons('rack.enlargeUnits');
  await app.captureScreen('rack-enlarged');
  await touch.longPress(app.getControl('button', 'Videohub'));
  await app.captureScreen('rack-drag-valid');
  await touch.moveTo(app.getControl('button', 'ATEM'));
  await touch.release();
  await app.captureScreen('rack-mount-behind');
  await app.tapButtons('common.close');
  await app.getControl('button', 'HyperDeck 2').press('Enter');
  await app.scrollToText('rack.issue.overlap.title');
  await app.captureAndCloseSheet('rack-overlap');

  await app.tapButtons('rack.tray.rackItems');
  await app.tapControl('button', 'rack.tray.place', { name: app.translate('rack.itemKind.shelf') });
  await app.captureScreen('rack-no-free-slot');
  await app.tapButtons('common.cancel');
  await app.getControl('button', content.getName('stage')).tap();
  await app.captureScreen('rack-location-empty');
});

test('location with assumed distances', async ({ app, content }) => {
  const locations = [createLocation({ name: content.getName('stage') })];
  await app.openSetup({ ...content.createStudio(), locations });
  await app.tapControl('tab', 'workspace.views.rack');
  await app.getControl('button', content.getName('stage')).tap();
  await app.waitForText('rack.location.unconfirmed');
  await app.captureScreen('rack-location-unconfirmed');
});
