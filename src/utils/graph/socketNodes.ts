import type { CatalogueDevice } from '../../types/catalogue';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Cable, DeviceInstance, SocketRef } from '../../types/records';
import { memoizeByPair } from '../collections/memoizePair';

export function getSocketKey({ instanceId, socketId }: SocketRef): string {
  return `${instanceId}/${socketId}`;
}

export function getSocketRef({ instance, socket }: SocketNode): SocketRef {
  return { instanceId: instance.id, socketId: socket.id };
}

/** Returns a name such as "Camera 2 · SDI OUT". */
export function formatSocketName({ instance, socket }: SocketNode): string {
  return `${instance.name} · ${socket.label}`;
}

export function isSameSocket(first: SocketRef, second: SocketRef): boolean {
  return first.socketId === second.socketId && first.instanceId === second.instanceId;
}

/** Returns the end of `cable` that is not `nearSocketRef`. */
export function getFarSocketRef(cable: Cable, nearSocketRef: SocketRef): SocketRef {
  return isSameSocket(cable.fromSocketRef, nearSocketRef) ? cable.toSocketRef : cable.fromSocketRef;
}

/** Returns the nodes by socket id. They keep their identity until the instance or device changes. */
export const getSocketNodesById = memoizeByPair(
  (instance: DeviceInstance, device: CatalogueDevice): ReadonlyMap<string, SocketNode> => {
    const nodesById = new Map<string, SocketNode>();
    for (const socket of device.sockets) {
      const key = getSocketKey({ instanceId: instance.id, socketId: socket.id });
      nodesById.set(socket.id, { key, instance, device, socket });
    }
    return nodesById;
  },
);

const findInstanceNodes = memoizeByPair((graph: SetupGraph, instanceId: string) => {
  const instance = graph.instances.get(instanceId);
  const device = instance && graph.catalogue.findDevice(instance.catalogueDeviceId);
  return device && getSocketNodesById(instance, device);
});

export function findSocketNode(graph: SetupGraph, socketRef: SocketRef): SocketNode | undefined {
  return findInstanceNodes(graph, socketRef.instanceId)?.get(socketRef.socketId);
}

/** Returns the socket at the other end of `cable`; undefined when it is missing. */
export function findFarNode(
  graph: SetupGraph,
  cable: Cable,
  nearNode: SocketNode,
): SocketNode | undefined {
  return findSocketNode(graph, getFarSocketRef(cable, getSocketRef(nearNode)));
}

/** Returns the instance's sockets in socket order; none when its catalogue device is unknown. */
export function listSocketNodes(graph: SetupGraph, instance: DeviceInstance): SocketNode[] {
  const device = graph.catalogue.findDevice(instance.catalogueDeviceId);
  return device ? [...getSocketNodesById(instance, device).values()] : [];
}

/** A transmitter reaches any number of receivers, and an antenna receives any number of transmitters. */
export function isRadioNode({ socket }: SocketNode): boolean {
  return socket.connectorTypeId === 'radio';
}

export function isDoublePatched(graph: SetupGraph, node: SocketNode): boolean {
  return (graph.cablesBySocketKey.get(node.key)?.length ?? 0) > 1 && !isRadioNode(node);
}
