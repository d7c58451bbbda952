import type { SignalType } from '../../types/cabling';
import type { SocketProfile } from '../../types/catalogueFile';
import type { SignalLevel, Socket, SocketMode } from '../../types/socket';
import { findConnectorType, findMaxRateGbps, findSignalType } from '../catalogue/cablingTypes';
import { listSocketProfiles } from '../catalogue/socketProfiles';
import { listSpeeds } from '../graph/socketSignals';

/** Keeps only the identity, position and routing of `socket`. */
export function replaceProperties(socket: Socket, properties: SocketProfile['properties']): Socket {
  const { id, deviceId, label, panel, x, y, rotationDeg, passThrough, routerPortIndex } = socket;
  return {
    ...properties,
    id,
    deviceId,
    label,
    panel,
    x,
    y,
    rotationDeg,
    passThrough,
    routerPortIndex,
  };
}

/** Drops the socket's modes when one of them would override any of `fields`. */
export function overrideProperties(socket: Socket, fields: SocketMode): Socket {
  const isOverridden = socket.socketModes?.some((mode) =>
    Object.keys(fields).some((name) => name in mode),
  );
  return { ...socket, ...fields, socketModes: isOverridden ? undefined : socket.socketModes };
}

export function listConnectorSignals({ connectorTypeId }: Socket): SignalType[] {
  const signalTypeIds = findConnectorType(connectorTypeId)?.signalTypeIds ?? [];
  return signalTypeIds.flatMap((id) => findSignalType(id) ?? []);
}

/** Returns `signalTypeId` with the slower speeds of its standard that the connector carries. */
function includeSlowerSpeeds(socket: Socket, signalTypeId: string): string[] {
  const { standard, rateGbps = 0 } = findSignalType(signalTypeId) ?? {};
  const slowerSignals = listConnectorSignals(socket).filter(
    (signal) => standard && signal.standard === standard && (signal.rateGbps ?? 0) < rateGbps,
  );
  return [signalTypeId, ...slowerSignals.map(({ id }) => id)];
}

function getDefaultLevel(signalTypeId: string): SignalLevel {
  if (signalTypeId === 'analog-audio') return 'line';
  const profile = listSocketProfiles().find(({ properties }) =>
    properties.signalTypeIds.includes(signalTypeId),
  );
  return profile?.properties.level ?? 'n/a';
}

/**
 * An added speed brings its slower ones. When no signal remains of the previous ones, the level and
 * the rule fields that the editor does not show are reset. An empty `selectedIds` changes nothing.
 */
export function changeSignals(socket: Socket, selectedIds: readonly string[]): Socket {
  const [firstId] = selectedIds;
  if (firstId === undefined) return socket;
  const isKept = (id: string): boolean => socket.signalTypeIds.includes(id);
  const signalTypeIds = [
    ...new Set(selectedIds.flatMap((id) => (isKept(id) ? id : includeSlowerSpeeds(socket, id)))),
  ];
  const fields = { signalTypeIds, maxRateGbps: findMaxRateGbps(signalTypeIds) };
  if (signalTypeIds.join() === socket.signalTypeIds.join()) return socket;
  if (signalTypeIds.some(isKept)) return overrideProperties(socket, fields);

  const { connectorTypeId, direction } = socket;
  const level = getDefaultLevel(firstId);
  return replaceProperties(socket, { ...fields, connectorTypeId, direction, level });
}

/** Keeps the signals that the new connector carries, or else takes the connector's first. */
export function changeConnector(socket: Socket, connectorTypeId: string): Socket {
  if (connectorTypeId === socket.connectorTypeId) return socket;
  const carriedIds = findConnectorType(connectorTypeId)?.signalTypeIds ?? [];
  const keptIds = socket.signalTypeIds.filter((id) => carriedIds.includes(id));
  const changedSocket = overrideProperties(socket, {
    connectorTypeId,
    impedanceOhm: undefined,
    pinout: undefined,
    polarity: undefined,
    channelCount: undefined,
    isBalanced: undefined,
    fibreMode: undefined,
  });
  return changeSignals(changedSocket, keptIds.length > 0 ? keptIds : carriedIds.slice(0, 1));
}

/** Returns the speeds that the connector offers for the socket's first standard, fastest first. */
export function listRateOptions({ connectorTypeId, signalTypeIds }: Socket): readonly SignalType[] {
  const standard = signalTypeIds.map((id) => findSignalType(id)?.standard).find(Boolean);
  const connectorType = findConnectorType(connectorTypeId);
  return standard && connectorType ? listSpeeds(connectorType.signalTypeIds, standard) : [];
}

/** `fastestId` is the id of one of `listRateOptions`. */
export function changeMaxRate(socket: Socket, fastestId: string): Socket {
  const speedIds = listRateOptions(socket).map(({ id }) => id);
  const allowedIds = includeSlowerSpeeds(socket, fastestId);
  return changeSignals(
    socket,
    socket.signalTypeIds.flatMap((id) => (speedIds.includes(id) ? allowedIds : id)),
  );
}
