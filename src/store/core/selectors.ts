import { shallow } from 'zustand/vanilla/shallow';

import type { Catalogue } from '../../types/catalogue';
import type { SetupGraph } from '../../types/graph';
import type { RecordTables, Settings } from '../../types/records';
import { createCatalogue } from '../../utils/catalogue/createCatalogue';
import { memoizeByObject } from '../../utils/collections/memoize';
import { createSetupGraph } from '../../utils/graph/createSetupGraph';
import { DEFAULT_SETTINGS } from '../../utils/records/defaultRecords';
import type { AppState } from './appState';

const getCatalogue = memoizeByObject((customDevices: RecordTables['customDevice']) =>
  createCatalogue([...customDevices.values()]),
);

/** Keyed by `setupLoad`, which lives exactly as long as its setup is open. */
const latestGraphs = new WeakMap<AppState['setupLoad'], SetupGraph>();

export function selectSettings({ tables }: AppState): Settings {
  return tables.settings.get(DEFAULT_SETTINGS.id) ?? DEFAULT_SETTINGS;
}

export function collectSetupNames({ tables }: AppState): Set<string> {
  return new Set(Array.from(tables.setup.values(), ({ name }) => name));
}

export function selectCatalogue({ tables }: AppState): Catalogue {
  return getCatalogue(tables.customDevice);
}

/**
 * Returns the open setup's graph; undefined while it loads or after another device has deleted it.
 * The object is identical until the setup changes, so derived data can be memoised by it.
 */
export function selectGraph(state: AppState): SetupGraph | undefined {
  const { openSetupId, setupLoad, tables } = state;
  const setup = openSetupId === undefined ? undefined : tables.setup.get(openSetupId);
  if (!setup || setupLoad.status !== 'ready') return undefined;

  const graph = createSetupGraph({
    setup,
    tables,
    catalogue: selectCatalogue(state),
    slackPercent: selectSettings(state).slackPercent,
  });
  const latestGraph = latestGraphs.get(setupLoad);
  if (shallow(graph, latestGraph)) return latestGraph;
  latestGraphs.set(setupLoad, graph);
  return graph;
}

/**
 * For commands that only an open workspace can issue. A text field also commits when a deleted
 * setup unmounts it, so its command uses `selectGraph`.
 */
export function getOpenGraph(store: { getState(): AppState }): SetupGraph {
  const state = store.getState();
  const graph = selectGraph(state);
  if (!graph)
    throw new Error(
      `No graph for openSetupId ${state.openSetupId} with status ${state.setupLoad.status}`,
    );
  return graph;
}
