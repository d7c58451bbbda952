import type { StoredRecord } from '../../types/records';
import {
  getRecordKey,
  indexByRecordKey,
  isNewerVersion,
  type RecordIdentity,
  type RecordVersion,
} from '../records/recordVersions';

interface PullMerge {
  /** These replace their local versions. */
  newerRecords: StoredRecord[];
  /** The cloud has the local version of these, or a newer one, so they need no upload. */
  acknowledgedRecords: StoredRecord[];
}

export function mergePulledRecords(
  pulledRecords: readonly StoredRecord[],
  localVersions: readonly (RecordIdentity & RecordVersion)[],
): PullMerge {
  const localVersionsByKey = indexByRecordKey(localVersions);
  const merge: PullMerge = { newerRecords: [], acknowledgedRecords: [] };
  for (const record of pulledRecords) {
    const localVersion = localVersionsByKey.get(getRecordKey(record));
    if (localVersion && isNewerVersion(localVersion, record)) continue;
    merge.acknowledgedRecords.push(record);
    if (isNewerVersion(record, localVersion)) merge.newerRecords.push(record);
  }
  return merge;
}
