import {
  createDequeueEntriesStatement,
  type OutboxEntry,
  queryOutboxEntries,
} from '../../api/database/outboxRepository';
import { CloudError, findCloudFailure } from '../../api/sync/CloudError';
import type { StoredRecord } from '../../types/records';
import type { CloudFailure, PushResult, SyncStore } from '../../types/sync';
import type { AppStore } from '../core/createAppStore';

/** CloudKit accepts about 400 records and 2 MB a request. */
const BATCH_RECORD_COUNT = 150;

function readBatch(store: AppStore, previousBatch: readonly OutboxEntry[]): Promise<OutboxEntry[]> {
  const afterSequence = previousBatch.at(-1)?.sequence ?? 0;
  return store.database.runExclusive((driver) =>
    queryOutboxEntries(driver, { afterSequence, maxCount: BATCH_RECORD_COUNT }),
  );
}

/** Halves a batch that the cloud refuses as too large. */
async function pushBatch(syncStore: SyncStore, records: StoredRecord[]): Promise<PushResult[]> {
  try {
    return await syncStore.pushRecords(records);
  } catch (error) {
    const failure = findCloudFailure(error);
    if (failure?.code !== 'limitExceeded') throw error;
    if (records.length === 1) return [{ status: 'failed', failure }];
    const middleIndex = Math.ceil(records.length / 2);
    return [
      ...(await pushBatch(syncStore, records.slice(0, middleIndex))),
      ...(await pushBatch(syncStore, records.slice(middleIndex))),
    ];
  }
}

/** True when the following batches would fail in the same way. */
function isGeneralFailure({ code, retryAfterMs }: CloudFailure): boolean {
  return retryAfterMs !== undefined || (code !== 'limitExceeded' && code !== 'unavailable');
}

/** A record that fails stays in the outbox without blocking the others, and the call rejects. */
export async function pushOutbox(
  store: AppStore,
  syncStore: SyncStore,
): Promise<{ hasSupersededRecords: boolean }> {
  const failures: CloudFailure[] = [];
  let hasSupersededRecords = false;
  let batch = await readBatch(store, []);
  while (batch.length > 0) {
    const results = await pushBatch(
      syncStore,
      batch.map(({ record }) => record),
    );
    const completedEntries = batch.filter((_, index) => results[index]?.status !== 'failed');
    await store.database.executeTransaction([createDequeueEntriesStatement(completedEntries)]);
    for (const result of results) {
      if (result.status === 'superseded') hasSupersededRecords = true;
      if (result.status !== 'failed') continue;
      if (isGeneralFailure(result.failure)) throw new CloudError(result.failure);
      failures.push(result.failure);
    }
    batch = await readBatch(store, batch);
  }
  if (failures[0]) throw new CloudError(failures[0]);
  return { hasSupersededRecords };
}
