import type { SignalType } from '../../types/cabling';
import type { CatalogueDevice, DeviceCategory } from '../../types/catalogue';
import type { RouteDraft, RouteEnd } from '../../types/deviceEditor';
import type { Socket } from '../../types/socket';
import { findSignalType } from '../catalogue/cablingTypes';
import { indexById } from '../collections/indexById';

/** Devices that mix, record or process, and whose outputs therefore originate their signal. */
const PROCESSING_CATEGORIES: readonly DeviceCategory[] = [
  'camera',
  'switcher',
  'recorder',
  'videoProcessor',
  'streaming',
  'wireless',
  'audioMixer',
  'stageBox',
  'audioInterface',
  'audioProcessor',
  'amplifier',
  'intercom',
  'computer',
];

export function isRepeatingCategory(category: DeviceCategory): boolean {
  return !PROCESSING_CATEGORIES.includes(category);
}

export function findSockets(device: CatalogueDevice, socketIds: readonly string[]): Socket[] {
  const socketsById = indexById(device.sockets);
  return socketIds.flatMap((id) => socketsById.get(id) ?? []);
}

export function createRouteDraft({ category }: CatalogueDevice): RouteDraft {
  return {
    mode: category === 'converter' ? 'oneWayConvert' : 'fixed',
    fromSocketIds: [],
    toSocketIds: [],
    isPairwise: false,
    isRepeating: isRepeatingCategory(category),
    replacedRouteIds: [],
  };
}

/** `routeIds` names one route, or several parallel one-to-one routes. */
export function loadRouteDraft(device: CatalogueDevice, routeIds: readonly string[]): RouteDraft {
  const routes = device.routes.filter(({ id }) => routeIds.includes(id));
  const [firstRoute] = routes;
  if (!firstRoute) throw new Error(`Device ${device.id} has none of routeIds ${routeIds.join()}`);
  const toSocketIds = routes.flatMap((route) => route.toSocketIds);
  return {
    mode: firstRoute.mode,
    outSignalTypeId: firstRoute.outSignalTypeId,
    fromSocketIds: routes.flatMap((route) => route.fromSocketIds),
    toSocketIds,
    isPairwise: routes.length > 1,
    isRepeating: findSockets(device, toSocketIds).some(({ passThrough }) => passThrough),
    replacedRouteIds: routeIds,
  };
}

export function canJoinRouteEnd({ direction }: Socket, end: RouteEnd): boolean {
  return direction !== (end === 'fromSocketIds' ? 'out' : 'in');
}

/** The socket's direction selects its end of the route; a `bidi` socket takes `bidirectionalEnd`. */
export function toggleRouteSocket(
  route: RouteDraft,
  socket: Socket,
  bidirectionalEnd: RouteEnd,
): RouteDraft {
  const ends = { in: 'fromSocketIds', out: 'toSocketIds', bidi: bidirectionalEnd } as const;
  const end = ends[socket.direction];
  const socketIds = route[end].includes(socket.id)
    ? route[end].filter((id) => id !== socket.id)
    : [...route[end], socket.id];
  return { ...route, [end]: socketIds };
}

export function canPairSockets({ mode, fromSocketIds, toSocketIds }: RouteDraft): boolean {
  return mode !== 'matrix' && fromSocketIds.length > 1 && toSocketIds.length > 1;
}

export function findRouteDraftProblem(
  route: RouteDraft,
): 'noInput' | 'noOutput' | 'unequalEnds' | undefined {
  const { fromSocketIds, toSocketIds, isPairwise } = route;
  if (fromSocketIds.length === 0) return 'noInput';
  if (toSocketIds.length === 0) return 'noOutput';
  const hasUnpairedSocket =
    isPairwise && canPairSockets(route) && fromSocketIds.length !== toSocketIds.length;
  return hasUnpairedSocket ? 'unequalEnds' : undefined;
}

/** Returns the signals that every output of a conversion carries; none for another mode. */
export function listOutputSignals(device: CatalogueDevice, route: RouteDraft): SignalType[] {
  if (route.mode !== 'oneWayConvert') return [];
  const outputs = findSockets(device, route.toSocketIds);
  return (outputs[0]?.signalTypeIds ?? [])
    .filter((id) => outputs.every(({ signalTypeIds }) => signalTypeIds.includes(id)))
    .flatMap((id) => findSignalType(id) ?? []);
}
