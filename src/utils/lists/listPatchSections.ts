import type { CatalogueDevice } from '../../types/catalogue';
import type { SetupGraph } from '../../types/graph';
import type { ListSection, PatchOrder, PatchRow } from '../../types/lists';
import { appendToGroup } from '../collections/groupBy';
import { memoizeByObject } from '../collections/memoize';
import { memoizeByPair } from '../collections/memoizePair';
import { sortNaturally } from '../format/textOrder';
import { listDeviceSections } from './listDeviceSections';
import { listPatchRows } from './listPatchRows';

const getSocketRanks = memoizeByObject(({ sockets }: CatalogueDevice) => {
  const sortedSockets = sortNaturally(sockets, ({ label }) => label);
  return new Map(sortedSockets.map(({ id }, index) => [id, index]));
});

/** Returns the rank, by label, of the socket that `row` occupies on the device `instanceId`. */
function getSocketRank({ from, to }: PatchRow, instanceId: string): number {
  const { node } = from.socketRef.instanceId === instanceId ? from : to;
  return (node && getSocketRanks(node.device).get(node.socket.id)) ?? -1;
}

const groupRowsByInstanceId = memoizeByObject((graph: SetupGraph) => {
  const rowsByInstanceId = new Map<string, PatchRow[]>();
  for (const row of listPatchRows(graph)) {
    const fromId = row.from.socketRef.instanceId;
    const toId = row.to.socketRef.instanceId;
    appendToGroup(rowsByInstanceId, fromId, row);
    if (toId !== fromId) appendToGroup(rowsByInstanceId, toId, row);
  }
  for (const [instanceId, rows] of rowsByInstanceId) {
    const sortedRows = rows
      .map((row) => ({ row, rank: getSocketRank(row, instanceId) }))
      .sort((first, second) => first.rank - second.rank)
      .map(({ row }) => row);
    rowsByInstanceId.set(instanceId, sortedRows);
  }
  return rowsByInstanceId;
});

function listInstanceRows(graph: SetupGraph, instanceId: string): readonly PatchRow[] {
  return groupRowsByInstanceId(graph).get(instanceId) ?? [];
}

function groupByDevice(graph: SetupGraph): ListSection<PatchRow>[] {
  return sortNaturally(graph.instances.values(), ({ name }) => name).map(({ id, name }) => ({
    id,
    title: name,
    rows: listInstanceRows(graph, id),
  }));
}

function groupByCase(graph: SetupGraph): ListSection<PatchRow>[] {
  return listDeviceSections(graph).map((section) => ({
    ...section,
    rows: [...new Set(section.rows.flatMap(({ id }) => listInstanceRows(graph, id)))],
  }));
}

/** A cable between two devices, cases or locations is listed under both. No section is empty. */
export const listPatchSections = memoizeByPair(
  (graph: SetupGraph, order: PatchOrder): readonly ListSection<PatchRow>[] => {
    const rows = listPatchRows(graph);
    if (order === 'number') return rows.length > 0 ? [{ id: 'all', rows }] : [];

    const orphanedRows = rows.filter(({ from, to }) => !from.instance && !to.instance);
    return [
      { id: 'orphaned', rows: orphanedRows },
      ...(order === 'device' ? groupByDevice(graph) : groupByCase(graph)),
    ].filter((section) => section.rows.length > 0);
  },
);
