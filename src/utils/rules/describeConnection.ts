import type { SignalType } from '../../types/cabling';
import type { Localization } from '../../types/localization';
import type { ConnectionCheck } from '../../types/rules';
import type { Socket } from '../../types/socket';
import { localizeName } from '../catalogue/localizeName';
import { formatLength } from '../format/formatNumber';
import {
  findFastestSpeed,
  findMainSignal,
  isAnalogLevel,
  isPatchPoint,
} from '../graph/socketSignals';

function describeEnd(
  socket: Socket,
  linkSignal: SignalType | undefined,
  { translate, language }: Localization,
): string {
  const { direction, level, signalTypeIds, label } = socket;
  if (isPatchPoint(socket)) return translate('rules.connection.patchPoint');
  const signal = linkSignal ?? findMainSignal(signalTypeIds);
  if (!signal) return label;
  const name =
    signal.id === 'analog-audio' && isAnalogLevel(level)
      ? translate(`rules.levels.${level}`)
      : localizeName(signal, language);
  if (direction === 'bidi') return name;
  // German forms a compound only with a one-word name.
  const context = name.includes(' ') ? 'phrase' : undefined;
  return translate(`rules.connection.${direction}`, { signal: name, context });
}

/** Returns the preview line, such as "12G-SDI out → 12G-SDI in, 3.2 m estimated". */
export function describeConnection(check: ConnectionCheck, localization: Localization): string {
  const { sourceSocket, destinationSocket, signal, lengthM } = check;
  // An SDI input is named by what it can take; other interfaces by the negotiated speed.
  const destinationSignal =
    signal?.standard === 'sdi' ? findFastestSpeed(destinationSocket, 'sdi') : signal;
  const isTwoWay = sourceSocket.direction === 'bidi' && destinationSocket.direction === 'bidi';
  const ends = [
    describeEnd(sourceSocket, signal, localization),
    describeEnd(destinationSocket, destinationSignal, localization),
  ].join(isTwoWay ? ' ↔ ' : ' → ');
  if (lengthM === undefined) return ends;
  const length = formatLength(lengthM, localization);
  return check.isLengthOverridden
    ? `${ends}, ${length}`
    : localization.translate('rules.connection.estimated', { ends, length });
}
