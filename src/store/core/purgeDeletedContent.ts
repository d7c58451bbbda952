import { queryDeletedSetupContents, queryUnusedImages } from '../../api/database/deletionQueries';
import { DELETE_ORPHANED_SUMMARIES_STATEMENT } from '../../api/database/setupSummaryRepository';
import type { StoredRecord } from '../../types/records';
import type { SqlDriver } from '../../types/services';
import { purgeRecord } from '../../utils/records/purgedRecords';
import { commitVersionedRecords } from './commitChanges';
import type { AppStore } from './createAppStore';

/** Without a sync, it is unknown whether another device still edits a deleted setup. */
const RETENTION_MS = 30 * 24 * 60 * 60_000;

async function purgeRecords(
  store: AppStore,
  queryRecords: (driver: SqlDriver) => Promise<StoredRecord[]>,
): Promise<void> {
  const records = await store.database.runExclusive(queryRecords);
  if (records.length === 0) return;
  commitVersionedRecords(store, records.map(purgeRecord));
  store.database.enqueueStatement(DELETE_ORPHANED_SUMMARIES_STATEMENT);
}

/** Erases the contents of deleted setups, and unused pictures. Call only after a complete pull. */
export async function purgeDeletedContent(store: AppStore): Promise<void> {
  await purgeRecords(store, queryDeletedSetupContents);
  await purgeRecords(store, queryUnusedImages);
}

export function purgeExpiredSetups(store: AppStore): Promise<void> {
  return purgeRecords(store, (driver) =>
    queryDeletedSetupContents(driver, Date.now() - RETENTION_MS),
  );
}
