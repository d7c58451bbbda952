import { createLocalValueStatement, queryLocalValue } from '../../api/database/localValues';
import { type Preferences, preferencesSchema } from '../../types/preferences';
import type { AppStore } from './createAppStore';

function applyPreferences(store: AppStore, fields: Partial<Preferences>): Preferences {
  const preferences = { ...store.getState().preferences, ...fields };
  if (preferences.language !== store.i18n.language)
    void store.i18n.changeLanguage(preferences.language);
  store.setState({ preferences });
  return preferences;
}

export async function loadPreferences(store: AppStore): Promise<void> {
  const json = await store.database.runExclusive((driver) =>
    queryLocalValue(driver, 'preferences'),
  );
  if (json) applyPreferences(store, preferencesSchema.partial().parse(JSON.parse(json)));
}

export function updatePreferences(store: AppStore, fields: Partial<Preferences>): void {
  const preferences = applyPreferences(store, fields);
  store.database.enqueueStatement(
    createLocalValueStatement('preferences', JSON.stringify(preferences)),
  );
}
