import { z } from 'zod';

import {
  RECORD_SCHEMAS,
  type RecordChange,
  type RecordOf,
  type RecordType,
  type StoredRecord,
} from '../../types/records';
import { listRecordsOfType } from './recordChanges';
import { PURGED_PAYLOAD } from './purgedRecords';
import { UnreadableDataError } from './UnreadableDataError';

/** The version of the record payloads. Adding an optional field does not raise it. */
const RECORD_SCHEMA_VERSION = 1;

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(RECORD_SCHEMAS, type);
}

export function isFromNewerApp({ type, schemaVersion }: StoredRecord): boolean {
  return !isRecordType(type) || schemaVersion > RECORD_SCHEMA_VERSION;
}

/** Throws for a record that could not be read back, such as one with NaN in a number field. */
export function assertValidRecord({ type, record }: RecordChange): void {
  const { error } = RECORD_SCHEMAS[type].safeParse(record);
  if (error) throw new Error(`Invalid ${type} record ${record.id}: ${z.prettifyError(error)}`);
}

export function encodeRecord({ type, record }: RecordChange): StoredRecord {
  const { id, modifiedAt, writerId, isDeleted, setupId, ...fields } = { setupId: null, ...record };
  // Tombstones are permanent, so that of a picture drops its data.
  const payload = isDeleted && type === 'panelImage' ? PURGED_PAYLOAD : JSON.stringify(fields);
  return {
    type,
    id,
    modifiedAt,
    writerId,
    isDeleted,
    setupId,
    schemaVersion: RECORD_SCHEMA_VERSION,
    payload,
  };
}

/** Returns undefined unless `payload` is the JSON of an object. */
export function parsePayload(payload: string): object | undefined {
  try {
    const value: unknown = JSON.parse(payload);
    return typeof value === 'object' && value !== null ? value : undefined;
  } catch {
    return undefined;
  }
}

/** Returns undefined when the payload is damaged or needs a newer version of the app. */
export function decodeRecord(storedRecord: StoredRecord): RecordChange | undefined {
  if (isFromNewerApp(storedRecord)) return undefined;
  const { type, id, modifiedAt, writerId, isDeleted, setupId, payload } = storedRecord;
  // A spread would give every record its own hidden class, which slows each later property read.
  const record = Object.assign(parsePayload(payload) ?? {}, setupId !== null && { setupId }, {
    id,
    modifiedAt,
    writerId,
    isDeleted,
  });
  const change = { type, record } as RecordChange;
  // The input is returned, not zod's copy, so that fields from a newer app version survive.
  return RECORD_SCHEMAS[change.type].safeParse(record).success ? change : undefined;
}

/** Skips tombstones and unreadable records. */
export function decodeRecordsOfType<Type extends RecordType>(
  storedRecords: readonly StoredRecord[],
  type: Type,
): RecordOf<Type>[] {
  const changes = storedRecords
    .filter((record) => record.type === type && !record.isDeleted)
    .flatMap((record) => decodeRecord(record) ?? []);
  return listRecordsOfType(changes, type);
}

export function createUnreadableRecordError(record: StoredRecord): Error {
  const { type, id, schemaVersion } = record;
  return new UnreadableDataError(
    isFromNewerApp(record) ? 'newerVersion' : 'damaged',
    `Invalid payload in ${type} record ${id} with schemaVersion ${schemaVersion}`,
  );
}
