import type { StoredRecord } from '../../types/records';
import type { SqlDriver } from '../../types/services';
import { PURGED_PAYLOAD } from '../../utils/records/purgedRecords';
import { runRecordQuery } from './recordRepository';

/** True when a record of `setup` was edited after the setup's own version. */
const HAS_LATER_EDIT_CONDITION = `EXISTS (
  SELECT 1 FROM record AS child
    WHERE child.setupId = setup.id AND child.isDeleted = 0 AND child.modifiedAt > setup.modifiedAt
)`;

/** Returns the tombstones of setups whose contents were edited after the deletion. */
export function queryEditedDeletedSetups(driver: SqlDriver): Promise<StoredRecord[]> {
  return runRecordQuery(
    driver,
    `SELECT * FROM record AS setup WHERE type = 'setup' AND isDeleted = 1
      AND ${HAS_LATER_EDIT_CONDITION}`,
  );
}

/** Returns the tombstones of custom devices that an existing setup uses. */
export function queryUsedDeletedDevices(driver: SqlDriver): Promise<StoredRecord[]> {
  // With `+id`, SQLite starts from the tombstones, and reads no instance when there are none.
  return runRecordQuery(
    driver,
    `SELECT * FROM record WHERE type = 'customDevice' AND isDeleted = 1 AND +id IN (
      SELECT payload ->> 'catalogueDeviceId' FROM record
      WHERE type = 'instance' AND isDeleted = 0 AND json_valid(payload)
        AND setupId IN (SELECT id FROM record WHERE type = 'setup' AND isDeleted = 0)
    )`,
  );
}

/** Returns the contents of the setups that were deleted before `deletedBefore` and not edited since. */
export function queryDeletedSetupContents(
  driver: SqlDriver,
  deletedBefore = Number.MAX_SAFE_INTEGER,
): Promise<StoredRecord[]> {
  // A child that was deleted after its setup stays: reverting its purge would restore the setup.
  return runRecordQuery(
    driver,
    `SELECT content.* FROM record AS setup CROSS JOIN record AS content ON content.setupId = setup.id
      WHERE setup.type = 'setup' AND setup.isDeleted = 1 AND setup.modifiedAt < ?
        AND NOT ${HAS_LATER_EDIT_CONDITION}
        AND content.modifiedAt <= setup.modifiedAt AND content.payload != ?`,
    [deletedBefore, PURGED_PAYLOAD],
  );
}

/** Searches the payloads as text, so that a device from a newer app version keeps its pictures. */
export function queryUnusedImages(driver: SqlDriver): Promise<StoredRecord[]> {
  return runRecordQuery(
    driver,
    `SELECT * FROM record AS image WHERE type = 'panelImage' AND isDeleted = 0 AND NOT EXISTS (
      SELECT 1 FROM record
        WHERE type = 'customDevice' AND isDeleted = 0 AND instr(payload, image.id) > 0
    )`,
  );
}
