import type {
  CableType,
  CableTypeEnd,
  ConnectorType,
  RunLimit,
  SignalType,
} from '../../types/cabling';
import type { SocketNode } from '../../types/graph';
import type { Segment } from '../../types/rules';
import type { SignalLevel } from '../../types/socket';
import { findCableType, findConnectorType } from '../catalogue/cablingTypes';
import { memoizeByPair } from '../collections/memoizePair';

function canMate(plug: CableTypeEnd, connectorTypeId: string): boolean {
  return plug.matingConnectorTypeIds.includes(connectorTypeId);
}

/** `fromId` and `toId` are connector type ids. */
function findPlugs({ ends }: CableType, fromId: string, toId: string): Segment['plugs'] {
  if (canMate(ends[0], fromId) && canMate(ends[1], toId)) return ends;
  if (canMate(ends[1], fromId) && canMate(ends[0], toId)) return [ends[1], ends[0]];
  return undefined;
}

export function createSegment(
  fromNode: SocketNode,
  toNode: SocketNode,
  cableType: CableType | undefined,
  lengthM: number | undefined,
): Segment {
  const plugs =
    cableType &&
    findPlugs(cableType, fromNode.socket.connectorTypeId, toNode.socket.connectorTypeId);
  return { fromNode, toNode, cableType, plugs, lengthM };
}

const listJoiningCableTypes = memoizeByPair((first: ConnectorType, second: ConnectorType) =>
  first.cableTypeIds
    .filter((id) => second.cableTypeIds.includes(id))
    .flatMap((id) => findCableType(id) ?? [])
    .filter((cableType) => findPlugs(cableType, first.id, second.id)),
);

/** Returns the cable types with one plug for each socket, in catalogue order. */
export function listMatingCableTypes(
  firstNode: SocketNode,
  secondNode: SocketNode,
): readonly CableType[] {
  const firstConnector = findConnectorType(firstNode.socket.connectorTypeId);
  const secondConnector = findConnectorType(secondNode.socket.connectorTypeId);
  if (!firstConnector || !secondConnector) return [];
  return listJoiningCableTypes(firstConnector, secondConnector);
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
