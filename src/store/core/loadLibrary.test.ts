import { createFaultyDriver } from '../../../dev/factories/persistence';
import { createStockItem } from '../../../dev/factories/records';
import { createLoadedStore, createTestStore } from '../../../dev/factories/store';
import { loadLibrary } from './loadLibrary';

let sqlDriver;

beforeEach(async () => {
  sqlDriver = createFaultyDriver();
  await createTestStore({ stockItems: [createStockItem()] }, { sqlDriver });
});

it('writes nothing to the database of a newer app version', async () => {
  await sqlDriver.executeTransaction([{ sql: 'PRAGMA user_version = 99' }]);
  const executeTransaction = jest.spyOn(sqlDriver, 'executeTransaction');

  const store = await createLoadedStore({ sqlDriver });

  expect(store.getState().libraryLoad.detail).toContain('version 99');
  expect(executeTransaction).not.toHaveBeenCalled();
});

it.each([0, 1, 2, 3, 4, 5])('loads everything on a retry after query %i failed', async (index) => {
  sqlDriver.remainingExecutionCount = index;
  const store = await createLoadedStore({ sqlDriver });
  expect(store.getState().libraryLoad.status).toBe('failed');

  sqlDriver.remainingExecutionCount = Infinity;
  await loadLibrary(store);

  const { setup, stockItem } = store.getState().tables;
  expect([setup.size, stockItem.size]).toEqual([1, 1]);
});

it('loads while the storage is full', async () => {
  sqlDriver.isStorageFull = true;

  const store = await createLoadedStore({ sqlDriver });

  expect(store.getState().libraryLoad.status).toBe('ready');
});

it('counts an unreadable record and loads the others', async () => {
  await sqlDriver.executeTransaction([
    { sql: "UPDATE record SET payload = '{' WHERE type = 'stockItem'" },
  ]);

  const { unreadableRecordCount, tables } = (await createLoadedStore({ sqlDriver })).getState();

  expect([unreadableRecordCount, tables.setup.size]).toEqual([1, 1]);
});
