import type { SignalType } from '../../../types/cabling';
import type { Finding, Link, ReasonParameter } from '../../../types/rules';
import type { Socket } from '../../../types/socket';
import { findConnectorType } from '../../catalogue/cablingTypes';
import {
  findFastestSpeed,
  findMainSignal,
  isEthernetSocket,
  isPassiveSocket,
  isPatchPoint,
} from '../../graph/socketSignals';
import { areDisjoint, isAbove } from './compareValues';

/** Names `socket` by what keeps it from `otherSocket`. An open patch point has only its connector. */
function getSignalName(
  socket: Socket,
  otherSocket: Socket,
  sentSignal?: SignalType,
): ReasonParameter {
  const { connectorTypeId, signalTypeIds } = socket;
  if (isPatchPoint(socket)) return findConnectorType(connectorTypeId) ?? connectorTypeId;
  const isSpeedMismatch = isEthernetSocket(socket) && isEthernetSocket(otherSocket);
  const signal = isSpeedMismatch ? findFastestSpeed(socket, 'ethernet') : sentSignal;
  return signal ?? findMainSignal(signalTypeIds) ?? signalTypeIds.join(', ');
}

/** The rating of a passive point is not a hard limit; `cable-rating-exceeded` covers it. */
function isTooFast({ rateGbps, standard }: SignalType, socket: Socket): boolean {
  if (isPassiveSocket(socket)) return false;
  return isAbove(rateGbps, findFastestSpeed(socket, standard)?.rateGbps ?? socket.maxRateGbps);
}

export function checkSignalType(link: Link): Finding | undefined {
  const { signal, sourceSocket, destinationSocket } = link;
  if (signal && destinationSocket.signalTypeIds.includes(signal.id)) return undefined;
  if (signal && isTooFast(signal, destinationSocket)) return undefined;
  const origin = link.activeOrigin ?? link.routableOrigins[0];
  return {
    parameters: {
      source: getSignalName(sourceSocket, destinationSocket, origin?.signal),
      destination: getSignalName(destinationSocket, sourceSocket),
    },
  };
}

export function checkRate({ activeOrigin, destinationSocket }: Link): Finding | undefined {
  if (!activeOrigin || !isTooFast(activeOrigin.signal, destinationSocket)) return undefined;
  const { node, signal } = activeOrigin;
  const maximum = findFastestSpeed(destinationSocket, signal.standard);
  if (!maximum) {
    return { variant: 'rate', parameters: { signal, maximum: destinationSocket.maxRateGbps ?? 0 } };
  }
  return { parameters: { signal, maximum }, rateCap: { instance: node.instance, signal: maximum } };
}

export function checkRoutedRate({ routableOrigins, destinationSocket }: Link): Finding | undefined {
  // Every other interface negotiates a speed that both ends support.
  const origin = routableOrigins.find(
    ({ signal }) => signal.standard === 'sdi' && isTooFast(signal, destinationSocket),
  );
  if (!origin) return undefined;
  const { instance } = origin.node;
  const maximum = findFastestSpeed(destinationSocket, 'sdi');
  return {
    parameters: { source: instance.name, signal: origin.signal },
    rateCap: maximum && { instance, signal: maximum },
  };
}

export function checkSdi3gLevel({ activeOrigin, destinationSocket }: Link): Finding | undefined {
  if (activeOrigin?.signal.id !== 'sdi-3g') return undefined;
  const sourceLevels = activeOrigin.node.socket.sdi3gLevels;
  const destinationLevels = destinationSocket.sdi3gLevels;
  if (!areDisjoint(sourceLevels, destinationLevels)) return undefined;
  return { parameters: { source: String(sourceLevels), destination: String(destinationLevels) } };
}

export function checkSampleRate({ sourceSocket, destinationSocket }: Link): Finding | undefined {
  if (!areDisjoint(sourceSocket.sampleRatesKhz, destinationSocket.sampleRatesKhz)) return undefined;
  return {
    parameters: {
      source: { numbers: sourceSocket.sampleRatesKhz ?? [], separator: '/' },
      destination: { numbers: destinationSocket.sampleRatesKhz ?? [], separator: '/' },
    },
  };
}

export function checkHdcp({
  activeOrigin,
  sourceSocket,
  destinationSocket,
}: Link): Finding | undefined {
  if (destinationSocket.hdcp !== 'none') return undefined;
  const isRequired =
    sourceSocket.hdcp === 'required' || activeOrigin?.node.socket.hdcp === 'required';
  return isRequired ? {} : undefined;
}

export function checkChannelCount(link: Link): Finding | undefined {
  const sent = link.sourceSocket.channelCount;
  if (sent === undefined) return undefined;
  const received = Math.min(
    link.segment.cableType?.channelCount ?? Infinity,
    link.destinationSocket.channelCount ?? Infinity,
  );
  return sent > received ? { parameters: { sent, received } } : undefined;
}
