import type { Catalogue } from '../../types/catalogue';
import type { CableIndex, SetupGraph } from '../../types/graph';
import type { Cable, RecordChange, RecordTables, Setup } from '../../types/records';
import { appendToGroup } from '../collections/groupBy';
import { memoizeByObject } from '../collections/memoize';
import { applyChanges, EMPTY_TABLES } from '../records/recordChanges';
import { getSocketKey } from './socketNodes';

/** Every cable edit rebuilds the index, and most of that time would go into hashing new keys. */
const getCachedSocketKey = memoizeByObject(getSocketKey);

const getCableIndex = memoizeByObject((cables: RecordTables['cable']): CableIndex => {
  const cablesBySocketKey = new Map<string, Cable[]>();
  const cablesByInstanceId = new Map<string, Cable[]>();
  for (const cable of cables.values()) {
    const { fromSocketRef, toSocketRef } = cable;
    appendToGroup(cablesBySocketKey, getCachedSocketKey(fromSocketRef), cable);
    appendToGroup(cablesBySocketKey, getCachedSocketKey(toSocketRef), cable);
    appendToGroup(cablesByInstanceId, fromSocketRef.instanceId, cable);
    if (toSocketRef.instanceId !== fromSocketRef.instanceId) {
      appendToGroup(cablesByInstanceId, toSocketRef.instanceId, cable);
    }
  }
  return { cablesBySocketKey, cablesByInstanceId };
});

interface SetupGraphSource {
  setup: Setup;
  /** Must hold no devices, cables, cases or locations of another setup. */
  tables: RecordTables;
  catalogue: Catalogue;
  slackPercent: number;
}

export function createSetupGraph({
  setup,
  tables,
  catalogue,
  slackPercent,
}: SetupGraphSource): SetupGraph {
  return {
    setup,
    catalogue,
    slackPercent,
    instances: tables.instance,
    rackCases: tables.rackCase,
    rackItems: tables.rackItem,
    locations: tables.location,
    cables: tables.cable,
    ...getCableIndex(tables.cable),
  };
}

/** Returns the graph as it would be after `changes`, for checking an edit before it is committed. */
export function previewChanges(graph: SetupGraph, changes: readonly RecordChange[]): SetupGraph {
  const { instances, rackCases, rackItems, locations, cables } = graph;
  const tables = applyChanges(
    {
      ...EMPTY_TABLES,
      instance: instances,
      rackCase: rackCases,
      rackItem: rackItems,
      location: locations,
      cable: cables,
    },
    changes,
  );
  return createSetupGraph({
    ...graph,
    tables,
    setup: tables.setup.get(graph.setup.id) ?? graph.setup,
  });
}
