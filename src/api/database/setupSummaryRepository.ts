import { SETUP_CHILD_TYPES } from '../../types/records';
import type { SqlDriver, SqlStatement } from '../../types/services';

/** `isStale` during a recomputation. A write resets it to 1, which outdates the result. */
const RECOMPUTING = 2;

interface SummaryRow {
  setupId: string;
  isStale: number;
  payload: string;
}

export function querySummaryRows(driver: SqlDriver): Promise<SummaryRow[]> {
  return driver.queryRows<SummaryRow>(
    `SELECT setupId, isStale, payload FROM setupSummary
      WHERE setupId IN (SELECT id FROM setup WHERE isDeleted = 0)`,
  );
}

/** Includes tombstones, because a deletion is an edit. Returns 0 for a setup without records. */
export async function queryLastChildEditAt(driver: SqlDriver, setupId: string): Promise<number> {
  const rows = await driver.queryRows<{ modifiedAt: number | null }>(
    SETUP_CHILD_TYPES.map(
      (type) => `SELECT MAX(modifiedAt) AS modifiedAt FROM ${type} WHERE setupId = ?`,
    ).join(' UNION ALL '),
    SETUP_CHILD_TYPES.map(() => setupId),
  );
  return Math.max(...rows.map(({ modifiedAt }) => modifiedAt ?? 0));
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
