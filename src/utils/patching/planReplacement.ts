import type { CatalogueDevice } from '../../types/catalogue';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Cable, DeviceInstance, RecordChange } from '../../types/records';
import type { ConnectionCheck } from '../../types/rules';
import { listDefaultPanelSides } from '../canvas/createInstances';
import { displaceCoveredInstances } from '../canvas/freeSpace';
import { sortNaturally } from '../format/textOrder';
import { previewChanges } from '../graph/createSetupGraph';
import {
  findSocketNode,
  getFarSocketRef,
  getSocketRef,
  listSocketNodes,
} from '../graph/socketNodes';
import { checkRackChanges } from '../rack/conflicts';
import { replacePlacement } from '../rack/planPlacement';
import { deleteRecord, putRecord } from '../records/recordChanges';
import { listMatingCableTypes } from '../rules/cableMating';
import { checkCable, checkConnection } from '../rules/checkConnection';
import { type CabledSocket, matchSockets } from './matchSockets';

export interface CableTransfer {
  cable: Cable;
  /** The cable's sockets on the replaced device: two for a patch cord, otherwise one. */
  oldSocketLabels: string[];
  /** Undefined when the new model has no socket for the cable, which is then deleted. */
  result?: { check: ConnectionCheck; socketLabels: string[] };
}

export interface ReplacementPlan {
  transfers: CableTransfer[];
  /** True when the new model does not fit the old one's slot and moves to the default location. */
  isUnracked: boolean;
  changes: RecordChange[];
}

function listSocketLabels(graph: SetupGraph, cable: Cable, instanceId: string): string[] {
  return [cable.fromSocketRef, cable.toSocketRef]
    .filter((socketRef) => socketRef.instanceId === instanceId)
    .map((socketRef) => findSocketNode(graph, socketRef)?.socket.label ?? socketRef.socketId);
}

function listCabledSockets(graph: SetupGraph, instance: DeviceInstance): CabledSocket[] {
  return listSocketNodes(graph, instance).flatMap((node) => {
    const farNodes = graph.cablesBySocketKey
      .get(node.key)
      ?.flatMap((cable) => findSocketNode(graph, getFarSocketRef(cable, getSocketRef(node))) ?? [])
      .filter((farNode) => farNode.instance.id !== instance.id);
    return farNodes ? { socket: node.socket, farNodes } : [];
  });
}

/** Keeps the cable's type where its plugs still fit. */
function moveCableEnds(
  graph: SetupGraph,
  cable: Cable,
  firstNode: SocketNode,
  secondNode: SocketNode,
): Cable {
  const { fromNode, toNode, cableType } = checkConnection(graph, firstNode, secondNode);
  const isStillMating = listMatingCableTypes(fromNode, toNode).some(
    ({ id }) => id === cable.cableTypeId,
  );
  return {
    ...cable,
    fromSocketRef: getSocketRef(fromNode),
    toSocketRef: getSocketRef(toNode),
    cableTypeId: isStillMating || !cableType ? cable.cableTypeId : cableType.id,
    isInstalled: false,
  };
}

/** Returns, by id, those of `cables` for which `replacement` has sockets. */
function transferCables(
  graph: SetupGraph,
  instance: DeviceInstance,
  replacement: DeviceInstance,
  cables: readonly Cable[],
): Map<string, Cable> {
  const unwiredGraph = previewChanges(graph, [
    putRecord('instance', replacement),
    ...cables.map((cable) => deleteRecord('cable', cable)),
  ]);
  const matches = matchSockets(
    unwiredGraph,
    listCabledSockets(graph, instance),
    listSocketNodes(unwiredGraph, replacement),
  );
  const movedCables = new Map<string, Cable>();
  for (const cable of cables) {
    const [fromNode, toNode] = [cable.fromSocketRef, cable.toSocketRef].map((socketRef) =>
      socketRef.instanceId === instance.id
        ? matches.get(socketRef.socketId)
        : findSocketNode(graph, socketRef),
    );
    if (fromNode && toNode)
      movedCables.set(cable.id, moveCableEnds(unwiredGraph, cable, fromNode, toNode));
  }
  return movedCables;
}

/** Plans the exchange of `instance` for `device`. Its name, note and cable numbers stay. */
export function planReplacement(
  graph: SetupGraph,
  instance: DeviceInstance,
  device: CatalogueDevice,
): ReplacementPlan {
  const rackedReplacement = {
    ...instance,
    catalogueDeviceId: device.id,
    visiblePanelSides: listDefaultPanelSides(device),
  };
  const isUnracked =
    (instance.rackUnitTop !== undefined && device.rackUnits === 0) ||
    checkRackChanges(graph, [putRecord('instance', rackedReplacement)]).conflict !== undefined;
  const replacement = isUnracked ? replacePlacement(rackedReplacement) : rackedReplacement;

  const cables = graph.cablesByInstanceId.get(instance.id) ?? [];
  const movedCables = transferCables(graph, instance, replacement, cables);
  const changes = [
    ...[replacement, ...displaceCoveredInstances(graph, replacement)].map((record) =>
      putRecord('instance', record),
    ),
    ...cables.map((cable) => {
      const movedCable = movedCables.get(cable.id);
      return movedCable ? putRecord('cable', movedCable) : deleteRecord('cable', cable);
    }),
  ];

  const nextGraph = previewChanges(graph, changes);
  const transfers = sortNaturally(cables, ({ cableNumber }) => cableNumber).map(
    (cable): CableTransfer => {
      const movedCable = movedCables.get(cable.id);
      const check = movedCable && checkCable(nextGraph, movedCable);
      return {
        cable,
        oldSocketLabels: listSocketLabels(graph, cable, instance.id),
        result: check && {
          check,
          socketLabels: listSocketLabels(nextGraph, movedCable, instance.id),
        },
      };
    },
  );
  return { transfers, isUnracked, changes };
}
