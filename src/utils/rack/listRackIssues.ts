import type { SetupGraph } from '../../types/graph';
import type { RackIssue } from '../../types/rack';
import type { DeviceInstance } from '../../types/records';
import { memoizeByObject } from '../collections/memoize';
import { findDevicePosition } from '../length/cableEndpoints';
import { listConflicts } from './conflicts';
import { createDeviceOccupant } from './occupants';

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

/** Returns the overlaps, the items outside their case and the devices deeper than their case. */
export const listRackIssues = memoizeByObject((graph: SetupGraph): readonly RackIssue[] => [
  ...listConflicts(graph),
  ...[...graph.instances.values()].flatMap((instance) => findDepthIssue(graph, instance) ?? []),
]);
