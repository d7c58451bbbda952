import type { SetupGraph, SocketNode } from '../../../types/graph';
import type { Finding, Link, Segment } from '../../../types/rules';
import type { Socket } from '../../../types/socket';
import type { RouteEdge } from '../../../types/trace';
import { memoizeByPair } from '../../collections/memoizePair';
import { listRouteEdges } from '../../graph/routeEdges';
import { getFarSocketRef, getSocketRef, isRadioNode } from '../../graph/socketNodes';
import { isPassiveSocket } from '../../graph/socketSignals';
import { traverseSockets } from '../../graph/traverseSockets';
import { canCarryNetworkRole, findSwitchSegment } from '../networkSegments';
import { areDifferent } from './compareValues';

function isUsbAHost({ connectorTypeId, portRole }: Socket): boolean {
  return connectorTypeId === 'usb-a' && portRole === 'host';
}

export function checkDirection({
  signal,
  sourceSocket,
  destinationSocket,
}: Link): Finding | undefined {
  // A USB-A host port exchanges data both ways, but power only leaves it.
  if (signal?.id === 'usb-power' && isUsbAHost(destinationSocket)) return {};
  const { direction } = sourceSocket;
  if (direction === 'bidi' || direction !== destinationSocket.direction) return undefined;
  return direction === 'in' ? { variant: 'inputs' } : {};
}

function isFixed({ route }: RouteEdge): boolean {
  return route.mode === 'fixed';
}

/** Memoised, because every run through one cable shares its `segment`. */
const isFedByOwnDestination = memoizeByPair(({ fromNode, toNode }: Segment, graph: SetupGraph) => {
  const upstreamSteps = traverseSockets(graph, fromNode, {
    direction: 'upstream',
    startsWith: 'routes',
    selectExitNodes: (edge) => (isFixed(edge) ? edge.exitNodes : []),
    pendingNodes: [fromNode, toNode],
  });
  return upstreamSteps.some(({ node, edge }) => edge && node.key === toNode.key);
});

function isRingClosed({ graph, segment }: Link): boolean {
  return (
    listRouteEdges(segment.toNode, 'downstream').some(isFixed) &&
    listRouteEdges(segment.fromNode, 'upstream').some(isFixed) &&
    isFedByOwnDestination(segment, graph)
  );
}

export function checkSelfLoop(link: Link): Finding | undefined {
  const { fromNode, toNode } = link.segment;
  if (fromNode.instance.id === toNode.instance.id) {
    const isPatchCord =
      fromNode.key !== toNode.key &&
      isPassiveSocket(fromNode.socket) &&
      isPassiveSocket(toNode.socket);
    if (!isPatchCord) return {};
  }
  return isRingClosed(link) ? {} : undefined;
}

export function checkPortRole({ sourceSocket, destinationSocket }: Link): Finding | undefined {
  const { portRole } = sourceSocket;
  if (!portRole || portRole === 'dual' || portRole !== destinationSocket.portRole) return undefined;
  if (sourceSocket.direction !== 'bidi' || destinationSocket.direction !== 'bidi') return undefined;
  return portRole === 'device' ? { variant: 'devices' } : {};
}

function findOccupancy({ graph, storedCable }: Link, node: SocketNode): Finding | undefined {
  const cables = graph.cablesBySocketKey.get(node.key);
  if (!cables) return undefined;
  const cable = cables[0]?.id === storedCable?.id ? cables[1] : cables[0];
  if (!cable || isRadioNode(node)) return undefined;
  const instance = graph.instances.get(getFarSocketRef(cable, getSocketRef(node)).instanceId);
  return { parameters: { device: instance?.name ?? cable.cableNumber }, causeKey: node.key };
}

export function checkOccupancy(link: Link): Finding | undefined {
  return findOccupancy(link, link.segment.toNode) ?? findOccupancy(link, link.segment.fromNode);
}

export function checkNetworkRedundancy(link: Link): Finding | undefined {
  const { graph, sourceSocket, destinationSocket } = link;
  if (!canCarryNetworkRole(link.sourceNode) || !canCarryNetworkRole(link.destinationNode)) {
    return undefined;
  }
  const sourceSegment = findSwitchSegment(graph, link.sourceNode);
  const destinationSegment = findSwitchSegment(graph, link.destinationNode);
  for (const sourceRole of sourceSegment?.roles ?? [sourceSocket.networkRole]) {
    for (const destinationRole of destinationSegment?.roles ?? [destinationSocket.networkRole]) {
      if (areDifferent(sourceRole, destinationRole)) {
        return { causeKey: (sourceSegment ?? destinationSegment)?.key };
      }
    }
  }
  return undefined;
}
