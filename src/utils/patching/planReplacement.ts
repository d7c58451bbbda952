import type { CatalogueDevice } from '../../types/catalogue';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Cable, DeviceInstance, RecordChange, SocketRef } from '../../types/records';
import type { ConnectionCheck } from '../../types/rules';
import { listDefaultPanelSides } from '../canvas/createInstances';
import { displaceCoveredInstances } from '../canvas/freeSpace';
import { sortNaturally } from '../format/textOrder';
import { previewChanges } from '../graph/createSetupGraph';
import { findFarNode, findSocketNode, getSocketRef, listSocketNodes } from '../graph/socketNodes';
import { findReplacementPlacement } from '../rack/findReplacementPlacement';
import { replacePlacement } from '../rack/planPlacement';
import { deleteRecord, putRecord } from '../records/recordChanges';
import { listMatingCableTypes } from '../rules/cableMating';
import { checkCable, checkConnection } from '../rules/checkConnection';
import { type CabledSocket, matchSockets } from './matchSockets';
import { transferRouterFields } from './transferRouterFields';

interface CableTransfer {
  cable: Cable;
  /** The cable's sockets on the replaced device: two for a patch cord, otherwise one. */
  oldSocketLabels: string[];
  /** Undefined when the new model has no socket for the cable, which is then deleted. */
  result?: { check: ConnectionCheck | undefined; socketLabels: string[] };
}

interface ReplacementPlan {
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
    const farEnds = graph.cablesBySocketKey.get(node.key)?.flatMap((cable) => {
      const farNode = findFarNode(graph, cable, node);
      return farNode && farNode.instance.id !== instance.id ? { cable, node: farNode } : [];
    });
    return farEnds ? { socket: node.socket, farEnds } : [];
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

/** Returns undefined when an end on the instance `instanceId` has no entry in `matches`. */
function transferCable(
  graph: SetupGraph,
  cable: Cable,
  instanceId: string,
  matches: ReadonlyMap<string, SocketNode>,
): Cable | undefined {
  const transferEnd = (socketRef: SocketRef): SocketRef | undefined => {
    if (socketRef.instanceId !== instanceId) return socketRef;
    const match = matches.get(socketRef.socketId);
    return match && getSocketRef(match);
  };
  const fromSocketRef = transferEnd(cable.fromSocketRef);
  const toSocketRef = transferEnd(cable.toSocketRef);
  if (!fromSocketRef || !toSocketRef) return undefined;

  const fromNode = findSocketNode(graph, fromSocketRef);
  const toNode = findSocketNode(graph, toSocketRef);
  // The far end may be on a device that only a newer catalogue knows.
  if (!fromNode || !toNode) return { ...cable, fromSocketRef, toSocketRef, isInstalled: false };
  return moveCableEnds(graph, cable, fromNode, toNode);
}

/** Plans the exchange of `instance` for `device`. Its name, note and cable numbers stay. */
export function planReplacement(
  graph: SetupGraph,
  instance: DeviceInstance,
  device: CatalogueDevice,
): ReplacementPlan {
  const { id } = instance;
  const draft = {
    ...instance,
    catalogueDeviceId: device.id,
    visiblePanelSides: listDefaultPanelSides(device),
  };
  const placedDraft = findReplacementPlacement(graph, {
    kind: 'device',
    id,
    instance: draft,
    device,
  });
  const replacement = placedDraft ?? replacePlacement(draft);

  const cables = graph.cablesByInstanceId.get(id) ?? [];
  const unwiredGraph = previewChanges(graph, [
    putRecord('instance', replacement),
    ...cables.map((cable) => deleteRecord('cable', cable)),
  ]);
  const matches = matchSockets(
    unwiredGraph,
    listCabledSockets(graph, instance),
    listSocketNodes(unwiredGraph, replacement),
  );
  const movedCables = new Map(
    cables.map((cable) => [cable.id, transferCable(unwiredGraph, cable, id, matches)]),
  );
  const changes = [
    putRecord('instance', transferRouterFields({ graph, instance, replacement, matches })),
    ...displaceCoveredInstances(graph, replacement).map((record) => putRecord('instance', record)),
    ...cables.map((cable) => {
      const movedCable = movedCables.get(cable.id);
      return movedCable ? putRecord('cable', movedCable) : deleteRecord('cable', cable);
    }),
  ];

  const nextGraph = previewChanges(graph, changes);
  const transfers = sortNaturally(cables, ({ cableNumber }) => cableNumber).map(
    (cable): CableTransfer => {
      const movedCable = movedCables.get(cable.id);
      return {
        cable,
        oldSocketLabels: listSocketLabels(graph, cable, instance.id),
        result: movedCable && {
          check: checkCable(nextGraph, movedCable),
          socketLabels: listSocketLabels(nextGraph, movedCable, instance.id),
        },
      };
    },
  );
  return { transfers, isUnracked: !placedDraft, changes };
}
