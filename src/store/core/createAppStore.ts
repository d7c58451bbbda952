import type { i18n as I18n } from 'i18next';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Database } from '../../api/database/Database';
import type { Services } from '../../types/services';
import { createI18n } from '../../utils/i18n/createI18n';
import { EMPTY_TABLES } from '../../utils/records/recordChanges';
import type { RecordVersion } from '../../utils/records/recordVersions';
import { type AppState, CLOSED_SETUP_STATE } from './appState';

/** A command is a plain function that takes this as its first parameter. */
export interface AppStore extends StoreApi<AppState> {
  services: Services;
  database: Database;
  i18n: I18n;
  /** The version with which each record left `tables`, which its restoration must exceed. */
  removedVersionsByKey: Map<string, RecordVersion>;
  /** The keys of the records that `unreadableRecordCount` counts. */
  unreadableRecordKeys: Set<string>;
}

/** Call `loadLibrary` next. */
export function createAppStore(services: Services): AppStore {
  const language = services.locale.getLanguage();
  const stateStore = createStore<AppState>(() => ({
    libraryLoad: { status: 'loading' },
    unreadableRecordCount: 0,
    hasSaveFailed: false,
    // Never stored: a device transfer would copy it, and two devices could write equal versions.
    writerId: createUuid(),
    preferences: { language, lengthUnit: 'm', appearance: 'system', recentDeviceIds: [] },
    tables: EMPTY_TABLES,
    ...CLOSED_SETUP_STATE,
  }));
  const database = new Database(services.sqlDriver, (isSuccess) =>
    stateStore.setState({ hasSaveFailed: !isSuccess }),
  );
  return {
    ...stateStore,
    services,
    database,
    i18n: createI18n(language),
    removedVersionsByKey: new Map(),
    unreadableRecordKeys: new Set(),
  };
}
