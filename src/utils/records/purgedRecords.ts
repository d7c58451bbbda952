import type { StoredRecord } from '../../types/records';
import type { RecordVersion } from './recordVersions';

// A suffix on `writerId` gives a newer version with the same `modifiedAt`. So neither a purge nor
// its reversal counts as an edit, which would restore a deleted setup.

export const PURGED_PAYLOAD = '{}';

/** True for a tombstone that no longer holds its record's content. */
export function isPurged({ isDeleted, payload }: StoredRecord): boolean {
  return isDeleted && payload === PURGED_PAYLOAD;
}

export function purgeRecord(record: StoredRecord): StoredRecord {
  return { ...record, isDeleted: true, payload: PURGED_PAYLOAD, writerId: `${record.writerId}+` };
}

/** Returns `record` in a version that replaces `purgedVersion`, but no later edit. */
export function revertPurge(
  record: StoredRecord,
  purgedVersion: RecordVersion,
  writerId: string,
): StoredRecord {
  const { modifiedAt } = purgedVersion;
  return { ...record, modifiedAt, writerId: `${purgedVersion.writerId}${writerId}` };
}
