import type { CatalogueDevice } from '../../types/catalogue';
import type { RouteEnd } from '../../types/deviceEditor';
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

/** Returns the sockets at one end of the device's matrix routes, in socket order. */
function listMatrixSockets(device: CatalogueDevice, end: RouteEnd): Socket[] {
  const matrixRoutes = device.routes.filter(({ mode }) => mode === 'matrix');
  const socketIds = new Set(matrixRoutes.flatMap((route) => route[end]));
  return device.sockets.filter(({ id }) => socketIds.has(id));
}

/** Returns the sockets that count as a router's ports where socket order numbers them. */
export function listOrderedPorts(device: CatalogueDevice, end: RouteEnd): Socket[] {
  if (device.category !== 'router') return [];
  return listMatrixSockets(device, end).filter(({ direction }) => direction !== 'bidi');
}

/** A router without port indices is numbered in socket order. */
function indexSockets(device: CatalogueDevice, end: RouteEnd): Map<number, Socket[]> {
  const socketsByIndex = new Map<number, Socket[]>();
  for (const socket of listMatrixSockets(device, end)) {
    const { routerPortIndex } = socket;
    if (routerPortIndex !== undefined) appendToGroup(socketsByIndex, routerPortIndex, socket);
  }
  if (socketsByIndex.size > 0) return socketsByIndex;
  return new Map(listOrderedPorts(device, end).map((socket, portIndex) => [portIndex, [socket]]));
}

const indexMatrixSockets = memoizeByObject((device: CatalogueDevice): RouterSockets => ({
  input: indexSockets(device, 'fromSocketIds'),
  output: indexSockets(device, 'toSocketIds'),
}));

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
