import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Socket } from '../../types/socket';
import type { FlowDirection, RouteEdge, RouterRestriction, TraversalStep } from '../../types/trace';
import { findSignalType } from '../catalogue/cablingTypes';
import { memoizeByObject } from '../collections/memoize';
import { memoizeByPair } from '../collections/memoizePair';
import { findMainSignal, intersectSignalTypeIds, isEthernetSocket } from '../graph/socketSignals';
import { listPeerNodes } from '../rules/runEnds';

type SignalTypeIds = Socket['signalTypeIds'];

interface TraceContext {
  graph: SetupGraph;
  direction: FlowDirection;
  routerRestriction: RouterRestriction | undefined;
}

function isCrosspointSet(
  { crosspoints }: RouterRestriction,
  input: Socket,
  output: Socket,
): boolean {
  if (input.routerPortIndex === undefined || output.routerPortIndex === undefined) return false;
  return crosspoints?.get(output.routerPortIndex) === input.routerPortIndex;
}

/** Plain Ethernet reaches any network port; Dante or NDI only the ports that list it. */
function canReceive(socket: Socket, sentIds: SignalTypeIds): boolean {
  const mainSignal = findMainSignal(sentIds);
  if (mainSignal?.standard === 'ethernet') return isEthernetSocket(socket);
  return intersectSignalTypeIds(sentIds, socket.signalTypeIds).some(
    (id) => findSignalType(id)?.family === mainSignal?.family,
  );
}

function isForwardedTo(graph: SetupGraph, portNode: SocketNode, sentIds: SignalTypeIds): boolean {
  const peerNodes = listPeerNodes(graph, portNode);
  return (
    canReceive(portNode.socket, sentIds) &&
    (peerNodes.length === 0 || peerNodes.some(({ socket }) => canReceive(socket, sentIds)))
  );
}

/** The filter returns an identical list for a switch, so that a traversal expands it only once. */
const getPortFilter = memoizeByPair((graph: SetupGraph, sentIds: SignalTypeIds) =>
  memoizeByObject((portNodes: readonly SocketNode[]) =>
    portNodes.filter((portNode) => isForwardedTo(graph, portNode, sentIds)),
  ),
);

export function selectTraceExits(
  { graph, direction, routerRestriction }: TraceContext,
  { route, exitNodes, isNetworkSwitch }: RouteEdge,
  { node, originNode }: TraversalStep,
): readonly SocketNode[] {
  if (isNetworkSwitch) return getPortFilter(graph, originNode.socket.signalTypeIds)(exitNodes);
  if (route.mode !== 'matrix' || node.instance.id !== routerRestriction?.instanceId)
    return exitNodes;
  return exitNodes.filter(({ socket }) =>
    direction === 'downstream'
      ? isCrosspointSet(routerRestriction, node.socket, socket)
      : isCrosspointSet(routerRestriction, socket, node.socket),
  );
}
