import { readFile } from 'node:fs/promises';
import path from 'node:path';

import initSqlJs, { type Database } from 'sql.js';

import { commitChanges } from '../../src/store/core/commitChanges';
import { type AppStore, createAppStore } from '../../src/store/core/createAppStore';
import { loadLibrary } from '../../src/store/core/loadLibrary';
import { openSetup } from '../../src/store/core/openSetup';
import type { Services } from '../../src/types/services';
import { FakeSockets } from '../router/FakeSockets';
import { createSqlJsDriver } from '../services/createSqlJsDriver';
import { createSetupChanges, type SetupContent } from './graph';
import { TEST_SETUP_ID } from './records';

const FONT_DIRECTORY = path.resolve(__dirname, '../../assets/fonts');

export async function openMemoryDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database();
}

/** Creates the services of an online, English-language device in Germany with an empty database. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    sqlDriver: createSqlJsDriver({ openDatabase: openMemoryDatabase }),
    syncStore: undefined,
    network: {
      subscribe: (listener) => {
        listener(true);
        return () => undefined;
      },
    },
    openSocket: new FakeSockets().openSocket,
    files: {
      shareFile: async () => undefined,
      pickFile: async () => ({ status: 'cancelled' }),
      readFont: async (fileName) =>
        new Uint8Array(await readFile(path.join(FONT_DIRECTORY, fileName))),
    },
    subscribeToOpenedFiles: () => () => undefined,
    pickImage: async () => ({ status: 'cancelled' }),
    locale: { getLanguage: () => 'en', getCountryCode: () => 'DE' },
    triggerHaptic: () => undefined,
    setKeepAwake: () => undefined,
    LinearGradient: () => null,
    ...overrides,
  };
}

/** Creates a loaded store with no open setup. Pass another store's `services` to simulate a restart. */
export async function createLoadedStore(overrides: Partial<Services> = {}): Promise<AppStore> {
  const store = createAppStore(createTestServices(overrides));
  await loadLibrary(store);
  return store;
}

/** Creates a loaded store in which `content` is saved and open, with an empty undo stack. */
export async function createTestStore(
  content: SetupContent = {},
  overrides: Partial<Services> = {},
): Promise<AppStore> {
  const store = await createLoadedStore(overrides);
  commitChanges(store, createSetupChanges(content));
  await openSetup(store, content.setup?.id ?? TEST_SETUP_ID);
  const { setupLoad } = store.getState();
  if (setupLoad.status === 'failed') throw new Error(`Cannot open content: ${setupLoad.detail}`);
  return store;
}
