import type { CatalogueDevice, InternalRoute } from '../../types/catalogue';
import type { SocketNode } from '../../types/graph';
import type { DeviceInstance } from '../../types/records';
import type { FlowDirection, RouteEdge } from '../../types/trace';
import { appendToGroup } from '../collections/groupBy';
import { memoizeByPair } from '../collections/memoizePair';
import { getSocketNodesById } from './socketNodes';
import { isEthernetSocket } from './socketSignals';

type RouteEdgeIndex = Record<FlowDirection, Map<string, RouteEdge[]>>;

const NO_EDGES: readonly RouteEdge[] = [];

function isBidirectional({ socket }: SocketNode): boolean {
  return socket.direction === 'bidi';
}

function isNetworkPort(node: SocketNode): boolean {
  return isBidirectional(node) && isEthernetSocket(node.socket) && !node.socket.networkRole;
}

function addRoute(
  index: RouteEdgeIndex,
  route: InternalRoute,
  fromNodes: readonly SocketNode[],
  toNodes: readonly SocketNode[],
): void {
  const isNetworkSwitch =
    route.mode === 'matrix' && fromNodes.every(isNetworkPort) && toNodes.every(isNetworkPort);
  const createEdge = (exitNodes: readonly SocketNode[]): RouteEdge => ({
    route,
    exitNodes,
    isNetworkSwitch,
    isRepeating: isNetworkSwitch || exitNodes.some(({ socket }) => socket.passThrough),
  });
  const downstreamEdge = createEdge(toNodes);
  const upstreamEdge = createEdge(fromNodes);
  for (const { socket } of fromNodes) appendToGroup(index.downstream, socket.id, downstreamEdge);
  for (const { socket } of toNodes) appendToGroup(index.upstream, socket.id, upstreamEdge);
}

const getRouteEdgeIndex = memoizeByPair(
  (instance: DeviceInstance, device: CatalogueDevice): RouteEdgeIndex => {
    const nodesById = getSocketNodesById(instance, device);
    const listNodes = (socketIds: readonly string[]): SocketNode[] =>
      socketIds.map((socketId) => nodesById.get(socketId)).filter((node) => node !== undefined);

    const index: RouteEdgeIndex = { downstream: new Map(), upstream: new Map() };
    for (const route of device.routes) {
      const fromNodes = listNodes(route.fromSocketIds);
      const toNodes = listNodes(route.toSocketIds);
      addRoute(index, route, fromNodes, toNodes);
      const isReversible =
        route.mode === 'fixed' &&
        fromNodes.every(isBidirectional) &&
        toNodes.every(isBidirectional);
      if (isReversible) addRoute(index, route, toNodes, fromNodes);
    }
    return index;
  },
);

/** Returns the internal routes that lead on from `node`, including normals that a cable breaks. */
export function listRouteEdges(node: SocketNode, direction: FlowDirection): readonly RouteEdge[] {
  return getRouteEdgeIndex(node.instance, node.device)[direction].get(node.socket.id) ?? NO_EDGES;
}
