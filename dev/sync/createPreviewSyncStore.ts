import type { StoredRecord } from '../../src/types/records';
import type { SyncStore } from '../../src/types/sync';
import { FakeSyncStore } from './FakeSyncStore';

const SCENARIOS = {
  available: () => undefined,
  slow: (cloud) => (cloud.delayMs = 20_000),
  offline: (cloud) => (cloud.requestFailure = { code: 'offline' }),
  unavailable: (cloud) =>
    (cloud.requestFailure = { code: 'unavailable', detail: 'Service Unavailable (CKError 6)' }),
  noAccount: (cloud) => (cloud.account = { status: 'noAccount' }),
  restricted: (cloud) => (cloud.account = { status: 'restricted' }),
  quotaExceeded: (cloud) => (cloud.findRecordFailure = () => ({ code: 'quotaExceeded' })),
  accountChanged: (cloud) => (cloud.account = { status: 'available', accountId: 'second-account' }),
  userDeletedZone: (cloud) => cloud.deleteZone(),
} satisfies Record<string, (cloud: FakeSyncStore) => unknown>;

declare global {
  interface Window {
    /** Puts the preview's iCloud into one of `SCENARIOS`, for the next sync. */
    setSyncScenario(name: string): void;
    /** Writes to the preview's iCloud as another device would, for the next sync. */
    saveCloudRecord(record: StoredRecord): Promise<void>;
  }
}

function applyScenario(cloud: FakeSyncStore, name: string): void {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new Error(`Sync scenario ${name} is not one of ${Object.keys(SCENARIOS).join(', ')}`);
  }
  const { account, delayMs, requestFailure, findRecordFailure } = new FakeSyncStore();
  Object.assign(cloud, { account, delayMs, requestFailure, findRecordFailure });
  SCENARIOS[name as keyof typeof SCENARIOS](cloud);
}

/** `?sync=quotaExceeded` selects a scenario, and `?sync=none` a device without iCloud. */
export function createPreviewSyncStore(query: string): SyncStore | undefined {
  const scenarioName = new URLSearchParams(query).get('sync') ?? 'available';
  if (scenarioName === 'none') return undefined;
  const cloud = new FakeSyncStore();
  applyScenario(cloud, scenarioName);
  window.setSyncScenario = (name) => applyScenario(cloud, name);
  window.saveCloudRecord = async (record) => {
    await cloud.createZone();
    cloud.saveRecord(record);
  };
  return cloud;
}
