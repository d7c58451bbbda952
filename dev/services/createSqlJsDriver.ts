import type { Database } from 'sql.js';

import type { SqlDriver, SqlStatement, SqlValue } from '../../src/types/services';

interface SqlJsDriverOptions {
  /** Called once, by the first query or transaction. */
  openDatabase(): Promise<Database>;
  /** The transaction resolves after this does. */
  onCommit?(database: Database): Promise<void>;
}

function runStatement(database: Database, { sql, parameterRows = [[]] }: SqlStatement): void {
  const statement = database.prepare(sql);
  try {
    for (const parameters of parameterRows) statement.run(parameters);
  } finally {
    statement.free();
  }
}

/** Real SQLite, compiled to WebAssembly, for the preview and the tests. */
export function createSqlJsDriver({ openDatabase, onCommit }: SqlJsDriverOptions): SqlDriver {
  let databasePromise: Promise<Database> | undefined;
  const getDatabase = (): Promise<Database> => (databasePromise ??= openDatabase());

  return {
    async queryRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
      const statement = (await getDatabase()).prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },

    async executeTransaction(statements): Promise<void> {
      const database = await getDatabase();
      database.run('BEGIN');
      try {
        for (const statement of statements) runStatement(database, statement);
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
      await onCommit?.(database);
    },
  };
}
