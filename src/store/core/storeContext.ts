import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import type { SetupGraph } from '../../types/graph';
import type { Localization } from '../../types/localization';
import type { AppState } from './appState';
import type { AppStore } from './createAppStore';

export const AppStoreContext = createContext<AppStore | undefined>(undefined);

/** The workspace provides this once its setup has loaded, so its views never see a missing graph. */
export const SetupGraphContext = createContext<SetupGraph | undefined>(undefined);

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('useAppStore requires an AppStoreContext provider');
  return store;
}

/** `selector` must return an identical value for an unchanged state. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selector);
}

export function useSetupGraph(): SetupGraph {
  const graph = useContext(SetupGraphContext);
  if (!graph) throw new Error('useSetupGraph requires a SetupGraphContext provider');
  return graph;
}

export function useLocalization(): Localization {
  const { i18n } = useAppStore();
  const language = useAppState((state) => state.preferences.language);
  const lengthUnit = useAppState((state) => state.preferences.lengthUnit);
  return useMemo(
    () => ({ translate: i18n.getFixedT(language), language, lengthUnit }),
    [i18n, language, lengthUnit],
  );
}
