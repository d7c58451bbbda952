import initSqlJs, { type Database } from 'sql.js';
import sqliteWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { type Language, LANGUAGES } from '../../src/types/preferences';
import type { Services, Unsubscribe } from '../../src/types/services';
import { openBridgedSocket } from '../router/openBridgedSocket';
import { createPreviewSyncStore } from '../sync/createPreviewSyncStore';
import { browserFiles } from './browserFiles';
import { createSqlJsDriver } from './createSqlJsDriver';
import { CssLinearGradient } from './CssLinearGradient';
import { loadDatabaseFile, saveDatabaseFile } from './databaseFileStorage';
import { FaultySqlDriver } from './FaultySqlDriver';
import { pickBrowserImage } from './pickBrowserImage';
import { subscribeToDroppedFiles } from './subscribeToDroppedFiles';

declare global {
  interface Window {
    /** While the storage is full, every write fails. */
    setStorageFull(isFull: boolean): void;
    /** No later read of the database finishes. */
    stallQueries(): void;
    /** True while a reload would lose the last transaction. */
    isSavingDatabase?: boolean;
  }
}

async function openStoredDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => sqliteWasmUrl });
  return new sqlJs.Database(await loadDatabaseFile());
}

async function saveDatabase(database: Database): Promise<void> {
  window.isSavingDatabase = true;
  // A phone writes off the JavaScript thread, so copying the file must not delay the edit's frame.
  await new Promise((resolve) => setTimeout(resolve));
  await saveDatabaseFile(database.export());
  window.isSavingDatabase = false;
}

function createPreviewSqlDriver(): FaultySqlDriver {
  const driver = new FaultySqlDriver(
    createSqlJsDriver({
      openDatabase: openStoredDatabase,
      onCommit: saveDatabase,
    }),
  );
  window.setStorageFull = (isFull) => {
    driver.isStorageFull = isFull;
  };
  window.stallQueries = () => {
    driver.isStalled = true;
  };
  return driver;
}

function subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe {
  const reportState = (): void => listener(navigator.onLine);
  window.addEventListener('online', reportState);
  window.addEventListener('offline', reportState);
  reportState();
  return () => {
    window.removeEventListener('online', reportState);
    window.removeEventListener('offline', reportState);
  };
}

function getLanguage(): Language {
  return LANGUAGES.find((language) => navigator.language.startsWith(language)) ?? 'en';
}

function getCountryCode(): string {
  return new Intl.Locale(navigator.language).maximize().region ?? 'US';
}

/** The preview's stand-ins for the native services. */
export function createBrowserServices(): Services {
  return {
    sqlDriver: createPreviewSqlDriver(),
    syncStore: createPreviewSyncStore(location.search),
    network: { subscribe: subscribeToNetwork },
    openSocket: openBridgedSocket,
    files: browserFiles,
    subscribeToOpenedFiles: subscribeToDroppedFiles,
    pickImage: pickBrowserImage,
    locale: { getLanguage, getCountryCode },
    triggerHaptic: () => undefined,
    setKeepAwake: () => undefined,
    LinearGradient: CssLinearGradient,
  };
}
