import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Socket } from '../../types/socket';
import type { FlowDirection, RouteEdge, TraversalStep } from '../../types/trace';
import { listRouteEdges } from './routeEdges';
import { findFarNode, getSocketKey } from './socketNodes';

interface TraversalOptions {
  /** When unset, a device is crossed upstream from an output and downstream from any other socket. */
  direction?: FlowDirection;
  /** Whether the traversal leaves the start socket over its cables or through its device. */
  startsWith: 'cables' | 'routes';
  /** Returns the internal routes to follow from `step`. The default is `listRouteEdges`. */
  listEdges?(step: TraversalStep, direction: FlowDirection): readonly RouteEdge[];
  /** Returns the exits of `edge` to follow from `step`: `edge.exitNodes` itself, or a subset. */
  selectExitNodes(edge: RouteEdge, step: TraversalStep): readonly SocketNode[];
  /** The ends of a cable that is not in the graph yet. They break normals like any other cable. */
  pendingNodes?: readonly SocketNode[];
  /** When set, a socket is visited once for each signal instead of once. */
  getSignalId?(originNode: SocketNode): string | undefined;
}

interface Traversal {
  graph: SetupGraph;
  options: TraversalOptions;
  steps: TraversalStep[];
  /** Sockets, and the lists of exits that have been expanded. */
  visitedBySignalId: Map<string | undefined, Set<object>>;
}

/** Returns false when `item` was already visited with this signal. */
function markVisited(
  { visitedBySignalId }: Traversal,
  item: object,
  signalId: string | undefined,
): boolean {
  const visited = visitedBySignalId.get(signalId);
  if (!visited) visitedBySignalId.set(signalId, new Set<object>().add(item));
  else if (visited.has(item)) return false;
  else visited.add(item);
  return true;
}

function isNormal({ route }: RouteEdge): boolean {
  return route.breakSocketIds !== undefined;
}

function isBroken(
  { graph, options }: Traversal,
  { route }: RouteEdge,
  instanceId: string,
): boolean {
  return (route.breakSocketIds ?? []).some((socketId) => {
    const key = getSocketKey({ instanceId, socketId });
    return (
      graph.cablesBySocketKey.has(key) || options.pendingNodes?.some((node) => node.key === key)
    );
  });
}

function followCables(traversal: Traversal, step: TraversalStep): void {
  const { graph, steps } = traversal;
  const cables = graph.cablesBySocketKey.get(step.node.key);
  if (!cables) return;
  const { originNode, signalId, tunnelledSocket } = step;
  for (const cable of cables) {
    const node = findFarNode(graph, cable, step.node);
    if (!node) continue;
    markVisited(traversal, node, signalId);
    steps.push({
      node,
      previous: step,
      cable,
      edge: undefined,
      originNode,
      signalId,
      tunnelledSocket,
    });
  }
}

/** A loop output that cannot carry the arriving signal, such as SDI after HDMI, has converted it. */
function canRepeat({ socket }: SocketNode, signalId: string | undefined): boolean {
  if (socket.passThrough !== 'active') return socket.passThrough === 'passive';
  return signalId === undefined || socket.signalTypeIds.includes(signalId);
}

/** A tunnel edge enters its link from the control socket, and leaves the link towards it. */
function findTunnelledSocket(
  step: TraversalStep,
  { controlSocket }: RouteEdge,
): Socket | undefined {
  if (!controlSocket) return step.tunnelledSocket;
  return controlSocket === step.node.socket ? controlSocket : undefined;
}

function followEdge(traversal: Traversal, step: TraversalStep, edge: RouteEdge): void {
  const { options, steps } = traversal;
  const exitNodes = options.selectExitNodes(edge, step);
  if (exitNodes.length === 0) return;
  // A matrix is expanded once for each signal that it repeats, however many inputs are reached.
  if (!markVisited(traversal, exitNodes, edge.isRepeating ? step.signalId : undefined)) return;
  const tunnelledSocket = findTunnelledSocket(step, edge);
  for (const node of exitNodes) {
    const isOrigin = !edge.isNetworkSwitch && !canRepeat(node, step.signalId);
    const signalId = isOrigin ? options.getSignalId?.(node) : step.signalId;
    if (node === step.node || !markVisited(traversal, node, signalId)) continue;
    const originNode = isOrigin ? node : step.originNode;
    steps.push({
      node,
      previous: step,
      cable: undefined,
      edge,
      originNode,
      signalId,
      tunnelledSocket,
    });
  }
}

function followRoutes(traversal: Traversal, step: TraversalStep): void {
  const direction =
    traversal.options.direction ??
    (step.node.socket.direction === 'out' ? 'upstream' : 'downstream');
  const edges =
    traversal.options.listEdges?.(step, direction) ?? listRouteEdges(step.node, direction);
  for (const edge of edges) {
    // Two routes of one device are in series only where a normal joins two patch points.
    if (step.edge && !isNormal(step.edge) && !isNormal(edge)) continue;
    if (isNormal(edge) && isBroken(traversal, edge, step.node.instance.id)) continue;
    followEdge(traversal, step, edge);
  }
}

/**
 * The breadth-first search across cables and internal routes that the rules, the signal path and
 * Live share. The first step is `node`, and every other step comes after its `previous`.
 */
export function traverseSockets(
  graph: SetupGraph,
  node: SocketNode,
  options: TraversalOptions,
): TraversalStep[] {
  const signalId = options.getSignalId?.(node);
  const steps: TraversalStep[] = [
    {
      node,
      previous: undefined,
      cable: undefined,
      edge: undefined,
      originNode: node,
      signalId,
      tunnelledSocket: undefined,
    },
  ];
  const traversal: Traversal = { graph, options, steps, visitedBySignalId: new Map() };
  markVisited(traversal, node, signalId);

  for (const step of steps) {
    if (step.edge) {
      followCables(traversal, step);
      if (step.node.socket.passThrough === 'passive') followRoutes(traversal, step);
    } else if (step.cable || options.startsWith === 'routes') {
      followRoutes(traversal, step);
    } else {
      followCables(traversal, step);
    }
  }
  return steps;
}
