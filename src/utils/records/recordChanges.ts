import { v4 as createUuid } from 'uuid';

import type {
  RecordChange,
  RecordMeta,
  RecordOf,
  RecordTables,
  RecordType,
} from '../../types/records';
import { groupBy } from '../collections/groupBy';

export const EMPTY_TABLES: RecordTables = {
  setup: new Map(),
  settings: new Map(),
  customDevice: new Map(),
  panelImage: new Map(),
  stockItem: new Map(),
  instance: new Map(),
  rackCase: new Map(),
  rackItem: new Map(),
  location: new Map(),
  cable: new Map(),
};

/** Returns a new id with an empty version, which `commitChanges` stamps. */
export function createRecordMeta(): RecordMeta {
  return { id: createUuid(), modifiedAt: 0, writerId: '', isDeleted: false };
}

export function putRecord<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type>,
): RecordChange {
  return { type, record } as RecordChange;
}

export function deleteRecord<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type>,
): RecordChange {
  return putRecord(type, { ...record, isDeleted: true });
}

/** Returns the setup that the record is or belongs to; undefined for stock, settings and devices. */
export function getChangedSetupId({ type, record }: RecordChange): string | undefined {
  if (type === 'setup') return record.id;
  return 'setupId' in record ? record.setupId : undefined;
}

/** Returns new tables, copying only those that `changes` touches. */
export function applyChanges(tables: RecordTables, changes: readonly RecordChange[]): RecordTables {
  const nextTables: Record<RecordType, ReadonlyMap<string, RecordMeta>> = { ...tables };
  for (const [type, changesOfType] of groupBy(changes, (change) => change.type)) {
    const table = new Map(nextTables[type]);
    for (const { record } of changesOfType) {
      if (record.isDeleted) table.delete(record.id);
      else table.set(record.id, record);
    }
    nextTables[type] = table;
  }
  return nextTables as RecordTables;
}

export function listRecordsOfType<Type extends RecordType>(
  changes: readonly RecordChange[],
  type: Type,
): RecordOf<Type>[] {
  return changes
    .filter((change) => change.type === type)
    .map(({ record }) => record as RecordOf<Type>);
}
