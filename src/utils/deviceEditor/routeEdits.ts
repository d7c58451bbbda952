import { v4 as createUuid } from 'uuid';

import type { DeviceCategory, InternalRoute } from '../../types/catalogue';
import type { RouteDraft, RouteEnd } from '../../types/deviceEditor';
import type { CustomDevice } from '../../types/records';
import type { Socket } from '../../types/socket';
import { isPowerSocket } from '../graph/socketSignals';
import { canPairSockets, findSockets, isRepeatingCategory, listOutputSignals } from './routeDraft';

type RouteEnds = Record<RouteEnd, string[]>;

export function listRoutedSocketIds({ fromSocketIds, toSocketIds }: RouteEnds): string[] {
  return [...fromSocketIds, ...toSocketIds];
}

export function mapSockets(
  device: CustomDevice,
  socketIds: readonly string[],
  mapSocket: (socket: Socket) => Socket,
): CustomDevice {
  const idSet = new Set(socketIds);
  const sockets = device.sockets.map((socket) =>
    idSet.has(socket.id) ? mapSocket(socket) : socket,
  );
  return { ...device, sockets };
}

/** Network ports and power outlets never count as active repeaters. */
function setRepeating(
  device: CustomDevice,
  outputIds: string[],
  isRepeating: boolean,
): CustomDevice {
  return mapSockets(device, outputIds, (socket) => {
    const isActive = isRepeating && socket.direction === 'out' && !isPowerSocket(socket);
    return { ...socket, passThrough: isActive ? 'active' : undefined };
  });
}

/** Follows the table of routes in docs/catalogue-format.md. */
function setPassThrough(device: CustomDevice, route: RouteDraft): CustomDevice {
  const socketIds = listRoutedSocketIds(route);
  const sockets = findSockets(device, socketIds);
  const canBePassive =
    sockets.every(({ direction }) => direction === 'bidi') || sockets.every(isPowerSocket);
  if (route.mode === 'fixed' && route.isRepeating && canBePassive) {
    return mapSockets(device, socketIds, (socket) => ({
      ...socket,
      passThrough: 'passive',
      level: 'n/a',
    }));
  }
  return setRepeating(
    device,
    route.toSocketIds,
    route.isRepeating && route.mode !== 'oneWayConvert',
  );
}

/** Also clears `passThrough` on the sockets that no other route uses. */
export function removeRoutes(device: CustomDevice, routeIds: readonly string[]): CustomDevice {
  const removedRoutes = device.routes.filter(({ id }) => routeIds.includes(id));
  const routes = device.routes.filter(({ id }) => !routeIds.includes(id));
  const routedIds = new Set(routes.flatMap(listRoutedSocketIds));
  const unroutedIds = removedRoutes.flatMap(listRoutedSocketIds).filter((id) => !routedIds.has(id));
  return mapSockets({ ...device, routes }, unroutedIds, (socket) => ({
    ...socket,
    passThrough: undefined,
  }));
}

/** A route that loses its last input or output is removed. */
export function removeSocketFromRoutes(device: CustomDevice, socketId: string): CustomDevice {
  const isOtherSocket = (id: string): boolean => id !== socketId;
  const routes = device.routes.map((route) => ({
    ...route,
    fromSocketIds: route.fromSocketIds.filter(isOtherSocket),
    toSocketIds: route.toSocketIds.filter(isOtherSocket),
    breakSocketIds: route.breakSocketIds?.filter(isOtherSocket),
  }));
  const emptyRouteIds = routes
    .filter((route) => route.fromSocketIds.length === 0 || route.toSocketIds.length === 0)
    .map(({ id }) => id);
  return removeRoutes({ ...device, routes }, emptyRouteIds);
}

function splitRouteEnds(draft: RouteDraft): RouteEnds[] {
  const { fromSocketIds, toSocketIds } = draft;
  if (!draft.isPairwise || !canPairSockets(draft)) return [{ fromSocketIds, toSocketIds }];
  return fromSocketIds.map((fromSocketId, index) => ({
    fromSocketIds: [fromSocketId],
    toSocketIds: toSocketIds.slice(index, index + 1),
  }));
}

/** Adds the routes of a valid `draft`. A replaced normal keeps the sockets that break it. */
export function applyRouteDraft(device: CustomDevice, draft: RouteDraft): CustomDevice {
  const replacedRoutes = device.routes.filter(({ id }) => draft.replacedRouteIds.includes(id));
  const outSignal = listOutputSignals(device, draft).find(({ id }) => id === draft.outSignalTypeId);
  const addedRoutes = splitRouteEnds(draft).map((ends): InternalRoute => ({
    ...ends,
    id: createUuid(),
    deviceId: device.id,
    mode: draft.mode,
    outSignalTypeId: outSignal?.id,
    breakSocketIds: replacedRoutes.find((route) => route.fromSocketIds[0] === ends.fromSocketIds[0])
      ?.breakSocketIds,
  }));
  const baseDevice = removeRoutes(device, draft.replacedRouteIds);
  return setPassThrough({ ...baseDevice, routes: [...baseDevice.routes, ...addedRoutes] }, draft);
}

/** A matrix repeats its inputs in a router and not in a switcher, so it follows the category. */
export function changeCategory(device: CustomDevice, category: DeviceCategory): CustomDevice {
  const isRepeating = isRepeatingCategory(category);
  if (isRepeating === isRepeatingCategory(device.category)) return { ...device, category };
  const outputIds = device.routes.flatMap((route) =>
    route.mode === 'matrix' ? route.toSocketIds : [],
  );
  return setRepeating({ ...device, category }, outputIds, isRepeating);
}
