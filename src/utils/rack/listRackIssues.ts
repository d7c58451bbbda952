import type { SetupGraph } from '../../types/graph';
import type { RackIssue } from '../../types/rack';
import type { DeviceInstance } from '../../types/records';
import { appendToGroup } from '../collections/groupBy';
import { memoizeByObject } from '../collections/memoize';
import { findDevicePosition } from '../length/cableEndpoints';
import { listConflicts } from './conflicts';
import { listShelfIssues } from './listShelfIssues';
import { createDeviceOccupant } from './occupants';
import { listContainedInstances } from './rackIndex';

function findDepthIssue(graph: SetupGraph, instance: DeviceInstance): RackIssue | undefined {
  const position = findDevicePosition(graph, instance);
  if (position?.kind !== 'rack') return undefined;
  const { rackCase, rackUnitTop } = position;
  const device = graph.catalogue.findDevice(instance.catalogueDeviceId);
  if ((device?.depthMm ?? 0) <= rackCase.depthMm) return undefined;
  return {
    kind: 'tooDeep',
    rackCase,
    occupant: createDeviceOccupant(instance, device, rackUnitTop),
  };
}

/** Returns the overlaps, the items outside their case and the devices that do not fit. */
export const listRackIssues = memoizeByObject((graph: SetupGraph): readonly RackIssue[] => [
  ...listConflicts(graph),
  ...[...graph.instances.values()].flatMap((instance) => findDepthIssue(graph, instance) ?? []),
  ...[...graph.rackItems.values()].flatMap((rackItem) => listShelfIssues(graph, rackItem)),
]);

const groupIssuesByContentId = memoizeByObject((graph: SetupGraph) => {
  const issuesByContentId = new Map<string, RackIssue[]>();
  for (const issue of listRackIssues(graph)) {
    const obstacles = issue.kind === 'overlap' ? issue.obstacles : [];
    const contents =
      issue.kind === 'overfilled' ? listContainedInstances(graph, issue.occupant.id) : [];
    for (const { id } of [issue.occupant, ...obstacles, ...contents])
      appendToGroup(issuesByContentId, id, issue);
  }
  return issuesByContentId;
});

/** Returns the first issue that involves the instance or rack item with the id `contentId`. */
export function findRackIssue(graph: SetupGraph, contentId: string): RackIssue | undefined {
  return groupIssuesByContentId(graph).get(contentId)?.[0];
}
