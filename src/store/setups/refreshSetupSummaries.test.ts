import { createCable, createInstance, TEST_SETUP_ID } from '../../../dev/factories/records';
import { createTestStore } from '../../../dev/factories/store';
import { deleteInstance } from '../devices/deviceCommands';
import { refreshSetupSummaries } from './refreshSetupSummaries';

function createWiredStore() {
  return createTestStore({
    instances: ['first', 'second'].map((id) => createInstance(id, 'generic-bnc-patch-panel-24')),
    cables: [createCable('first/rear-1', 'missing/rear-1')],
  });
}

/** Returns every summary that one refresh reports for the test setup, in order. */
async function collectSummaries(store, signal = new AbortController().signal) {
  const summaries = [];
  await refreshSetupSummaries(store, {
    signal,
    onSummaries: (updates) => summaries.push(updates.get(TEST_SETUP_ID)),
  });
  return summaries.filter(Boolean);
}

afterEach(() => jest.restoreAllMocks());

it('counts devices, cables and warnings', async () => {
  expect(await collectSummaries(await createWiredStore())).toMatchObject([
    { deviceCount: 2, cableCount: 1, warningCount: 1 },
  ]);
});

it('reads no records while the cache is current', async () => {
  const store = await createWiredStore();
  await collectSummaries(store);
  const readSpy = jest.spyOn(store.database, 'readRecords');

  expect(await collectSummaries(store)).toHaveLength(1);
  expect(readSpy).not.toHaveBeenCalled();
});

it('reports a stale summary before its recomputed one', async () => {
  const store = await createWiredStore();
  await collectSummaries(store);

  deleteInstance(store, 'second');

  expect(await collectSummaries(store)).toMatchObject([{ deviceCount: 2 }, { deviceCount: 1 }]);
});

it('counts a deletion as the latest edit', async () => {
  const store = await createWiredStore();
  const deletedAt = Date.now() + 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(deletedAt);

  deleteInstance(store, 'second');

  expect(await collectSummaries(store)).toMatchObject([{ lastChildEditAt: deletedAt }]);
});

it('keeps a summary stale when its setup is edited during the computation', async () => {
  const store = await createWiredStore();
  const readRecords = store.database.readRecords.bind(store.database);
  jest.spyOn(store.database, 'readRecords').mockImplementationOnce(async (...parameters) => {
    const records = await readRecords(...parameters);
    deleteInstance(store, 'second');
    return records;
  });
  await collectSummaries(store);

  expect((await collectSummaries(store)).at(-1).deviceCount).toBe(1);
});

it("discards another app version's summary", async () => {
  const store = await createWiredStore();
  await collectSummaries(store);
  await store.services.sqlDriver.executeTransaction([
    { sql: `UPDATE setupSummary SET payload = '{"appVersion":"0.1.0"}'` },
  ]);

  expect(await collectSummaries(store)).toMatchObject([{ deviceCount: 2 }]);
});

it('reports a summary when the cache cannot be written', async () => {
  const store = await createWiredStore();
  jest
    .spyOn(store.services.sqlDriver, 'executeTransaction')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  expect(await collectSummaries(store)).toMatchObject([{ deviceCount: 2 }]);
});

it('reports a setup with a damaged record as unreadable', async () => {
  const store = await createWiredStore();
  await store.services.sqlDriver.executeTransaction([
    { sql: "UPDATE record SET payload = '{}' WHERE type = 'cable'" },
  ]);

  expect(await collectSummaries(store)).toEqual(['unreadable']);
});

it('reports nothing after an abort', async () => {
  expect(await collectSummaries(await createWiredStore(), AbortSignal.abort())).toEqual([]);
});
