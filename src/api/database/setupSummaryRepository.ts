import type { StoredRecord } from '../../types/records';
import type { SqlDriver, SqlStatement } from '../../types/services';

/** `isStale` during a recomputation. A write resets it to 1, which outdates the result. */
const RECOMPUTING = 2;

interface SummaryRow {
  setupId: string;
  isStale: number;
  payload: string;
}

export const DELETE_ORPHANED_SUMMARIES_STATEMENT: SqlStatement = {
  sql: `DELETE FROM setupSummary
    WHERE setupId IN (SELECT id FROM record WHERE type = 'setup' AND isDeleted = 1)`,
};

export function querySummaryRows(driver: SqlDriver): Promise<SummaryRow[]> {
  return driver.queryRows<SummaryRow>(
    `SELECT setupId, isStale, payload FROM setupSummary
      WHERE setupId IN (SELECT id FROM record WHERE type = 'setup' AND isDeleted = 0)`,
  );
}

/** Includes tombstones, because a deletion is an edit. Returns 0 for a setup without records. */
export async function queryLastChildEditAt(driver: SqlDriver, setupId: string): Promise<number> {
  const [row] = await driver.queryRows<{ modifiedAt: number | null }>(
    'SELECT MAX(modifiedAt) AS modifiedAt FROM record WHERE setupId = ?',
    [setupId],
  );
  return row?.modifiedAt ?? 0;
}

export function createBeginSummaryStatement(setupId: string): SqlStatement {
  return {
    sql: `INSERT INTO setupSummary (setupId, isStale, payload) VALUES (?, ${RECOMPUTING}, '{}')
      ON CONFLICT (setupId) DO UPDATE SET isStale = excluded.isStale`,
    parameterRows: [[setupId]],
  };
}

/** The row stays stale if the setup was written since `createBeginSummaryStatement`. */
export function createFinishSummaryStatement(setupId: string, payload: string): SqlStatement {
  return {
    sql: `UPDATE setupSummary SET payload = ?, isStale = (isStale != ${RECOMPUTING}) WHERE setupId = ?`,
    parameterRows: [[payload, setupId]],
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
