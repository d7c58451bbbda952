import type { SetupGraph, SocketNode } from '../../types/graph';
import type { FlowDirection, RouteEdge, TraversalStep } from '../../types/trace';
import { listRouteEdges } from './routeEdges';
import { findSocketNode, getFarSocketRef, getSocketKey, getSocketRef } from './socketNodes';

interface TraversalOptions {
  /** When unset, a device is crossed upstream from an output and downstream from any other socket. */
  direction?: FlowDirection;
  /** Whether the traversal leaves the start socket over its cables or through its device. */
  startsWith: 'cables' | 'routes';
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
  visitedBySignalId: Map<string | undefined, Set<object>>;
}

/** Returns false when `item` was already visited with the signal of `originNode`. */
function markVisited(traversal: Traversal, item: object, originNode: SocketNode): boolean {
  const signalId = traversal.options.getSignalId?.(originNode);
  let visited = traversal.visitedBySignalId.get(signalId);
  if (!visited) {
    visited = new Set();
    traversal.visitedBySignalId.set(signalId, visited);
  }
  if (visited.has(item)) return false;
  visited.add(item);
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
  const { originNode } = step;
  for (const cable of graph.cablesBySocketKey.get(step.node.key) ?? []) {
    const node = findSocketNode(graph, getFarSocketRef(cable, getSocketRef(step.node)));
    if (!node) continue;
    markVisited(traversal, node, originNode);
    steps.push({ node, previous: step, cable, edge: undefined, originNode });
  }
}

function followEdge(traversal: Traversal, step: TraversalStep, edge: RouteEdge): void {
  const exitNodes = traversal.options.selectExitNodes(edge, step);
  // Marking the list expands a matrix once, however many of its inputs are reached.
  if (exitNodes.length === 0 || !markVisited(traversal, exitNodes, step.originNode)) return;
  for (const node of exitNodes) {
    const originNode = node.socket.passThrough || edge.isNetworkSwitch ? step.originNode : node;
    if (node.key !== step.node.key && markVisited(traversal, node, originNode)) {
      traversal.steps.push({ node, previous: step, cable: undefined, edge, originNode });
    }
  }
}

function followRoutes(traversal: Traversal, step: TraversalStep): void {
  const direction =
    traversal.options.direction ??
    (step.node.socket.direction === 'out' ? 'upstream' : 'downstream');
  for (const edge of listRouteEdges(step.node, direction)) {
    // Two routes of one device are in series only where a normal joins two patch points.
    if (step.edge && !isNormal(step.edge) && !isNormal(edge)) continue;
    if (isNormal(edge) && isBroken(traversal, edge, step.node.instance.id)) continue;
    followEdge(traversal, step, edge);
  }
}

/**
 * The breadth-first search across cables and internal routes that the rules, the signal path and
 * Live share. The first step is `startNode`, and every step follows its `previous`.
 */
export function traverseSockets(
  graph: SetupGraph,
  startNode: SocketNode,
  options: TraversalOptions,
): TraversalStep[] {
  const steps: TraversalStep[] = [
    {
      node: startNode,
      previous: undefined,
      cable: undefined,
      edge: undefined,
      originNode: startNode,
    },
  ];
  const traversal: Traversal = { graph, options, steps, visitedBySignalId: new Map() };
  markVisited(traversal, startNode, startNode);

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
