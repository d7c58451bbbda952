import { RECORD_SCHEMAS, type RecordChange, type StoredRecord } from '../../types/records';

/** The version of the record payloads. Adding an optional field does not raise it. */
export const RECORD_SCHEMA_VERSION = 1;

export function encodeRecord({ type, record }: RecordChange): StoredRecord {
  const { id, modifiedAt, writerId, isDeleted, setupId, ...fields } = { setupId: null, ...record };
  const payload = JSON.stringify(fields);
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

function parsePayload(payload: string): object | undefined {
  try {
    return JSON.parse(payload) as object;
  } catch {
    return undefined;
  }
}

/** Returns undefined when the payload is damaged or has a shape that this version does not know. */
export function decodeRecord(storedRecord: StoredRecord): RecordChange | undefined {
  const { type, id, modifiedAt, writerId, isDeleted, setupId, payload } = storedRecord;
  const record = {
    ...parsePayload(payload),
    ...(setupId !== null && { setupId }),
    id,
    modifiedAt,
    writerId,
    isDeleted,
  };
  // The input is returned, not zod's copy, so that fields from a newer app version survive.
  return RECORD_SCHEMAS[type].safeParse(record).success
    ? ({ type, record } as RecordChange)
    : undefined;
}
