import {
  queryEditedDeletedSetups,
  queryUsedDeletedDevices,
} from '../../api/database/deletionQueries';
import {
  createDequeueRecordsStatement,
  createEnqueueStatement,
} from '../../api/database/outboxRepository';
import { createMergeStatements, queryRecordsByIdentity } from '../../api/database/recordRepository';
import { querySyncCheckpoint, writeSyncCheckpoint } from '../../api/database/syncCheckpoint';
import type { ChangePage, SyncStore } from '../../types/sync';
import { undeleteRecord } from '../../utils/records/contentVersions';
import { mergePulledRecords } from '../../utils/sync/mergePulledRecords';
import { applyRecordsToMemory } from '../core/applyToMemory';
import { commitVersionedRecords } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';
import { purgeDeletedContent } from '../core/purgeDeletedContent';

/** The records and the token share one transaction, so the token never passes an unsaved record. */
function savePage(store: AppStore, { records, changeToken }: ChangePage): Promise<void> {
  return store.database.runExclusive(async (driver) => {
    const { newerRecords, acknowledgedRecords, retainedRecords } = mergePulledRecords(
      records,
      await queryRecordsByIdentity(driver, records),
      store.getState().writerId,
    );
    const changedRecords = [...newerRecords, ...retainedRecords];
    await writeSyncCheckpoint(driver, { changeToken }, [
      ...createMergeStatements(changedRecords),
      createDequeueRecordsStatement(acknowledgedRecords),
      createEnqueueStatement(retainedRecords),
    ]);
    if (changedRecords.length > 0) applyRecordsToMemory(store, changedRecords);
  });
}

/** Restores each setup and custom device that one device deleted while another went on using it. */
async function undeleteUsedRecords(store: AppStore): Promise<void> {
  // Setups come first, because a restored setup may use a deleted custom device.
  for (const queryTombstones of [queryEditedDeletedSetups, queryUsedDeletedDevices]) {
    const tombstones = await store.database.runExclusive(queryTombstones);
    commitVersionedRecords(
      store,
      tombstones.map((tombstone) => undeleteRecord(tombstone, store.getState().writerId)),
    );
  }
}

export async function pullChanges(store: AppStore, syncStore: SyncStore): Promise<void> {
  let { changeToken } = await store.database.runExclusive(querySyncCheckpoint);
  let hasMore = true;
  while (hasMore) {
    const page = await syncStore.pullChanges(changeToken);
    await savePage(store, page);
    ({ changeToken, hasMore } = page);
  }
  await undeleteUsedRecords(store);
  await purgeDeletedContent(store);
}
