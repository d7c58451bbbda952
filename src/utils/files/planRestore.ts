import type { BackupFile, RestoreSummary } from '../../types/files';
import type { Localization } from '../../types/localization';
import type { StockItem, StoredRecord } from '../../types/records';
import { groupBy } from '../collections/groupBy';
import { getChangedSetupId, listRecordsOfType, putRecord } from '../records/recordChanges';
import { decodeRecord, decodeRecordsOfType, encodeRecord } from '../records/recordEncoding';
import {
  getRecordKey,
  indexByRecordKey,
  isNewerVersion,
  type RecordVersion,
  undeleteRecord,
} from '../records/recordVersions';
import { copySetupRecords } from '../setups/copySetupRecords';
import { createCopyName } from '../setups/createCopyName';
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

/** Returns the backup's records that are missing or older locally, and the deleted library records. */
function mergeBackupRecords(
  backup: BackupFile,
  { localRecords, version }: RestoreTarget,
): StoredRecord[] {
  const localRecordsByKey = indexByRecordKey(localRecords);
  return backup.changes.map(encodeRecord).flatMap((record) => {
    const localRecord = localRecordsByKey.get(getRecordKey(record));
    if (!localRecord || isNewerVersion(record, localRecord)) return [record];
    if (!localRecord.isDeleted || record.setupId !== null) return [];
    // A tombstone holds the last state of its record, except that of a picture.
    const { payload, schemaVersion } = decodeRecord(localRecord) ? localRecord : record;
    return [undeleteRecord({ ...localRecord, payload, schemaVersion }, version.writerId)];
  });
}

/** Stock rows add up, so a row that the user has entered again since must not return. */
function listReenteredStockIds(
  backup: BackupFile,
  localRecords: readonly StoredRecord[],
): string[] {
  const getStockKey = ({ cableTypeId, lengthM }: StockItem): string => `${cableTypeId}/${lengthM}`;
  const backupItems = listRecordsOfType(backup.changes, 'stockItem');
  const localItems = decodeRecordsOfType(localRecords, 'stockItem');
  const backupIds = new Set(backupItems.map(({ id }) => id));
  const localIds = new Set(localItems.map(({ id }) => id));
  const newKeys = new Set(localItems.filter(({ id }) => !backupIds.has(id)).map(getStockKey));
  return backupItems
    .filter((item) => !localIds.has(item.id) && newKeys.has(getStockKey(item)))
    .map(({ id }) => id);
}

function listRestoredRecords(backup: BackupFile, target: RestoreTarget): StoredRecord[] {
  const records = mergeBackupRecords(backup, target);
  const finalRecords = [...indexByRecordKey([...target.localRecords, ...records]).values()];
  const usedImageIds = new Set(listImageIds(decodeRecordsOfType(finalRecords, 'customDevice')));
  const reenteredStockIds = new Set(listReenteredStockIds(backup, target.localRecords));
  return records
    .filter(({ type, id }) => type !== 'panelImage' || usedImageIds.has(id))
    .filter(({ type, id }) => type !== 'stockItem' || !reenteredStockIds.has(id));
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
    const hasLostRecords = children.some(
      ({ type, record }) => localRecordsByKey.get(getRecordKey({ type, id: record.id }))?.isDeleted,
    );
    const backupKey = `${setup.id}/${backup.createdAt}`;
    if (!hasLostRecords || copiedBackupKeys.has(backupKey)) return [];
    const name = createCopyName(setup.name, usedNames, target);
    usedNames.add(name);
    const copy = copySetupRecords({ setup: { ...setup, name, backupKey }, children });
    return [putRecord('setup', copy.setup), ...copy.children].map((change) => ({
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
