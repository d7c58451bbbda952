import type { SqlDriver, SqlStatement, SqlValue } from '../../src/types/services';

const FAILING_SQL = 'SELECT * FROM injectedFailure';

/** Wraps a driver and makes SQLite itself fail on demand, also in the middle of a transaction. */
export class FaultySqlDriver implements SqlDriver {
  /** While true, every transaction fails and queries succeed. */
  isStorageFull = false;
  /** While true, a query never settles. */
  isStalled = false;
  /** After this many executions, every query and statement fails, as if the process had ended. */
  remainingExecutionCount = Infinity;

  private readonly driver: SqlDriver;

  constructor(driver: SqlDriver) {
    this.driver = driver;
  }

  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    if (this.isStalled) return new Promise(() => undefined);
    return this.consumeExecution()
      ? this.driver.queryRows(sql, parameters)
      : this.driver.queryRows(FAILING_SQL);
  }

  executeTransaction(statements: readonly SqlStatement[]): Promise<void> {
    return this.driver.executeTransaction(
      this.isStorageFull
        ? [{ sql: FAILING_SQL }]
        : statements.flatMap((statement) => this.injectFailure(statement)),
    );
  }

  /** Each parameter row is one execution. */
  private injectFailure({ sql, parameterRows = [[]] }: SqlStatement): SqlStatement[] {
    const allowedRows = parameterRows.filter(() => this.consumeExecution());
    const statement = { sql, parameterRows: allowedRows };
    return allowedRows.length < parameterRows.length
      ? [statement, { sql: FAILING_SQL }]
      : [statement];
  }

  private consumeExecution(): boolean {
    this.remainingExecutionCount -= 1;
    return this.remainingExecutionCount >= 0;
  }
}
