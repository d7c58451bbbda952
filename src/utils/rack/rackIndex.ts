import type { SetupGraph } from '../../types/graph';
import type { DeviceContent, RackOccupant } from '../../types/rack';
import type { DeviceInstance, RackCase } from '../../types/records';
import { appendToGroup } from '../collections/groupBy';
import { memoizeByObject } from '../collections/memoize';
import { sortNaturally } from '../format/textOrder';
import { findDevicePosition } from '../length/cableEndpoints';
import { sortByOrder } from '../records/sortByOrder';
import { createDeviceOccupant, createItemOccupant } from './occupants';

interface RackIndex {
  occupantsByCaseId: Map<string, RackOccupant[]>;
  instancesByContainerId: Map<string, DeviceInstance[]>;
}

function compareOccupants(first: RackOccupant, second: RackOccupant): number {
  return (
    second.rackUnitTop - first.rackUnitTop ||
    first.columnIndex - second.columnIndex ||
    (first.id < second.id ? -1 : 1)
  );
}

const getRackIndex = memoizeByObject((graph: SetupGraph): RackIndex => {
  const occupantsByCaseId = new Map<string, RackOccupant[]>();
  const instancesByContainerId = new Map<string, DeviceInstance[]>();
  for (const rackItem of graph.rackItems.values()) {
    appendToGroup(occupantsByCaseId, rackItem.caseId, createItemOccupant(rackItem));
  }
  for (const instance of graph.instances.values()) {
    const position = findDevicePosition(graph, instance);
    if (!position) continue;
    if (position.kind === 'location') {
      appendToGroup(instancesByContainerId, position.location.id, instance);
      continue;
    }
    appendToGroup(instancesByContainerId, position.rackCase.id, instance);
    if (instance.shelfId) {
      appendToGroup(instancesByContainerId, instance.shelfId, instance);
    } else {
      const device = graph.catalogue.findDevice(instance.catalogueDeviceId);
      const occupant = createDeviceOccupant(instance, device, position.rackUnitTop);
      appendToGroup(occupantsByCaseId, position.rackCase.id, occupant);
    }
  }
  for (const occupants of occupantsByCaseId.values()) occupants.sort(compareOccupants);
  return { occupantsByCaseId, instancesByContainerId };
});

/** Returns what is on the rails of a case, from top to bottom. */
export function listOccupants(graph: SetupGraph, caseId: string): readonly RackOccupant[] {
  return getRackIndex(graph).occupantsByCaseId.get(caseId) ?? [];
}

/** `containerId` is the id of a location, a shelf, a drawer, or a case with all that it holds. */
export function listContainedInstances(
  graph: SetupGraph,
  containerId: string,
): readonly DeviceInstance[] {
  return getRackIndex(graph).instancesByContainerId.get(containerId) ?? [];
}

/** Returns the devices of a location, shelf or drawer in name order. */
export function listContainedDevices(graph: SetupGraph, containerId: string): DeviceContent[] {
  return sortNaturally(listContainedInstances(graph, containerId), ({ name }) => name).map(
    (instance) => {
      const device = graph.catalogue.findDevice(instance.catalogueDeviceId);
      return { kind: 'device', id: instance.id, instance, device };
    },
  );
}

/** Returns the row of cases from left to right. */
export const sortCases = memoizeByObject(sortByOrder<RackCase>);
