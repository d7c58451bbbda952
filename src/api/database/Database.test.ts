import { captureBackup, captureSetupFile, createLibraryStore } from '../../../dev/factories/files';
import {
  createFaultyDriver,
  createPeerStore,
  createSyncedStores,
  syncStores,
} from '../../../dev/factories/persistence';
import { createLoadedStore } from '../../../dev/factories/store';
import { deleteInstance } from '../../store/devices/deviceCommands';
import { restoreBackup } from '../../store/files/backupCommands';
import { importSetup } from '../../store/files/setupFileCommands';
import { parseFile } from '../../utils/files/parseFile';
import { queryOutboxCount } from './outboxRepository';
import { querySyncCheckpoint } from './syncCheckpoint';

/** Each prepares a store on `sqlDriver`, and returns it with the operation to interrupt. */
const SCENARIOS = {
  write: async (sqlDriver) => {
    const store = await createLibraryStore({ sqlDriver });
    return { store, runOperation: async () => deleteInstance(store, 'Router') };
  },
  import: async (sqlDriver) => {
    const file = parseFile((await captureSetupFile(await createLibraryStore())).bytes);
    const store = await createLoadedStore({ sqlDriver });
    return { store, runOperation: () => importSetup(store, file) };
  },
  restore: async (sqlDriver) => {
    const backup = await captureBackup(await createLibraryStore());
    const store = await createLoadedStore({ sqlDriver });
    return { store, runOperation: () => restoreBackup(store, backup) };
  },
  pull: async (sqlDriver) => {
    const { cloud, tablet } = await createSyncedStores();
    const store = await createPeerStore(cloud, { sqlDriver });
    deleteInstance(tablet, 'Router');
    await syncStores(tablet);
    return { store, runOperation: () => syncStores(store) };
  },
};

/** Reopens the database and describes it without the ids and times that differ between runs. */
async function describeDatabase(sqlDriver) {
  const store = await createLoadedStore({ sqlDriver });
  const records = await store.database.readAllRecords();
  return {
    libraryLoad: store.getState().libraryLoad,
    records: records.map(({ type, isDeleted }) => ({ type, isDeleted })),
    outboxCount: await queryOutboxCount(sqlDriver),
    pulledSequence: (await querySyncCheckpoint(sqlDriver)).changeToken?.split('/')[1],
  };
}

async function runScenario(name, executionCount) {
  const sqlDriver = createFaultyDriver();
  const { store, runOperation } = await SCENARIOS[name](sqlDriver);
  await store.database.flushWrites();
  const oldState = await describeDatabase(sqlDriver);

  sqlDriver.remainingExecutionCount = executionCount;
  await runOperation().catch(() => undefined);
  await store.database.flushWrites();
  const hasFailed = sqlDriver.remainingExecutionCount < 0;
  sqlDriver.remainingExecutionCount = Infinity;

  return { oldState, state: await describeDatabase(sqlDriver), hasFailed };
}

// The retry of a failed write must not run: the interrupted process has ended.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

it.each(Object.keys(SCENARIOS))(
  'holds the old or the new state after a failure at any statement of: %s',
  async (name) => {
    const { oldState, state: newState } = await runScenario(name, Infinity);
    expect(newState).not.toEqual(oldState);

    let executionCount = 0;
    let result;
    do {
      result = await runScenario(name, executionCount);
      expect([oldState, newState]).toContainEqual(result.state);
      executionCount += 1;
    } while (result.hasFailed);

    expect(executionCount).toBeGreaterThan(6);
  },
);
