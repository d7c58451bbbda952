import { launchApp } from '../../../e2e/support/launchApp';
import { createCatalogue } from '../../../src/utils/catalogue/createCatalogue';
import { localizeModel } from '../../../src/utils/catalogue/localizeName';
import { putRecord } from '../../../src/utils/records/recordChanges';
import { encodeRecord } from '../../../src/utils/records/recordEncoding';
import { createCustomDevice } from '../../factories/devices';
import { test } from '../fixtures';

test('search and filters', async ({ page, app }) => {
  await launchApp(page);
  await app.tapControl('tab', 'catalogue.title');
  await app.captureScreen('catalogue');
  await app.tapButtons('catalogue.facets.connectorTypeIds');
  await app.captureAndCloseSheet('catalogue-filter-connector');
  await app.tapButtons('catalogue.facets.makers');
  await app.captureScreen('catalogue-filter-maker');
  await app.fillSearch('Zeppelin');
  await app.captureAndCloseSheet('catalogue-filter-no-results');
  await app.tapButtons('catalogue.facets.categories');
  await app.tapControl('checkbox', 'common.category.audioInterface');
  await app.captureAndCloseSheet('catalogue-filter-category');
  await app.captureScreen('catalogue-filtered');

  await app.fillSearch('Zeppelin');
  await app.captureScreen('catalogue-no-results');
  await app.tapButtons('catalogue.facets.makers');
  await app.captureScreen('catalogue-filter-empty');
});

test('device detail', async ({ page, app, content }) => {
  await launchApp(page, { content: content.createStudio() });
  await app.openCatalogueDevice('HyperDeck Studio 4K Pro');
  await app.captureScreen('catalogue-detail');
  await app.tapButtons('catalogue.addToSetup');
  await app.captureScreen('catalogue-add-to-setup');
  await app.tapButtons('setups.newTitle');
  await app.waitForText('common.create');
  await app.captureAndCloseSheet('catalogue-new-setup');
  await page.getByRole('radio').nth(3).tap();
  await app.captureScreen('catalogue-detail-socket');
});

for (const isGeneric of [true, false]) {
  const kind = isGeneric ? 'generic' : 'approximate';
  test(`${kind} device`, async ({ page, app, content }) => {
    const catalogue = createCatalogue([]);
    const device = catalogue
      .listDeviceHeaders()
      .filter((header) => header.isGeneric === isGeneric)
      .map(({ id }) => catalogue.findDevice(id)!)
      .find(({ panels }) => panels.every((panel) => panel.layoutAccuracy === 'approximate'))!;
    await launchApp(page);
    await app.openCatalogueDevice(localizeModel(device, content.language));
    await app.captureScreen(`catalogue-detail-${kind}`);
  });
}

test('device deleted on another device', async ({ page, app }) => {
  const device = createCustomDevice('TB-1');
  await launchApp(page, { content: { customDevices: [device] } });
  await app.openCatalogueDevice(device.model);
  await app.receiveRecords({ ...encodeRecord(putRecord('customDevice', device)), isDeleted: true });
  await app.getControl('heading', device.model).waitFor({ state: 'detached' });
  await app.captureScreen('catalogue-deleted');
});
