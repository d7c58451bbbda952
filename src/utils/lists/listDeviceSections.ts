import type { SetupGraph } from '../../types/graph';
import type { DeviceRow, ListSection } from '../../types/lists';
import type { DeviceInstance } from '../../types/records';
import { groupBy } from '../collections/groupBy';
import { memoizeByObject } from '../collections/memoize';
import { sortNaturally } from '../format/textOrder';
import { findDevicePosition, sortLocations } from '../length/cableEndpoints';
import { sortCases } from '../rack/rackIndex';

function createDeviceRow(graph: SetupGraph, instance: DeviceInstance): DeviceRow {
  return {
    id: instance.id,
    instance,
    device: graph.catalogue.findDevice(instance.catalogueDeviceId),
    cableCount: graph.cablesByInstanceId.get(instance.id)?.length ?? 0,
  };
}

/** Groups the devices by case, from the top down, and then by location, in order of name. */
export const listDeviceSections = memoizeByObject(
  (graph: SetupGraph): readonly ListSection<DeviceRow>[] => {
    const entries = sortNaturally(graph.instances.values(), ({ name }) => name)
      .map((instance) => {
        const position = findDevicePosition(graph, instance);
        return position?.kind === 'rack'
          ? { instance, container: position.rackCase, rackUnitTop: position.rackUnitTop }
          : { instance, container: position?.location, rackUnitTop: 0 };
      })
      .sort((first, second) => second.rackUnitTop - first.rackUnitTop);
    const entriesByContainer = groupBy(entries, ({ container }) => container);

    // A device has no container only in a setup without any location.
    return [...sortCases(graph.rackCases), ...sortLocations(graph.locations), undefined]
      .map((container) => ({
        id: container?.id ?? 'unplaced',
        title: container?.name,
        rows: (entriesByContainer.get(container) ?? []).map(({ instance }) =>
          createDeviceRow(graph, instance),
        ),
      }))
      .filter(({ rows }) => rows.length > 0);
  },
);

export function listDeviceRows(graph: SetupGraph): DeviceRow[] {
  return listDeviceSections(graph).flatMap(({ rows }) => rows);
}
