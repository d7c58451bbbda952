import { createFaultyDriver, editVideoCable } from '../../../dev/factories/persistence';
import { createTestStore } from '../../../dev/factories/store';
import { createWiredStudio } from '../../../dev/factories/studio';
import { FakeSyncStore } from '../../../dev/sync/FakeSyncStore';
import { SyncController } from './SyncController';

let cloud;
let store;
let controller;
let reportNetwork;
let stopAutomaticSync;
/** The second, since launch, at which each later sync began. */
let syncSeconds;

const getState = () => controller.stateStore.getState();
const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(async () => {
  const network = {
    subscribe: (listener) => {
      reportNetwork = listener;
      listener(true);
      return () => undefined;
    },
  };
  cloud = new FakeSyncStore();
  store = await createTestStore(createWiredStudio(), { network, sqlDriver: createFaultyDriver() });
  jest.useFakeTimers({ now: 0 });
  controller = new SyncController(store, cloud);
  stopAutomaticSync = controller.startAutomaticSync();
  await advanceSeconds(0);
  syncSeconds = [];
  cloud.onRequest = (methodName) =>
    methodName === 'getStatus' && syncSeconds.push(Date.now() / 1000);
});

afterEach(() => jest.useRealTimers());

it('syncs at launch', () => {
  expect(getState()).toEqual({ isSyncing: false, pendingCount: 0, lastSyncedAt: 0 });
});

it('syncs once for a burst of edits', async () => {
  editVideoCable(store, { label: 'First' });
  await advanceSeconds(1);
  editVideoCable(store, { label: 'Second' });

  await advanceSeconds(30);

  expect(syncSeconds).toEqual([2]);
});

it('polls every minute', async () => {
  await advanceSeconds(130);

  expect(syncSeconds).toEqual([60, 120]);
});

it('counts pending changes without a request while offline', async () => {
  reportNetwork(false);
  editVideoCable(store, { label: 'Offline' });

  await advanceSeconds(600);

  expect(getState()).toMatchObject({ problem: 'offline', pendingCount: 1 });
  expect(syncSeconds).toEqual([]);
});

it('syncs on reconnection', async () => {
  reportNetwork(false);
  editVideoCable(store, { label: 'Offline' });
  await advanceSeconds(600);

  reportNetwork(true);
  await advanceSeconds(0);

  expect(getState()).toMatchObject({ problem: undefined, pendingCount: 0 });
});

it('doubles the retry delay up to five minutes', async () => {
  cloud.requestFailure = { code: 'unavailable' };
  await controller.syncNow();

  await advanceSeconds(1000);

  expect(syncSeconds).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
});

it('waits as long as the cloud asks, even after a reconnection', async () => {
  cloud.requestFailure = { code: 'unavailable', retryAfterMs: 40_000 };
  await controller.syncNow();

  reportNetwork(true);
  await advanceSeconds(50);

  expect(syncSeconds).toEqual([0, 40]);
});

it('retries a full iCloud after 15 minutes, whatever is edited meanwhile', async () => {
  cloud.findRecordFailure = () => ({ code: 'quotaExceeded' });
  editVideoCable(store, { label: 'First' });
  await advanceSeconds(10);

  editVideoCable(store, { label: 'Second' });
  await advanceSeconds(1000);

  expect(syncSeconds).toEqual([2, 902]);
  expect(getState()).toMatchObject({ problem: 'quotaExceeded', pendingCount: 1 });
});

describe('a sync that takes 20 s', () => {
  beforeEach(() => {
    cloud.delayMs = 10_000;
    void controller.syncNow();
  });

  it('is reported as slow after 15 s', async () => {
    await advanceSeconds(16);

    expect(getState().problem).toBe('slow');
  });

  it('leaves no problem once it has finished', async () => {
    await advanceSeconds(21);

    expect(getState().problem).toBeUndefined();
  });
});

it('runs one sync at a time', async () => {
  cloud.delayMs = 1000;

  void controller.syncNow();
  void controller.syncNow();
  await advanceSeconds(10);

  expect(syncSeconds).toEqual([1, 3]);
});

it('does not report an unsaved edit as synced', async () => {
  store.services.sqlDriver.isStorageFull = true;
  editVideoCable(store, { label: 'Unsaved' });

  await controller.syncNow();

  expect(getState().problem).toBe('localStorage');
});

it('makes no request once it is stopped', async () => {
  stopAutomaticSync();
  editVideoCable(store, { label: 'Stopped' });

  await advanceSeconds(600);

  expect(syncSeconds).toEqual([]);
});
