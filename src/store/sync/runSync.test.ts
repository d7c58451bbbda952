import {
  addMonitorCable,
  createSyncedStores,
  editCloudRecord,
  editVideoCable,
  findVideoCable,
  restartStore,
  syncStores,
} from '../../../dev/factories/persistence';
import { createTestStore } from '../../../dev/factories/store';
import { runSyncWithConsent } from './runSync';

const SECOND_ACCOUNT = { status: 'available', accountId: 'second-account' };
/** A setup, a location, three devices and two cables. */
const STUDIO_RECORD_COUNT = 7;

let cloud;
let tablet;
let phone;

beforeEach(async () => {
  ({ cloud, tablet, phone } = await createSyncedStores());
});

it('still pulls when iCloud is full', async () => {
  editVideoCable(tablet, { label: 'Stage left' });
  await syncStores(tablet);
  addMonitorCable(phone);
  cloud.findRecordFailure = () => ({ code: 'quotaExceeded' });

  await expect(syncStores(phone)).rejects.toThrow('quotaExceeded');

  expect(findVideoCable(phone).label).toBe('Stage left');
});

it('uploads only what the cloud lacks after its token has expired', async () => {
  cloud.expireTokens();
  editVideoCable(tablet, { label: 'Stage left' });
  const pushRecords = jest.spyOn(cloud, 'pushRecords');

  await syncStores(tablet);

  expect(pushRecords.mock.calls).toMatchObject([[[{ id: 'V001' }]]]);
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
    cloud.runDuringNextRequest('pullChanges', () => (cloud.account = SECOND_ACCOUNT));

    expect(await syncStores(tablet)).toBe('accountChanged');
    expect(cloud.listRecords()).toEqual([]);
  });

  it('uploads everything to another account after consent', async () => {
    cloud.account = SECOND_ACCOUNT;

    await runSyncWithConsent(tablet, cloud);

    expect(cloud.listRecords()).toHaveLength(STUDIO_RECORD_COUNT);
  });

  it.each([{ type: 'loom' }, { schemaVersion: 2 }])(
    'passes on a record with %j unchanged',
    async (fields) => {
      editCloudRecord(cloud, 'V001', { ...fields, payload: '{"strands":4}' });
      const expectedRecord = cloud.listRecords().at(-1);
      await syncStores(phone);

      cloud.account = SECOND_ACCOUNT;
      await runSyncWithConsent(phone, cloud);

      expect(cloud.listRecords()).toContainEqual(expectedRecord);
    },
  );

  it('stays paused after the user has deleted the data in iCloud', async () => {
    cloud.deleteZone();
    await expect(syncStores(tablet)).rejects.toThrow('userDeletedZone');
    await cloud.createZone();

    expect(await syncStores(await restartStore(tablet))).toBe('userDeletedZone');
    expect(cloud.listRecords()).toEqual([]);
  });
});
