import type { CatalogueDevice, InternalRoute } from '../../types/catalogue';
import type { Localization } from '../../types/localization';
import type { Socket } from '../../types/socket';
import { findSignalType } from '../catalogue/cablingTypes';
import { localizeName } from '../catalogue/localizeName';
import { findTunnelRole } from '../catalogue/tunnelRoutes';
import { groupBy } from '../collections/groupBy';
import { indexById } from '../collections/indexById';
import { formatLabelRanges } from './formatLabelRanges';

export type RouteKind = 'matrix' | 'mesh' | 'fixed' | 'twoWay' | 'convert';

interface RouteDescription {
  kind: RouteKind;
  sentence: string;
  remarks: string[];
  routeIds: string[];
}

type SocketsById = ReadonlyMap<string, Socket>;

function getRouteKind(
  { mode, fromSocketIds, toSocketIds }: InternalRoute,
  socketsById: SocketsById,
): RouteKind {
  if (mode === 'oneWayConvert') return 'convert';
  if (mode === 'matrix') return fromSocketIds.join() === toSocketIds.join() ? 'mesh' : 'matrix';
  const isTwoWay = [...fromSocketIds, ...toSocketIds].every(
    (id) => socketsById.get(id)?.direction === 'bidi',
  );
  return isTwoWay ? 'twoWay' : 'fixed';
}

/** One-to-one routes that differ only in their sockets' numbers, such as patch points, share a key. */
function getGroupKey(route: InternalRoute, socketsById: SocketsById): string {
  const socketIds = [...route.fromSocketIds, ...route.toSocketIds];
  if (socketIds.length > 2) return route.id;
  const labelPatterns = socketIds.map((id) => socketsById.get(id)?.label.replace(/\d+/g, '#'));
  return JSON.stringify([
    route.mode,
    route.outSignalTypeId,
    route.breakSocketIds?.length,
    labelPatterns,
  ]);
}

/** Puts a device's internal routes into words, with one sentence for a run of parallel routes. */
export function describeRoutes(
  { sockets, routes }: Pick<CatalogueDevice, 'sockets' | 'routes'>,
  { translate, language }: Localization,
): RouteDescription[] {
  const socketsById = indexById(sockets);
  const formatSockets = (socketIds: readonly string[]): string =>
    formatLabelRanges(socketIds.flatMap((id) => socketsById.get(id)?.label ?? []));

  const groups = groupBy(routes, (route) => getGroupKey(route, socketsById));
  return [...groups.values()].flatMap((group) => {
    const [firstRoute] = group;
    if (!firstRoute) return [];
    const kind = getRouteKind(firstRoute, socketsById);
    const tunnelRole = findTunnelRole({ sockets }, firstRoute);
    const sentence = translate(`catalogue.routes.${tunnelRole ?? kind}`, {
      from: formatSockets(group.flatMap((route) => route.fromSocketIds)),
      to: formatSockets(group.flatMap((route) => route.toSocketIds)),
    });
    const outSignalType = findSignalType(firstRoute.outSignalTypeId ?? '');
    const breakLabels = formatSockets(group.flatMap((route) => route.breakSocketIds ?? []));
    const remarks: string[] = [];
    if (group.length > 1) remarks.push(translate('catalogue.routes.pairwise'));
    if (outSignalType) {
      remarks.push(
        translate('catalogue.routes.outSignal', { signal: localizeName(outSignalType, language) }),
      );
    }
    if (breakLabels) remarks.push(translate('catalogue.routes.breaks', { sockets: breakLabels }));
    return { kind, sentence, remarks, routeIds: group.map(({ id }) => id) };
  });
}
