import type { SetupGraph } from '../../types/graph';
import type { PlacementSubject, RackPage } from '../../types/rack';
import type { InspectorTarget } from '../../types/workspace';
import { memoizeByObject } from '../collections/memoize';
import { findDevicePosition, sortLocations } from '../length/cableEndpoints';
import { sortCases } from './rackIndex';

const NO_CASES_PAGE: RackPage = { kind: 'noCases', id: 'noCases' };

/** Returns the row of cases, or a page that stands in for it, followed by the locations. */
export const listRackPages = memoizeByObject((graph: SetupGraph): readonly RackPage[] => {
  const casePages = sortCases(graph.rackCases).map((rackCase): RackPage => ({
    kind: 'case',
    id: rackCase.id,
    rackCase,
  }));
  const locationPages = sortLocations(graph.locations).map((location): RackPage => ({
    kind: 'location',
    id: location.id,
    location,
  }));
  return [...(casePages.length > 0 ? casePages : [NO_CASES_PAGE]), ...locationPages];
});

/** Returns the id of the case or location that is or holds `target`. */
export function findPageId(
  graph: SetupGraph,
  target: InspectorTarget | PlacementSubject | undefined,
): string | undefined {
  switch (target?.kind) {
    case 'rackCase':
      return target.caseId;
    case 'location':
      return target.locationId;
    case 'rackItem':
      return graph.rackItems.get(target.rackItemId)?.caseId;
    case 'device': {
      const instance = graph.instances.get(target.instanceId);
      const position = instance && findDevicePosition(graph, instance);
      return position?.kind === 'rack' ? position.rackCase.id : position?.location.id;
    }
    default:
      return undefined;
  }
}
