import type { RecordFilter } from '../../api/database/recordRepository';
import type { SetupGraph } from '../../types/graph';
import {
  type RecordChange,
  type RecordType,
  type Setup,
  SETUP_CHILD_TYPES,
} from '../../types/records';
import { createSetupGraph } from '../../utils/graph/createSetupGraph';
import { applyChanges, EMPTY_TABLES } from '../../utils/records/recordChanges';
import { createUnreadableRecordError, decodeRecord } from '../../utils/records/recordEncoding';
import type { AppStore } from './createAppStore';
import { selectCatalogue, selectSettings } from './selectors';

/**
 * Reads stored records, with unsaved edits and without the contents of deleted setups. Rejects
 * rather than return an incomplete set.
 */
export async function readRecords(
  store: AppStore,
  types: readonly RecordType[],
  filter?: RecordFilter,
): Promise<RecordChange[]> {
  const storedRecords = await store.database.readRecords(types, filter);
  const setups = store.getState().tables.setup;
  return storedRecords
    .filter(({ setupId }) => setupId === null || setups.has(setupId))
    .map((storedRecord) => {
      const change = decodeRecord(storedRecord);
      if (!change) throw createUnreadableRecordError(storedRecord);
      return change;
    });
}

/** Reads the devices, cables, cases and locations of any setup, open or not. */
export function readSetupChildren(store: AppStore, setupId: string): Promise<RecordChange[]> {
  return readRecords(store, SETUP_CHILD_TYPES, { column: 'setupId', value: setupId });
}

/** Omits a picture that is not stored. */
export async function readPanelImages(
  store: AppStore,
  imageIds: readonly string[],
): Promise<RecordChange[]> {
  const reads = imageIds.map((id) =>
    readRecords(store, ['panelImage'], { column: 'id', value: id }),
  );
  return (await Promise.all(reads)).flat();
}

/** Builds the graph of a setup without opening it. */
export async function readSetupGraph(store: AppStore, setup: Setup): Promise<SetupGraph> {
  const tables = applyChanges(EMPTY_TABLES, await readSetupChildren(store, setup.id));
  const state = store.getState();
  return createSetupGraph({
    setup,
    tables,
    catalogue: selectCatalogue(state),
    slackPercent: selectSettings(state).slackPercent,
  });
}
