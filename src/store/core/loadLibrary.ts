import { v4 as createUuid } from 'uuid';

import { createLocalValueStatement, queryLocalValue } from '../../api/database/localValues';
import { migrateDatabase } from '../../api/database/migrations';
import type { SqlDriver } from '../../types/services';
import { applyChanges, EMPTY_TABLES } from '../../utils/records/recordChanges';
import { decodeRecord } from '../../utils/records/recordEncoding';
import { createFailedLoad } from './appState';
import type { AppStore } from './createAppStore';
import { loadPreferences } from './preferences';

const LIBRARY_TYPES = ['setup', 'settings', 'customDevice', 'stockItem'] as const;

async function getOrCreateWriterId(driver: SqlDriver): Promise<string> {
  const storedWriterId = await queryLocalValue(driver, 'writerId');
  if (storedWriterId) return storedWriterId;
  const writerId = createUuid();
  await driver.executeTransaction([createLocalValueStatement('writerId', writerId)]);
  return writerId;
}

/** Migrates the database and loads the library. After a failure, call it again to retry. */
export async function loadLibrary(store: AppStore): Promise<void> {
  store.setState({ libraryLoad: { status: 'loading' } });
  try {
    await store.database.runExclusive(migrateDatabase);
    await loadPreferences(store);
    const storedRecords = await store.database.readRecords(LIBRARY_TYPES);
    const changes = storedRecords.flatMap((storedRecord) => decodeRecord(storedRecord) ?? []);
    store.setState({
      writerId: await store.database.runExclusive(getOrCreateWriterId),
      tables: applyChanges(EMPTY_TABLES, changes),
      unreadableRecordCount: storedRecords.length - changes.length,
      libraryLoad: { status: 'ready' },
    });
  } catch (error) {
    store.setState({ libraryLoad: createFailedLoad(error) });
  }
}
