import type { Localization } from '../../types/localization';
import type { Socket } from '../../types/socket';
import { findConnectorType, findSignalType } from '../catalogue/cablingTypes';
import { localizeName } from '../catalogue/localizeName';
import { findFastestSpeed, isAnalogLevel } from '../graph/socketSignals';

const MAX_PASSIVE_SIGNAL_COUNT = 3;

type SocketCabling = Pick<
  Socket,
  'connectorTypeId' | 'signalTypeIds' | 'level' | 'socketModes' | 'passThrough'
>;

/** Of the speeds of one interface, only the fastest is named. */
function listSignalNames({ signalTypeIds }: SocketCabling, { language }: Localization): string[] {
  const signals = signalTypeIds
    .flatMap((id) => findSignalType(id) ?? [])
    .map((signal) => findFastestSpeed({ signalTypeIds }, signal.standard) ?? signal);
  return [...new Set(signals)].map((signal) => localizeName(signal, language));
}

/** A passive socket lists every signal that its connector can carry, so its list is truncated. */
function describeSignals(socket: SocketCabling, localization: Localization): string {
  const names = listSignalNames(socket, localization);
  const hiddenCount = names.length - MAX_PASSIVE_SIGNAL_COUNT;
  if (socket.passThrough !== 'passive' || hiddenCount <= 1) return names.join(', ');
  return localization.translate('catalogue.moreSignals', {
    signals: names.slice(0, MAX_PASSIVE_SIGNAL_COUNT).join(', '),
    hiddenCount,
  });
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
    describeSignals(socket, localization),
    listLevelNames(socket, localization).join(', '),
  ]
    .filter(Boolean)
    .join(' · ');
}
