import type { CatalogueDevice } from '../../types/catalogue';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Cable, DeviceInstance, SocketRef } from '../../types/records';
import type { Socket } from '../../types/socket';
import { memoizeByObject } from '../collections/memoize';

const getSocketsById = memoizeByObject(
  (device: CatalogueDevice) => new Map(device.sockets.map((socket) => [socket.id, socket])),
);

export function getSocketKey({ instanceId, socketId }: SocketRef): string {
  return `${instanceId}/${socketId}`;
}

export function getSocketRef({ instance, socket }: SocketNode): SocketRef {
  return { instanceId: instance.id, socketId: socket.id };
}

export function isSameSocket(first: SocketRef, second: SocketRef): boolean {
  return first.socketId === second.socketId && first.instanceId === second.instanceId;
}

/** Returns the end of `cable` that is not `nearSocketRef`. */
export function getFarSocketRef(cable: Cable, nearSocketRef: SocketRef): SocketRef {
  return isSameSocket(cable.fromSocketRef, nearSocketRef) ? cable.toSocketRef : cable.fromSocketRef;
}

function createSocketNode(
  instance: DeviceInstance,
  device: CatalogueDevice,
  socket: Socket,
): SocketNode {
  return {
    key: getSocketKey({ instanceId: instance.id, socketId: socket.id }),
    instance,
    device,
    socket,
  };
}

export function findSocketNode(graph: SetupGraph, socketRef: SocketRef): SocketNode | undefined {
  const instance = graph.instances.get(socketRef.instanceId);
  const device = instance && graph.catalogue.findDevice(instance.catalogueDeviceId);
  const socket = device && getSocketsById(device).get(socketRef.socketId);
  return socket && createSocketNode(instance, device, socket);
}

/** Returns the instance's sockets in socket order; none when its catalogue device is unknown. */
export function listSocketNodes(graph: SetupGraph, instance: DeviceInstance): SocketNode[] {
  const device = graph.catalogue.findDevice(instance.catalogueDeviceId);
  return device?.sockets.map((socket) => createSocketNode(instance, device, socket)) ?? [];
}
