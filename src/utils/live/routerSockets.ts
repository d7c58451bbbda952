import type { CatalogueDevice } from '../../types/catalogue';
import type { SetupGraph } from '../../types/graph';
import type { PortSide } from '../../types/live';
import type { DeviceInstance } from '../../types/records';
import type { Socket } from '../../types/socket';
import { memoizeByObject } from '../collections/memoize';
import { sortNaturally } from '../format/textOrder';

/** Sockets by zero-based port index. */
type RouterSockets = Record<PortSide, ReadonlyMap<number, Socket>>;

const NO_SOCKETS: RouterSockets = { input: new Map(), output: new Map() };

/** A router without port indices, such as a custom device, is numbered in socket order. */
function indexSockets(device: CatalogueDevice, socketIds: readonly string[]): Map<number, Socket> {
  const socketIdSet = new Set(socketIds);
  const sockets = device.sockets.filter(({ id }) => socketIdSet.has(id));
  const socketsByIndex = new Map<number, Socket>();
  for (const socket of sockets) {
    if (socket.routerPortIndex !== undefined) socketsByIndex.set(socket.routerPortIndex, socket);
  }
  if (socketsByIndex.size > 0 || device.category !== 'router') return socketsByIndex;
  return new Map(sockets.filter(({ direction }) => direction !== 'bidi').entries());
}

const indexMatrixSockets = memoizeByObject((device: CatalogueDevice): RouterSockets => {
  const matrixRoutes = device.routes.filter(({ mode }) => mode === 'matrix');
  return {
    input: indexSockets(
      device,
      matrixRoutes.flatMap((route) => route.fromSocketIds),
    ),
    output: indexSockets(
      device,
      matrixRoutes.flatMap((route) => route.toSocketIds),
    ),
  };
});

export function getRouterSockets(graph: SetupGraph, instance: DeviceInstance): RouterSockets {
  const device = graph.catalogue.findDevice(instance.catalogueDeviceId);
  return device ? indexMatrixSockets(device) : NO_SOCKETS;
}

/** Returns the highest port number, since a modular frame can have empty slots. */
export function countPlannedPorts(
  graph: SetupGraph,
  router: DeviceInstance,
  side: PortSide,
): number {
  return Math.max(-1, ...getRouterSockets(graph, router)[side].keys()) + 1;
}

export function isRouter(graph: SetupGraph, instance: DeviceInstance): boolean {
  return getRouterSockets(graph, instance).output.size > 0;
}

export const listRouters = memoizeByObject((graph: SetupGraph): readonly DeviceInstance[] =>
  sortNaturally(
    [...graph.instances.values()].filter((instance) => isRouter(graph, instance)),
    ({ name }) => name,
  ),
);
