import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Database } from '../../api/database/Database';
import type { Services } from '../../types/services';
import { createI18n } from '../../utils/i18n/createI18n';
import { EMPTY_TABLES } from '../../utils/records/recordChanges';
import { type AppState, CLOSED_SETUP_STATE } from './appState';

/** A command is a plain function that takes this as its first parameter. */
export interface AppStore extends StoreApi<AppState> {
  services: Services;
  database: Database;
  i18n: I18n;
  /** The `modifiedAt` of each record deleted since launch, which its restoration must exceed. */
  tombstoneTimesById: Map<string, number>;
}

/** Call `loadLibrary` next. */
export function createAppStore(services: Services): AppStore {
  const language = services.locale.getLanguage();
  const stateStore = createStore<AppState>(() => ({
    libraryLoad: { status: 'loading' },
    unreadableRecordCount: 0,
    hasSaveFailed: false,
    writerId: '',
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
    tombstoneTimesById: new Map(),
  };
}
