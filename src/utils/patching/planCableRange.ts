import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Cable } from '../../types/records';
import { assignUniqueNumber, type ConnectionPlan, planConnection } from '../cables/planConnection';
import { sortNaturally } from '../format/textOrder';
import { previewChanges } from '../graph/createSetupGraph';
import { findSocketNode, listSocketNodes } from '../graph/socketNodes';
import { hasCommonSignal } from '../graph/socketSignals';
import { putRecord } from '../records/recordChanges';
import { checkCable } from '../rules/checkConnection';

/** Returns the sockets of the same kind that follow `firstNode` in its device's socket order. */
export function listFollowingSockets(graph: SetupGraph, firstNode: SocketNode): SocketNode[] {
  const { panel, connectorTypeId, direction, networkRole, passThrough } = firstNode.socket;
  const similarNodes = listSocketNodes(graph, firstNode.instance).filter(
    ({ socket }) =>
      socket.panel === panel &&
      socket.connectorTypeId === connectorTypeId &&
      socket.direction === direction &&
      socket.networkRole === networkRole &&
      socket.passThrough === passThrough &&
      hasCommonSignal(socket, firstNode.socket),
  );
  return similarNodes.slice(similarNodes.findIndex(({ key }) => key === firstNode.key) + 1);
}

/** Returns the same socket on the following devices of the same model, in name order. */
function listFollowingDeviceSockets(
  graph: SetupGraph,
  { instance, socket }: SocketNode,
): SocketNode[] {
  const sameModelInstances = sortNaturally(
    [...graph.instances.values()].filter(
      ({ catalogueDeviceId }) => catalogueDeviceId === instance.catalogueDeviceId,
    ),
    ({ name }) => name,
  );
  return sameModelInstances
    .slice(sameModelInstances.findIndex(({ id }) => id === instance.id) + 1)
    .flatMap(({ id }) => findSocketNode(graph, { instanceId: id, socketId: socket.id }) ?? []);
}

/** A socket without a successor continues on the next device: from Camera 1 to Camera 2. */
function listFollowingNodes(graph: SetupGraph, firstNode: SocketNode): SocketNode[] {
  const nodes = listFollowingSockets(graph, firstNode);
  return nodes.length > 0 ? nodes : listFollowingDeviceSockets(graph, firstNode);
}

/** Returns the socket pairs that continue `cable` at both of its ends. */
export function listRangePairs(graph: SetupGraph, cable: Cable): [SocketNode, SocketNode][] {
  const fromNode = findSocketNode(graph, cable.fromSocketRef);
  const toNode = findSocketNode(graph, cable.toSocketRef);
  if (!fromNode || !toNode) return [];
  const toNodes = listFollowingNodes(graph, toNode);
  return listFollowingNodes(graph, fromNode).flatMap((node, index): [SocketNode, SocketNode][] => {
    const partnerNode = toNodes[index];
    return partnerNode ? [[node, partnerNode]] : [];
  });
}

/** Returns how many cables can follow `cable` before the range reaches an occupied socket. */
export function countFreeRangePairs(graph: SetupGraph, cable: Cable): number {
  const pairs = listRangePairs(graph, cable);
  const occupiedIndex = pairs.findIndex((pair) =>
    pair.some(({ key }) => graph.cablesBySocketKey.has(key)),
  );
  return occupiedIndex === -1 ? pairs.length : occupiedIndex;
}

/** Plans up to `count` further cables like `cable`. A refused pair has a plan without a cable. */
export function planCableRange(graph: SetupGraph, cable: Cable, count: number): ConnectionPlan[] {
  const { cableTypeId, overrideLengthM, acceptedRuleIds } = cable;
  const newCables: Cable[] = [];
  const plans = listRangePairs(graph, cable)
    .slice(0, count)
    .map(([fromNode, toNode]): ConnectionPlan => {
      const plan = planConnection(graph, fromNode, toNode, {
        cableTypeId,
        overrideLengthM,
        acceptedRuleIds,
      });
      if (!plan.cable) return plan;
      const newCable = assignUniqueNumber(plan.cable, plan.check.family, newCables);
      newCables.push(newCable);
      return { check: plan.check, cable: newCable };
    });

  // Some rules, such as supply overload, fire only for the cables together.
  const nextGraph = previewChanges(
    graph,
    newCables.map((newCable) => putRecord('cable', newCable)),
  );
  return plans.map((plan) => {
    const check = (plan.cable && checkCable(nextGraph, plan.cable)) ?? plan.check;
    return { check, cable: check.status === 'error' ? undefined : plan.cable };
  });
}
