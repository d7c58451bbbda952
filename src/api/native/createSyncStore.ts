import type { SyncStore } from '../../types/sync';
import { createCloudKitStore } from '../sync/createCloudKitStore';
import NativeCloudSync from './specs/NativeCloudSync';

/** Returns undefined on Android, and in an iOS build without an iCloud container. */
export function createSyncStore(): SyncStore | undefined {
  return NativeCloudSync?.isConfigured() ? createCloudKitStore(NativeCloudSync) : undefined;
}
