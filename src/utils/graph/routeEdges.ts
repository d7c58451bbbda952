import type { CatalogueDevice, InternalRoute } from '../../types/catalogue';
import type { SocketNode } from '../../types/graph';
import type { DeviceInstance } from '../../types/records';
import type { Socket } from '../../types/socket';
import type { FlowDirection, RouteEdge } from '../../types/trace';
import { findTunnelRole } from '../catalogue/tunnelRoutes';
import { appendToGroup } from '../collections/groupBy';
import { memoizeByObject } from '../collections/memoize';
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
  controlSocket?: Socket,
): void {
  const isNetworkSwitch =
    route.mode === 'matrix' && fromNodes.every(isNetworkPort) && toNodes.every(isNetworkPort);
  const createEdge = (exitNodes: readonly SocketNode[]): RouteEdge => ({
    route,
    exitNodes,
    isNetworkSwitch,
    isRepeating: isNetworkSwitch || exitNodes.some(({ socket }) => socket.passThrough),
    controlSocket,
  });
  const downstreamEdge = createEdge(toNodes);
  const upstreamEdge = createEdge(fromNodes);
  for (const { socket } of fromNodes) appendToGroup(index.downstream, socket.id, downstreamEdge);
  for (const { socket } of toNodes) appendToGroup(index.upstream, socket.id, upstreamEdge);
}

const getEdgeIndices = memoizeByPair(
  (
    instance: DeviceInstance,
    device: CatalogueDevice,
  ): Record<'routes' | 'tunnels', RouteEdgeIndex> => {
    const nodesById = getSocketNodesById(instance, device);
    const listNodes = (socketIds: readonly string[]): SocketNode[] =>
      socketIds.map((socketId) => nodesById.get(socketId)).filter((node) => node !== undefined);

    const routes: RouteEdgeIndex = { downstream: new Map(), upstream: new Map() };
    const tunnels: RouteEdgeIndex = { downstream: new Map(), upstream: new Map() };
    for (const route of device.routes) {
      const fromNodes = listNodes(route.fromSocketIds);
      const toNodes = listNodes(route.toSocketIds);
      const tunnelRole = findTunnelRole(device, route);
      if (tunnelRole === 'send') {
        for (const node of fromNodes) addRoute(tunnels, route, [node], toNodes, node.socket);
      } else if (tunnelRole === 'receive') {
        for (const node of toNodes) addRoute(tunnels, route, fromNodes, [node], node.socket);
      } else {
        addRoute(routes, route, fromNodes, toNodes);
        const isReversible =
          route.mode === 'fixed' && [...fromNodes, ...toNodes].every(isBidirectional);
        if (isReversible) addRoute(routes, route, toNodes, fromNodes);
      }
    }
    return { routes, tunnels };
  },
);

function createEdgeLookup(
  direction: FlowDirection,
): (node: SocketNode) => Record<'routes' | 'tunnels', readonly RouteEdge[]> {
  return memoizeByObject(({ instance, device, socket }) => {
    const { routes, tunnels } = getEdgeIndices(instance, device);
    return {
      routes: routes[direction].get(socket.id) ?? NO_EDGES,
      tunnels: tunnels[direction].get(socket.id) ?? NO_EDGES,
    };
  });
}

const getNodeEdges = {
  downstream: createEdgeLookup('downstream'),
  upstream: createEdgeLookup('upstream'),
};

/**
 * Returns the internal routes that lead on from `node`, including normals that a cable breaks.
 * Tunnels are left out, because they do not change the signal that the rules see on a link.
 */
export function listRouteEdges(node: SocketNode, direction: FlowDirection): readonly RouteEdge[] {
  return getNodeEdges[direction](node).routes;
}

export function listTunnelEdges(node: SocketNode, direction: FlowDirection): readonly RouteEdge[] {
  return getNodeEdges[direction](node).tunnels;
}
