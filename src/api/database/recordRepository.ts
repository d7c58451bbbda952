import type { RecordType, StoredRecord } from '../../types/records';
import type { SqlDriver, SqlStatement, SqlValue } from '../../types/services';
import type { RecordIdentity } from '../../utils/records/recordVersions';
import { createStaleSummaryStatement } from './setupSummaryRepository';

export interface RecordFilter {
  column: 'id' | 'setupId';
  value: string;
}

export type RecordRow = Omit<StoredRecord, 'isDeleted'> & { isDeleted: number };

export function convertRowToRecord(row: RecordRow): StoredRecord {
  return { ...row, isDeleted: row.isDeleted !== 0 };
}

/** `sql` selects every column of `record`. */
export async function runRecordQuery(
  driver: SqlDriver,
  sql: string,
  parameters?: SqlValue[],
): Promise<StoredRecord[]> {
  return (await driver.queryRows<RecordRow>(sql, parameters)).map(convertRowToRecord);
}

/** Returns the records of one type, without tombstones, in the order of their creation. */
export function queryRecords(
  driver: SqlDriver,
  type: RecordType,
  filter?: RecordFilter,
): Promise<StoredRecord[]> {
  const condition = filter ? `AND ${filter.column} = ?` : '';
  return runRecordQuery(
    driver,
    `SELECT * FROM record WHERE type = ? AND isDeleted = 0 ${condition} ORDER BY rowid`,
    filter ? [type, filter.value] : [type],
  );
}

export function queryAllRecords(driver: SqlDriver): Promise<StoredRecord[]> {
  return runRecordQuery(driver, 'SELECT * FROM record ORDER BY rowid');
}

/** Returns the stored record for each of `identities` that has one, tombstones included. */
export function queryRecordsByIdentity(
  driver: SqlDriver,
  identities: readonly RecordIdentity[],
): Promise<StoredRecord[]> {
  // One JSON parameter has no count limit. CROSS JOIN makes `entry` the outer loop.
  return runRecordQuery(
    driver,
    `SELECT record.* FROM json_each(?) AS entry
      CROSS JOIN record ON record.type = entry.value ->> 0 AND record.id = entry.value ->> 1`,
    [JSON.stringify(identities.map(({ type, id }) => [type, id]))],
  );
}

/** Stores each record unless the stored version is newer, in the order of `isNewerVersion`. */
export function createMergeStatements(records: readonly StoredRecord[]): SqlStatement[] {
  const upsertStatement = {
    sql: `INSERT INTO record
        (type, id, modifiedAt, writerId, isDeleted, schemaVersion, setupId, payload)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?)
      ON CONFLICT (type, id) DO UPDATE SET
        modifiedAt = excluded.modifiedAt, writerId = excluded.writerId,
        isDeleted = excluded.isDeleted, schemaVersion = excluded.schemaVersion,
        setupId = excluded.setupId, payload = excluded.payload
      WHERE (excluded.modifiedAt, excluded.writerId) >= (record.modifiedAt, record.writerId)`,
    parameterRows: records.map((record) => [
      record.type,
      record.id,
      record.modifiedAt,
      record.writerId,
      Number(record.isDeleted),
      record.schemaVersion,
      record.setupId,
      record.payload,
    ]),
  };
  return [upsertStatement, createStaleSummaryStatement(records)];
}
