import type { CableType, CableTypeEnd, RunLimit, SignalType } from '../../types/cabling';
import type { SocketNode } from '../../types/graph';
import type { Segment } from '../../types/rules';
import type { SignalLevel } from '../../types/socket';
import { findCableType, findConnectorType } from '../catalogue/cablingTypes';
import { memoizeByPair } from '../collections/memoizePair';

function canMate(plug: CableTypeEnd, { socket }: SocketNode): boolean {
  return plug.matingConnectorTypeIds.includes(socket.connectorTypeId);
}

function findPlugs(
  { ends }: CableType,
  fromNode: SocketNode,
  toNode: SocketNode,
): Segment['plugs'] {
  if (canMate(ends[0], fromNode) && canMate(ends[1], toNode)) return ends;
  if (canMate(ends[1], fromNode) && canMate(ends[0], toNode)) return [ends[1], ends[0]];
  return undefined;
}

export function createSegment(
  fromNode: SocketNode,
  toNode: SocketNode,
  cableType: CableType | undefined,
  lengthM: number | undefined,
): Segment {
  const plugs = cableType && findPlugs(cableType, fromNode, toNode);
  return { fromNode, toNode, cableType, plugs, lengthM };
}

const listSharedCableTypes = memoizeByPair(
  (firstIds: readonly string[], secondIds: readonly string[]): readonly CableType[] =>
    firstIds.filter((id) => secondIds.includes(id)).flatMap((id) => findCableType(id) ?? []),
);

/** Returns the cable types with one plug for each socket, in catalogue order. */
export function listMatingCableTypes(firstNode: SocketNode, secondNode: SocketNode): CableType[] {
  const firstConnector = findConnectorType(firstNode.socket.connectorTypeId);
  const secondConnector = findConnectorType(secondNode.socket.connectorTypeId);
  if (!firstConnector || !secondConnector) return [];
  return listSharedCableTypes(firstConnector.cableTypeIds, secondConnector.cableTypeIds).filter(
    (cableType) => findPlugs(cableType, firstNode, secondNode),
  );
}

export function getRunLimit(
  signal: SignalType,
  cableType: CableType | undefined,
  level: SignalLevel,
): RunLimit {
  const cableLimit = cableType?.runLimits?.find(
    (limit) =>
      (limit.signalTypeIds?.includes(signal.id) ?? true) && (limit.level ?? level) === level,
  );
  return cableLimit ?? signal;
}
