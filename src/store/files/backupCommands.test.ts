import { captureBackup, createLibraryStore, PANEL_IMAGE } from '../../../dev/factories/files';
import {
  createPeerStore,
  deleteOpenSetup,
  editVideoCable,
  findVideoCable,
  restartStore,
  syncStores,
} from '../../../dev/factories/persistence';
import { createStockItem } from '../../../dev/factories/records';
import { createLoadedStore } from '../../../dev/factories/store';
import { FakeSyncStore } from '../../../dev/sync/FakeSyncStore';
import { deleteRecord, putRecord } from '../../utils/records/recordChanges';
import { commitChanges } from '../core/commitChanges';
import { readRecords, readSetupGraph } from '../core/readRecords';
import { getOpenGraph } from '../core/selectors';
import { deleteSetup, duplicateSetup } from '../setups/setupCommands';
import { addToStock, updateStockItem } from '../stock/stockCommands';
import { restoreBackup } from './backupCommands';

let syncStore;
let store;
let backup;

function deleteLibraryRecord(type, id) {
  commitChanges(store, [deleteRecord(type, store.getState().tables[type].get(id))]);
}

function updateCableRow(assignments) {
  return store.database.executeTransaction([
    { sql: `UPDATE record SET ${assignments} WHERE id = 'V001'` },
  ]);
}

function listStockQuantities() {
  return Array.from(store.getState().tables.stockItem.values(), ({ quantity }) => quantity);
}

beforeEach(async () => {
  syncStore = new FakeSyncStore();
  store = await createLibraryStore({ syncStore });
  backup = await captureBackup(store);
});

it('restores every record on an empty device', async () => {
  const emptyStore = await createLoadedStore();

  const summary = await restoreBackup(emptyStore, backup);

  expect(new Set(await emptyStore.database.readAllRecords())).toEqual(
    new Set(await store.database.readAllRecords()),
  );
  expect(summary).toMatchObject({ setupCount: 1, customDeviceCount: 1, stockItemCount: 1 });
});

it('writes nothing over newer work', async () => {
  editVideoCable(store, { label: 'Newer' });
  commitChanges(store, [putRecord('stockItem', createStockItem({ lengthM: 50 }))]);
  const records = await store.database.readAllRecords();

  await restoreBackup(store, backup);

  expect(await store.database.readAllRecords()).toEqual(records);
});

it('updates a record that is newer in the backup', async () => {
  const otherStore = await createLoadedStore();
  await restoreBackup(otherStore, backup);
  editVideoCable(store, { label: 'Newer' });

  await restoreBackup(otherStore, await captureBackup(store));

  expect(findVideoCable(await restartStore(otherStore)).label).toBe('Newer');
});

it('does not overwrite newer work in iCloud from a device that has not synced yet', async () => {
  editVideoCable(store, { label: 'Newer' });
  const newStore = await createLoadedStore({ syncStore });
  await restoreBackup(newStore, backup);

  await syncStores(store, newStore, store);

  expect(findVideoCable(store).label).toBe('Newer');
});

it('restores a deleted setup on every device', async () => {
  await deleteOpenSetup(store);
  await syncStores(store);

  await restoreBackup(store, backup);
  await syncStores(store);

  expect(getOpenGraph(await createPeerStore(syncStore)).cables.size).toBe(3);
});

it.each([
  ['older', (newerBackup) => [backup, newerBackup]],
  ['newer', (newerBackup) => [newerBackup, backup]],
])(
  'gives a purged setup its latest edits when the %s backup is restored first',
  async (_, listBackups) => {
    editVideoCable(store, { label: 'Newer' });
    const backups = listBackups(await captureBackup(store));
    await deleteOpenSetup(store);
    await syncStores(store);

    for (const file of backups) await restoreBackup(store, file);

    expect(findVideoCable(await restartStore(store)).label).toBe('Newer');
  },
);

it('does not overwrite later edits on another device when it restores a purged setup', async () => {
  editVideoCable(store, { label: 'Newer' });
  await syncStores(store);
  const otherStore = await createPeerStore(syncStore);
  await deleteOpenSetup(store);
  await syncStores(store);

  await restoreBackup(store, backup);
  await syncStores(store, otherStore);

  expect(findVideoCable(otherStore).label).toBe('Newer');
});

it('repairs a damaged record', async () => {
  editVideoCable(store, { label: 'Newer' });
  await updateCableRow("payload = '{'");

  await restoreBackup(store, backup);

  expect(getOpenGraph(await restartStore(store)).cables.size).toBe(3);
});

it('leaves a record of a newer app version as it is', async () => {
  await updateCableRow(`schemaVersion = 2, payload = '{"strands":4}'`);
  const records = await store.database.readAllRecords();

  await restoreBackup(store, backup);

  expect(await store.database.readAllRecords()).toEqual(records);
});

it('restores a deleted custom device with its picture', async () => {
  deleteLibraryRecord('customDevice', 'tally-box');
  deleteLibraryRecord('panelImage', PANEL_IMAGE.id);

  await restoreBackup(store, backup);

  expect(await readRecords(store, ['customDevice', 'panelImage'])).toMatchObject([
    { record: { id: 'tally-box' } },
    { record: { base64: PANEL_IMAGE.base64 } },
  ]);
});

it('restores a deleted stock row', async () => {
  deleteLibraryRecord('stockItem', 'stock');

  await restoreBackup(store, backup);

  expect(listStockQuantities()).toEqual([5]);
});

it('does not double a stock row that was deleted and entered again', async () => {
  deleteLibraryRecord('stockItem', 'stock');
  commitChanges(store, [putRecord('stockItem', createStockItem({ quantity: 7 }))]);

  await restoreBackup(store, backup);

  expect(listStockQuantities()).toEqual([7]);
});

it('does not double a stock row whose length was corrected', async () => {
  updateStockItem(store, 'stock', { lengthM: 3 });

  await restoreBackup(store, backup);

  expect(listStockQuantities()).toEqual([5]);
});

it('does not double a stock row that was merged into another', async () => {
  addToStock(store, [{ cableTypeId: 'bnc', lengthM: 3, quantity: 1 }]);
  const twoRowBackup = await captureBackup(store);
  updateStockItem(store, 'stock', { lengthM: 3 });

  await restoreBackup(store, twoRowBackup);

  expect(listStockQuantities()).toEqual([6]);
});

it('restores a deleted cable in a copy, and leaves the newer plan as it is', async () => {
  editVideoCable(store, { isDeleted: true });

  const { copyNames } = await restoreBackup(store, backup);

  const [, copy] = store.getState().tables.setup.values();
  expect(copyNames).toEqual(['Ü-Wagen 1/2 copy']);
  expect((await readSetupGraph(store, copy)).cables.size).toBe(3);
  expect(getOpenGraph(store).cables.size).toBe(2);
});

it('adds no second copy when the same backup is restored again', async () => {
  editVideoCable(store, { isDeleted: true });
  await restoreBackup(store, backup);

  await restoreBackup(store, backup);

  expect(store.getState().tables.setup.size).toBe(2);
});

it('adds the copy again when only a duplicate of it is left', async () => {
  editVideoCable(store, { isDeleted: true });
  await restoreBackup(store, backup);
  const [, copy] = store.getState().tables.setup.values();
  await duplicateSetup(store, copy);
  await deleteSetup(store, copy);

  const { copyNames } = await restoreBackup(store, backup);

  expect(copyNames).toHaveLength(1);
});

it.each(["payload = '{'", 'schemaVersion = 2'])(
  'counts and skips a record with %s',
  async (assignment) => {
    await updateCableRow(assignment);
    const partialBackup = await captureBackup(store);
    const emptyStore = await createLoadedStore();

    await restoreBackup(emptyStore, partialBackup);

    expect(partialBackup.unreadableRecordCount).toBe(1);
    expect(getOpenGraph(await restartStore(emptyStore)).cables.size).toBe(2);
  },
);
