import type { BackupFile, RestoreSummary } from '../../types/files';
import type { Localization } from '../../types/localization';
import type { StoredRecord } from '../../types/records';
import { groupBy } from '../collections/groupBy';
import { hasLaterContent, replaceVersion, undeleteRecord } from '../records/contentVersions';
import { isPurged } from '../records/purgedRecords';
import { getChangedSetupId, listRecordsOfType, putRecord } from '../records/recordChanges';
import {
  decodeRecord,
  decodeRecordsOfType,
  encodeRecord,
  isFromNewerApp,
} from '../records/recordEncoding';
import {
  getRecordKey,
  indexByRecordKey,
  isNewerVersion,
  type RecordVersion,
} from '../records/recordVersions';
import { copySetupRecords } from '../setups/copySetupRecords';
import { createCopyName } from '../setups/createCopyName';
import { getStockKey } from '../stock/stockChanges';
import { listImageIds } from './listImageIds';

interface RestoreTarget {
  /** Every local record, tombstones included. */
  localRecords: readonly StoredRecord[];
  /** The version of the records that the restore creates. */
  version: RecordVersion;
  translate: Localization['translate'];
}

interface RestorePlan {
  records: StoredRecord[];
  summary: RestoreSummary;
}

function isDamaged(record: StoredRecord): boolean {
  return !record.isDeleted && !isFromNewerApp(record) && !decodeRecord(record);
}

/** Returns what to write for the backup's `record`; undefined when `localRecord` stays. */
function mergeBackupRecord(
  record: StoredRecord,
  localRecord: StoredRecord | undefined,
  writerId: string,
): StoredRecord | undefined {
  if (!localRecord) return record;
  const hasNoContent = isPurged(localRecord) || isDamaged(localRecord);
  if (hasNoContent || hasLaterContent(record, localRecord)) {
    return isNewerVersion(record, localRecord)
      ? record
      : replaceVersion(record, localRecord, writerId);
  }
  if (!localRecord.isDeleted || record.setupId !== null) return undefined;
  // A tombstone holds the last state of its record.
  const { payload, schemaVersion } = decodeRecord(localRecord) ? localRecord : record;
  return undeleteRecord({ ...localRecord, payload, schemaVersion }, writerId);
}

function mergeBackupRecords(
  backup: BackupFile,
  { localRecords, version }: RestoreTarget,
): StoredRecord[] {
  const localRecordsByKey = indexByRecordKey(localRecords);
  return backup.changes.map(encodeRecord).flatMap((record) => {
    const localRecord = localRecordsByKey.get(getRecordKey(record));
    return mergeBackupRecord(record, localRecord, version.writerId) ?? [];
  });
}

/** Stock rows add up, so a row must not return once another holds its type and length. */
function listSupersededStockIds(
  restoredRecords: readonly StoredRecord[],
  localRecords: readonly StoredRecord[],
): string[] {
  const localItems = decodeRecordsOfType(localRecords, 'stockItem');
  const localIds = new Set(localItems.map(({ id }) => id));
  const localKeys = new Set(localItems.map(getStockKey));
  return decodeRecordsOfType(restoredRecords, 'stockItem')
    .filter((item) => !localIds.has(item.id) && localKeys.has(getStockKey(item)))
    .map(({ id }) => id);
}

function listRestoredRecords(backup: BackupFile, target: RestoreTarget): StoredRecord[] {
  const records = mergeBackupRecords(backup, target);
  const finalRecords = [...indexByRecordKey([...target.localRecords, ...records]).values()];
  const usedImageIds = new Set(listImageIds(decodeRecordsOfType(finalRecords, 'customDevice')));
  const supersededStockIds = new Set(listSupersededStockIds(records, target.localRecords));
  return records
    .filter(({ type, id }) => type !== 'panelImage' || usedImageIds.has(id))
    .filter(({ type, id }) => type !== 'stockItem' || !supersededStockIds.has(id));
}

/**
 * Removing a cable or a device is newer work too, and putting it back could double-patch the plan.
 * So a setup that has lost records keeps its state, and its backed-up state becomes a copy.
 */
function copyReducedSetups(backup: BackupFile, target: RestoreTarget): StoredRecord[] {
  const { localRecords, version } = target;
  const localRecordsByKey = indexByRecordKey(localRecords);
  const backupSetups = listRecordsOfType(backup.changes, 'setup');
  const localSetups = decodeRecordsOfType(localRecords, 'setup');
  const copiedBackupKeys = new Set(localSetups.map(({ backupKey }) => backupKey));
  const usedNames = new Set([...localSetups, ...backupSetups].map(({ name }) => name));
  const childrenBySetupId = groupBy(
    backup.changes.filter(({ type }) => type !== 'setup'),
    getChangedSetupId,
  );

  return backupSetups.flatMap((setup) => {
    const children = childrenBySetupId.get(setup.id) ?? [];
    const hasLostRecords = children.some(({ type, record }) => {
      const localRecord = localRecordsByKey.get(getRecordKey({ type, id: record.id }));
      return localRecord?.isDeleted && !isPurged(localRecord);
    });
    const backupKey = `${setup.id}/${backup.createdAt}`;
    if (!hasLostRecords || copiedBackupKeys.has(backupKey)) return [];
    const name = createCopyName(setup.name, usedNames, target);
    usedNames.add(name);
    const copy = copySetupRecords({ setup: { ...setup, name }, children });
    return [putRecord('setup', { ...copy.setup, backupKey }), ...copy.children].map((change) => ({
      ...encodeRecord(change),
      ...version,
    }));
  });
}

/** Never deletes a record or replaces a newer version, here or, through sync, on another device. */
export function planRestore(backup: BackupFile, target: RestoreTarget): RestorePlan {
  const records = listRestoredRecords(backup, target);
  const copyRecords = copyReducedSetups(backup, target);
  const countRecords = (type: string): number =>
    records.filter((record) => record.type === type).length;
  const setupIds = records.flatMap(({ type, id, setupId }) =>
    type === 'setup' ? id : (setupId ?? []),
  );
  return {
    records: [...records, ...copyRecords],
    summary: {
      setupCount: new Set(setupIds).size,
      customDeviceCount: countRecords('customDevice'),
      stockItemCount: countRecords('stockItem'),
      hasSettings: countRecords('settings') > 0,
      copyNames: decodeRecordsOfType(copyRecords, 'setup').map(({ name }) => name),
    },
  };
}
