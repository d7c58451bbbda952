import { createStore } from 'zustand/vanilla';

import { queryOutboxCount } from '../../api/database/outboxRepository';
import { querySyncCheckpoint } from '../../api/database/syncCheckpoint';
import { findCloudFailure } from '../../api/sync/CloudError';
import type { Unsubscribe } from '../../types/services';
import type {
  CloudErrorCode,
  CloudFailure,
  SyncProblem,
  SyncState,
  SyncStore,
} from '../../types/sync';
import { getRetryDelayMs } from '../../utils/sync/getRetryDelayMs';
import type { AppStore } from '../core/createAppStore';
import { runSync, runSyncWithConsent } from './runSync';

const EDIT_DELAY_MS = 2000;
const POLL_INTERVAL_MS = 60_000;
const SLOW_THRESHOLD_MS = 15_000;

const PROBLEMS_BY_CODE: Record<CloudErrorCode, SyncProblem> = {
  offline: 'offline',
  noAccount: 'noAccount',
  restricted: 'restricted',
  quotaExceeded: 'quotaExceeded',
  userDeletedZone: 'userDeletedZone',
  unavailable: 'unavailable',
  limitExceeded: 'unavailable',
  changeTokenExpired: 'unavailable',
  zoneNotFound: 'unavailable',
};

export const INITIAL_SYNC_STATE: SyncState = { isSyncing: false, pendingCount: 0 };

type SyncTask = typeof runSync;

interface SyncOutcome {
  problem?: SyncProblem;
  failure?: CloudFailure;
}

/** Decides when to sync, runs one sync at a time, and publishes the state that the screens show. */
export class SyncController {
  readonly stateStore = createStore(() => INITIAL_SYNC_STATE);

  private readonly store: AppStore;
  private readonly syncStore: SyncStore;
  private isStarted = false;
  private isConnected = true;
  private failureCount = 0;
  /** The cloud has asked for no request before this time. */
  private throttledUntil = 0;
  private lastSync: Promise<void> = Promise.resolve();
  private scheduledSync: { timer: ReturnType<typeof setTimeout>; dueAt: number } | undefined;

  constructor(store: AppStore, syncStore: SyncStore) {
    this.store = store;
    this.syncStore = syncStore;
  }

  /** Syncs now, on reconnection, after edits and periodically, until the result is called. */
  startAutomaticSync(): Unsubscribe {
    this.isStarted = true;
    const unsubscribeFromOutbox = this.store.database.subscribeToOutbox(() => {
      void this.refreshProgress();
      // After a failure, the backoff decides.
      if (this.failureCount === 0) this.scheduleSync(EDIT_DELAY_MS);
    });
    const unsubscribeFromNetwork = this.store.services.network.subscribe((isConnected) => {
      this.isConnected = isConnected;
      this.scheduleSync(0);
    });
    return () => {
      this.isStarted = false;
      this.cancelScheduledSync();
      unsubscribeFromOutbox();
      unsubscribeFromNetwork();
    };
  }

  /** Keeps an earlier schedule, and waits longer if the cloud has asked for that. */
  scheduleSync(delayMs: number): void {
    const dueAt = Math.max(Date.now() + delayMs, this.throttledUntil);
    if (!this.isStarted || dueAt >= (this.scheduledSync?.dueAt ?? Infinity)) return;
    this.cancelScheduledSync();
    const timer = setTimeout(() => void this.syncNow(), dueAt - Date.now());
    this.scheduledSync = { timer, dueAt };
  }

  /** Starts after a running sync. Never rejects: the outcome is in `stateStore`. */
  syncNow(): Promise<void> {
    return this.enqueueSync(runSync);
  }

  /** Ends the pause after `accountChanged` or `userDeletedZone`. */
  confirmUpload(): Promise<void> {
    return this.enqueueSync(runSyncWithConsent);
  }

  private enqueueSync(task: SyncTask): Promise<void> {
    this.lastSync = this.lastSync.then(() => this.performSync(task));
    return this.lastSync;
  }

  private cancelScheduledSync(): void {
    clearTimeout(this.scheduledSync?.timer);
    this.scheduledSync = undefined;
  }

  private async performSync(task: SyncTask): Promise<void> {
    this.cancelScheduledSync();
    this.stateStore.setState({ isSyncing: true });
    const slowTimer = setInterval(() => {
      this.stateStore.setState({ problem: 'slow', detail: undefined });
      void this.refreshProgress();
    }, SLOW_THRESHOLD_MS);
    await this.refreshProgress();
    const { problem, failure } = await this.attemptSync(task);
    clearInterval(slowTimer);
    await this.refreshProgress();
    this.stateStore.setState({ isSyncing: false, problem, detail: failure?.detail });

    this.failureCount = problem ? this.failureCount + 1 : 0;
    this.throttledUntil = failure?.retryAfterMs ? Date.now() + failure.retryAfterMs : 0;
    // An edit during this sync may have scheduled the next one within the throttled time.
    if (failure?.retryAfterMs) this.cancelScheduledSync();
    this.scheduleSync(problem ? getRetryDelayMs(this.failureCount, failure) : POLL_INTERVAL_MS);
  }

  private async attemptSync(task: SyncTask): Promise<SyncOutcome> {
    if (!this.isConnected) return { problem: 'offline' };
    await this.store.database.flushWrites();
    if (this.store.getState().hasSaveFailed) return { problem: 'localStorage' };
    try {
      return { problem: await task(this.store, this.syncStore) };
    } catch (error) {
      const failure = findCloudFailure(error);
      return { problem: failure ? PROBLEMS_BY_CODE[failure.code] : 'localStorage', failure };
    }
  }

  private async refreshProgress(): Promise<void> {
    const progress = await this.store.database
      .runExclusive(async (driver) => ({
        pendingCount: await queryOutboxCount(driver),
        lastSyncedAt: (await querySyncCheckpoint(driver)).lastSyncedAt,
      }))
      // The previous figures stay; `attemptSync` reports an unreadable database.
      .catch(() => ({}));
    this.stateStore.setState(progress);
  }
}
