import type { CatalogueDevice } from '../../types/catalogue';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { DeviceInstance } from '../../types/records';
import type { ConnectionCheck, ConnectionOptions } from '../../types/rules';
import type { Socket } from '../../types/socket';
import { memoizeByObject } from '../collections/memoize';
import { sortNaturally } from '../format/textOrder';
import { listSocketNodes } from '../graph/socketNodes';
import { getSocketFamily, hasCommonSignal, isPassiveSocket } from '../graph/socketSignals';
import { checkConnection } from '../rules/checkConnection';
import { getSocketDirection } from '../rules/socketModes';

interface ConnectionTarget {
  node: SocketNode;
  check: ConnectionCheck;
}

const DEVICE_SCORES = { unrelated: 0, related: 1, direct: 2 };

function hasMatchingDirection(first: Socket, second: Socket): boolean {
  const direction = getSocketDirection(first);
  return direction === 'bidi' || direction !== getSocketDirection(second);
}

function canConnectDirectly(first: Socket, second: Socket): boolean {
  return hasMatchingDirection(first, second) && hasCommonSignal(first, second);
}

/** Includes the sockets that a converter could join, such as HDMI and SDI. */
function isRelatedSocket(first: Socket, second: Socket): boolean {
  return (
    canConnectDirectly(first, second) ||
    (hasMatchingDirection(first, second) && getSocketFamily(first) === getSocketFamily(second))
  );
}

/** Patch points add nothing to the score, since a patch panel would outrank every other device. */
function scoreDevice({ sockets }: CatalogueDevice, originSocket: Socket): number {
  const directSockets = sockets.filter((socket) => canConnectDirectly(originSocket, socket));
  if (directSockets.length > 0) {
    return DEVICE_SCORES.direct + directSockets.filter((socket) => !isPassiveSocket(socket)).length;
  }
  return sockets.some((socket) => isRelatedSocket(originSocket, socket))
    ? DEVICE_SCORES.related
    : DEVICE_SCORES.unrelated;
}

/**
 * Returns the devices worth offering for `originNode`. Those with the most sockets for its signal
 * come first: the mixer for a microphone, the switch for a network port. No rule runs here, so a
 * list can check each device only when it scrolls into view.
 */
export function listTargetInstances(graph: SetupGraph, originNode: SocketNode): DeviceInstance[] {
  const getScore = memoizeByObject((device: CatalogueDevice) =>
    scoreDevice(device, originNode.socket),
  );
  function scoreInstance({ id, catalogueDeviceId }: DeviceInstance): number {
    if (id === originNode.instance.id) {
      return isPassiveSocket(originNode.socket) ? DEVICE_SCORES.related : DEVICE_SCORES.unrelated;
    }
    const device = graph.catalogue.findDevice(catalogueDeviceId);
    return device ? getScore(device) : DEVICE_SCORES.unrelated;
  }
  return sortNaturally(graph.instances.values(), ({ name }) => name)
    .map((instance) => ({ instance, score: scoreInstance(instance) }))
    .filter(({ score }) => score > DEVICE_SCORES.unrelated)
    .sort((first, second) => second.score - first.score)
    .map(({ instance }) => instance);
}

/** Checks the sockets of one device that are related to `originNode`, those with a common signal first. */
export function listConnectionTargets(
  graph: SetupGraph,
  originNode: SocketNode,
  instanceId: string,
  options?: ConnectionOptions,
): ConnectionTarget[] {
  const instance = graph.instances.get(instanceId);
  if (!instance) return [];
  const relatedNodes = listSocketNodes(graph, instance).filter(
    ({ key, socket }) => key !== originNode.key && isRelatedSocket(originNode.socket, socket),
  );
  const isDirect = ({ socket }: SocketNode): boolean =>
    canConnectDirectly(originNode.socket, socket);
  const nodes = [
    ...relatedNodes.filter(isDirect),
    ...relatedNodes.filter((node) => !isDirect(node)),
  ];
  return nodes.map((node) => ({ node, check: checkConnection(graph, originNode, node, options) }));
}

/**
 * Returns the target that stands for a device which refuses all of `targets`. A fix connects that
 * socket, so a free one is preferred among those refused for the same reason as the first.
 */
export function findRefusalTarget(
  graph: SetupGraph,
  targets: readonly ConnectionTarget[],
): ConnectionTarget | undefined {
  const ruleId = targets[0]?.check.violations[0]?.ruleId;
  const freeTarget = targets.find(
    ({ node, check }) =>
      !graph.cablesBySocketKey.has(node.key) && check.violations[0]?.ruleId === ruleId,
  );
  return freeTarget ?? targets[0];
}
