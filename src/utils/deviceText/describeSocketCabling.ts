import type { Localization } from '../../types/localization';
import type { Socket } from '../../types/socket';
import { findConnectorType, findSignalType } from '../catalogue/cablingTypes';
import { localizeName } from '../catalogue/localizeName';
import { findFastestSpeed, isAnalogLevel } from '../graph/socketSignals';

type SocketCabling = Pick<Socket, 'connectorTypeId' | 'signalTypeIds' | 'level' | 'socketModes'>;

/** Of the speeds of one interface, only the fastest is named. */
function listSignalNames({ signalTypeIds }: SocketCabling, { language }: Localization): string[] {
  const signals = signalTypeIds
    .flatMap((id) => findSignalType(id) ?? [])
    .map((signal) => findFastestSpeed({ signalTypeIds }, signal.standard) ?? signal);
  return [...new Set(signals)].map((signal) => localizeName(signal, language));
}

function listLevelNames(
  { level, socketModes }: SocketCabling,
  { translate }: Localization,
): string[] {
  const levels = new Set(socketModes?.map((mode) => mode.level ?? level) ?? [level]);
  return [...levels]
    .filter(isAnalogLevel)
    .map((analogLevel) => translate(`common.level.${analogLevel}`));
}

/** Returns a line such as "XLR female · Analogue audio · Mic level". */
export function describeSocketCabling(socket: SocketCabling, localization: Localization): string {
  const connectorType = findConnectorType(socket.connectorTypeId);
  return [
    connectorType && localizeName(connectorType, localization.language),
    listSignalNames(socket, localization).join(', '),
    listLevelNames(socket, localization).join(', '),
  ]
    .filter(Boolean)
    .join(' · ');
}
