import type { RecordType, StoredRecord } from '../../types/records';
import type { SqlDriver, SqlStatement } from '../../types/services';
import { groupBy } from '../../utils/collections/groupBy';

// A record type is also its table's name. Only those constants are ever interpolated into SQL.

export interface RecordFilter {
  column: 'id' | 'setupId';
  value: string;
}

type RecordRow = Omit<StoredRecord, 'type' | 'isDeleted'> & { isDeleted: number };

/** Returns the records of one type, without tombstones, in the order of their creation. */
export async function queryRecords(
  driver: SqlDriver,
  type: RecordType,
  filter?: RecordFilter,
): Promise<StoredRecord[]> {
  const condition = filter ? `AND ${filter.column} = ?` : '';
  const rows = await driver.queryRows<RecordRow>(
    `SELECT * FROM ${type} WHERE isDeleted = 0 ${condition} ORDER BY rowid`,
    filter ? [filter.value] : [],
  );
  return rows.map((row) => ({ ...row, type, isDeleted: row.isDeleted !== 0 }));
}

export function createUpsertStatements(records: readonly StoredRecord[]): SqlStatement[] {
  return [...groupBy(records, (record) => record.type)].map(([type, recordsOfType]) => ({
    sql: `INSERT INTO ${type} (id, modifiedAt, writerId, isDeleted, schemaVersion, setupId, payload)
      VALUES (?, ?, ?, ?, ?, ?, ?)
      ON CONFLICT (id) DO UPDATE SET
        modifiedAt = excluded.modifiedAt, writerId = excluded.writerId,
        isDeleted = excluded.isDeleted, schemaVersion = excluded.schemaVersion,
        setupId = excluded.setupId, payload = excluded.payload`,
    parameterRows: recordsOfType.map((record) => [
      record.id,
      record.modifiedAt,
      record.writerId,
      Number(record.isDeleted),
      record.schemaVersion,
      record.setupId,
      record.payload,
    ]),
  }));
}

export function createOutboxStatement(records: readonly StoredRecord[]): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO outbox (type, id, modifiedAt) VALUES (?, ?, ?)',
    parameterRows: records.map(({ type, id, modifiedAt }) => [type, id, modifiedAt]),
  };
}

/** Marks the cached summary of every setup that `records` can affect. */
export function createStaleSummaryStatement(records: readonly StoredRecord[]): SqlStatement {
  if (records.some(({ type }) => type === 'settings' || type === 'customDevice')) {
    return { sql: 'UPDATE setupSummary SET isStale = 1' };
  }
  const setupIds = new Set(
    records.map((record) => (record.type === 'setup' ? record.id : record.setupId)),
  );
  return {
    sql: 'UPDATE setupSummary SET isStale = 1 WHERE setupId = ?',
    parameterRows: [...setupIds].map((setupId) => [setupId]),
  };
}
