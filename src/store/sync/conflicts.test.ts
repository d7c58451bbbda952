import initSqlJs from 'sql.js';

import { createCustomDevice } from '../../../dev/factories/devices';
import {
  addMonitorCable,
  createFaultyDriver,
  createPeerStore,
  createSyncedStores,
  deleteOpenSetup,
  editVideoCable,
  findVideoCable,
  restartStore,
  syncStores,
} from '../../../dev/factories/persistence';
import { createInstance, TEST_SETUP_ID } from '../../../dev/factories/records';
import { openMemoryDatabase } from '../../../dev/factories/store';
import { setClock } from '../../../dev/jest/setClock';
import { createSqlJsDriver } from '../../../dev/services/createSqlJsDriver';
import { deleteRecord, putRecord } from '../../utils/records/recordChanges';
import { commitChanges } from '../core/commitChanges';
import { getOpenGraph, selectGraph } from '../core/selectors';
import { updateSetup } from '../setups/setupCommands';

let cloud;
let tablet;
let phone;

beforeEach(async () => {
  setClock({ minutes: 0 });
  ({ cloud, tablet, phone } = await createSyncedStores());
  setClock({ minutes: 1 });
});

afterEach(() => jest.restoreAllMocks());

describe('two edits of one record', () => {
  it('does not let an old edit that is uploaded late overwrite a newer one', async () => {
    editVideoCable(phone, { label: 'Old' });
    setClock({ minutes: 2 });
    editVideoCable(tablet, { label: 'New' });

    await syncStores(tablet, phone, tablet);

    expect([findVideoCable(tablet).label, findVideoCable(phone).label]).toEqual(['New', 'New']);
  });

  it('does not let an old edit that is uploaded late restore a deleted record', async () => {
    editVideoCable(phone, { label: 'Old' });
    setClock({ minutes: 2 });
    editVideoCable(tablet, { isDeleted: true });

    await syncStores(tablet, phone, tablet);

    expect([findVideoCable(tablet), findVideoCable(phone)]).toEqual([undefined, undefined]);
  });

  it('takes a newer version that is saved between its pull and its push', async () => {
    editVideoCable(phone, { label: 'Old' });
    setClock({ minutes: 2 });
    editVideoCable(tablet, { label: 'New' });
    cloud.runDuringNextRequest('pushRecords', () => syncStores(tablet));

    await syncStores(phone);

    expect(findVideoCable(phone).label).toBe('New');
  });

  it.each([
    { localMinute: 3, expectedLabel: 'Local' },
    { localMinute: 1, expectedLabel: 'Pulled' },
  ])(
    'keeps $expectedLabel, the later version, when an unsaved edit meets a pull',
    async ({ localMinute, expectedLabel }) => {
      const sqlDriver = createFaultyDriver();
      const laptop = await createPeerStore(cloud, { sqlDriver });
      setClock({ minutes: 2 });
      editVideoCable(tablet, { label: 'Pulled' });
      await syncStores(tablet);
      jest.spyOn(sqlDriver, 'executeTransaction').mockImplementationOnce((statements) => {
        setClock({ minutes: localMinute });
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
    ['adds a cable', addMonitorCable, 3],
    ['renames it', (store) => updateSetup(store, TEST_SETUP_ID, { name: 'B' }), 2],
  ])('restores the whole setup when the other device later %s', async (_, edit, cableCount) => {
    await deleteOpenSetup(tablet);
    setClock({ minutes: 2 });
    edit(phone);

    await syncStores(tablet, phone, tablet);

    const { instances, cables } = getOpenGraph(await restartStore(tablet));
    expect([instances.size, cables.size]).toEqual([3, cableCount]);
  });

  it('keeps the setup deleted when the cable was added earlier', async () => {
    addMonitorCable(phone);
    setClock({ minutes: 2 });
    await deleteOpenSetup(tablet);

    await syncStores(tablet, phone, tablet);

    expect([tablet, phone].map((store) => store.getState().tables.setup.size)).toEqual([0, 0]);
  });

  it('keeps the setup deleted when a known edit came from a fast clock', async () => {
    setClock({ minutes: 60 });
    addMonitorCable(phone);
    await syncStores(phone, tablet);
    setClock({ minutes: 2 });
    await deleteOpenSetup(tablet);

    await syncStores(tablet, phone);

    expect(selectGraph(phone.getState())).toBeUndefined();
  });

  it('restores a custom device that the other device has added to a setup', async () => {
    const device = createCustomDevice('tally-box');
    commitChanges(tablet, [putRecord('customDevice', device)]);
    await syncStores(tablet, phone);
    commitChanges(phone, [putRecord('instance', createInstance('Tally', device.id))]);
    setClock({ minutes: 2 });
    commitChanges(tablet, [deleteRecord('customDevice', device)]);

    await syncStores(tablet, phone, tablet);

    expect(tablet.getState().tables.customDevice.has(device.id)).toBe(true);
  });
});

describe.each([
  ['deletion', () => syncStores(tablet, phone, tablet, phone)],
  ['edit', () => syncStores(phone, tablet, phone, tablet)],
])(
  'an edit that the deleting device has not seen, when the %s is uploaded first',
  (_, syncBoth) => {
    function listRecords(type, id) {
      return [tablet, phone].map((store) => store.getState().tables[type].get(id));
    }

    it('is part of the custom device that returns', async () => {
      const device = createCustomDevice('tally-box');
      commitChanges(tablet, [putRecord('customDevice', device)]);
      await syncStores(tablet, phone);
      commitChanges(phone, [
        putRecord('customDevice', { ...device, model: 'Mk 2' }),
        putRecord('instance', createInstance('Tally', device.id)),
      ]);
      setClock({ minutes: 2 });
      commitChanges(tablet, [deleteRecord('customDevice', device)]);

      await syncBoth();

      expect(listRecords('customDevice', device.id)).toMatchObject([
        { model: 'Mk 2' },
        { model: 'Mk 2' },
      ]);
    });

    it('is part of the setup that returns', async () => {
      updateSetup(phone, TEST_SETUP_ID, { name: 'B' });
      setClock({ minutes: 2 });
      await deleteOpenSetup(tablet);
      setClock({ minutes: 3 });
      addMonitorCable(phone);

      await syncBoth();

      expect(listRecords('setup', TEST_SETUP_ID)).toMatchObject([{ name: 'B' }, { name: 'B' }]);
    });

    it('does not restore the setup by itself', async () => {
      updateSetup(phone, TEST_SETUP_ID, { name: 'B' });
      setClock({ minutes: 2 });
      await deleteOpenSetup(tablet);

      await syncBoth();

      expect(listRecords('setup', TEST_SETUP_ID)).toEqual([undefined, undefined]);
    });
  },
);
