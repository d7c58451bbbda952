import type { RecordType, StoredRecord } from '../../types/records';
import type { SqlDriver, SqlStatement } from '../../types/services';
import {
  createOutboxStatement,
  createStaleSummaryStatement,
  createUpsertStatements,
  queryRecords,
  type RecordFilter,
} from './recordRepository';

const WRITE_RETRY_DELAY_MS = 3000;

/**
 * Serialises all access to SQLite and queues local writes. A write that fails stays queued and is
 * retried, and reads include it meanwhile, so an edit is never dropped or hidden.
 */
export class Database {
  private readonly driver: SqlDriver;
  private readonly onWriteResult: (isSuccess: boolean) => void;
  private lastTask: Promise<unknown> = Promise.resolve();
  private pendingRecords: StoredRecord[] = [];
  private pendingStatements: SqlStatement[] = [];
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(driver: SqlDriver, onWriteResult: (isSuccess: boolean) => void) {
    this.driver = driver;
    this.onWriteResult = onWriteResult;
  }

  /** Runs `task` after all earlier tasks. `task` must not await another method of this class. */
  runExclusive<Result>(task: (driver: SqlDriver) => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(() => task(this.driver));
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  /** Writes local edits and their outbox entries in one transaction. */
  enqueueRecords(records: readonly StoredRecord[]): void {
    this.pendingRecords = this.pendingRecords.concat(records);
    void this.flushWrites();
  }

  enqueueStatement(statement: SqlStatement): void {
    this.pendingStatements = this.pendingStatements.concat(statement);
    void this.flushWrites();
  }

  /** Attempts the queued writes now. Never rejects: `onWriteResult` receives the outcome. */
  flushWrites(): Promise<void> {
    return this.runExclusive(() => this.writePending());
  }

  readRecords(types: readonly RecordType[], filter?: RecordFilter): Promise<StoredRecord[]> {
    return this.runExclusive(async (driver) => {
      const recordsById = new Map<string, StoredRecord>();
      for (const type of types) {
        for (const record of await queryRecords(driver, type, filter))
          recordsById.set(record.id, record);
      }
      for (const record of this.pendingRecords) {
        const isMatch =
          types.includes(record.type) && (!filter || record[filter.column] === filter.value);
        if (isMatch) recordsById.set(record.id, record);
      }
      return [...recordsById.values()].filter((record) => !record.isDeleted);
    });
  }

  private async writePending(): Promise<void> {
    const { pendingRecords: records, pendingStatements: statements } = this;
    if (records.length + statements.length === 0) return;
    clearTimeout(this.retryTimer);
    const recordStatements =
      records.length === 0
        ? []
        : [
            ...createUpsertStatements(records),
            createOutboxStatement(records),
            createStaleSummaryStatement(records),
          ];
    try {
      await this.driver.executeTransaction([...statements, ...recordStatements]);
    } catch {
      this.retryTimer = setTimeout(() => void this.flushWrites(), WRITE_RETRY_DELAY_MS);
      this.onWriteResult(false);
      return;
    }
    // More may have been queued during the transaction.
    this.pendingRecords = this.pendingRecords.slice(records.length);
    this.pendingStatements = this.pendingStatements.slice(statements.length);
    this.onWriteResult(true);
  }
}
