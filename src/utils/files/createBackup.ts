import { type Backup, MAX_FILE_SIZE_BYTES } from '../../types/files';
import type { StoredRecord } from '../../types/records';
import { groupBy } from '../collections/groupBy';
import { decodeRecordsOfType } from '../records/recordEncoding';
import { getRecordKey } from '../records/recordVersions';
import { encodeFile, findCountProblem, formatRecords } from './fileFormat';
import { listImageIds } from './listImageIds';

/** More than the text around the records of a file. */
const ENVELOPE_SIZE_BYTES = 200;
const SEPARATOR_SIZE_BYTES = 2;

interface BackupOptions {
  title: string;
  createdAt: number;
  maxFileSizeBytes?: number;
}

function listVisibleRecords(records: readonly StoredRecord[]): StoredRecord[] {
  const deletedSetupIds = new Set<string | null>(
    records.filter(({ type, isDeleted }) => type === 'setup' && isDeleted).map(({ id }) => id),
  );
  return records.filter(({ isDeleted, setupId }) => !isDeleted && !deletedSetupIds.has(setupId));
}

/** A setup stays in one file with its contents, and a custom device with its pictures. */
function groupByOwner(records: readonly StoredRecord[]): Map<string, StoredRecord[]> {
  const deviceIdsByImageId = new Map(
    decodeRecordsOfType(records, 'customDevice').flatMap((device) =>
      listImageIds([device]).map((imageId) => [imageId, device.id] as const),
    ),
  );
  return groupBy(records, (record) => {
    if (record.setupId !== null) return getRecordKey({ type: 'setup', id: record.setupId });
    const deviceId = record.type === 'panelImage' && deviceIdsByImageId.get(record.id);
    return getRecordKey(deviceId ? { type: 'customDevice', id: deviceId } : record);
  });
}

/** Returns undefined when the group's owner is unreadable. */
function findOwnerName(group: readonly StoredRecord[]): string | undefined {
  return (
    decodeRecordsOfType(group, 'setup')[0]?.name ??
    decodeRecordsOfType(group, 'customDevice')[0]?.model
  );
}

/** Keeps unreadable records as they are, and writes no file that a restore would refuse. */
export function createBackup(
  records: readonly StoredRecord[],
  { title, createdAt, maxFileSizeBytes = MAX_FILE_SIZE_BYTES }: BackupOptions,
): Backup {
  const capacityBytes = maxFileSizeBytes - ENVELOPE_SIZE_BYTES;
  const omittedNames: string[] = [];
  let part = { recordTexts: [] as string[], sizeBytes: 0 };
  const parts = [part];
  for (const [ownerKey, group] of groupByOwner(listVisibleRecords(records))) {
    const text = formatRecords(group);
    const sizeBytes = new TextEncoder().encode(text).length + SEPARATOR_SIZE_BYTES;
    if (sizeBytes > capacityBytes || findCountProblem(group)) {
      omittedNames.push(findOwnerName(group) ?? ownerKey);
      continue;
    }
    if (part.sizeBytes + sizeBytes > capacityBytes) {
      part = { recordTexts: [], sizeBytes: 0 };
      parts.push(part);
    }
    part.recordTexts.push(text);
    part.sizeBytes += sizeBytes;
  }

  const files = parts.map(({ recordTexts }, index) => {
    const partTitle = parts.length > 1 ? `${title} (${index + 1})` : title;
    return encodeFile({ title: partTitle, kind: 'backup', createdAt, recordTexts });
  });
  return { files, omittedNames };
}
