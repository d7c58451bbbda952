import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Socket } from '../../types/socket';
import type { RouteEdge, TraversalStep } from '../../types/trace';
import { findSignalType } from '../catalogue/cablingTypes';
import { memoizeByObject } from '../collections/memoize';
import { memoizeByPair } from '../collections/memoizePair';
import { findMainSignal, intersectSignalTypeIds, isEthernetSocket } from '../graph/socketSignals';
import { listPeerNodes } from '../rules/runEnds';

type SignalTypeIds = Socket['signalTypeIds'];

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
  graph: SetupGraph,
  { exitNodes, isNetworkSwitch }: RouteEdge,
  { originNode }: TraversalStep,
): readonly SocketNode[] {
  if (!isNetworkSwitch) return exitNodes;
  return getPortFilter(graph, originNode.socket.signalTypeIds)(exitNodes);
}
