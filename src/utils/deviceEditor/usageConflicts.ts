import type { CatalogueDevice } from '../../types/catalogue';
import type { UsageConflict } from '../../types/deviceEditor';
import type { SetupGraph } from '../../types/graph';
import type { Localization } from '../../types/localization';
import type { RackConflict } from '../../types/rack';
import type { DeviceInstance } from '../../types/records';
import { getSocketKey } from '../graph/socketNodes';
import { findAddedConflict } from '../rack/conflicts';
import { describeRefusal } from '../rack/describeIssue';
import { getContentName } from '../rack/describePosition';

function listInstances(graph: SetupGraph, deviceId: string): DeviceInstance[] {
  return [...graph.instances.values()].filter(
    (instance) => instance.catalogueDeviceId === deviceId,
  );
}

export function createInUseConflict(graph: SetupGraph, deviceId: string): UsageConflict {
  return { kind: 'inUse', setup: graph.setup, instances: listInstances(graph, deviceId) };
}

/** Lists the cables in the sockets that `editedDevice` no longer has. */
export function listCableConflicts(
  graph: SetupGraph,
  editedDevice: CatalogueDevice,
): UsageConflict[] {
  const keptIds = new Set(editedDevice.sockets.map(({ id }) => id));
  const storedSockets = graph.catalogue.findDevice(editedDevice.id)?.sockets ?? [];
  const removedSockets = storedSockets.filter(({ id }) => !keptIds.has(id));
  return listInstances(graph, editedDevice.id).flatMap((instance) =>
    removedSockets.flatMap(({ id: socketId, label: socketLabel }) => {
      const socketKey = getSocketKey({ instanceId: instance.id, socketId });
      return (graph.cablesBySocketKey.get(socketKey) ?? []).map((cable): UsageConflict => ({
        kind: 'cabled',
        setup: graph.setup,
        instance,
        cable,
        socketLabel,
      }));
    }),
  );
}

/** Lists the placements that the size of `editedDevice` would break. */
export function listRackConflicts(
  graph: SetupGraph,
  editedDevice: CatalogueDevice,
): UsageConflict[] {
  const { setup, catalogue } = graph;
  if (editedDevice.rackUnits === 0) {
    return listInstances(graph, editedDevice.id)
      .filter(
        ({ caseId = '', rackUnitTop }) => graph.rackCases.has(caseId) && rackUnitTop !== undefined,
      )
      .map((instance) => ({ kind: 'mounted', setup, instance }));
  }
  const findDevice = (deviceId: string): CatalogueDevice | undefined =>
    deviceId === editedDevice.id ? editedDevice : catalogue.findDevice(deviceId);
  const conflict = findAddedConflict(graph, { ...graph, catalogue: { ...catalogue, findDevice } });
  return conflict ? [{ kind: 'rack', setup, conflict }] : [];
}

/** A device keeps its top unit when it grows, so it can only leave its case at the bottom. */
function describeRackConflict(conflict: RackConflict, localization: Localization): string {
  if (conflict.kind === 'outsideCase') {
    const name = getContentName(conflict.occupant, localization);
    return localization.translate('editor.usage.belowCase', { name });
  }
  const { title, detail } = describeRefusal(conflict, localization);
  return detail ?? title;
}

export function describeUsageConflict(
  usage: UsageConflict,
  localization: Localization,
): { title: string; subtitle: string } {
  const setupName = usage.setup.name;
  switch (usage.kind) {
    case 'inUse':
      return { title: setupName, subtitle: usage.instances.map(({ name }) => name).join(', ') };
    case 'cabled':
      return {
        title: [usage.cable.cableNumber, usage.cable.label].filter(Boolean).join(' · '),
        subtitle: [setupName, usage.instance.name, usage.socketLabel].join(' · '),
      };
    case 'mounted':
      return { title: setupName, subtitle: usage.instance.name };
    case 'rack':
      return {
        title: `${setupName} · ${usage.conflict.rackCase.name}`,
        subtitle: describeRackConflict(usage.conflict, localization),
      };
  }
}
