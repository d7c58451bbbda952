import { SETUP_CHILD_TYPES } from '../../types/records';
import { EMPTY_TABLES } from '../../utils/records/recordChanges';
import { applyChangesToMemory } from './applyToMemory';
import { CLOSED_SETUP_STATE, createFailedLoad, type LoadState } from './appState';
import type { AppStore } from './createAppStore';
import { readSetupChildren } from './readRecords';

const EMPTY_CHILD_TABLES = Object.fromEntries(
  SETUP_CHILD_TYPES.map((type) => [type, EMPTY_TABLES[type]]),
);

export function closeSetup(store: AppStore): void {
  store.setState(({ tables }) => ({
    ...CLOSED_SETUP_STATE,
    tables: { ...tables, ...EMPTY_CHILD_TABLES },
  }));
}

/** Replaces the setup in memory. The outcome is in `setupLoad`. */
export async function openSetup(store: AppStore, setupId: string): Promise<void> {
  closeSetup(store);
  const setupLoad: LoadState = { status: 'loading' };
  const isSuperseded = (): boolean => store.getState().setupLoad !== setupLoad;
  store.setState({ openSetupId: setupId, setupLoad });
  try {
    const changes = await readSetupChildren(store, setupId);
    if (isSuperseded()) return;
    applyChangesToMemory(store, changes);
    store.setState({ setupLoad: { status: 'ready' } });
  } catch (error) {
    if (!isSuperseded()) store.setState({ setupLoad: createFailedLoad(error) });
  }
}
