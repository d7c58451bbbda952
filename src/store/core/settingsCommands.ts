import type { RecordMeta, Settings } from '../../types/records';
import { putRecord } from '../../utils/records/recordChanges';
import { commitChanges } from './commitChanges';
import type { AppStore } from './createAppStore';
import { selectSettings } from './selectors';

export function updateSettings(
  store: AppStore,
  fields: Partial<Omit<Settings, keyof RecordMeta>>,
): void {
  commitChanges(store, [putRecord('settings', { ...selectSettings(store.getState()), ...fields })]);
}
