import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Cable } from '../../types/records';
import type { ConnectionCheck, ConnectionOptions, Violation } from '../../types/rules';
import { findCableType } from '../catalogue/cablingTypes';
import { memoizeByObject } from '../collections/memoize';
import { memoizeByPair } from '../collections/memoizePair';
import { previewChanges } from '../graph/createSetupGraph';
import { findSocketNode } from '../graph/socketNodes';
import { getCableFamily, getSocketFamily, isPassiveSocket } from '../graph/socketSignals';
import { estimateCableLength } from '../length/estimateCableLength';
import { deleteRecord } from '../records/recordChanges';
import { evaluateCableType } from './evaluateCableType';
import { orientSides } from './orientSides';
import { canAcceptRule } from './ruleTable';
import { resolveCableSide } from './runEnds';
import { evaluateBestCableType } from './selectCableType';

function isAccepted({ ruleId }: Violation, { acceptedRuleIds = [] }: ConnectionOptions): boolean {
  return acceptedRuleIds.includes(ruleId) && canAcceptRule(ruleId);
}

/** `storedCable` and `tracedOriginNode` are described at `Link` and `Connection`. */
function checkNodes(
  graph: SetupGraph,
  firstNode: SocketNode,
  secondNode: SocketNode,
  options: ConnectionOptions,
  storedCable?: Cable,
  tracedOriginNode?: SocketNode,
): ConnectionCheck {
  const { cableTypeId, overrideLengthM } = options;
  const sides = orientSides(
    resolveCableSide(graph, firstNode, secondNode),
    resolveCableSide(graph, secondNode, firstNode),
  );
  const fromNode = sides.sourceSide.touchedNode;
  const toNode = sides.destinationSide.touchedNode;
  const estimate = estimateCableLength(graph, fromNode, toNode);
  const lengthM = overrideLengthM ?? estimate?.lengthM;

  const connection = { graph, sides, lengthM, storedCable, tracedOriginNode };
  const evaluation =
    cableTypeId === undefined
      ? evaluateBestCableType(connection)
      : evaluateCableType(connection, findCableType(cableTypeId));
  const { sourceSocket, destinationSocket, signal, segment, runLimit } = evaluation.link;
  const violations = evaluation.violations.filter((violation) => !isAccepted(violation, options));
  const isOpenRun =
    isPassiveSocket(sourceSocket) &&
    isPassiveSocket(destinationSocket) &&
    signal?.family !== 'power';
  return {
    fromNode,
    toNode,
    sourceSocket,
    destinationSocket,
    cableType: segment.cableType,
    signal: isOpenRun ? undefined : signal,
    family: signal ? getCableFamily(signal) : getSocketFamily(sourceSocket),
    estimate,
    lengthM,
    isLengthOverridden: overrideLengthM !== undefined,
    limitM: isOpenRun ? undefined : runLimit.errorAboveM,
    violations,
    acceptedViolations: evaluation.violations.filter((violation) => isAccepted(violation, options)),
    // Errors precede warnings in display order.
    status: violations[0]?.severity ?? 'ok',
  };
}

const omitCable = memoizeByPair((graph: SetupGraph, cable: Cable): SetupGraph =>
  previewChanges(graph, [deleteRecord('cable', cable)]),
);

/**
 * Checks a cable that is not stored yet. The order of the two nodes does not matter. A cable that
 * replaces `ignoredCableId` keeps its type, unless the best type avoids one of its violations.
 */
export function checkConnection(
  graph: SetupGraph,
  firstNode: SocketNode,
  secondNode: SocketNode,
  options: ConnectionOptions = {},
): ConnectionCheck {
  const { ignoredCableId } = options;
  const movedCable = ignoredCableId === undefined ? undefined : graph.cables.get(ignoredCableId);
  if (!movedCable) return checkNodes(graph, firstNode, secondNode, options);

  const checkedGraph = omitCable(graph, movedCable);
  const sameTypeCheck = checkNodes(checkedGraph, firstNode, secondNode, {
    ...options,
    cableTypeId: options.cableTypeId ?? movedCable.cableTypeId,
  });
  if (sameTypeCheck.status === 'ok') return sameTypeCheck;
  const bestCheck = checkNodes(checkedGraph, firstNode, secondNode, options);
  const hasAvoidableViolation = sameTypeCheck.violations.some(({ ruleId }) =>
    bestCheck.violations.every((violation) => violation.ruleId !== ruleId),
  );
  return hasAvoidableViolation ? bestCheck : sameTypeCheck;
}

export const getCableCheckCache = memoizeByObject<SetupGraph, Map<Cable, ConnectionCheck>>(
  () => new Map(),
);

/**
 * Checks a stored cable, or an edited copy of one with the same id and ends. Returns undefined when
 * an end is missing.
 */
export function checkCable(graph: SetupGraph, cable: Cable): ConnectionCheck | undefined {
  const cache = getCableCheckCache(graph);
  const cachedCheck = cache.get(cable);
  if (cachedCheck) return cachedCheck;
  const fromNode = findSocketNode(graph, cable.fromSocketRef);
  const toNode = findSocketNode(graph, cable.toSocketRef);
  if (!fromNode || !toNode) return undefined;
  const check = checkNodes(graph, fromNode, toNode, cable, cable);
  cache.set(cable, check);
  return check;
}

/** Checks a stored cable for the signal of `originNode`, whatever else a matrix could route to it. */
export function checkTracedCable(
  graph: SetupGraph,
  cable: Cable,
  originNode: SocketNode,
): ConnectionCheck | undefined {
  const check = checkCable(graph, cable);
  return check && checkNodes(graph, check.fromNode, check.toNode, cable, cable, originNode);
}
