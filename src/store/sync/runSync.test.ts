import initSqlJs from 'sql.js';

import { createCustomDevice } from '../../../dev/factories/devices';
import { createLibraryStore, PANEL_IMAGE } from '../../../dev/factories/files';
import {
  createFaultyDriver,
  createPeerStore,
  createSyncedStores,
  editCloudRecord,
  editVideoCable,
  findVideoCable,
  restartStore,
  syncStores,
} from '../../../dev/factories/persistence';
import {
  createCable,
  createInstance,
  createStockItem,
  TEST_SETUP_ID,
} from '../../../dev/factories/records';
import { createTestStore, openMemoryDatabase } from '../../../dev/factories/store';
import { createSqlJsDriver } from '../../../dev/services/createSqlJsDriver';
import { FakeSyncStore } from '../../../dev/sync/FakeSyncStore';
import { queryOutboxCount } from '../../api/database/outboxRepository';
import { deleteRecord, putRecord } from '../../utils/records/recordChanges';
import { commitChanges } from '../core/commitChanges';
import { closeSetup } from '../core/openSetup';
import { updatePreferences } from '../core/preferences';
import { readRecords } from '../core/readRecords';
import { getOpenGraph, selectGraph } from '../core/selectors';
import { refreshSetupSummaries } from '../setups/refreshSetupSummaries';
import { deleteSetup, updateSetup } from '../setups/setupCommands';
import { runSyncWithConsent } from './runSync';

const START_TIME = Date.UTC(2030, 0, 1);
const SECOND_ACCOUNT = { status: 'available', accountId: 'second-account' };
/** A setup, a location, three devices and two cables. */
const STUDIO_RECORD_COUNT = 7;

let cloud;
let tablet;
let phone;

function setClock(offsetMinutes) {
  jest.spyOn(Date, 'now').mockReturnValue(START_TIME + offsetMinutes * 60_000);
}

function countPending(store) {
  return store.database.runExclusive(queryOutboxCount);
}

function addCable(store) {
  commitChanges(store, [putRecord('cable', createCable('Router/sdi-out-1', 'Monitor/sdi-in-1'))]);
}

function deleteOpenSetup(store) {
  return deleteSetup(store, getOpenGraph(store).setup);
}

function runDuringNextRequest(expectedMethodName, callback) {
  cloud.onRequest = (methodName) => {
    if (methodName !== expectedMethodName) return undefined;
    cloud.onRequest = undefined;
    return callback();
  };
}

beforeEach(async () => {
  setClock(0);
  ({ cloud, tablet, phone } = await createSyncedStores());
  setClock(1);
});

afterEach(() => jest.restoreAllMocks());

describe('transfer', () => {
  it('updates an open setup in place, without an undo step or an upload', async () => {
    editVideoCable(tablet, { label: 'Stage left' });
    await syncStores(tablet);
    const pushRecords = jest.spyOn(cloud, 'pushRecords');

    await syncStores(phone);

    expect(findVideoCable(phone).label).toBe('Stage left');
    expect(phone.getState().undoStack).toEqual([]);
    expect(pushRecords).not.toHaveBeenCalled();
  });

  it('leaves memory untouched when its own edits return', async () => {
    const { tables } = tablet.getState();

    await syncStores(tablet);

    expect(tablet.getState().tables).toBe(tables);
  });

  it('uploads neither preferences nor the bundled catalogue', async () => {
    updatePreferences(tablet, { language: 'de' });

    await syncStores(tablet);

    expect(cloud.listRecords()).toHaveLength(STUDIO_RECORD_COUNT);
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

  it('uploads an outbox of several batches, halving those that the cloud refuses', async () => {
    cloud.maxBatchRecordCount = 40;
    commitChanges(
      tablet,
      Array.from({ length: 320 }, () => putRecord('stockItem', createStockItem())),
    );

    await syncStores(tablet, phone);

    expect(phone.getState().tables.stockItem.size).toBe(320);
  });

  it('refreshes the card of a closed setup', async () => {
    closeSetup(phone);
    const onSummaries = jest.fn();
    const options = { signal: new AbortController().signal, onSummaries };
    await refreshSetupSummaries(phone, options);
    const { tables } = phone.getState();

    addCable(tablet);
    await syncStores(tablet, phone);
    await refreshSetupSummaries(phone, options);

    expect(phone.getState().tables).not.toBe(tables);
    expect(onSummaries.mock.lastCall[0].get(TEST_SETUP_ID).cableCount).toBe(3);
  });
});

describe('conflicts', () => {
  it('does not let an old edit that is uploaded late overwrite a newer one', async () => {
    editVideoCable(phone, { label: 'Old' });
    setClock(2);
    editVideoCable(tablet, { label: 'New' });

    await syncStores(tablet, phone, tablet);

    expect([findVideoCable(tablet).label, findVideoCable(phone).label]).toEqual(['New', 'New']);
  });

  it('does not let an old edit that is uploaded late restore a deleted record', async () => {
    editVideoCable(phone, { label: 'Old' });
    setClock(2);
    editVideoCable(tablet, { isDeleted: true });

    await syncStores(tablet, phone, tablet);

    expect([findVideoCable(tablet), findVideoCable(phone)]).toEqual([undefined, undefined]);
  });

  it('takes a newer version that is saved between its pull and its push', async () => {
    editVideoCable(phone, { label: 'Old' });
    setClock(2);
    editVideoCable(tablet, { label: 'New' });
    runDuringNextRequest('pushRecords', () => syncStores(tablet));

    await syncStores(phone);

    expect(findVideoCable(phone).label).toBe('New');
  });

  it('uploads an edit that is made while its previous version is in flight', async () => {
    editVideoCable(tablet, { label: 'First' });
    runDuringNextRequest('pushRecords', () => editVideoCable(tablet, { label: 'Second' }));

    await syncStores(tablet, phone);

    expect(findVideoCable(phone).label).toBe('Second');
  });

  it.each([
    { localMinute: 3, expectedLabel: 'Local' },
    { localMinute: 1, expectedLabel: 'Pulled' },
  ])(
    'keeps $expectedLabel, the later version, when an unsaved edit meets a pull',
    async ({ localMinute, expectedLabel }) => {
      const sqlDriver = createFaultyDriver();
      const laptop = await createPeerStore(cloud, { sqlDriver });
      setClock(2);
      editVideoCable(tablet, { label: 'Pulled' });
      await syncStores(tablet);
      jest.spyOn(sqlDriver, 'executeTransaction').mockImplementationOnce((statements) => {
        setClock(localMinute);
        editVideoCable(laptop, { label: 'Local' });
        return sqlDriver.executeTransaction(statements);
      });

      await syncStores(laptop, tablet);

      const stores = [tablet, laptop, await restartStore(laptop)];
      expect(stores.map((store) => findVideoCable(store).label)).toEqual(
        Array(3).fill(expectedLabel),
      );
    },
  );

  it('converges when a transferred database is edited in the same millisecond', async () => {
    const database = await openMemoryDatabase();
    const original = await createPeerStore(cloud, {
      sqlDriver: createSqlJsDriver({ openDatabase: async () => database }),
    });
    const copy = new (await initSqlJs()).Database(database.export());
    const transferred = await createPeerStore(cloud, {
      sqlDriver: createSqlJsDriver({ openDatabase: async () => copy }),
    });
    editVideoCable(original, { label: 'Original' });
    editVideoCable(transferred, { label: 'Transferred' });

    await syncStores(original, transferred, original);

    expect(findVideoCable(transferred).label).toBe(findVideoCable(original).label);
  });
});

describe('a deletion while another device goes on working', () => {
  it.each([
    ['adds a cable', addCable, 3],
    ['renames it', (store) => updateSetup(store, TEST_SETUP_ID, { name: 'B' }), 2],
  ])('restores the whole setup when the other device later %s', async (_, edit, cableCount) => {
    await deleteOpenSetup(tablet);
    setClock(2);
    edit(phone);

    await syncStores(tablet, phone, tablet);

    const { instances, cables } = getOpenGraph(await restartStore(tablet));
    expect([instances.size, cables.size]).toEqual([3, cableCount]);
  });

  it('keeps the setup deleted when the cable was added earlier', async () => {
    addCable(phone);
    setClock(2);
    await deleteOpenSetup(tablet);

    await syncStores(tablet, phone, tablet);

    expect([tablet, phone].map((store) => store.getState().tables.setup.size)).toEqual([0, 0]);
  });

  it('keeps the setup deleted when a known edit came from a fast clock', async () => {
    setClock(60);
    addCable(phone);
    await syncStores(phone, tablet);
    setClock(2);
    await deleteOpenSetup(tablet);

    await syncStores(tablet, phone);

    expect(selectGraph(phone.getState())).toBeUndefined();
  });

  it('restores a custom device that the other device has added to a setup', async () => {
    const device = createCustomDevice('tally-box');
    commitChanges(tablet, [putRecord('customDevice', device)]);
    await syncStores(tablet, phone);
    commitChanges(phone, [putRecord('instance', createInstance('Tally', device.id))]);
    setClock(2);
    commitChanges(tablet, [deleteRecord('customDevice', device)]);

    await syncStores(tablet, phone, tablet);

    expect(tablet.getState().tables.customDevice.has(device.id)).toBe(true);
  });
});

describe('records of a newer app version', () => {
  it.each([{ type: 'loom' }, { schemaVersion: 2 }])('keeps and passes on %j', async (fields) => {
    editCloudRecord(cloud, 'V001', { ...fields, payload: '{"strands":4}' });
    const expectedRecord = cloud.listRecords().at(-1);
    await syncStores(phone);

    cloud.account = SECOND_ACCOUNT;
    await runSyncWithConsent(phone, cloud);

    expect(cloud.listRecords()).toContainEqual(expectedRecord);
  });

  it('stops the editing of an open setup that contains one', async () => {
    editCloudRecord(cloud, 'V001', { schemaVersion: 2 });

    await syncStores(phone);

    expect(phone.getState().setupLoad.detail).toContain('schemaVersion 2');
  });

  it('hides and counts one in the library', async () => {
    editCloudRecord(cloud, TEST_SETUP_ID, { schemaVersion: 2 });

    await syncStores(phone);

    const { tables, unreadableRecordCount } = phone.getState();
    expect([tables.setup.size, unreadableRecordCount]).toEqual([0, 1]);
  });

  it('applies its deletion', async () => {
    editCloudRecord(cloud, 'V001', { schemaVersion: 2, isDeleted: true });

    await syncStores(phone);

    expect([...getOpenGraph(phone).cables.keys()]).toEqual(['D001']);
  });
});

describe('failures', () => {
  it('keeps only the failed record in the outbox', async () => {
    editVideoCable(tablet, { label: 'Refused' });
    commitChanges(
      tablet,
      Array.from({ length: 200 }, () => putRecord('stockItem', createStockItem())),
    );
    cloud.findRecordFailure = ({ id }) => (id === 'V001' ? { code: 'limitExceeded' } : undefined);

    await expect(syncStores(tablet)).rejects.toThrow('limitExceeded');

    expect(await countPending(tablet)).toBe(1);
  });

  it('still pulls when iCloud is full', async () => {
    editVideoCable(tablet, { label: 'Stage left' });
    await syncStores(tablet);
    addCable(phone);
    cloud.findRecordFailure = () => ({ code: 'quotaExceeded' });

    await expect(syncStores(phone)).rejects.toThrow('quotaExceeded');

    expect(findVideoCable(phone).label).toBe('Stage left');
  });

  it('uploads the outbox after a restart', async () => {
    editVideoCable(tablet, { label: 'Offline' });

    await syncStores(await restartStore(tablet), phone);

    expect(findVideoCable(phone).label).toBe('Offline');
  });

  it('uploads only what the cloud lacks after its token has expired', async () => {
    cloud.expireTokens();
    editVideoCable(tablet, { label: 'Stage left' });
    const pushRecords = jest.spyOn(cloud, 'pushRecords');

    await syncStores(tablet);

    expect(pushRecords.mock.calls).toMatchObject([[[{ id: 'V001' }]]]);
  });
});

describe('accounts', () => {
  it('uploads earlier work at the first sign-in', async () => {
    cloud.account = { status: 'noAccount' };
    const store = await createTestStore({}, { syncStore: cloud });
    expect(await syncStores(store)).toBe('noAccount');

    cloud.account = SECOND_ACCOUNT;
    await syncStores(store);

    expect(cloud.listRecords().map(({ type }) => type)).toEqual(['setup', 'location']);
  });

  it('uploads nothing to another account', async () => {
    cloud.account = SECOND_ACCOUNT;

    expect(await syncStores(tablet)).toBe('accountChanged');
    expect(cloud.listRecords()).toEqual([]);
  });

  it('uploads nothing when the account changes during a sync', async () => {
    runDuringNextRequest('pullChanges', () => (cloud.account = SECOND_ACCOUNT));

    expect(await syncStores(tablet)).toBe('accountChanged');
    expect(cloud.listRecords()).toEqual([]);
  });

  it('uploads everything to another account after consent', async () => {
    cloud.account = SECOND_ACCOUNT;

    await runSyncWithConsent(tablet, cloud);

    expect(cloud.listRecords()).toHaveLength(STUDIO_RECORD_COUNT);
  });

  it('stays paused after the user has deleted the data in iCloud', async () => {
    cloud.deleteZone();
    await expect(syncStores(tablet)).rejects.toThrow('userDeletedZone');
    await cloud.createZone();

    expect(await syncStores(await restartStore(tablet))).toBe('userDeletedZone');
    expect(cloud.listRecords()).toEqual([]);
  });
});
