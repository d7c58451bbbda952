import type { SqlDriver, SqlStatement } from '../../types/services';

/** The values that stay on this device. */
type LocalValueKey = 'preferences' | 'syncCheckpoint';

export async function queryLocalValue(
  driver: SqlDriver,
  key: LocalValueKey,
): Promise<string | undefined> {
  const [row] = await driver.queryRows<{ value: string }>(
    'SELECT value FROM localValue WHERE key = ?',
    [key],
  );
  return row?.value;
}

export function createLocalValueStatement(key: LocalValueKey, value: string): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO localValue (key, value) VALUES (?, ?)',
    parameterRows: [[key, value]],
  };
}
