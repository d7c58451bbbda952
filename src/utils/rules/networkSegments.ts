import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Socket } from '../../types/socket';
import type { RouteEdge } from '../../types/trace';
import { memoizeByObject } from '../collections/memoize';
import { listRouteEdges } from '../graph/routeEdges';
import { memoizeByRoute } from './routeCache';
import { listPeerNodes } from './runEnds';

/** Sockets that cables and network switches join. */
interface NetworkSegment {
  /** The lowest key among the segment's switch ports. */
  key: string;
  roles: Set<Socket['networkRole']>;
}

const getSegmentsBySwitch = memoizeByObject<SetupGraph, Map<RouteEdge, NetworkSegment>>(
  () => new Map(),
);

function findSwitchEdge(node: SocketNode): RouteEdge | undefined {
  if (node.socket.direction !== 'bidi') return undefined;
  return listRouteEdges(node, 'downstream').find((edge) => edge.isNetworkSwitch);
}

/** Returns whether the socket is a primary or secondary port, or a switch port that may lead to one. */
export function canCarryNetworkRole(node: SocketNode): boolean {
  return node.socket.networkRole !== undefined || findSwitchEdge(node) !== undefined;
}

/** Returns the segment of one switch alone, and the switches that are cabled to it. */
const getLocalSegment = memoizeByRoute((graph, { exitNodes }) => {
  const roles: NetworkSegment['roles'] = new Set();
  const peerEdges: RouteEdge[] = [];
  for (const peerNode of exitNodes.flatMap((port) => listPeerNodes(graph, port))) {
    const peerEdge = findSwitchEdge(peerNode);
    if (peerEdge) peerEdges.push(peerEdge);
    else roles.add(peerNode.socket.networkRole);
  }
  const [key = ''] = exitNodes.map((port) => port.key).sort();
  return { key, roles, peerEdges };
});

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
  const switchEdges = new Set([switchEdge]);
  for (const edge of switchEdges) {
    segmentsBySwitch.set(edge, segment);
    const { key, roles, peerEdges } = getLocalSegment(graph, edge);
    if (key < segment.key) segment.key = key;
    roles.forEach((role) => segment.roles.add(role));
    peerEdges.forEach((peerEdge) => switchEdges.add(peerEdge));
  }
  return segment;
}
