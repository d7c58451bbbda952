import type { RecordType, StoredRecord } from '../../types/records';
import type { SqlDriver, SqlStatement, Unsubscribe } from '../../types/services';
import { getRecordKey, indexByRecordKey, isNewerVersion } from '../../utils/records/recordVersions';
import { createEnqueueStatement } from './outboxRepository';
import {
  createMergeStatements,
  queryAllRecords,
  queryRecords,
  type RecordFilter,
} from './recordRepository';

const WRITE_RETRY_DELAY_MS = 3000;

/** Returns `savedRecords` as they will be once `pendingRecords` are written. */
function overlayRecords(
  savedRecords: readonly StoredRecord[],
  pendingRecords: readonly StoredRecord[],
): StoredRecord[] {
  const recordsByKey = indexByRecordKey(savedRecords);
  for (const record of pendingRecords) {
    const key = getRecordKey(record);
    const savedRecord = recordsByKey.get(key);
    if (!savedRecord || !isNewerVersion(savedRecord, record)) recordsByKey.set(key, record);
  }
  return [...recordsByKey.values()];
}

/**
 * Serialises all access to SQLite and queues local writes. A write that fails stays queued and is
 * retried, and reads include it meanwhile, so an edit is never dropped or hidden.
 */
export class Database {
  private readonly driver: SqlDriver;
  private readonly onWriteResult: (isSuccess: boolean) => void;
  private readonly outboxListeners = new Set<() => void>();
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

  /** Unlike a queued write, this rejects on failure and is not retried. */
  executeTransaction(statements: readonly SqlStatement[]): Promise<void> {
    return this.runExclusive((driver) => driver.executeTransaction(statements));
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

  /** Calls `listener` whenever local edits have reached the outbox. */
  subscribeToOutbox(listener: () => void): Unsubscribe {
    this.outboxListeners.add(listener);
    return () => this.outboxListeners.delete(listener);
  }

  /** Excludes tombstones. */
  readRecords(types: readonly RecordType[], filter?: RecordFilter): Promise<StoredRecord[]> {
    return this.runExclusive(async (driver) => {
      const savedRecordsByType: StoredRecord[][] = [];
      for (const type of types) savedRecordsByType.push(await queryRecords(driver, type, filter));
      const pendingRecords = this.pendingRecords
        .filter((record) => types.some((type) => type === record.type))
        .filter((record) => !filter || record[filter.column] === filter.value);
      return overlayRecords(savedRecordsByType.flat(), pendingRecords).filter(
        (record) => !record.isDeleted,
      );
    });
  }

  /** Includes tombstones and records of unknown types. */
  readAllRecords(): Promise<StoredRecord[]> {
    return this.runExclusive(async (driver) =>
      overlayRecords(await queryAllRecords(driver), this.pendingRecords),
    );
  }

  private async writePending(): Promise<void> {
    const { pendingRecords: records, pendingStatements: statements } = this;
    if (records.length + statements.length === 0) return;
    clearTimeout(this.retryTimer);
    try {
      await this.driver.executeTransaction([
        ...statements,
        ...createMergeStatements(records),
        createEnqueueStatement(records),
      ]);
    } catch {
      this.retryTimer = setTimeout(() => void this.flushWrites(), WRITE_RETRY_DELAY_MS);
      this.onWriteResult(false);
      return;
    }
    // More may have been queued during the transaction.
    this.pendingRecords = this.pendingRecords.slice(records.length);
    this.pendingStatements = this.pendingStatements.slice(statements.length);
    this.onWriteResult(true);
    if (records.length > 0) this.outboxListeners.forEach((listener) => listener());
  }
}
