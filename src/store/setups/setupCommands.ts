import { queryLastChildEditAt } from '../../api/database/setupSummaryRepository';
import type { RecordMeta, Setup } from '../../types/records';
import type { TemplateId } from '../../types/template';
import { createDefaultLocation } from '../../utils/records/defaultRecords';
import { getMainsRegion } from '../../utils/records/mainsRegion';
import { createRecordMeta, deleteRecord, putRecord } from '../../utils/records/recordChanges';
import { copySetupRecords } from '../../utils/setups/copySetupRecords';
import { createCopyName } from '../../utils/setups/createCopyName';
import { expandTemplate } from '../../utils/templates/expandTemplate';
import { commitChanges } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';
import { openSetup } from '../core/openSetup';
import { readSetupChildren } from '../core/readRecords';
import { collectSetupNames, selectGraph, selectSettings } from '../core/selectors';
import { addDevices } from '../devices/deviceCommands';

export function createSetup(store: AppStore, name: string, templateId?: TemplateId): Setup {
  const emptySetup: Setup = {
    ...createRecordMeta(),
    name,
    createdAt: Date.now(),
    defaultPaper: selectSettings(store.getState()).defaultPaper,
    mainsRegion: getMainsRegion(store.services.locale.getCountryCode()),
  };
  const location = createDefaultLocation(emptySetup.id, store.i18n.t('setups.defaultLocation'));
  const { setup, children } = templateId
    ? expandTemplate(templateId, emptySetup, store.getState().preferences.language)
    : { setup: emptySetup, children: [putRecord('location', location)] };
  commitChanges(store, [putRecord('setup', setup), ...children]);
  return setup;
}

/** Does nothing when a sync has deleted the setup. */
export function updateSetup(
  store: AppStore,
  setupId: string,
  fields: Partial<Omit<Setup, keyof RecordMeta>>,
): void {
  const setup = store.getState().tables.setup.get(setupId);
  if (setup) commitChanges(store, [putRecord('setup', { ...setup, ...fields })]);
}

/** Rejects, without writing, when a record of `original` cannot be read. */
export async function duplicateSetup(store: AppStore, original: Setup): Promise<Setup> {
  const children = await readSetupChildren(store, original.id);
  const usedNames = collectSetupNames(store.getState());
  const name = createCopyName(original.name, usedNames, { translate: store.i18n.t });
  const copy = copySetupRecords({ setup: { ...original, name, createdAt: Date.now() }, children });
  commitChanges(store, [putRecord('setup', copy.setup), ...copy.children]);
  return copy.setup;
}

/**
 * Deletes only the setup record, which hides its contents. They stay stored, so that the setup is
 * complete if a later edit on another device restores it.
 */
export async function deleteSetup(store: AppStore, setup: Setup): Promise<void> {
  const lastChildEditAt = await store.database.runExclusive((driver) =>
    queryLastChildEditAt(driver, setup.id),
  );
  // The tombstone must be later than every known edit, even one from a device with a fast clock.
  const deletion = deleteRecord('setup', { ...setup, modifiedAt: lastChildEditAt });
  commitChanges(store, [deletion], { isUndoable: false });
}

/** Adds nothing when the setup fails to load; `setupLoad` then holds the cause. */
export async function openSetupWithDevice(
  store: AppStore,
  setupId: string,
  catalogueDeviceId: string,
): Promise<void> {
  await openSetup(store, setupId);
  if (selectGraph(store.getState())?.setup.id === setupId) {
    addDevices(store, [{ catalogueDeviceId, count: 1 }]);
  }
}
