import { queryPurgeableRecords } from '../../api/database/recordRepository';
import { DELETE_ORPHANED_SUMMARIES_STATEMENT } from '../../api/database/setupSummaryRepository';
import { purgeRecord } from '../../utils/records/purgedRecords';
import { commitVersionedRecords } from './commitChanges';
import type { AppStore } from './createAppStore';

/**
 * Erases the contents of the setups that were deleted before `deletedBefore`, in milliseconds since
 * the epoch, and the pictures that no custom device shows.
 */
export async function purgeDeletedContent(
  store: AppStore,
  deletedBefore = Number.MAX_SAFE_INTEGER,
): Promise<void> {
  const records = await store.database.runExclusive((driver) =>
    queryPurgeableRecords(driver, deletedBefore),
  );
  if (records.length === 0) return;
  commitVersionedRecords(store, records.map(purgeRecord));
  store.database.enqueueStatement(DELETE_ORPHANED_SUMMARIES_STATEMENT);
}
