import { v4 as createUuid } from 'uuid';

import { CloudError } from '../../src/api/sync/CloudError';
import type { StoredRecord } from '../../src/types/records';
import type {
  AccountStatus,
  ChangePage,
  CloudFailure,
  PushResult,
  SyncStore,
} from '../../src/types/sync';
import { getRecordKey, isNewerVersion } from '../../src/utils/records/recordVersions';

interface Zone {
  /** A token of another generation has expired. */
  generationId: string;
  lastSequence: number;
  /** The latest change of each record, in ascending `sequence`. */
  changesByKey: Map<string, { sequence: number; record: StoredRecord }>;
}

/** An in-memory iCloud. Give several stores the same instance to simulate several devices. */
export class FakeSyncStore implements SyncStore {
  account: AccountStatus = { status: 'available', accountId: 'first-account' };
  delayMs = 0;
  pageRecordCount = 200;
  maxBatchRecordCount = 400;
  /** While set, every request rejects with it. */
  requestFailure: CloudFailure | undefined;
  /** Fails single records of a push. */
  findRecordFailure: ((record: StoredRecord) => CloudFailure | undefined) | undefined;
  /** Runs while a request is in flight, for example to make a competing edit. */
  onRequest: ((methodName: keyof SyncStore) => unknown) | undefined;

  private readonly zonesByAccountId = new Map<string, Zone | 'deleted'>();

  async getStatus(): Promise<AccountStatus> {
    await this.beginRequest('getStatus');
    return this.account;
  }

  async createZone(): Promise<void> {
    await this.beginRequest('createZone');
    const accountId = this.getAccountId();
    if (typeof this.zonesByAccountId.get(accountId) === 'object') return;
    const zone = { generationId: createUuid(), lastSequence: 0, changesByKey: new Map() };
    this.zonesByAccountId.set(accountId, zone);
  }

  async pushRecords(records: readonly StoredRecord[]): Promise<PushResult[]> {
    await this.beginRequest('pushRecords');
    if (records.length > this.maxBatchRecordCount) throw new CloudError({ code: 'limitExceeded' });
    return records.map((record) => {
      const failure = this.findRecordFailure?.(record);
      return failure ? { status: 'failed', failure } : this.saveRecord(record);
    });
  }

  async pullChanges(since: string | undefined): Promise<ChangePage> {
    await this.beginRequest('pullChanges');
    const zone = this.getZone();
    const [generationId, sequenceText] = (since ?? `${zone.generationId}/0`).split('/');
    if (generationId !== zone.generationId) throw new CloudError({ code: 'changeTokenExpired' });
    const changes = [...zone.changesByKey.values()].filter(
      ({ sequence }) => sequence > Number(sequenceText),
    );
    const pageChanges = changes.slice(0, this.pageRecordCount);
    return {
      records: pageChanges.map(({ record }) => record),
      changeToken: `${generationId}/${pageChanges.at(-1)?.sequence ?? zone.lastSequence}`,
      hasMore: changes.length > pageChanges.length,
    };
  }

  /** Writes as another device's push would. */
  saveRecord(record: StoredRecord): PushResult {
    const zone = this.getZone();
    const key = getRecordKey(record);
    const savedRecord = zone.changesByKey.get(key)?.record;
    if (savedRecord && isNewerVersion(savedRecord, record)) return { status: 'superseded' };
    if (isNewerVersion(record, savedRecord)) {
      zone.lastSequence += 1;
      zone.changesByKey.delete(key);
      zone.changesByKey.set(key, { sequence: zone.lastSequence, record });
    }
    return { status: 'saved' };
  }

  /** Lists the current account's records, tombstones included. */
  listRecords(): StoredRecord[] {
    const zone = this.zonesByAccountId.get(this.getAccountId());
    if (typeof zone !== 'object') return [];
    return Array.from(zone.changesByKey.values(), ({ record }) => record);
  }

  /** Runs `callback` once, while the next request to `expectedMethodName` is in flight. */
  runDuringNextRequest(expectedMethodName: keyof SyncStore, callback: () => unknown): void {
    this.onRequest = (methodName) => {
      if (methodName !== expectedMethodName) return undefined;
      this.onRequest = undefined;
      return callback();
    };
  }

  expireTokens(): void {
    this.getZone().generationId = createUuid();
  }

  /** Does what "Delete data from iCloud" in the system's settings does. */
  deleteZone(): void {
    this.zonesByAccountId.set(this.getAccountId(), 'deleted');
  }

  private async beginRequest(methodName: keyof SyncStore): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    await this.onRequest?.(methodName);
    if (this.requestFailure) throw new CloudError(this.requestFailure);
  }

  private getAccountId(): string {
    if (this.account.status !== 'available') throw new CloudError({ code: this.account.status });
    return this.account.accountId;
  }

  private getZone(): Zone {
    const zone = this.zonesByAccountId.get(this.getAccountId());
    if (zone === undefined) throw new CloudError({ code: 'zoneNotFound' });
    if (zone === 'deleted') throw new CloudError({ code: 'userDeletedZone' });
    return zone;
  }
}
