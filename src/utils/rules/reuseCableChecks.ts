import type { SetupGraph } from '../../types/graph';
import type { ConnectionCheck } from '../../types/rules';
import type { Socket } from '../../types/socket';
import { getCableCheckCache } from './checkConnection';
import { listAffectedCables } from './listAffectedCables';

/** Keyed by the locations table, which most edits keep and which is released with its setup. */
const latestGraphs = new WeakMap<SetupGraph['locations'], SetupGraph>();

/** A change to any of these can affect every cable. */
const GLOBAL_FIELD_NAMES = [
  'setup',
  'catalogue',
  'slackPercent',
  'rackCases',
  'rackItems',
] as const;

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

/**
 * Copies the results that an edit cannot have changed from the setup's previous graph into the cache
 * of `checkCable`. This only saves time: every result equals a fresh check.
 */
export function reuseCableChecks(graph: SetupGraph): void {
  const previousGraph = latestGraphs.get(graph.locations);
  latestGraphs.set(graph.locations, graph);
  if (!previousGraph || GLOBAL_FIELD_NAMES.some((name) => previousGraph[name] !== graph[name]))
    return;

  const affectedCables = new Set(listAffectedCables(previousGraph, graph));
  const previousChecks = getCableCheckCache(previousGraph);
  const checks = getCableCheckCache(graph);
  for (const cable of graph.cables.values()) {
    const check = previousChecks.get(cable);
    if (check && !affectedCables.has(cable) && isReusable(check)) checks.set(cable, check);
  }
}
