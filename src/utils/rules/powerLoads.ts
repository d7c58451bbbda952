import type { CatalogueDevice } from '../../types/catalogue';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { DeviceInstance } from '../../types/records';
import type { Segment } from '../../types/rules';
import type { RouteEdge, TraversalStep } from '../../types/trace';
import { groupBy } from '../collections/groupBy';
import { memoizeByPair } from '../collections/memoizePair';
import { sumBy } from '../collections/sumBy';
import { getSocketNodesById, listSocketNodes } from '../graph/socketNodes';
import { isPassiveSocket, isPowerSocket } from '../graph/socketSignals';
import { traverseSockets } from '../graph/traverseSockets';

/** Watts by instance id, so that a device with two inlets on one supply counts once. */
type Loads = ReadonlyMap<string, number>;

interface Overload {
  /** The first socket of the supply's group. */
  supplyNode: SocketNode;
  loadW: number;
  capacityW: number;
}

function isPowerInlet({ socket }: SocketNode): boolean {
  return socket.direction === 'in' && isPowerSocket(socket);
}

export function hasCabledPowerInlet(graph: SetupGraph, instance: DeviceInstance): boolean {
  return listSocketNodes(graph, instance).some(
    (node) => isPowerInlet(node) && graph.cablesBySocketKey.has(node.key),
  );
}

function findLoadW(graph: SetupGraph, node: SocketNode): number | undefined {
  const { socket, device, instance } = node;
  if (socket.poeDemandClass && hasCabledPowerInlet(graph, instance)) return undefined;
  const isConsumerInlet = device.category !== 'power' && isPowerInlet(node);
  return socket.loadW ?? (isConsumerInlet ? device.powerW : undefined);
}

function selectPowerExits(edge: RouteEdge, { node }: TraversalStep): readonly SocketNode[] {
  return isPassiveSocket(node.socket) || isPowerSocket(node.socket) ? edge.exitNodes : [];
}

function collectLoads(
  graph: SetupGraph,
  startNodes: readonly SocketNode[],
  startsWith: 'cables' | 'routes',
): Loads {
  // The stated load of an inlet includes whatever its device powers.
  const selectExitNodes = (edge: RouteEdge, step: TraversalStep): readonly SocketNode[] =>
    findLoadW(graph, step.node) ? [] : selectPowerExits(edge, step);
  const options = { direction: 'downstream', startsWith, selectExitNodes } as const;

  const loads = new Map<string, number>();
  for (const startNode of startNodes) {
    for (const { node } of traverseSockets(graph, startNode, options)) {
      const loadW = findLoadW(graph, node);
      if (loadW) loads.set(node.instance.id, loadW);
    }
  }
  return loads;
}

const getSupplyGroups = memoizeByPair((instance: DeviceInstance, device: CatalogueDevice) =>
  groupBy(
    getSocketNodesById(instance, device).values(),
    ({ socket }) => socket.supplyGroup ?? socket,
  ),
);

const getSupplyLoads = memoizeByPair((graph: SetupGraph, groupNodes: readonly SocketNode[]) => {
  // A power strip states its capacity on its inlet.
  const loads = collectLoads(
    graph,
    groupNodes,
    groupNodes.every(isPowerInlet) ? 'routes' : 'cables',
  );
  return { loads, totalW: sumBy([...loads.values()], (loadW) => loadW) };
});

function findSupplyOverload(
  graph: SetupGraph,
  node: SocketNode,
  addedLoads: Loads,
): Overload | undefined {
  const { capacityW, supplyGroup } = node.socket;
  if (capacityW === undefined) return undefined;
  const groupNodes =
    getSupplyGroups(node.instance, node.device).get(supplyGroup ?? node.socket) ?? [];
  const { loads, totalW } = getSupplyLoads(graph, groupNodes);
  let loadW = totalW;
  addedLoads.forEach((addedW, instanceId) => {
    if (!loads.has(instanceId)) loadW += addedW;
  });
  return loadW > capacityW ? { supplyNode: groupNodes[0] ?? node, loadW, capacityW } : undefined;
}

/**
 * Returns the nearest supply upstream of `fromNode` that the loads behind `toNode` help overload.
 * Memoised, because the runs to all outlets of a power strip share the segment of its mains lead.
 */
export const findOverload = memoizeByPair(
  ({ fromNode, toNode }: Segment, graph: SetupGraph): Overload | undefined => {
    const addedLoads = collectLoads(graph, [toNode], 'routes');
    if (addedLoads.size === 0) return undefined;
    const upstreamSteps = traverseSockets(graph, fromNode, {
      direction: 'upstream',
      startsWith: 'routes',
      selectExitNodes: selectPowerExits,
    });
    return upstreamSteps
      .map(({ node }) => findSupplyOverload(graph, node, addedLoads))
      .find(Boolean);
  },
);
