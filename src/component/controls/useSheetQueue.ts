import { createContext, useContext, useId, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

/** The ids of the sheets that one view controller presents, in the order in which they mounted. */
type SheetQueue = StoreApi<{ sheetIds: readonly string[] }>;

export function createSheetQueue(): SheetQueue {
  return createStore<{ sheetIds: readonly string[] }>(() => ({ sheetIds: [] }));
}

/** `AppProviders` provides the queue of the screens, and each sheet one for its children. */
export const SheetQueueContext = createContext(createSheetQueue());

/**
 * Returns false while an earlier sibling sheet is mounted. iOS refuses to present a second modal from
 * one view controller, and React Native never retries, so that sheet would stay invisible.
 */
export function useSheetQueue(): boolean {
  const sheetId = useId();
  const queue = useContext(SheetQueueContext);

  useLayoutEffect(() => {
    queue.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () => {
      // Within one frame, the next presentation could reach UIKit before this dismissal.
      requestAnimationFrame(() =>
        queue.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) })),
      );
    };
  }, [queue, sheetId]);

  return useStore(
    queue,
    ({ sheetIds: [firstSheetId = sheetId] }) => Platform.OS !== 'ios' || firstSheetId === sheetId,
  );
}
