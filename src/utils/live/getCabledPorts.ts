import type { SetupGraph, SocketNode } from '../../types/graph';
import type { CabledPort, CabledPorts, PortSide } from '../../types/live';
import type { DeviceInstance } from '../../types/records';
import type { TraversalStep } from '../../types/trace';
import { groupBy } from '../collections/groupBy';
import { memoizeByPair } from '../collections/memoizePair';
import { findSocketNode, formatSocketName, isDoublePatched } from '../graph/socketNodes';
import { getSocketFamily, isPassiveSocket } from '../graph/socketSignals';
import { isTransitNode, traceToEndDevices } from '../trace/traceToEndDevices';
import { getRouterSockets } from './routerSockets';

interface PortTrace extends Omit<CabledPort, 'endNames'> {
  portIndex: number;
  endNodes: SocketNode[];
}

/** A run that reaches no source or destination is named after the last device on it. */
function selectEndNodes(portNode: SocketNode, reachedNodes: readonly SocketNode[]): SocketNode[] {
  const endNodes = reachedNodes.filter((node) => !isTransitNode(node));
  if (endNodes.length === 0) return reachedNodes.slice(-1);
  // Behind an audio embedder, the camera names a video port and the mixer does not.
  const portFamily = getSocketFamily(portNode.socket);
  const sameFamilyNodes = endNodes.filter(({ socket }) => getSocketFamily(socket) === portFamily);
  return sameFamilyNodes.length > 0 ? sameFamilyNodes : endNodes;
}

function hasDoublePatchedEnd(graph: SetupGraph, { node, previous }: TraversalStep): boolean {
  const endNodes = previous ? [node, previous.node] : [node];
  return endNodes.some((endNode) => isDoublePatched(graph, endNode));
}

function tracePorts(graph: SetupGraph, router: DeviceInstance, side: PortSide): PortTrace[] {
  const direction = side === 'input' ? 'upstream' : 'downstream';
  const traces: PortTrace[] = [];
  for (const [portIndex, sockets] of getRouterSockets(graph, router)[side]) {
    const steps = sockets
      .flatMap(({ id }) => findSocketNode(graph, { instanceId: router.id, socketId: id }) ?? [])
      .flatMap((node) => traceToEndDevices(graph, node, direction));
    const portNode = steps[0]?.previous?.node;
    if (!portNode) continue;
    traces.push({
      portIndex,
      endNodes: selectEndNodes(
        portNode,
        steps.map(({ node }) => node),
      ),
      cableIds: steps.flatMap(({ cable }) => cable?.id ?? []),
      hasDoublePatch: steps.some((step) => hasDoublePatchedEnd(graph, step)),
    });
  }
  return traces;
}

/** A name includes the socket where the device alone is ambiguous: "Switcher · SDI IN 2". */
function namePorts(traces: readonly PortTrace[]): Map<number, CabledPort> {
  const allEndNodes = new Set(traces.flatMap(({ endNodes }) => endNodes));
  const endNodesByInstance = groupBy(allEndNodes, ({ instance }) => instance);
  const formatEndName = (node: SocketNode): string =>
    endNodesByInstance.get(node.instance)?.length === 1 && !isPassiveSocket(node.socket)
      ? node.instance.name
      : formatSocketName(node);
  return new Map(
    traces.map(({ portIndex, endNodes, ...port }) => [
      portIndex,
      { ...port, endNames: endNodes.map(formatEndName) },
    ]),
  );
}

/** Independent of the crosspoints, so a router update traces nothing. */
export const getCabledPorts = memoizeByPair(
  (graph: SetupGraph, router: DeviceInstance): CabledPorts => ({
    input: namePorts(tracePorts(graph, router, 'input')),
    output: namePorts(tracePorts(graph, router, 'output')),
  }),
);
