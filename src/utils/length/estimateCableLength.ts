import type { SetupGraph, SocketNode } from '../../types/graph';
import type { LengthEstimate } from '../../types/length';
import type { Location } from '../../types/records';
import { sumBy } from '../collections/sumBy';
import { findCableEndpoint } from './cableEndpoints';
import { listRouteLegs, MM_PER_M } from './listRouteLegs';

/** Returns undefined when a device has no position; see `findDevicePosition`. */
export function estimateCableLength(
  graph: SetupGraph,
  fromNode: SocketNode,
  toNode: SocketNode,
): LengthEstimate | undefined {
  const from = findCableEndpoint(graph, fromNode);
  const to = findCableEndpoint(graph, toNode);
  if (!from || !to) return undefined;

  const legs = listRouteLegs(from, to);
  const routeMm = sumBy(legs, (leg) => leg.lengthMm);
  const lengthM = (routeMm * (100 + graph.slackPercent)) / 100 / MM_PER_M;

  const locations: Location[] = from.kind === 'location' ? [from.location] : [];
  if (to.kind === 'location' && !locations.includes(to.location)) locations.push(to.location);
  return { legs, slackM: lengthM - routeMm / MM_PER_M, lengthM, locations };
}
