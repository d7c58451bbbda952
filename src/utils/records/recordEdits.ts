import type { RecordChange, RecordMeta, RecordTables, RecordType } from '../../types/records';
import { getRecordKey } from './recordVersions';

/** One record before and after a command. A created record has a tombstone as `before`. */
export interface RecordEdit {
  type: RecordType;
  before: RecordMeta;
  after: RecordMeta;
}

type Fields = Record<string, unknown>;

const VERSION_FIELD_NAMES = ['modifiedAt', 'writerId'];

function areValuesEqual(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

function listChangedFieldNames(before: Fields, after: Fields): string[] {
  return Object.keys({ ...before, ...after }).filter(
    (name) => !areValuesEqual(before[name], after[name]) && !VERSION_FIELD_NAMES.includes(name),
  );
}

function hasEffect({ before, after }: RecordEdit): boolean {
  // A deletion always counts, because its record may belong to a setup that is not in memory.
  return before.isDeleted || after.isDeleted || listChangedFieldNames(before, after).length > 0;
}

/** Returns one edit for each record that `changes` alters; of two changes to a record, the last counts. */
export function listEdits(tables: RecordTables, changes: readonly RecordChange[]): RecordEdit[] {
  const editsByKey = new Map<string, RecordEdit>();
  for (const { type, record } of changes) {
    const before = tables[type].get(record.id) ?? { ...record, isDeleted: true };
    editsByKey.set(getRecordKey({ type, id: record.id }), { type, before, after: record });
  }
  return [...editsByKey.values()].filter(hasEffect);
}

/**
 * Returns the changes that take `edits` back. Only the edited fields are restored, so later changes
 * to other fields survive. A record that was since deleted, or changed in those fields, is skipped.
 */
export function invertEdits(tables: RecordTables, edits: readonly RecordEdit[]): RecordChange[] {
  return edits.flatMap(({ type, before, after }) => {
    const currentRecord = tables[type].get(after.id) ?? (after.isDeleted ? after : undefined);
    if (!currentRecord) return [];
    const editedNames = listChangedFieldNames(before, after);
    const laterEditedNames = listChangedFieldNames(after, currentRecord);
    if (editedNames.some((name) => laterEditedNames.includes(name))) return [];

    const beforeFields: Fields = before;
    const record: Fields = { ...currentRecord };
    for (const name of editedNames) record[name] = beforeFields[name];
    return [{ type, record } as RecordChange];
  });
}
