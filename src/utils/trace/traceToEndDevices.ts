import type { DeviceCategory } from '../../types/catalogue';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { FlowDirection, TraversalStep } from '../../types/trace';
import { isPassiveSocket } from '../graph/socketSignals';
import { traverseSockets } from '../graph/traverseSockets';
import { selectTraceExits } from './selectTraceExits';

const TRANSIT_CATEGORIES: ReadonlySet<DeviceCategory> = new Set([
  'patchPanel',
  'converter',
  'distributionAmplifier',
  'wireless',
  'network',
]);

/** A transit device carries a signal onward and is neither its source nor its destination. */
export function isTransitNode({ device, socket }: SocketNode): boolean {
  return TRANSIT_CATEGORIES.has(device.category) || isPassiveSocket(socket);
}

/**
 * Follows the cables of `startNode` through transit devices, and stops at every other device.
 * Returns one step for each cable, nearest first.
 */
export function traceToEndDevices(
  graph: SetupGraph,
  startNode: SocketNode,
  direction: FlowDirection,
): TraversalStep[] {
  const steps = traverseSockets(graph, startNode, {
    direction,
    startsWith: 'cables',
    selectExitNodes: (edge, step) =>
      isTransitNode(step.node) ? selectTraceExits(graph, edge, step) : [],
  });
  return steps.filter(({ cable }) => cable);
}
