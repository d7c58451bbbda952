import type { SetupGraph, SocketNode } from '../../types/graph';
import type { FlowDirection, Trace, TraceBranch, TraceHop, TraversalStep } from '../../types/trace';
import { traverseSockets } from '../graph/traverseSockets';
import { findOriginSignal } from '../rules/originSignals';
import { getSocketDirection } from '../rules/socketModes';
import { listTraceEdges } from './listTraceEdges';
import { selectTraceExits } from './selectTraceExits';

/** Returns the step that entered the device of `step`, or the first step in the root's device. */
function getEntryStep(step: TraversalStep): TraversalStep {
  return step.edge && step.previous ? getEntryStep(step.previous) : step;
}

function buildTree(
  graph: SetupGraph,
  root: TraceBranch,
  steps: readonly TraversalStep[],
): TraceHop[] {
  const hopsByStep = new Map<TraversalStep, TraceHop>();
  for (const step of steps) {
    const { node, previous, cable, edge, originNode, tunnelledSocket } = step;
    if (!previous) continue;
    const parent = hopsByStep.get(getEntryStep(previous));
    const branch = parent ?? root;
    if (cable) {
      const hop: TraceHop = {
        id: `${cable.id}/${node.key}/${step.signalId}`,
        node,
        children: [],
        exitNodes: [],
        hasMatrix: false,
        parent,
        cable,
        nearNode: previous.node,
        originNode,
        tunnelledSocket,
      };
      branch.children.push(hop);
      hopsByStep.set(step, hop);
    } else {
      // An empty socket behind a normal is no exit, since a cable in it would break that normal.
      if (!previous.edge || graph.cablesBySocketKey.has(node.key)) branch.exitNodes.push(node);
      branch.hasMatrix ||= edge?.route.mode === 'matrix';
    }
  }
  return [...hopsByStep.values()];
}

/**
 * Returns the tree of everything that `startNode` can reach (`downstream`) or that can feed it
 * (`upstream`). Invalid cables are followed too; `checkHop` reports them.
 */
export function traceSignal(
  graph: SetupGraph,
  startNode: SocketNode,
  direction: FlowDirection,
): Trace {
  const isDownstream = direction === 'downstream';
  const entryDirection = isDownstream ? 'in' : 'out';
  const steps = traverseSockets(graph, startNode, {
    direction,
    startsWith: getSocketDirection(startNode.socket) === entryDirection ? 'routes' : 'cables',
    listEdges: listTraceEdges,
    selectExitNodes: (edge, step) => selectTraceExits(graph, edge, step),
    getSignalId: isDownstream ? (originNode) => findOriginSignal(graph, originNode)?.id : undefined,
  });
  const root = {
    id: startNode.key,
    node: startNode,
    children: [],
    exitNodes: [],
    hasMatrix: false,
  };
  return { direction, root, hops: buildTree(graph, root, steps) };
}
