import type { StoredRecord } from '../../types/records';
import type { SqlDriver, SqlStatement } from '../../types/services';
import type { RecordIdentity } from '../../utils/records/recordVersions';
import { convertRowToRecord, type RecordRow } from './recordRepository';

/** A record that awaits its upload. Every edit gives its entry a new, higher `sequence`. */
export interface OutboxEntry {
  sequence: number;
  record: StoredRecord;
}

export const ENQUEUE_ALL_STATEMENT: SqlStatement = {
  sql: 'INSERT OR IGNORE INTO outbox (type, id) SELECT type, id FROM record ORDER BY rowid',
};

export function createEnqueueStatement(records: readonly RecordIdentity[]): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO outbox (type, id) VALUES (?, ?)',
    parameterRows: records.map(({ type, id }) => [type, id]),
  };
}

/** A record that was edited since `entries` were read stays in the outbox. */
export function createDequeueEntriesStatement(entries: readonly OutboxEntry[]): SqlStatement {
  return {
    sql: 'DELETE FROM outbox WHERE sequence = ?',
    parameterRows: entries.map(({ sequence }) => [sequence]),
  };
}

export function createDequeueRecordsStatement(records: readonly RecordIdentity[]): SqlStatement {
  return {
    sql: 'DELETE FROM outbox WHERE type = ? AND id = ?',
    parameterRows: records.map(({ type, id }) => [type, id]),
  };
}

export async function queryOutboxEntries(
  driver: SqlDriver,
  { afterSequence, maxCount }: { afterSequence: number; maxCount: number },
): Promise<OutboxEntry[]> {
  const rows = await driver.queryRows<RecordRow & { sequence: number }>(
    `SELECT sequence, record.* FROM outbox JOIN record USING (type, id)
      WHERE sequence > ? ORDER BY sequence LIMIT ?`,
    [afterSequence, maxCount],
  );
  return rows.map(({ sequence, ...row }) => ({ sequence, record: convertRowToRecord(row) }));
}

export async function queryOutboxCount(driver: SqlDriver): Promise<number> {
  const [row] = await driver.queryRows<{ count: number }>('SELECT COUNT(*) AS count FROM outbox');
  return row?.count ?? 0;
}
