import type { SetupGraph } from '../../types/graph';
import type { Problem } from '../../types/problems';
import type { DeviceInstance, SocketRef } from '../../types/records';
import { groupBy } from '../collections/groupBy';
import { findSocketNode } from '../graph/socketNodes';
import { checkCable } from '../rules/checkConnection';

function isUnknownDevice(graph: SetupGraph, instance: DeviceInstance): boolean {
  return !graph.catalogue.findDevice(instance.catalogueDeviceId);
}

/** The sockets of an unknown device are not missing: that device is the one problem. */
function isMissingEnd(graph: SetupGraph, socketRef: SocketRef): boolean {
  const instance = graph.instances.get(socketRef.instanceId);
  return !instance || (!isUnknownDevice(graph, instance) && !findSocketNode(graph, socketRef));
}

export function listUnknownDevices(graph: SetupGraph): Problem[] {
  return [...graph.instances.values()]
    .filter((instance) => isUnknownDevice(graph, instance))
    .map((instance) => ({
      kind: 'unknownDevice',
      id: `unknownDevice/${instance.id}`,
      severity: 'error',
      target: { kind: 'device', instanceId: instance.id },
      instance,
    }));
}

export function listMissingCableEnds(graph: SetupGraph): Problem[] {
  return [...graph.cables.values()]
    .filter((cable) => !checkCable(graph, cable))
    .filter(
      (cable) => isMissingEnd(graph, cable.fromSocketRef) || isMissingEnd(graph, cable.toSocketRef),
    )
    .map((cable) => ({
      kind: 'missingCableEnd',
      id: `missingCableEnd/${cable.id}`,
      severity: 'error',
      target: { kind: 'cable', cableId: cable.id },
      cable,
    }));
}

/** Each number is one problem, which leads to the cable that was edited last. */
export function listDuplicateCableNumbers(graph: SetupGraph): Problem[] {
  const cablesByNumber = groupBy(graph.cables.values(), (cable) => cable.cableNumber.toUpperCase());
  cablesByNumber.delete('');
  return [...cablesByNumber.values()]
    .filter((cables) => cables.length > 1)
    .map((cables) => {
      const cable = cables.reduce((latest, next) =>
        next.modifiedAt >= latest.modifiedAt ? next : latest,
      );
      return {
        kind: 'duplicateCableNumber',
        id: `duplicateCableNumber/${cable.id}`,
        severity: 'warning',
        target: { kind: 'cable', cableId: cable.id },
        cable,
        cableCount: cables.length,
      };
    });
}
