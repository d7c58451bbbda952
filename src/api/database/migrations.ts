import type { SqlDriver } from '../../types/services';
import { UnreadableDataError } from '../../utils/records/UnreadableDataError';

/** Entry N takes the database from version N to N + 1. A released entry never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    // One table serves every type, also those that only a newer version of the app knows.
    // It has no foreign keys, because sync may deliver a child before its parent.
    `CREATE TABLE record (
      type TEXT NOT NULL,
      id TEXT NOT NULL,
      modifiedAt INTEGER NOT NULL,
      writerId TEXT NOT NULL,
      isDeleted INTEGER NOT NULL,
      schemaVersion INTEGER NOT NULL,
      setupId TEXT,
      payload TEXT NOT NULL,
      PRIMARY KEY (type, id)
    )`,
    'CREATE INDEX recordBySetup ON record (setupId, type)',
    `CREATE TABLE outbox (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      type TEXT NOT NULL,
      id TEXT NOT NULL,
      UNIQUE (type, id)
    )`,
    'CREATE TABLE localValue (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
    `CREATE TABLE setupSummary (
      setupId TEXT PRIMARY KEY NOT NULL,
      isStale INTEGER NOT NULL,
      payload TEXT NOT NULL
    )`,
  ],
];

/** Rejects, without writing, for a database that a newer version of the app has migrated. */
export async function migrateDatabase(driver: SqlDriver): Promise<void> {
  const [row] = await driver.queryRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new UnreadableDataError(
      'newerVersion',
      `Database version ${storedVersion} exceeds supported version ${MIGRATIONS.length}`,
    );
  }
  if (storedVersion === MIGRATIONS.length) return;
  const statements = [
    ...MIGRATIONS.slice(storedVersion).flat(),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  await driver.executeTransaction(statements.map((sql) => ({ sql })));
}
