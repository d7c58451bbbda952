import type { SetupGraph } from '../../types/graph';
import type { RouteEdge } from '../../types/trace';
import { memoizeByObject } from '../collections/memoize';

/** The results for each route, by the function that computed them. */
const getRouteCache = memoizeByObject<SetupGraph, Map<RouteEdge, Map<object, unknown>>>(
  () => new Map(),
);

/** `compute` may read only the peers of the route's exits, so that `reuseRouteResults` is valid. */
export function memoizeByRoute<Value>(
  compute: (graph: SetupGraph, edge: RouteEdge) => Value,
): (graph: SetupGraph, edge: RouteEdge) => Value {
  return (graph, edge) => {
    const cache = getRouteCache(graph);
    const results = cache.get(edge) ?? new Map<object, unknown>();
    if (!results.has(compute)) cache.set(edge, results.set(compute, compute(graph, edge)));
    return results.get(compute) as Value;
  };
}

/** Carries over the results of the unchanged devices that are not in `affectedInstanceIds`. */
export function reuseRouteResults(
  previousGraph: SetupGraph,
  graph: SetupGraph,
  affectedInstanceIds: ReadonlySet<string>,
): void {
  const cache = getRouteCache(graph);
  getRouteCache(previousGraph).forEach((results, edge) => {
    const instance = edge.exitNodes[0]?.instance;
    if (!instance || affectedInstanceIds.has(instance.id)) return;
    if (graph.instances.get(instance.id) === instance) cache.set(edge, results);
  });
}
