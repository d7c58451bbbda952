import type { StoredRecord } from '../../types/records';
import type { RecordVersion } from './recordVersions';

// Deleting or restoring a record gives old content a new version. Its `writerId` then ends with the
// time of that content, so that it cannot discard an edit that was made in between.

const CONTENT_TIME_PATTERN = /@(\d+)$/;

function getContentModifiedAt({ modifiedAt, writerId }: RecordVersion): number {
  return Number(CONTENT_TIME_PATTERN.exec(writerId)?.[1] ?? modifiedAt);
}

/** Returns the `writerId` of a version that repeats the content of `source`. */
export function appendContentTime(writerId: string, source: RecordVersion): string {
  return `${writerId}@${getContentModifiedAt(source)}`;
}

export function hasLaterContent(version: RecordVersion, other: RecordVersion): boolean {
  return getContentModifiedAt(version) > getContentModifiedAt(other);
}

/**
 * Returns `record` in a version that replaces `replacedVersion`, but no later edit. `modifiedAt` does
 * not rise, because that would restore a deleted setup.
 */
export function replaceVersion(
  record: StoredRecord,
  replacedVersion: RecordVersion,
  writerId: string,
): StoredRecord {
  return {
    ...record,
    modifiedAt: replacedVersion.modifiedAt,
    writerId: appendContentTime(`${replacedVersion.writerId}/${writerId}`, record),
  };
}

/** The result is only just newer than `tombstone`, so any later edit or deletion still wins. */
export function undeleteRecord(tombstone: StoredRecord, writerId: string): StoredRecord {
  return {
    ...tombstone,
    isDeleted: false,
    modifiedAt: tombstone.modifiedAt + 1,
    writerId: appendContentTime(writerId, tombstone),
  };
}
