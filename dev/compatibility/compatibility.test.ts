// The fixtures stand for users' data. Never regenerate one: add another for a new format version.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';

import { queryOutboxCount } from '../../src/api/database/outboxRepository';
import { readRecords, readSetupGraph } from '../../src/store/core/readRecords';
import { selectSettings } from '../../src/store/core/selectors';
import { restoreBackup } from '../../src/store/files/backupCommands';
import { importSetup } from '../../src/store/files/setupFileCommands';
import { parseFile } from '../../src/utils/files/parseFile';
import { findSocketNode } from '../../src/utils/graph/socketNodes';
import { createLoadedStore } from '../factories/store';
import { createSqlJsDriver } from '../services/createSqlJsDriver';
import { CATALOGUE_IDS_PATH, listCatalogueIds } from './listCatalogueIds';

function readFixture(fileName) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName));
}

async function expectFixtureSetup(store) {
  const [setup] = store.getState().tables.setup.values();
  const graph = await readSetupGraph(store, setup);
  const getDeviceName = (socketRef) => findSocketNode(graph, socketRef).instance.name;

  expect(setup.name).toBe('Ü-Wagen 1/2');
  expect(
    Array.from(graph.cables.values(), (cable) => [
      cable.cableNumber,
      getDeviceName(cable.fromSocketRef),
      getDeviceName(cable.toSocketRef),
    ]),
  ).toEqual([
    ['V001', 'Camera', 'Router'],
    ['D001', 'Router', 'Monitor'],
    ['V002', 'Router', 'Tally'],
  ]);
  expect([graph.rackCases.size, graph.rackItems.size, graph.locations.size]).toEqual([1, 1, 1]);
  expect(await readRecords(store, ['panelImage'])).toHaveLength(1);
}

async function expectFixtureLibrary(store) {
  await expectFixtureSetup(store);
  expect(store.getState().tables.stockItem.get('stock').quantity).toBe(5);
  expect(selectSettings(store.getState()).slackPercent).toBe(15);
}

it('opens a version 1 database', async () => {
  const database = new (await initSqlJs()).Database(readFixture('database-v1.sqlite'));

  const store = await createLoadedStore({
    sqlDriver: createSqlJsDriver({ openDatabase: async () => database }),
  });

  await expectFixtureLibrary(store);
  expect(store.getState().preferences.lengthUnit).toBe('ft');
  expect(await store.database.runExclusive(queryOutboxCount)).toBe(15);
});

it('imports a version 1 setup file', async () => {
  const store = await createLoadedStore();

  await importSetup(store, parseFile(readFixture('setup-v1.loomplan')));

  await expectFixtureSetup(store);
});

it('restores a version 1 backup', async () => {
  const store = await createLoadedStore();

  await restoreBackup(store, parseFile(readFixture('backup-v1.loomplan')));

  await expectFixtureLibrary(store);
});

it('still has every catalogue id that was ever published', () => {
  const listPaths = (idsByGroup) =>
    Object.entries(idsByGroup).flatMap(([group, ids]) => [
      group,
      ...ids.map((id) => `${group}/${id}`),
    ]);
  const currentPaths = new Set(listPaths(listCatalogueIds()));

  const publishedPaths = listPaths(JSON.parse(readFileSync(CATALOGUE_IDS_PATH, 'utf8')));

  expect(publishedPaths.filter((idPath) => !currentPaths.has(idPath))).toEqual([]);
});
