import { createLibraryStore, PANEL_IMAGE } from '../../../dev/factories/files';
import {
  addMonitorCable,
  createPeerStore,
  createSyncedStores,
  editCloudRecord,
  editVideoCable,
  findVideoCable,
  syncStores,
} from '../../../dev/factories/persistence';
import { TEST_SETUP_ID } from '../../../dev/factories/records';
import { FakeSyncStore } from '../../../dev/sync/FakeSyncStore';
import { closeSetup } from '../core/openSetup';
import { readRecords } from '../core/readRecords';
import { getOpenGraph } from '../core/selectors';
import { refreshSetupSummaries } from '../setups/refreshSetupSummaries';

let cloud;
let tablet;
let phone;

beforeEach(async () => {
  ({ cloud, tablet, phone } = await createSyncedStores());
});

describe('a pulled edit', () => {
  beforeEach(async () => {
    editVideoCable(tablet, { label: 'Stage left' });
    await syncStores(tablet);
  });

  it('updates the open setup in place', async () => {
    await syncStores(phone);

    expect(findVideoCable(phone).label).toBe('Stage left');
  });

  it('adds no undo step', async () => {
    await syncStores(phone);

    expect(phone.getState().undoStack).toEqual([]);
  });

  it('is not uploaded again', async () => {
    const pushRecords = jest.spyOn(cloud, 'pushRecords');

    await syncStores(phone);

    expect(pushRecords).not.toHaveBeenCalled();
  });
});

it('leaves memory untouched when its own edits return', async () => {
  const { tables } = tablet.getState();

  await syncStores(tablet);

  expect(tablet.getState().tables).toBe(tables);
});

it('transfers a panel picture', async () => {
  const syncStore = new FakeSyncStore();
  await syncStores(await createLibraryStore({ syncStore }));

  const [{ record }] = await readRecords(await createPeerStore(syncStore), ['panelImage']);

  expect(record.base64).toBe(PANEL_IMAGE.base64);
});

it('pulls every page', async () => {
  cloud.pageRecordCount = 2;

  const laptop = await createPeerStore(cloud);

  expect(laptop.getState().tables).toEqual(tablet.getState().tables);
});

it('refreshes the card of a closed setup', async () => {
  closeSetup(phone);
  const onSummaries = jest.fn();
  const options = { signal: new AbortController().signal, onSummaries };
  await refreshSetupSummaries(phone, options);
  const { tables } = phone.getState();

  addMonitorCable(tablet);
  await syncStores(tablet, phone);
  await refreshSetupSummaries(phone, options);

  expect(phone.getState().tables).not.toBe(tables);
  expect(onSummaries.mock.lastCall[0].get(TEST_SETUP_ID).cableCount).toBe(3);
});

describe('a record of a newer app version', () => {
  it('stops the editing of its open setup', async () => {
    editCloudRecord(cloud, 'V001', { schemaVersion: 2 });

    await syncStores(phone);

    expect(phone.getState().setupLoad.detail).toContain('schemaVersion 2');
  });

  it('is hidden and counted in the library', async () => {
    editCloudRecord(cloud, TEST_SETUP_ID, { schemaVersion: 2 });

    await syncStores(phone);

    const { tables, unreadableRecordCount } = phone.getState();
    expect([tables.setup.size, unreadableRecordCount]).toEqual([0, 1]);
  });

  it('can be deleted by that version', async () => {
    editCloudRecord(cloud, 'V001', { schemaVersion: 2, isDeleted: true });

    await syncStores(phone);

    expect([...getOpenGraph(phone).cables.keys()]).toEqual(['D001']);
  });
});
