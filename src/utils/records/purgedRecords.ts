import type { StoredRecord } from '../../types/records';

export const PURGED_PAYLOAD = '{}';

/** True for a tombstone that no longer holds its record's content. */
export function isPurged({ isDeleted, payload }: StoredRecord): boolean {
  return isDeleted && payload === PURGED_PAYLOAD;
}

/** The suffix makes the version newer. A later `modifiedAt` would restore a deleted setup. */
export function purgeRecord(record: StoredRecord): StoredRecord {
  return { ...record, isDeleted: true, payload: PURGED_PAYLOAD, writerId: `${record.writerId}+` };
}
