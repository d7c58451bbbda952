import { ENQUEUE_ALL_STATEMENT } from '../../api/database/outboxRepository';
import { querySyncCheckpoint, writeSyncCheckpoint } from '../../api/database/syncCheckpoint';
import { findCloudFailure } from '../../api/sync/CloudError';
import type { SyncCheckpoint, SyncProblem, SyncStore } from '../../types/sync';
import type { AppStore } from '../core/createAppStore';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';

function updateCheckpoint(store: AppStore, fields: SyncCheckpoint): Promise<void> {
  return store.database.runExclusive((driver) => writeSyncCheckpoint(driver, fields));
}

/** Enqueues every record. The next pull starts at the beginning and dequeues what the cloud has. */
function resetCheckpoint(store: AppStore, fields: SyncCheckpoint = {}): Promise<void> {
  return store.database.runExclusive((driver) =>
    writeSyncCheckpoint(driver, { ...fields, changeToken: undefined }, [ENQUEUE_ALL_STATEMENT]),
  );
}

/** Returns what forbids a sync with the current account. The first account needs no consent. */
async function checkAccount(
  store: AppStore,
  syncStore: SyncStore,
): Promise<SyncProblem | undefined> {
  const account = await syncStore.getStatus();
  if (account.status !== 'available') return account.status;
  const { accountId, isZoneDeleted } = await store.database.runExclusive(querySyncCheckpoint);
  if (accountId === undefined) await updateCheckpoint(store, { accountId: account.accountId });
  else if (accountId !== account.accountId) return 'accountChanged';
  return isZoneDeleted ? 'userDeletedZone' : undefined;
}

/** Pulls first, so that a full iCloud still delivers the edits of other devices. */
async function exchangeRecords(store: AppStore, syncStore: SyncStore): Promise<void> {
  await pullChanges(store, syncStore);
  const { hasSupersededRecords } = await pushOutbox(store, syncStore);
  if (hasSupersededRecords) await pullChanges(store, syncStore);
  await updateCheckpoint(store, { lastSyncedAt: Date.now() });
}

/** Runs one sync. Resolves with the account problem that prevented it, if any; rejects on failure. */
export async function runSync(
  store: AppStore,
  syncStore: SyncStore,
): Promise<SyncProblem | undefined> {
  const problem = await checkAccount(store, syncStore);
  if (problem) return problem;
  try {
    await exchangeRecords(store, syncStore);
    return undefined;
  } catch (error) {
    const code = findCloudFailure(error)?.code;
    if (code === 'userDeletedZone') await updateCheckpoint(store, { isZoneDeleted: true });
    if (code !== 'zoneNotFound' && code !== 'changeTokenExpired') throw error;
    return runFullSync(store, syncStore);
  }
}

async function runFullSync(
  store: AppStore,
  syncStore: SyncStore,
): Promise<SyncProblem | undefined> {
  // An account switch during a sync also shows as a missing zone or an expired token.
  const problem = await checkAccount(store, syncStore);
  if (problem) return problem;
  await resetCheckpoint(store);
  await syncStore.createZone();
  await exchangeRecords(store, syncStore);
  return undefined;
}

/** Like `runSync`, once the user has agreed to upload everything to the current account. */
export async function runSyncWithConsent(
  store: AppStore,
  syncStore: SyncStore,
): Promise<SyncProblem | undefined> {
  const account = await syncStore.getStatus();
  if (account.status !== 'available') return account.status;
  await syncStore.createZone();
  await resetCheckpoint(store, { accountId: account.accountId, isZoneDeleted: false });
  return runSync(store, syncStore);
}
