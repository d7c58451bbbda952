import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Socket } from '../../types/socket';
import type { RouteEdge, TraversalStep } from '../../types/trace';
import { memoizeByObject } from '../collections/memoize';
import { listRouteEdges } from '../graph/routeEdges';
import { isPassiveSocket } from '../graph/socketSignals';
import { traverseSockets } from '../graph/traverseSockets';

/** Sockets that cables and network switches join. */
interface NetworkSegment {
  /** The lowest socket key in the segment. */
  key: string;
  roles: Set<Socket['networkRole']>;
}

const getSegmentsBySwitch = memoizeByObject<SetupGraph, Map<RouteEdge, NetworkSegment>>(
  () => new Map(),
);

function selectNetworkExits(edge: RouteEdge, { node }: TraversalStep): readonly SocketNode[] {
  return edge.isNetworkSwitch || isPassiveSocket(node.socket) ? edge.exitNodes : [];
}

function findSwitchEdge(node: SocketNode): RouteEdge | undefined {
  if (node.socket.direction !== 'bidi') return undefined;
  return listRouteEdges(node, 'downstream').find((edge) => edge.isNetworkSwitch);
}

/** Returns whether the socket is a primary or secondary port, or a switch port that may lead to one. */
export function canCarryNetworkRole(node: SocketNode): boolean {
  return node.socket.networkRole !== undefined || findSwitchEdge(node) !== undefined;
}

/** Returns undefined unless `portNode` belongs to a network switch. */
export function findSwitchSegment(
  graph: SetupGraph,
  portNode: SocketNode,
): NetworkSegment | undefined {
  const switchEdge = findSwitchEdge(portNode);
  if (!switchEdge) return undefined;
  const segmentsBySwitch = getSegmentsBySwitch(graph);
  const knownSegment = segmentsBySwitch.get(switchEdge);
  if (knownSegment) return knownSegment;

  const segment: NetworkSegment = { key: portNode.key, roles: new Set() };
  for (const startsWith of ['routes', 'cables'] as const) {
    const steps = traverseSockets(graph, portNode, {
      startsWith,
      selectExitNodes: selectNetworkExits,
    });
    for (const { node, edge } of steps) {
      if (edge?.isNetworkSwitch) segmentsBySwitch.set(edge, segment);
      if (node.socket.networkRole) segment.roles.add(node.socket.networkRole);
      if (node.key < segment.key) segment.key = node.key;
    }
  }
  return segment;
}
