import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Cable } from '../../types/records';
import type { ConnectionCheck } from '../../types/rules';
import type { Socket } from '../../types/socket';
import { hasCommonSignal } from '../graph/socketSignals';
import { checkConnection } from '../rules/checkConnection';

interface FarEnd {
  cable: Cable;
  node: SocketNode;
}

/** A socket of the device that is replaced, and the sockets on other devices that it is cabled to. */
export interface CabledSocket {
  socket: Socket;
  farEnds: readonly FarEnd[];
}

function findPortNumber({ label }: Socket): string | undefined {
  return /\d+$/.exec(label)?.[0];
}

function canCarrySameSignal(first: Socket, second: Socket): boolean {
  const directions = [first.direction, second.direction];
  const areOpposite = directions.includes('in') && directions.includes('out');
  return !areOpposite && hasCommonSignal(first, second);
}

const hasSameName = (first: Socket, second: Socket): boolean =>
  first.id === second.id || first.label === second.label;
const hasSameNumber = (first: Socket, second: Socket): boolean =>
  findPortNumber(first) !== undefined && findPortNumber(first) === findPortNumber(second);
const hasSameMainSignal = (first: Socket, second: Socket): boolean =>
  first.signalTypeIds[0] === second.signalTypeIds[0];
const isValid = (check: ConnectionCheck): boolean => check.status !== 'error';
const hasCableType = (check: ConnectionCheck): boolean => check.cableType !== undefined;

/** The best matches are assigned first, so that a fallback never takes another socket's counterpart. */
const MATCH_PASSES = [
  { isSimilar: hasSameName, isAcceptable: isValid },
  { isSimilar: hasSameNumber, isAcceptable: isValid },
  { isSimilar: hasSameMainSignal, isAcceptable: isValid },
  { isSimilar: canCarrySameSignal, isAcceptable: isValid },
  // A cable that fits but breaks a rule is better shown as a problem than removed.
  { isSimilar: hasSameNumber, isAcceptable: hasCableType },
  { isSimilar: canCarrySameSignal, isAcceptable: hasCableType },
];

function checkFarEnd(
  graph: SetupGraph,
  nearNode: SocketNode,
  { cable, node }: FarEnd,
): ConnectionCheck {
  const { overrideLengthM, acceptedRuleIds } = cable;
  return checkConnection(graph, nearNode, node, { overrideLengthM, acceptedRuleIds });
}

/** Assigns each cabled socket, by its id, a different one of `newNodes` where one suits it. */
export function matchSockets(
  graph: SetupGraph,
  cabledSockets: readonly CabledSocket[],
  newNodes: readonly SocketNode[],
): Map<string, SocketNode> {
  const matches = new Map<string, SocketNode>();
  let freeNodes = newNodes;
  for (const { isSimilar, isAcceptable } of MATCH_PASSES) {
    for (const { socket, farEnds } of cabledSockets) {
      if (matches.has(socket.id)) continue;
      const match = freeNodes.find(
        (node) =>
          isSimilar(socket, node.socket) &&
          canCarrySameSignal(socket, node.socket) &&
          farEnds.every((farEnd) => isAcceptable(checkFarEnd(graph, node, farEnd))),
      );
      if (!match) continue;
      matches.set(socket.id, match);
      freeNodes = freeNodes.filter((node) => node !== match);
    }
  }
  return matches;
}
