import type { SqlDriver, SqlStatement } from '../../types/services';
import type { SyncCheckpoint } from '../../types/sync';
import { createLocalValueStatement, queryLocalValue } from './localValues';

export async function querySyncCheckpoint(driver: SqlDriver): Promise<SyncCheckpoint> {
  return JSON.parse((await queryLocalValue(driver, 'syncCheckpoint')) ?? '{}') as SyncCheckpoint;
}

/** Updates `fields` in one transaction with `statements`. */
export async function writeSyncCheckpoint(
  driver: SqlDriver,
  fields: SyncCheckpoint,
  statements: readonly SqlStatement[] = [],
): Promise<void> {
  const checkpoint = { ...(await querySyncCheckpoint(driver)), ...fields };
  await driver.executeTransaction([
    ...statements,
    createLocalValueStatement('syncCheckpoint', JSON.stringify(checkpoint)),
  ]);
}
