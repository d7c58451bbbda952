import type { SetupGraph, SocketNode } from '../../types/graph';
import type { PatchEnd, PatchRow, PatchStatus } from '../../types/lists';
import type { Cable, SocketRef } from '../../types/records';
import type { ConnectionCheck } from '../../types/rules';
import { findCableType } from '../catalogue/cablingTypes';
import { memoizeByObject } from '../collections/memoize';
import { sortNaturally } from '../format/textOrder';
import { findSocketNode, getSocketRef } from '../graph/socketNodes';
import { getPackLengthM } from '../length/lengthBuckets';
import { checkCable } from '../rules/checkConnection';
import { reuseCableChecks } from '../rules/reuseCableChecks';

function createPatchEnd(node: SocketNode): PatchEnd {
  return { socketRef: getSocketRef(node), instance: node.instance, node };
}

function resolvePatchEnd(graph: SetupGraph, socketRef: SocketRef): PatchEnd {
  const instance = graph.instances.get(socketRef.instanceId);
  return { socketRef, instance, node: findSocketNode(graph, socketRef) };
}

function getPatchStatus(check: ConnectionCheck | undefined): PatchStatus {
  if (!check) return 'error';
  return check.status === 'ok' && check.acceptedViolations.length > 0 ? 'exception' : check.status;
}

export function createPatchRow(graph: SetupGraph, cable: Cable): PatchRow {
  const check = checkCable(graph, cable);
  const isPacked = findCableType(cable.cableTypeId)?.isPacked ?? true;
  const lengthM = check?.lengthM ?? cable.overrideLengthM;
  return {
    id: cable.id,
    cable,
    check,
    from: check ? createPatchEnd(check.fromNode) : resolvePatchEnd(graph, cable.fromSocketRef),
    to: check ? createPatchEnd(check.toNode) : resolvePatchEnd(graph, cable.toSocketRef),
    family: check?.family,
    status: getPatchStatus(check),
    isPacked,
    packLengthM:
      isPacked && lengthM !== undefined ? getPackLengthM(lengthM, check?.limitM) : undefined,
  };
}

/** Returns one row for each cable, in natural order of the cable numbers. */
export const listPatchRows = memoizeByObject((graph: SetupGraph): readonly PatchRow[] => {
  reuseCableChecks(graph);
  return sortNaturally(graph.cables.values(), (cable) => cable.cableNumber).map((cable) =>
    createPatchRow(graph, cable),
  );
});
