import { commitChanges } from '../../src/store/core/commitChanges';
import type { AppStore } from '../../src/store/core/createAppStore';
import { openSetup } from '../../src/store/core/openSetup';
import { getOpenGraph } from '../../src/store/core/selectors';
import { deleteSetup } from '../../src/store/setups/setupCommands';
import { runSync } from '../../src/store/sync/runSync';
import type { Cable, StoredRecord } from '../../src/types/records';
import type { Services } from '../../src/types/services';
import type { SyncProblem } from '../../src/types/sync';
import { putRecord } from '../../src/utils/records/recordChanges';
import { FaultySqlDriver } from '../services/FaultySqlDriver';
import { FakeSyncStore } from '../sync/FakeSyncStore';
import type { SetupContent } from './graph';
import { createCable, TEST_SETUP_ID } from './records';
import { createLoadedStore, createTestServices, createTestStore } from './store';
import { createWiredStudio } from './studio';

export function createFaultyDriver(): FaultySqlDriver {
  return new FaultySqlDriver(createTestServices().sqlDriver);
}

/** Launches the app again on the same database, and opens the test setup. */
export async function restartStore(store: AppStore): Promise<AppStore> {
  await store.database.flushWrites();
  const restartedStore = await createLoadedStore(store.services);
  await openSetup(restartedStore, TEST_SETUP_ID);
  return restartedStore;
}

/** Returns the cable V001 of `createWiredStudio`. */
export function findVideoCable(store: AppStore): Cable | undefined {
  return store.getState().tables.cable.get('V001');
}

export function editVideoCable(store: AppStore, fields: Partial<Cable>): void {
  commitChanges(store, [putRecord('cable', { ...findVideoCable(store)!, ...fields })]);
}

export function addMonitorCable(store: AppStore): void {
  commitChanges(store, [putRecord('cable', createCable('Router/sdi-out-1', 'Monitor/sdi-in-1'))]);
}

export function deleteOpenSetup(store: AppStore): Promise<void> {
  return deleteSetup(store, getOpenGraph(store).setup);
}

/** Syncs each store in turn. Returns the last one's account problem. */
export async function syncStores(...stores: AppStore[]): Promise<SyncProblem | undefined> {
  let problem: SyncProblem | undefined;
  for (const store of stores) problem = await runSync(store, store.services.syncStore!);
  return problem;
}

/** Creates another device, which has pulled the test setup and opened it. */
export async function createPeerStore(
  cloud: FakeSyncStore,
  overrides: Partial<Services> = {},
): Promise<AppStore> {
  const store = await createLoadedStore({ ...overrides, syncStore: cloud });
  await syncStores(store);
  await openSetup(store, TEST_SETUP_ID);
  return store;
}

/** Creates two synced devices on which `content` is open. */
export async function createSyncedStores(
  content: SetupContent = createWiredStudio(),
): Promise<{ cloud: FakeSyncStore; tablet: AppStore; phone: AppStore }> {
  const cloud = new FakeSyncStore();
  const tablet = await createTestStore(content, { syncStore: cloud });
  await syncStores(tablet);
  return { cloud, tablet, phone: await createPeerStore(cloud) };
}

/** Saves a later version of the cloud's record `id`, as another device would. */
export function editCloudRecord(
  cloud: FakeSyncStore,
  id: string,
  fields: Partial<StoredRecord>,
): void {
  const record = cloud.listRecords().find((candidate) => candidate.id === id)!;
  cloud.saveRecord({ ...record, modifiedAt: record.modifiedAt + 1, ...fields });
}
