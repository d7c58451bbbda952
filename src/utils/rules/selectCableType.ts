import type { CableType, SignalType } from '../../types/cabling';
import type { Socket } from '../../types/socket';
import { findCommonSignal } from '../graph/socketSignals';
import { listMatingCableTypes } from './cableMating';
import { isAbove } from './checks/compareValues';
import {
  evaluateCableType,
  selectBetterEvaluation,
  type Connection,
  type Evaluation,
} from './evaluateCableType';
import type { OrientedSides } from './orientSides';
import type { CableSide } from './runEnds';
import { listSocketModes } from './socketModes';

function getRunEndSocket({ runEnds, touchedNode }: CableSide): Socket {
  return (runEnds[0]?.node ?? touchedNode).socket;
}

function findExpectedSignal(
  sourceSocket: Socket,
  destinationSocket: Socket,
): SignalType | undefined {
  for (const sourceMode of listSocketModes(sourceSocket)) {
    for (const destinationMode of listSocketModes(destinationSocket)) {
      const signal = findCommonSignal(sourceMode.signalTypeIds, destinationMode.signalTypeIds);
      if (signal) return signal;
    }
  }
  return undefined;
}

function isUnbalancedMono(sourceSocket: Socket, destinationSocket: Socket): boolean {
  const isUnbalanced = sourceSocket.isBalanced === false || destinationSocket.isBalanced === false;
  return isUnbalanced && (sourceSocket.channelCount ?? 1) === 1;
}

/** No rule forbids an AES3 cable on a microphone or a TRS lead on a guitar, but nobody packs one. */
function listCandidateCableTypes({
  sourceSide,
  destinationSide,
}: OrientedSides): readonly CableType[] {
  const sourceSocket = getRunEndSocket(sourceSide);
  const destinationSocket = getRunEndSocket(destinationSide);
  const signal = findExpectedSignal(sourceSocket, destinationSocket);
  if (!signal) return [];
  const matingTypes = listMatingCableTypes(sourceSide.touchedNode, destinationSide.touchedNode);
  const suitedTypes = matingTypes.filter(
    (type) => type.preferredSignalTypeIds?.includes(signal.id) ?? true,
  );
  const cableTypes = suitedTypes.length > 0 ? suitedTypes : matingTypes;
  if (!isUnbalancedMono(sourceSocket, destinationSocket)) return cableTypes;
  return [
    ...cableTypes.filter((type) => !type.isBalanced),
    ...cableTypes.filter((type) => type.isBalanced),
  ];
}

/** When no cable type covers a run, the refusal should state the longest limit. */
function hasLongerLimit(evaluation: Evaluation, other: Evaluation): boolean {
  const { runLengthM, runLimit } = evaluation.link;
  return (
    evaluation.violations.length <= other.violations.length &&
    isAbove(runLengthM, runLimit.errorAboveM) &&
    isAbove(runLimit.errorAboveM, other.link.runLimit.errorAboveM)
  );
}

/** Selects the cable type with the fewest errors, then the fewest warnings, then by catalogue order. */
export function evaluateBestCableType(connection: Connection): Evaluation {
  const cableTypes = listCandidateCableTypes(connection.sides);
  let bestEvaluation = evaluateCableType(connection, cableTypes[0]);
  for (const cableType of cableTypes.slice(1)) {
    const firstViolation = bestEvaluation.violations[0];
    if (!firstViolation || firstViolation.ruleId === 'direction-mismatch') break;
    const evaluation = evaluateCableType(connection, cableType);
    bestEvaluation = hasLongerLimit(evaluation, bestEvaluation)
      ? evaluation
      : selectBetterEvaluation(bestEvaluation, evaluation);
  }
  return bestEvaluation;
}
