import { SIGNAL_FAMILIES } from '../../types/cabling';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { SocketRef } from '../../types/records';
import type { FlowDirection } from '../../types/trace';
import type { Selection } from '../../types/workspace';
import { groupBy } from '../collections/groupBy';
import { memoizeByPair } from '../collections/memoizePair';
import { sortNaturally } from '../format/textOrder';
import { listRouteEdges } from '../graph/routeEdges';
import { findSocketNode, getSocketRef, listSocketNodes } from '../graph/socketNodes';
import { getSocketFamily, isPassiveSocket } from '../graph/socketSignals';
import { checkCable } from '../rules/checkConnection';
import { listPeerNodes, resolveCableSide } from '../rules/runEnds';
import { getSocketDirection } from '../rules/socketModes';

function getOppositeDirection(direction: FlowDirection): FlowDirection {
  return direction === 'downstream' ? 'upstream' : 'downstream';
}

/** Returns undefined for a bidirectional socket, which can be traced either way. */
function findTraceDirection({ socket }: SocketNode): FlowDirection | undefined {
  const direction = getSocketDirection(socket);
  if (direction === 'bidi') return undefined;
  return direction === 'out' ? 'downstream' : 'upstream';
}

/** A camera's output starts a video path, although its microphone input feeds it. */
function isPathEnd(node: SocketNode, direction: FlowDirection): boolean {
  const family = getSocketFamily(node.socket);
  return !listRouteEdges(node, direction).some(({ exitNodes }) =>
    exitNodes.some(({ socket }) => getSocketFamily(socket) === family),
  );
}

/** Orders by signal family; within one, sockets at the very end of a path come first. */
function sortOrigins(nodes: readonly SocketNode[], direction: FlowDirection): SocketNode[] {
  const oppositeDirection = getOppositeDirection(direction);
  const nodesByFamily = groupBy(
    nodes.filter((node) => findTraceDirection(node) !== oppositeDirection),
    ({ socket }) => getSocketFamily(socket),
  );
  return SIGNAL_FAMILIES.flatMap((family) => {
    const nodesByIsEnd = groupBy(nodesByFamily.get(family) ?? [], (node) =>
      isPathEnd(node, oppositeDirection),
    );
    return [...(nodesByIsEnd.get(true) ?? []), ...(nodesByIsEnd.get(false) ?? [])];
  });
}

/** Returns the cabled outputs (`downstream`) or inputs (`upstream`) that a trace can start from. */
export const listTraceOrigins = memoizeByPair(
  (graph: SetupGraph, direction: FlowDirection): readonly SocketNode[] => {
    const cabledNodes = sortNaturally(graph.instances.values(), ({ name }) => name).flatMap(
      (instance) =>
        listSocketNodes(graph, instance).filter(
          ({ key, socket }) => graph.cablesBySocketKey.has(key) && !isPassiveSocket(socket),
        ),
    );
    return sortOrigins(cabledNodes, direction);
  },
);

/** A patch point is traced from the source of its run, or else back from its destination. */
function findStartNode(graph: SetupGraph, socketRef: SocketRef): SocketNode | undefined {
  const node = findSocketNode(graph, socketRef);
  if (!node || !isPassiveSocket(node.socket)) return node;
  const endNodes = [
    ...listPeerNodes(graph, node),
    ...resolveCableSide(graph, node, node).runEnds.map((runEnd) => runEnd.node),
  ];
  return (
    endNodes.find((endNode) => findTraceDirection(endNode) !== 'upstream') ?? endNodes[0] ?? node
  );
}

/** Without a `socketRef` that still exists, the setup's first cabled socket is traced. */
export function findTraceStart(
  graph: SetupGraph,
  socketRef: SocketRef | undefined,
  preferredDirection: FlowDirection,
): { node: SocketNode; direction: FlowDirection } | undefined {
  const node =
    (socketRef && findStartNode(graph, socketRef)) ??
    listTraceOrigins(graph, preferredDirection)[0] ??
    listTraceOrigins(graph, getOppositeDirection(preferredDirection))[0];
  return node && { node, direction: findTraceDirection(node) ?? preferredDirection };
}

function findDeviceOrigin(graph: SetupGraph, instanceId: string): SocketNode | undefined {
  const instance = graph.instances.get(instanceId);
  const nodes = instance ? listSocketNodes(graph, instance) : [];
  const cabledNodes = nodes.filter(({ key }) => graph.cablesBySocketKey.has(key));
  const candidates = cabledNodes.length > 0 ? cabledNodes : nodes;
  const origins = [
    ...sortOrigins(candidates, 'downstream'),
    ...sortOrigins(candidates, 'upstream'),
  ];
  return SIGNAL_FAMILIES.map((family) =>
    origins.find(({ socket }) => getSocketFamily(socket) === family),
  ).find(Boolean);
}

/** Returns the socket for "Show signal path" on a socket, a cable or a device. */
export function findTraceOrigin(graph: SetupGraph, selection: Selection): SocketRef | undefined {
  if (selection.kind === 'socket') return selection.socketRef;
  if (selection.kind === 'device') {
    const node = findDeviceOrigin(graph, selection.instanceId);
    return node && getSocketRef(node);
  }
  const cable = graph.cables.get(selection.cableId);
  const check = cable && checkCable(graph, cable);
  return check && getSocketRef(check.fromNode);
}
