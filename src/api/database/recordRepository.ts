import type { RecordType, StoredRecord } from '../../types/records';
import type { SqlDriver, SqlStatement } from '../../types/services';
import { PURGED_PAYLOAD } from '../../utils/records/purgedRecords';
import type { RecordIdentity } from '../../utils/records/recordVersions';
import { createStaleSummaryStatement } from './setupSummaryRepository';

export interface RecordFilter {
  column: 'id' | 'setupId';
  value: string;
}

export type RecordRow = Omit<StoredRecord, 'isDeleted'> & { isDeleted: number };

/** True when a record of `setup` was edited after the setup's own version. */
const HAS_LATER_EDIT_CONDITION = `EXISTS (
  SELECT 1 FROM record AS child
    WHERE child.setupId = setup.id AND child.isDeleted = 0 AND child.modifiedAt > setup.modifiedAt
)`;

export function convertRowToRecord(row: RecordRow): StoredRecord {
  return { ...row, isDeleted: row.isDeleted !== 0 };
}

/** Returns the records of one type, without tombstones, in the order of their creation. */
export async function queryRecords(
  driver: SqlDriver,
  type: RecordType,
  filter?: RecordFilter,
): Promise<StoredRecord[]> {
  const condition = filter ? `AND ${filter.column} = ?` : '';
  const rows = await driver.queryRows<RecordRow>(
    `SELECT * FROM record WHERE type = ? AND isDeleted = 0 ${condition} ORDER BY rowid`,
    filter ? [type, filter.value] : [type],
  );
  return rows.map(convertRowToRecord);
}

export async function queryAllRecords(driver: SqlDriver): Promise<StoredRecord[]> {
  const rows = await driver.queryRows<RecordRow>('SELECT * FROM record ORDER BY rowid');
  return rows.map(convertRowToRecord);
}

/** Returns the stored record for each of `identities` that has one, tombstones included. */
export async function queryRecordsByIdentity(
  driver: SqlDriver,
  identities: readonly RecordIdentity[],
): Promise<StoredRecord[]> {
  // One JSON parameter has no count limit. CROSS JOIN makes `entry` the outer loop.
  const rows = await driver.queryRows<RecordRow>(
    `SELECT record.* FROM json_each(?) AS entry
      CROSS JOIN record ON record.type = entry.value ->> 0 AND record.id = entry.value ->> 1`,
    [JSON.stringify(identities.map(({ type, id }) => [type, id]))],
  );
  return rows.map(convertRowToRecord);
}

/** Returns the tombstones of setups whose contents were edited after the deletion. */
export async function queryEditedDeletedSetups(driver: SqlDriver): Promise<StoredRecord[]> {
  const rows = await driver.queryRows<RecordRow>(
    `SELECT * FROM record AS setup WHERE type = 'setup' AND isDeleted = 1
      AND ${HAS_LATER_EDIT_CONDITION}`,
  );
  return rows.map(convertRowToRecord);
}

/** Returns the tombstones of custom devices that an existing setup uses. */
export async function queryUsedDeletedDevices(driver: SqlDriver): Promise<StoredRecord[]> {
  // With `+id`, SQLite starts from the tombstones, and reads no instance when there are none.
  const rows = await driver.queryRows<RecordRow>(
    `SELECT * FROM record WHERE type = 'customDevice' AND isDeleted = 1 AND +id IN (
      SELECT payload ->> 'catalogueDeviceId' FROM record
      WHERE type = 'instance' AND isDeleted = 0 AND json_valid(payload)
        AND setupId IN (SELECT id FROM record WHERE type = 'setup' AND isDeleted = 0)
    )`,
  );
  return rows.map(convertRowToRecord);
}

/** Returns the contents of the setups that were deleted before `deletedBefore` and not edited since. */
export async function queryDeletedSetupContents(
  driver: SqlDriver,
  deletedBefore = Number.MAX_SAFE_INTEGER,
): Promise<StoredRecord[]> {
  // A child that was deleted after its setup stays: reverting its purge would restore the setup.
  const rows = await driver.queryRows<RecordRow>(
    `SELECT content.* FROM record AS setup CROSS JOIN record AS content ON content.setupId = setup.id
      WHERE setup.type = 'setup' AND setup.isDeleted = 1 AND setup.modifiedAt < ?
        AND NOT ${HAS_LATER_EDIT_CONDITION}
        AND content.modifiedAt <= setup.modifiedAt AND content.payload != ?`,
    [deletedBefore, PURGED_PAYLOAD],
  );
  return rows.map(convertRowToRecord);
}

/** Searches the payloads as text, so that a device from a newer app version keeps its pictures. */
export async function queryUnusedImages(driver: SqlDriver): Promise<StoredRecord[]> {
  const rows = await driver.queryRows<RecordRow>(
    `SELECT * FROM record AS image WHERE type = 'panelImage' AND isDeleted = 0 AND NOT EXISTS (
      SELECT 1 FROM record
        WHERE type = 'customDevice' AND isDeleted = 0 AND instr(payload, image.id) > 0
    )`,
  );
  return rows.map(convertRowToRecord);
}

/** Stores each record unless the stored version is newer, in the order of `isNewerVersion`. */
export function createMergeStatements(records: readonly StoredRecord[]): SqlStatement[] {
  const upsertStatement = {
    sql: `INSERT INTO record
        (type, id, modifiedAt, writerId, isDeleted, schemaVersion, setupId, payload)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?)
      ON CONFLICT (type, id) DO UPDATE SET
        modifiedAt = excluded.modifiedAt, writerId = excluded.writerId,
        isDeleted = excluded.isDeleted, schemaVersion = excluded.schemaVersion,
        setupId = excluded.setupId, payload = excluded.payload
      WHERE (excluded.modifiedAt, excluded.writerId) >= (record.modifiedAt, record.writerId)`,
    parameterRows: records.map((record) => [
      record.type,
      record.id,
      record.modifiedAt,
      record.writerId,
      Number(record.isDeleted),
      record.schemaVersion,
      record.setupId,
      record.payload,
    ]),
  };
  return [upsertStatement, createStaleSummaryStatement(records)];
}
