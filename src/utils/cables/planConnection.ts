import type { SignalFamily } from '../../types/cabling';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Cable } from '../../types/records';
import type { ConnectionCheck, ConnectionOptions } from '../../types/rules';
import { memoizeByPair } from '../collections/memoizePair';
import { getSocketRef } from '../graph/socketNodes';
import { createRecordMeta } from '../records/recordChanges';
import { checkConnection } from '../rules/checkConnection';
import { getNextCableNumber } from './cableNumbers';

export interface ConnectionPlan {
  check: ConnectionCheck;
  /** The record to store; undefined when a rule refuses the connection. */
  cable?: Cable;
}

const getFreeCableNumber = memoizeByPair((cables: SetupGraph['cables'], family: SignalFamily) =>
  getNextCableNumber(cables.values(), family),
);

/** Plans against one graph all get their family's first free number, so later ones are renumbered. */
export function assignUniqueNumber(
  cable: Cable,
  family: SignalFamily,
  plannedCables: readonly Cable[],
): Cable {
  const isTaken = plannedCables.some(({ cableNumber }) => cableNumber === cable.cableNumber);
  return isTaken ? { ...cable, cableNumber: getNextCableNumber(plannedCables, family) } : cable;
}

/** Returns the options that move an end of `movedCable`, or none for a new cable. */
export function getMoveOptions(movedCable: Cable | undefined): ConnectionOptions {
  return { ignoredCableId: movedCable?.id, overrideLengthM: movedCable?.overrideLengthM };
}

/** With `ignoredCableId`, that cable moves to the two sockets and keeps its number, label and note. */
export function planConnection(
  graph: SetupGraph,
  firstNode: SocketNode,
  secondNode: SocketNode,
  options: ConnectionOptions = {},
): ConnectionPlan {
  const check = checkConnection(graph, firstNode, secondNode, options);
  if (check.status === 'error' || !check.cableType) return { check };

  const { ignoredCableId, overrideLengthM } = options;
  const movedCable = ignoredCableId === undefined ? undefined : graph.cables.get(ignoredCableId);
  const cable: Cable = {
    ...(movedCable ?? createRecordMeta()),
    setupId: graph.setup.id,
    fromSocketRef: getSocketRef(check.fromNode),
    toSocketRef: getSocketRef(check.toNode),
    cableTypeId: check.cableType.id,
    cableNumber: movedCable?.cableNumber ?? getFreeCableNumber(graph.cables, check.family),
    overrideLengthM,
    acceptedRuleIds: check.acceptedViolations.map(({ ruleId }) => ruleId),
    isInstalled: false,
  };
  return { check, cable };
}
