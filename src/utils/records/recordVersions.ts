import type { RecordMeta, StoredRecord } from '../../types/records';

export type RecordVersion = Pick<RecordMeta, 'modifiedAt' | 'writerId'>;
export type RecordIdentity = Pick<StoredRecord, 'type' | 'id'>;

/** An id is unique only within its type. */
export function getRecordKey({ type, id }: RecordIdentity): string {
  return `${type}/${id}`;
}

export function indexByRecordKey<Item extends RecordIdentity>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map((item) => [getRecordKey(item), item]));
}

/** The merge rule: the later `modifiedAt` wins, and `writerId` breaks a tie. */
export function isNewerVersion(version: RecordVersion, other: RecordVersion | undefined): boolean {
  if (!other) return true;
  return version.modifiedAt === other.modifiedAt
    ? version.writerId > other.writerId
    : version.modifiedAt > other.modifiedAt;
}
