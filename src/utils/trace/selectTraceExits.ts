import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Socket } from '../../types/socket';
import type { FlowDirection, RouteEdge, RouterRestriction, TraversalStep } from '../../types/trace';
import { findSignalType } from '../catalogue/cablingTypes';
import { findMainSignal, intersectSignalTypeIds, isEthernetSocket } from '../graph/socketSignals';
import { listPeerNodes } from '../rules/runEnds';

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
function canReceive(socket: Socket, originSocket: Socket): boolean {
  const mainSignal = findMainSignal(originSocket.signalTypeIds);
  if (mainSignal?.standard === 'ethernet') return isEthernetSocket(socket);
  return intersectSignalTypeIds(originSocket.signalTypeIds, socket.signalTypeIds).some(
    (id) => findSignalType(id)?.family === mainSignal?.family,
  );
}

function isForwardedTo(graph: SetupGraph, portNode: SocketNode, originSocket: Socket): boolean {
  const peerNodes = listPeerNodes(graph, portNode);
  return (
    canReceive(portNode.socket, originSocket) &&
    (peerNodes.length === 0 || peerNodes.some(({ socket }) => canReceive(socket, originSocket)))
  );
}

export function selectTraceExits(
  { graph, direction, routerRestriction }: TraceContext,
  { route, exitNodes, isNetworkSwitch }: RouteEdge,
  { node, originNode }: TraversalStep,
): readonly SocketNode[] {
  if (isNetworkSwitch) {
    return exitNodes.filter((portNode) => isForwardedTo(graph, portNode, originNode.socket));
  }
  if (route.mode !== 'matrix' || node.instance.id !== routerRestriction?.instanceId)
    return exitNodes;
  return exitNodes.filter(({ socket }) =>
    direction === 'downstream'
      ? isCrosspointSet(routerRestriction, node.socket, socket)
      : isCrosspointSet(routerRestriction, socket, node.socket),
  );
}
