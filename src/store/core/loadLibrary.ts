import { migrateDatabase } from '../../api/database/migrations';
import { applyRecordsToMemory } from './applyToMemory';
import { createFailedLoad } from './appState';
import type { AppStore } from './createAppStore';
import { loadPreferences } from './preferences';
import { purgeExpiredSetups } from './purgeDeletedContent';

const LIBRARY_TYPES = ['setup', 'settings', 'customDevice', 'stockItem'] as const;

/** Migrates the database and loads the library. After a failure, call it again to retry. */
export async function loadLibrary(store: AppStore): Promise<void> {
  store.setState({ libraryLoad: { status: 'loading' } });
  try {
    await store.database.runExclusive(migrateDatabase);
    await loadPreferences(store);
    applyRecordsToMemory(store, await store.database.readRecords(LIBRARY_TYPES));
    store.setState({ libraryLoad: { status: 'ready' } });
  } catch (error) {
    store.setState({ libraryLoad: createFailedLoad(error) });
    return;
  }
  // A failed purge is repeated at the next launch.
  await purgeExpiredSetups(store).catch(() => undefined);
}
