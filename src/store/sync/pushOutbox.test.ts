import {
  createSyncedStores,
  editVideoCable,
  findVideoCable,
  restartStore,
  syncStores,
} from '../../../dev/factories/persistence';
import { createStockItem } from '../../../dev/factories/records';
import { queryOutboxCount } from '../../api/database/outboxRepository';
import { putRecord } from '../../utils/records/recordChanges';
import { commitChanges } from '../core/commitChanges';
import { updatePreferences } from '../core/preferences';

let cloud;
let tablet;
let phone;

function addStockItems(store, count) {
  commitChanges(
    store,
    Array.from({ length: count }, () => putRecord('stockItem', createStockItem())),
  );
}

beforeEach(async () => {
  ({ cloud, tablet, phone } = await createSyncedStores());
});

it('uploads neither preferences nor the bundled catalogue', async () => {
  updatePreferences(tablet, { language: 'de' });

  await syncStores(tablet);

  const uploadedTypes = new Set(cloud.listRecords().map(({ type }) => type));
  expect(uploadedTypes).toEqual(new Set(['setup', 'location', 'instance', 'cable']));
});

it('uploads an outbox of several batches, halving those that the cloud refuses', async () => {
  cloud.maxBatchRecordCount = 40;
  addStockItems(tablet, 320);

  await syncStores(tablet, phone);

  expect(phone.getState().tables.stockItem.size).toBe(320);
});

it('uploads an edit that is made while its previous version is in flight', async () => {
  editVideoCable(tablet, { label: 'First' });
  cloud.runDuringNextRequest('pushRecords', () => editVideoCable(tablet, { label: 'Second' }));

  await syncStores(tablet, phone);

  expect(findVideoCable(phone).label).toBe('Second');
});

it('keeps only the failed record in the outbox', async () => {
  editVideoCable(tablet, { label: 'Refused' });
  addStockItems(tablet, 200);
  cloud.findRecordFailure = ({ id }) => (id === 'V001' ? { code: 'limitExceeded' } : undefined);

  await expect(syncStores(tablet)).rejects.toThrow('limitExceeded');

  expect(await tablet.database.runExclusive(queryOutboxCount)).toBe(1);
});

it('uploads the outbox after a restart', async () => {
  editVideoCable(tablet, { label: 'Offline' });

  await syncStores(await restartStore(tablet), phone);

  expect(findVideoCable(phone).label).toBe('Offline');
});
