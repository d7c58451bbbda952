import type { StoredRecord } from './records';

export const CLOUD_ERROR_CODES = [
  'offline',
  'noAccount',
  'restricted',
  'quotaExceeded',
  'unavailable',
  'limitExceeded',
  'changeTokenExpired',
  'zoneNotFound',
  'userDeletedZone',
] as const;
export type CloudErrorCode = (typeof CLOUD_ERROR_CODES)[number];

export interface CloudFailure {
  code: CloudErrorCode;
  /** The least delay before the next request. */
  retryAfterMs?: number;
  /** The technical cause. */
  detail?: string;
}

export type AccountStatus =
  | { status: 'available'; accountId: string }
  | { status: 'noAccount' | 'restricted' | 'unavailable' };

/** `superseded`: the cloud has a newer version, which the next pull delivers. */
export type PushResult =
  { status: 'saved' | 'superseded' } | { status: 'failed'; failure: CloudFailure };

export interface ChangePage {
  records: StoredRecord[];
  changeToken: string;
  hasMore: boolean;
}

/** The user's private cloud database. A request that fails as a whole rejects with `CloudError`. */
export interface SyncStore {
  getStatus(): Promise<AccountStatus>;
  /** Creates the zone that holds the records, unless it exists. */
  createZone(): Promise<void>;
  /** Never overwrites a newer version. Returns one result for each record, in the same order. */
  pushRecords(records: readonly StoredRecord[]): Promise<PushResult[]>;
  /** `since` is the `changeToken` of the previous page; without it, paging starts at the beginning. */
  pullChanges(since: string | undefined): Promise<ChangePage>;
}

/** What this device knows about the cloud between launches. */
export interface SyncCheckpoint {
  accountId?: string;
  changeToken?: string;
  lastSyncedAt?: number;
  /** The user deleted the app's data in the system's iCloud settings. */
  isZoneDeleted?: boolean;
}

/** Why the device is not synced. */
export type SyncProblem =
  | 'offline'
  | 'slow'
  | 'unavailable'
  | 'noAccount'
  | 'restricted'
  | 'quotaExceeded'
  | 'accountChanged'
  | 'userDeletedZone'
  | 'localStorage';

export interface SyncState {
  isSyncing: boolean;
  problem?: SyncProblem;
  /** The technical cause of `problem`. */
  detail?: string;
  /** The number of records that await their upload. */
  pendingCount: number;
  lastSyncedAt?: number;
}
