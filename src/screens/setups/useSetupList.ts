import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useAppState, useAppStore } from '../../store/core/storeContext';
import {
  refreshSetupSummaries,
  type SetupSummaries,
} from '../../store/setups/refreshSetupSummaries';
import { listSetupsByLastEdit, type SetupListItem } from '../../utils/setups/listSetupsByLastEdit';

/** Returns undefined until the cache is read. Summaries refresh only while the screen is focused. */
export function useSetupList(): readonly SetupListItem[] | undefined {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const setups = useAppState((state) => state.tables.setup);
  // `tables` has a new identity after every local or pulled change, also to a closed setup.
  const focusedTables = useAppState((state) => (isFocused ? state.tables : undefined));
  // A write marks summaries stale only once it succeeds.
  const hasSaveFailed = useAppState((state) => state.hasSaveFailed);
  const [summaries, setSummaries] = useState<SetupSummaries>();

  useEffect(() => {
    if (!focusedTables) return undefined;
    const abortController = new AbortController();
    void refreshSetupSummaries(store, {
      signal: abortController.signal,
      onSummaries: (updates) =>
        setSummaries((current) => new Map([...(current ?? []), ...updates])),
    });
    return () => abortController.abort();
  }, [store, focusedTables, hasSaveFailed]);

  return useMemo(
    () => summaries && listSetupsByLastEdit(setups.values(), summaries),
    [setups, summaries],
  );
}
