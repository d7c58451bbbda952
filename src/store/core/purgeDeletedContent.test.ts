import { captureBackup, createLibraryStore, PANEL_IMAGE } from '../../../dev/factories/files';
import {
  createPeerStore,
  deleteOpenSetup,
  editVideoCable,
  restartStore,
  syncStores,
} from '../../../dev/factories/persistence';
import { createLoadedStore } from '../../../dev/factories/store';
import { setClock } from '../../../dev/jest/setClock';
import { FakeSyncStore } from '../../../dev/sync/FakeSyncStore';
import { deleteRecord, putRecord } from '../../utils/records/recordChanges';
import { restoreBackup } from '../files/backupCommands';
import { commitChanges } from './commitChanges';
import { readRecords } from './readRecords';
import { getOpenGraph } from './selectors';

let cloud;
let tablet;
let phone;

function getCustomDevice(store) {
  return store.getState().tables.customDevice.get('tally-box');
}

function deleteDeviceAndPicture(store) {
  commitChanges(store, [
    deleteRecord('customDevice', getCustomDevice(store)),
    deleteRecord('panelImage', PANEL_IMAGE),
  ]);
}

function listChildPayloads(records) {
  return [...new Set(records.filter(({ setupId }) => setupId).map(({ payload }) => payload))];
}

async function readPictureData(store) {
  return (await readRecords(store, ['panelImage'])).map(({ record }) => record.base64);
}

/** Delivers the cloud's records of one `type`, then fails as a lost connection does. */
async function pullPartially(store, type) {
  const records = cloud.listRecords().filter((record) => record.type === type);
  jest
    .spyOn(cloud, 'pullChanges')
    .mockImplementationOnce(async (changeToken) => ({ records, changeToken, hasMore: true }))
    .mockRejectedValueOnce(new Error('offline'));
  await expect(syncStores(store)).rejects.toThrow('offline');
}

beforeEach(async () => {
  setClock({ days: 0 });
  cloud = new FakeSyncStore();
  tablet = await createLibraryStore({ syncStore: cloud });
  await syncStores(tablet);
  phone = await createPeerStore(cloud);
  setClock({ days: 1 });
});

afterEach(() => jest.restoreAllMocks());

describe('the contents of a deleted setup', () => {
  it('are left out of a backup before they are purged', async () => {
    await deleteOpenSetup(tablet);

    const { changes } = await captureBackup(tablet);

    expect(changes.map(({ type }) => type).sort()).toEqual([
      'customDevice',
      'panelImage',
      'stockItem',
    ]);
  });

  it('are purged from iCloud and from every device by a sync', async () => {
    await deleteOpenSetup(tablet);

    await syncStores(tablet, phone, tablet);

    const records = [
      ...cloud.listRecords(),
      ...(await tablet.database.readAllRecords()),
      ...(await phone.database.readAllRecords()),
    ];
    expect(listChildPayloads(records)).toEqual(['{}']);
  });

  it('cause no further upload once they are purged', async () => {
    await deleteOpenSetup(tablet);
    await syncStores(tablet, phone);
    const pushRecords = jest.spyOn(cloud, 'pushRecords');

    await syncStores(tablet, phone);

    expect(pushRecords).not.toHaveBeenCalled();
  });

  it.each([
    { ageDays: 29, isPurged: false },
    { ageDays: 31, isPurged: true },
  ])('have isPurged $isPurged after $ageDays days without a sync', async (row) => {
    await deleteOpenSetup(tablet);
    setClock({ days: 1 + row.ageDays });

    const records = await (await restartStore(tablet)).database.readAllRecords();

    expect(listChildPayloads(records).includes('{}')).toBe(row.isPurged);
  });

  it('return from a device that went on editing offline for a year', async () => {
    await deleteOpenSetup(tablet);
    await syncStores(tablet);
    setClock({ days: 365 });
    editVideoCable(phone, { label: 'Still in use' });
    cloud.pageRecordCount = 2;

    await syncStores(phone, tablet);

    const { instances, cables } = getOpenGraph(await restartStore(tablet));
    expect([instances.size, cables.size]).toEqual([4, 3]);
  });

  it('survive a launch during an interrupted pull, on a device that has edited them', async () => {
    await deleteOpenSetup(tablet);
    await syncStores(tablet);
    setClock({ days: 365 });
    editVideoCable(phone, { label: 'Still in use' });
    await pullPartially(phone, 'setup');

    await syncStores(await restartStore(phone), tablet);

    expect(getOpenGraph(await restartStore(tablet)).instances.size).toBe(4);
  });

  it('do not return because another device has later deleted a cable', async () => {
    const laptop = await createPeerStore(cloud);
    await deleteOpenSetup(tablet);
    setClock({ days: 2 });
    editVideoCable(phone, { isDeleted: true });

    await syncStores(tablet, phone, laptop, tablet);

    expect(tablet.getState().tables.setup.size).toBe(0);
  });

  it('return from a backup without a copy of the setup', async () => {
    const backup = await captureBackup(tablet);
    await deleteOpenSetup(tablet);
    await syncStores(tablet);

    const summary = await restoreBackup(tablet, backup);

    expect(summary).toMatchObject({ setupCount: 1, copyNames: [] });
  });
});

describe('a deleted picture', () => {
  it('returns with a custom device that sync restores', async () => {
    await deleteOpenSetup(tablet);
    deleteDeviceAndPicture(tablet);
    setClock({ days: 2 });
    editVideoCable(phone, { label: 'Still in use' });

    await syncStores(tablet, phone, tablet);

    expect(await readPictureData(tablet)).toEqual([PANEL_IMAGE.base64]);
  });

  it('returns when a later edit of its device still shows it', async () => {
    await deleteOpenSetup(tablet);
    deleteDeviceAndPicture(tablet);
    setClock({ days: 2 });
    commitChanges(phone, [putRecord('customDevice', { ...getCustomDevice(phone), model: 'Mk 2' })]);

    await syncStores(tablet, phone, tablet);

    expect(await readPictureData(tablet)).toEqual([PANEL_IMAGE.base64]);
  });

  it('leaves every device when no custom device shows it', async () => {
    await deleteOpenSetup(tablet);
    deleteDeviceAndPicture(tablet);

    await syncStores(tablet, phone, tablet);

    expect([await readPictureData(tablet), await readPictureData(phone)]).toEqual([[], []]);
  });
});

it('keeps a picture whose device an interrupted pull has not delivered yet', async () => {
  const laptop = await createLoadedStore({ syncStore: cloud });
  await pullPartially(laptop, 'panelImage');

  expect(await readPictureData(await restartStore(laptop))).toEqual([PANEL_IMAGE.base64]);
});
