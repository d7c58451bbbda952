import { z } from 'zod';

import {
  FILE_EXTENSION,
  FILE_MIME_TYPE,
  type LimitProblem,
  MAX_SETUP_CABLE_COUNT,
  MAX_SETUP_DEVICE_COUNT,
} from '../../types/files';
import type { StoredRecord } from '../../types/records';
import type { SharedFile } from '../../types/services';
import { groupBy } from '../collections/groupBy';
import { createSafeFileName } from '../format/createSafeFileName';
import { parsePayload } from '../records/recordEncoding';

export const FORMAT_NAME = 'loomplan';
export const FORMAT_VERSION = 1;

const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));

/** Every version of the format has these fields. */
export const fileHeaderSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int() });

/** `records` is checked one by one, after the limits. */
export const fileBodySchema = z.object({
  kind: z.enum(['setup', 'backup']),
  createdAt: timestampSchema,
  records: z.array(z.unknown()),
});

export const fileRecordSchema = z.object({
  type: z.string(),
  id: z.string(),
  modifiedAt: timestampSchema,
  writerId: z.string(),
  schemaVersion: z.int(),
  setupId: z.string().nullable().default(null),
  fields: z.unknown(),
});

interface FileContent {
  /** Becomes the file's name. */
  title: string;
  kind: 'setup' | 'backup';
  createdAt: number;
  /** Results of `formatRecords`. */
  recordTexts: readonly string[];
}

/** Returns one line of JSON a record. A damaged payload is kept as a string. */
export function formatRecords(records: readonly StoredRecord[]): string {
  return records
    .map(({ isDeleted, payload, ...columns }) =>
      JSON.stringify({ ...columns, fields: parsePayload(payload) ?? payload }),
    )
    .join(',\n');
}

export function encodeFile({ title, kind, createdAt, recordTexts }: FileContent): SharedFile {
  const header = `"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},"kind":"${kind}"`;
  const text = `{${header},"createdAt":${createdAt},"records":[\n${recordTexts.join(',\n')}\n]}\n`;
  return {
    fileName: createSafeFileName(title, FILE_EXTENSION),
    mimeType: FILE_MIME_TYPE,
    bytes: new TextEncoder().encode(text),
  };
}

/** Takes unvalidated records, so that an oversized file is refused without validating them. */
export function findCountProblem(records: readonly unknown[]): LimitProblem | undefined {
  function exceedsCount(type: string, maxCount: number): boolean {
    const recordsOfType = (records as (Partial<StoredRecord> | null)[]).filter(
      (record) => record?.type === type,
    );
    const groups = groupBy(recordsOfType, (record) => record?.setupId);
    return [...groups.values()].some((group) => group.length > maxCount);
  }
  if (exceedsCount('instance', MAX_SETUP_DEVICE_COUNT)) return 'tooManyDevices';
  return exceedsCount('cable', MAX_SETUP_CABLE_COUNT) ? 'tooManyCables' : undefined;
}
