import type { SetupGraph } from '../../types/graph';
import type { UnconfirmedLengths } from '../../types/lists';
import type { Localization } from '../../types/localization';
import type { Location } from '../../types/records';
import { memoizeByObject } from '../collections/memoize';
import { listPatchRows } from './listPatchRows';

/** Counts the estimated lengths that depend on a location whose figures nobody has confirmed. */
export const countUnconfirmedLengths = memoizeByObject((graph: SetupGraph): UnconfirmedLengths => {
  const locations = new Set<Location>();
  let cableCount = 0;
  for (const { check, isPacked } of listPatchRows(graph)) {
    if (!isPacked || !check?.estimate || check.isLengthOverridden) continue;
    const unconfirmedLocations = check.estimate.locations.filter(({ isConfirmed }) => !isConfirmed);
    if (unconfirmedLocations.length > 0) cableCount += 1;
    for (const location of unconfirmedLocations) locations.add(location);
  }
  return { cableCount, locations: [...locations] };
});

/** Returns undefined when no length depends on an unconfirmed location. */
export function describeUnconfirmedLengths(
  graph: SetupGraph,
  { translate }: Localization,
): string | undefined {
  const { cableCount, locations } = countUnconfirmedLengths(graph);
  if (cableCount === 0) return undefined;
  return translate('lists.unconfirmedLengths', {
    count: cableCount,
    locations: locations.map(({ name }) => name).join(', '),
  });
}
