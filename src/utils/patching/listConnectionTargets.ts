import type { CatalogueDevice } from '../../types/catalogue';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { DeviceInstance } from '../../types/records';
import type { ConnectionCheck, ConnectionOptions } from '../../types/rules';
import type { Socket } from '../../types/socket';
import { groupBy } from '../collections/groupBy';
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

/**
 * Returns the devices worth offering for `originNode`, those with a common signal first. No rule
 * runs here, so a list can check each device only when it scrolls into view.
 */
export function listTargetInstances(graph: SetupGraph, originNode: SocketNode): DeviceInstance[] {
  const classifyDevice = memoizeByObject(({ sockets }: CatalogueDevice) => {
    if (sockets.some((socket) => canConnectDirectly(originNode.socket, socket))) return 'direct';
    return sockets.some((socket) => isRelatedSocket(originNode.socket, socket))
      ? 'related'
      : undefined;
  });
  const instancesByKind = groupBy(
    sortNaturally(graph.instances.values(), ({ name }) => name),
    (instance) => {
      if (instance.id === originNode.instance.id) {
        return isPassiveSocket(originNode.socket) ? 'related' : undefined;
      }
      const device = graph.catalogue.findDevice(instance.catalogueDeviceId);
      return device && classifyDevice(device);
    },
  );
  return [...(instancesByKind.get('direct') ?? []), ...(instancesByKind.get('related') ?? [])];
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
