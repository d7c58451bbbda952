import { shallow } from 'zustand/vanilla/shallow';

import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Cable, DeviceInstance, RecordMeta } from '../../types/records';
import type { FlowDirection, RouteEdge } from '../../types/trace';
import { findSocketNode } from '../graph/socketNodes';
import { isPassiveSocket } from '../graph/socketSignals';
import { traverseSockets } from '../graph/traverseSockets';
import { findDevicePosition } from '../length/cableEndpoints';
import { findRunningSdiSignal, listSdiOriginSockets } from './originSignals';

/** Returns the old and the new version of every record that differs. */
function listChangedRecords<Item extends RecordMeta>(
  before: ReadonlyMap<string, Item>,
  after: ReadonlyMap<string, Item>,
): Item[] {
  if (before === after) return [];
  return [
    ...[...before.values()].filter((record) => after.get(record.id) !== record),
    ...[...after.values()].filter((record) => before.get(record.id) !== record),
  ];
}

/** Includes the devices in an edited case, shelf or location. */
function listMovedInstances(previousGraph: SetupGraph, graph: SetupGraph): DeviceInstance[] {
  return [...graph.instances.values()].filter(
    (instance) =>
      !shallow(findDevicePosition(previousGraph, instance), findDevicePosition(graph, instance)),
  );
}

function listInstanceCables(graph: SetupGraph, instances: readonly DeviceInstance[]): Cable[] {
  return [...new Set(instances.map(({ id }) => id))].flatMap(
    (id) => graph.cablesByInstanceId.get(id) ?? [],
  );
}

function listNodeCables(graph: SetupGraph, nodes: readonly SocketNode[]): Cable[] {
  return nodes.flatMap(({ key }) => graph.cablesBySocketKey.get(key) ?? []);
}

function listEndNodes(graph: SetupGraph, cables: readonly Cable[]): SocketNode[] {
  return cables
    .flatMap(({ fromSocketRef, toSocketRef }) => [fromSocketRef, toSocketRef])
    .flatMap((socketRef) => findSocketNode(graph, socketRef) ?? []);
}

function listReachedCables(
  graph: SetupGraph,
  startNodes: readonly SocketNode[],
  direction: FlowDirection | undefined,
  canFollow: (edge: RouteEdge, entryNode: SocketNode) => boolean,
): Cable[] {
  const followedEdges = new Set<RouteEdge>();
  const steps = startNodes.flatMap((startNode) =>
    traverseSockets(graph, startNode, {
      direction,
      startsWith: 'routes',
      selectExitNodes: (edge, { node }) => {
        if (followedEdges.has(edge) || !canFollow(edge, node)) return [];
        // Where a patch point leads depends on how it was entered, so it is followed every time.
        if (!isPassiveSocket(node.socket)) followedEdges.add(edge);
        return edge.exitNodes;
      },
    }),
  );
  return steps.map(({ cable }) => cable).filter((cable) => cable !== undefined);
}

/** A double patch joins two paths at a two-way socket, where a traversal follows only one of them. */
function listDoublePatchedPorts(graph: SetupGraph): SocketNode[] {
  const cables = [...graph.cablesBySocketKey.values()].filter(({ length }) => length > 1).flat();
  return listEndNodes(graph, cables).filter(({ socket }) => socket.direction === 'bidi');
}

function hasNormals({ device }: SocketNode): boolean {
  return device.routes.some((route) => route.breakSocketIds);
}

function sendsSameSignals(
  before: DeviceInstance | undefined,
  after: DeviceInstance | undefined,
): boolean {
  return (
    before?.catalogueDeviceId === after?.catalogueDeviceId &&
    before?.maxSdiRateGbps === after?.maxSdiRateGbps
  );
}

/** Returns the sockets whose SDI rate changes with the setup's `maxSdiRateGbps`. */
function listRateChangedNodes(previousGraph: SetupGraph, graph: SetupGraph): SocketNode[] {
  if (previousGraph.setup.maxSdiRateGbps === graph.setup.maxSdiRateGbps) return [];
  const nodes: SocketNode[] = [];
  for (const instance of graph.instances.values()) {
    const device = graph.catalogue.findDevice(instance.catalogueDeviceId);
    for (const socket of device ? listSdiOriginSockets(device) : []) {
      const node = findSocketNode(graph, { instanceId: instance.id, socketId: socket.id });
      if (!node || !graph.cablesBySocketKey.has(node.key)) continue;
      const previousSignal = findRunningSdiSignal(previousGraph, node, socket);
      if (previousSignal !== findRunningSdiSignal(graph, node, socket)) nodes.push(node);
    }
  }
  return nodes;
}

/** Returns the cables whose sockets, run, length or signal differ between the two graphs. */
export function listAffectedCables(previousGraph: SetupGraph, graph: SetupGraph): Cable[] {
  const editedInstances = listChangedRecords(previousGraph.instances, graph.instances);
  const changedCables = listChangedRecords(previousGraph.cables, graph.cables);
  const repatchedNodes = listEndNodes(graph, changedCables);
  const reroutedInstances = [
    ...editedInstances.filter(
      ({ id }) => !sendsSameSignals(previousGraph.instances.get(id), graph.instances.get(id)),
    ),
    ...repatchedNodes.filter(hasNormals).map(({ instance }) => instance),
  ];
  const signalNodes = [
    ...repatchedNodes,
    ...listDoublePatchedPorts(graph),
    ...listEndNodes(graph, listInstanceCables(graph, reroutedInstances)),
    ...listEndNodes(graph, listNodeCables(graph, listRateChangedNodes(previousGraph, graph))),
  ];
  const editedCables = listInstanceCables(graph, [
    ...editedInstances,
    ...listMovedInstances(previousGraph, graph),
  ]);
  const runNodes = [...new Set([...signalNodes, ...listEndNodes(graph, editedCables)])];
  return [
    ...changedCables,
    ...editedCables,
    ...listNodeCables(graph, runNodes),
    ...listReachedCables(
      graph,
      runNodes.filter(({ socket }) => isPassiveSocket(socket)),
      undefined,
      (_edge, { socket }) => isPassiveSocket(socket),
    ),
    ...listReachedCables(
      graph,
      signalNodes,
      'downstream',
      ({ isRepeating, route }) => isRepeating || route.mode === 'fixed',
    ),
  ];
}
