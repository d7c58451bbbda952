import type { RecordMeta, Settings } from '../../types/records';
import { putRecord } from '../../utils/records/recordChanges';
import { commitChanges } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';
import { selectSettings } from '../core/selectors';

export function updateSettings(
  store: AppStore,
  fields: Partial<Omit<Settings, keyof RecordMeta>>,
): void {
  commitChanges(store, [putRecord('settings', { ...selectSettings(store.getState()), ...fields })]);
}
