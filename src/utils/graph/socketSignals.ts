import type { SignalFamily, SignalType } from '../../types/cabling';
import type { SignalLevel, Socket } from '../../types/socket';
import { findSignalType } from '../catalogue/cablingTypes';
import { memoizeByObject } from '../collections/memoize';
import { memoizeByPair } from '../collections/memoizePair';

// Sockets of one profile share their `signalTypeIds` array, so these caches stay small.
type SignalTypeIds = readonly string[];

/** Returns the listed speeds of one interface `standard`, fastest first. */
export const listSpeeds = memoizeByPair(
  (signalTypeIds: SignalTypeIds, standard: string): readonly SignalType[] =>
    signalTypeIds
      .flatMap((id) => findSignalType(id) ?? [])
      .filter((signal) => signal.standard === standard)
      .sort((first, second) => (second.rateGbps ?? 0) - (first.rateGbps ?? 0)),
);

/** Returns the fastest speed of `standard` that the socket lists within its `maxRateGbps`. */
export function findFastestSpeed(
  { signalTypeIds, maxRateGbps = Infinity }: { signalTypeIds: SignalTypeIds; maxRateGbps?: number },
  standard: string | undefined,
): SignalType | undefined {
  if (!standard) return undefined;
  return listSpeeds(signalTypeIds, standard).find(({ rateGbps = 0 }) => rateGbps <= maxRateGbps);
}

/** Returns the first listed signal, at the fastest listed speed of its standard. */
export const findMainSignal = memoizeByObject(
  (signalTypeIds: SignalTypeIds): SignalType | undefined => {
    const signal = signalTypeIds.map(findSignalType).find(Boolean);
    return signal?.standard ? listSpeeds(signalTypeIds, signal.standard)[0] : signal;
  },
);

/**
 * The shorter list sets the order, so a Dante port on a network switch carries Dante. The alphabet
 * breaks a tie, so that the result does not depend on the direction of a drag.
 */
export const intersectSignalTypeIds = memoizeByPair(
  (first: SignalTypeIds, second: SignalTypeIds): SignalTypeIds => {
    const isFirstLeading =
      first.length === second.length ? first.join() < second.join() : first.length < second.length;
    return isFirstLeading
      ? first.filter((id) => second.includes(id))
      : second.filter((id) => first.includes(id));
  },
);

function includesEthernet(signalTypeIds: SignalTypeIds): boolean {
  return listSpeeds(signalTypeIds, 'ethernet').length > 0;
}

/** Two network ports without a common Ethernet speed have no link, whatever protocols they share. */
export const findCommonSignal = memoizeByPair(
  (first: SignalTypeIds, second: SignalTypeIds): SignalType | undefined => {
    const commonIds = intersectSignalTypeIds(first, second);
    const needsEthernet = includesEthernet(first) && includesEthernet(second);
    return needsEthernet && !includesEthernet(commonIds) ? undefined : findMainSignal(commonIds);
  },
);

export function hasCommonSignal(first: Socket, second: Socket): boolean {
  return findCommonSignal(first.signalTypeIds, second.signalTypeIds) !== undefined;
}

export function isAnalogLevel(level: SignalLevel): boolean {
  return level !== 'digital' && level !== 'n/a';
}

export function isEthernetSocket({ signalTypeIds }: Socket): boolean {
  return includesEthernet(signalTypeIds);
}

/** An IP stream shares the ordinary network with control traffic, so its cable counts as data. */
export function getCableFamily({ id, family }: SignalType): SignalFamily {
  return id === 'ip-stream' ? 'data' : family;
}

/** A socket whose signals this version does not know counts as data. */
export function getSocketFamily({ signalTypeIds }: Pick<Socket, 'signalTypeIds'>): SignalFamily {
  const signal = findMainSignal(signalTypeIds);
  return signal ? getCableFamily(signal) : 'data';
}

export function isPowerSocket(socket: Socket): boolean {
  return getSocketFamily(socket) === 'power';
}

export function isControlSocket(socket: Socket): boolean {
  return getSocketFamily(socket) === 'control';
}

export function isPassiveSocket({ passThrough }: Socket): boolean {
  return passThrough === 'passive';
}

/** Unlike the sockets of a power strip, a patch point passes both ways. */
export function isPatchPoint(socket: Socket): boolean {
  return isPassiveSocket(socket) && socket.direction === 'bidi';
}
