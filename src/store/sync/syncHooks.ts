import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { SyncState } from '../../types/sync';
import { memoizeByObject } from '../../utils/collections/memoize';
import type { AppStore } from '../core/createAppStore';
import { useAppState, useAppStore } from '../core/storeContext';
import { INITIAL_SYNC_STATE, SyncController } from './SyncController';

const IDLE_STATE_STORE = createStore(() => INITIAL_SYNC_STATE);

const findSyncController = memoizeByObject((store: AppStore) => {
  const { syncStore } = store.services;
  return syncStore && new SyncController(store, syncStore);
});

/** Returns undefined on a device without iCloud. */
export function useSyncController(): SyncController | undefined {
  return findSyncController(useAppStore());
}

export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useSyncController()?.stateStore ?? IDLE_STATE_STORE, selector);
}

/** Call once, at the root. Nothing syncs until the library has loaded. */
export function useAutomaticSync(): void {
  const controller = useSyncController();
  const isLoaded = useAppState((state) => state.libraryLoad.status === 'ready');

  useEffect(() => {
    if (!controller || !isLoaded) return undefined;
    const stopAutomaticSync = controller.startAutomaticSync();
    // Leaving the app also syncs, to upload the last edits before iOS suspends it.
    const subscription = AppState.addEventListener('change', () => controller.scheduleSync(0));
    return () => {
      subscription.remove();
      stopAutomaticSync();
    };
  }, [controller, isLoaded]);
}
