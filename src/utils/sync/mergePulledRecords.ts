import type { StoredRecord } from '../../types/records';
import { isPurged, revertPurge } from '../records/purgedRecords';
import { getRecordKey, indexByRecordKey, isNewerVersion } from '../records/recordVersions';

interface PullMerge {
  /** These replace their local versions. */
  newerRecords: StoredRecord[];
  /** The cloud has the local version of these, or a newer one, so they need no upload. */
  acknowledgedRecords: StoredRecord[];
  /** Local content that another device has purged, in versions that replace the purge. */
  retainedRecords: StoredRecord[];
}

/** A pulled purge erases nothing, because an edit that is not uploaded yet may need the content. */
export function mergePulledRecords(
  pulledRecords: readonly StoredRecord[],
  localRecords: readonly StoredRecord[],
  writerId: string,
): PullMerge {
  const localRecordsByKey = indexByRecordKey(localRecords);
  const merge: PullMerge = { newerRecords: [], acknowledgedRecords: [], retainedRecords: [] };
  for (const record of pulledRecords) {
    const localRecord = localRecordsByKey.get(getRecordKey(record));
    if (localRecord && isNewerVersion(localRecord, record)) continue;
    if (localRecord && isPurged(record) && !isPurged(localRecord)) {
      merge.retainedRecords.push(revertPurge(localRecord, record, writerId));
      continue;
    }
    merge.acknowledgedRecords.push(record);
    if (isNewerVersion(record, localRecord)) merge.newerRecords.push(record);
  }
  return merge;
}
