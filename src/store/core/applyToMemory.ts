import type { RecordChange, RecordType, StoredRecord } from '../../types/records';
import { applyChanges } from '../../utils/records/recordChanges';
import {
  createUnreadableRecordError,
  decodeRecord,
  isRecordType,
} from '../../utils/records/recordEncoding';
import {
  getRecordKey,
  isNewerVersion,
  type RecordVersion,
} from '../../utils/records/recordVersions';
import { createFailedLoad } from './appState';
import type { AppStore } from './createAppStore';

export function findKnownVersion(
  store: AppStore,
  type: RecordType,
  id: string,
): RecordVersion | undefined {
  return (
    store.getState().tables[type].get(id) ??
    store.removedVersionsByKey.get(getRecordKey({ type, id }))
  );
}

/**
 * Skips the records of closed setups, and versions that memory has already passed: reads, edits and
 * pulls may finish in any order. `tables` always gets a new identity, which refreshes setup cards.
 */
export function applyChangesToMemory(store: AppStore, changes: readonly RecordChange[]): void {
  const { tables, openSetupId } = store.getState();
  const newerChanges = changes
    .filter(({ record }) => !('setupId' in record) || record.setupId === openSetupId)
    .filter(({ type, record }) => isNewerVersion(record, findKnownVersion(store, type, record.id)));
  for (const { type, record } of newerChanges) {
    const { id, modifiedAt, writerId, isDeleted } = record;
    if (isDeleted) {
      store.removedVersionsByKey.set(getRecordKey({ type, id }), { modifiedAt, writerId });
    }
  }
  store.setState({ tables: applyChanges(tables, newerChanges) });
}

function createRemoval({ type, id, modifiedAt, writerId }: StoredRecord): RecordChange {
  return { type, record: { id, modifiedAt, writerId, isDeleted: true } } as RecordChange;
}

/**
 * Decodes and applies database rows. An unreadable record leaves memory, so that no edit of its
 * previous version can overwrite it. If it belongs to the open setup, `setupLoad` fails.
 */
export function applyRecordsToMemory(store: AppStore, records: readonly StoredRecord[]): void {
  const { openSetupId } = store.getState();
  const residentRecords = records.filter(
    ({ type, setupId }) => isRecordType(type) && (setupId === null || setupId === openSetupId),
  );
  const changes: RecordChange[] = [];
  for (const record of residentRecords) {
    const change = record.isDeleted ? createRemoval(record) : decodeRecord(record);
    changes.push(change ?? createRemoval(record));
    if (change) store.unreadableRecordKeys.delete(getRecordKey(record));
    else if (record.setupId === null) store.unreadableRecordKeys.add(getRecordKey(record));
    else store.setState({ setupLoad: createFailedLoad(createUnreadableRecordError(record)) });
  }
  applyChangesToMemory(store, changes);
  store.setState({ unreadableRecordCount: store.unreadableRecordKeys.size });
}
