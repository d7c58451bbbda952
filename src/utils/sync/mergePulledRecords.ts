import type { StoredRecord } from '../../types/records';
import { hasLaterContent, replaceVersion } from '../records/contentVersions';
import { isPurged } from '../records/purgedRecords';
import { getRecordKey, indexByRecordKey, isNewerVersion } from '../records/recordVersions';

interface PullMerge {
  /** These replace their local versions. */
  newerRecords: StoredRecord[];
  /** The cloud has the local version of these, or a newer one, so they need no upload. */
  acknowledgedRecords: StoredRecord[];
  /** Content that the newer version would discard, in versions that replace it. */
  retainedRecords: StoredRecord[];
}

function findRetainedRecord(
  pulledRecord: StoredRecord,
  localRecord: StoredRecord,
  writerId: string,
): StoredRecord | undefined {
  const [olderRecord, newerRecord] = isNewerVersion(localRecord, pulledRecord)
    ? [pulledRecord, localRecord]
    : [localRecord, pulledRecord];
  if (isPurged(localRecord) || isPurged(olderRecord)) return undefined;
  // A pulled purge erases nothing, because an edit that is not uploaded yet may need the content.
  if (isPurged(newerRecord)) return replaceVersion(olderRecord, newerRecord, writerId);
  if (!hasLaterContent(olderRecord, newerRecord)) return undefined;
  return replaceVersion(
    { ...olderRecord, isDeleted: newerRecord.isDeleted },
    newerRecord,
    writerId,
  );
}

export function mergePulledRecords(
  pulledRecords: readonly StoredRecord[],
  localRecords: readonly StoredRecord[],
  writerId: string,
): PullMerge {
  const localRecordsByKey = indexByRecordKey(localRecords);
  const merge: PullMerge = { newerRecords: [], acknowledgedRecords: [], retainedRecords: [] };
  for (const record of pulledRecords) {
    const localRecord = localRecordsByKey.get(getRecordKey(record));
    const retainedRecord = localRecord && findRetainedRecord(record, localRecord, writerId);
    if (retainedRecord) {
      merge.retainedRecords.push(retainedRecord);
    } else if (!localRecord || !isNewerVersion(localRecord, record)) {
      merge.acknowledgedRecords.push(record);
      if (isNewerVersion(record, localRecord)) merge.newerRecords.push(record);
    }
  }
  return merge;
}
