import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Cable } from '../../types/records';
import type { Segment } from '../../types/rules';
import type { RouteEdge, TraversalStep } from '../../types/trace';
import { findCableType } from '../catalogue/cablingTypes';
import { memoizeByPair } from '../collections/memoizePair';
import { findFarNode } from '../graph/socketNodes';
import { isPassiveSocket } from '../graph/socketSignals';
import { traverseSockets } from '../graph/traverseSockets';
import { estimateCableLength } from '../length/estimateCableLength';
import { createSegment } from './cableMating';

/** A socket at which a run through passive points ends. */
export interface RunEnd {
  node: SocketNode;
  /** The cables from `node` to the touched socket; none when `node` is the touched socket. */
  segments: readonly Segment[];
}

/** One side of a checked cable. */
export interface CableSide {
  touchedNode: SocketNode;
  /** Empty for a patch point that leads to no device. */
  runEnds: readonly RunEnd[];
}

function selectPassiveExits(edge: RouteEdge, step: TraversalStep): readonly SocketNode[] {
  return isPassiveSocket(step.node.socket) ? edge.exitNodes : [];
}

function isActiveNode(node: SocketNode | undefined): node is SocketNode {
  return node !== undefined && !isPassiveSocket(node.socket);
}

function isRunEnd({ cable, node }: TraversalStep): boolean {
  return cable !== undefined && isActiveNode(node);
}

function listSegments(graph: SetupGraph, lastStep: TraversalStep): Segment[] {
  const segments: Segment[] = [];
  for (let step = lastStep; step.previous; step = step.previous) {
    const { cable, node, previous } = step;
    if (!cable) continue;
    const lengthM =
      cable.overrideLengthM ?? estimateCableLength(graph, node, previous.node)?.lengthM;
    segments.push(createSegment(node, previous.node, findCableType(cable.cableTypeId), lengthM));
  }
  return segments;
}

/** Returns a side that ends at `touchedNode`, whatever lies behind it. */
export function createDirectSide(touchedNode: SocketNode): CableSide {
  return { touchedNode, runEnds: [{ node: touchedNode, segments: [] }] };
}

/** Returns what lies behind `touchedNode` once a cable joins it to `oppositeNode`. */
export function resolveCableSide(
  graph: SetupGraph,
  touchedNode: SocketNode,
  oppositeNode: SocketNode,
): CableSide {
  if (!isPassiveSocket(touchedNode.socket)) return createDirectSide(touchedNode);
  const steps = traverseSockets(graph, touchedNode, {
    startsWith: 'routes',
    selectExitNodes: selectPassiveExits,
    pendingNodes: [touchedNode, oppositeNode],
  });
  const runEnds = steps
    .filter(isRunEnd)
    .map((step) => ({ node: step.node, segments: listSegments(graph, step) }));
  return { touchedNode, runEnds };
}

/** Returns the cables on which the run continues behind `node`; none unless it is a passive point. */
export function listCablesBehind(graph: SetupGraph, node: SocketNode): Cable[] {
  return traverseSockets(graph, node, {
    startsWith: 'routes',
    selectExitNodes: selectPassiveExits,
  }).flatMap(({ cable }) => cable ?? []);
}

/** Returns the sockets that the cables in `node` lead to, beyond any passive points. */
export const listPeerNodes = memoizeByPair(
  (graph: SetupGraph, node: SocketNode): readonly SocketNode[] => {
    const cables = graph.cablesBySocketKey.get(node.key);
    if (!cables) return [];
    const farNodes = cables.map((cable) => findFarNode(graph, cable, node));
    // Most cables lead straight to a device, which needs no traversal.
    if (farNodes.every(isActiveNode)) return farNodes;
    const steps = traverseSockets(graph, node, {
      startsWith: 'cables',
      selectExitNodes: selectPassiveExits,
    });
    return steps.filter(isRunEnd).map((step) => step.node);
  },
);
