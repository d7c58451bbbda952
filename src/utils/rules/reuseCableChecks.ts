import type { SetupGraph } from '../../types/graph';
import type { ConnectionCheck } from '../../types/rules';
import type { Socket } from '../../types/socket';
import { memoizeByObject } from '../collections/memoize';
import { findCommonSignal } from '../graph/socketSignals';
import { getCableCheckCache } from './checkConnection';
import { isAbove } from './checks/compareValues';
import { listAffectedCables } from './listAffectedCables';
import { reuseRouteResults } from './routeCache';

/** Keyed by two tables, of which an edit usually keeps one. They are released with their setup. */
const latestGraphs = new WeakMap<SetupGraph['locations' | 'instances'], SetupGraph>();

/** A change to any of these can affect every cable. */
function hasSameParameters(first: SetupGraph, second: SetupGraph): boolean {
  return (
    first.catalogue === second.catalogue &&
    first.slackPercent === second.slackPercent &&
    first.setup.mainsRegion === second.setup.mainsRegion
  );
}

function hasPowerRating({ capacityW, poeDemandClass }: Socket): boolean {
  return capacityW !== undefined || poeDemandClass !== undefined;
}

/** A violation may name a distant device, and a load depends on every branch of its supply. */
function isReusable(check: ConnectionCheck): boolean {
  return (
    check.status === 'ok' &&
    check.acceptedViolations.length === 0 &&
    check.family !== 'power' &&
    !hasPowerRating(check.sourceSocket) &&
    !hasPowerRating(check.destinationSocket)
  );
}

/** A repeating output without a known origin is assumed to run at the setup's SDI cap. */
function isAffectedByCap(
  { signal, sourceSocket, destinationSocket }: ConnectionCheck,
  { setup: previousSetup }: SetupGraph,
  { setup }: SetupGraph,
): boolean {
  if (previousSetup.maxSdiRateGbps === setup.maxSdiRateGbps) return false;
  if (!sourceSocket.passThrough || signal?.standard !== 'sdi') return false;
  const uncappedSignal = findCommonSignal(
    sourceSocket.signalTypeIds,
    destinationSocket.signalTypeIds,
  );
  return (
    isAbove(signal.rateGbps, setup.maxSdiRateGbps) ||
    isAbove(uncappedSignal?.rateGbps, previousSetup.maxSdiRateGbps)
  );
}

/**
 * Copies the results that an edit cannot have changed from the setup's previous graph into the cache
 * of `checkCable`. This only saves time: every result equals a fresh check.
 */
export const reuseCableChecks = memoizeByObject((graph: SetupGraph): void => {
  const previousGraph = latestGraphs.get(graph.locations) ?? latestGraphs.get(graph.instances);
  latestGraphs.set(graph.locations, graph).set(graph.instances, graph);
  if (!previousGraph || !hasSameParameters(previousGraph, graph)) return;

  const affectedCables = new Set(listAffectedCables(previousGraph, graph));
  const affectedInstanceIds = [...affectedCables].flatMap(({ fromSocketRef, toSocketRef }) => [
    fromSocketRef.instanceId,
    toSocketRef.instanceId,
  ]);
  reuseRouteResults(previousGraph, graph, new Set(affectedInstanceIds));

  const previousChecks = getCableCheckCache(previousGraph);
  const checks = getCableCheckCache(graph);
  for (const cable of graph.cables.values()) {
    const check = previousChecks.get(cable);
    if (!check || affectedCables.has(cable) || !isReusable(check)) continue;
    if (!isAffectedByCap(check, previousGraph, graph)) checks.set(cable, check);
  }
});
