import type { CatalogueDevice } from '../../types/catalogue';
import type { SetupGraph } from '../../types/graph';
import type { PortSide } from '../../types/live';
import type { DeviceInstance } from '../../types/records';
import type { Socket } from '../../types/socket';
import { appendToGroup } from '../collections/groupBy';
import { memoizeByObject } from '../collections/memoize';
import { sortNaturally } from '../format/textOrder';

/** Sockets by zero-based port index. A mirrored output has several, such as HDMI and HDBaseT. */
type RouterSockets = Record<PortSide, ReadonlyMap<number, readonly Socket[]>>;

const NO_SOCKETS: RouterSockets = { input: new Map(), output: new Map() };

/** A router without port indices, such as a custom device, is numbered in socket order. */
function indexSockets(
  device: CatalogueDevice,
  socketIds: readonly string[],
): Map<number, Socket[]> {
  const socketIdSet = new Set(socketIds);
  const sockets = device.sockets.filter(({ id }) => socketIdSet.has(id));
  const socketsByIndex = new Map<number, Socket[]>();
  for (const socket of sockets) {
    const { routerPortIndex } = socket;
    if (routerPortIndex !== undefined) appendToGroup(socketsByIndex, routerPortIndex, socket);
  }
  if (socketsByIndex.size > 0 || device.category !== 'router') return socketsByIndex;
  const ports = sockets.filter(({ direction }) => direction !== 'bidi');
  return new Map(ports.map((socket, portIndex) => [portIndex, [socket]]));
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

export function getPortIndicesBySocket(
  graph: SetupGraph,
  router: DeviceInstance,
  side: PortSide,
): Map<Socket, number> {
  return new Map(
    [...getRouterSockets(graph, router)[side]].flatMap(([portIndex, sockets]) =>
      sockets.map((socket) => [socket, portIndex] as const),
    ),
  );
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
