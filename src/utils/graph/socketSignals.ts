import type { SignalFamily, SignalType } from '../../types/cabling';
import type { Socket } from '../../types/socket';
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

/** Returns the first listed signal, at the fastest listed speed of its standard. */
export const findMainSignal = memoizeByObject(
  (signalTypeIds: SignalTypeIds): SignalType | undefined => {
    const signal = signalTypeIds.map(findSignalType).find(Boolean);
    return signal?.standard ? listSpeeds(signalTypeIds, signal.standard)[0] : signal;
  },
);

/** The shorter list sets the order, so a Dante port on a network switch carries Dante. */
export const intersectSignalTypeIds = memoizeByPair(
  (first: SignalTypeIds, second: SignalTypeIds): SignalTypeIds =>
    first.length <= second.length
      ? first.filter((id) => second.includes(id))
      : second.filter((id) => first.includes(id)),
);

export const findCommonSignal = memoizeByPair(
  (first: SignalTypeIds, second: SignalTypeIds): SignalType | undefined =>
    findMainSignal(intersectSignalTypeIds(first, second)),
);

export function isEthernetSocket({ signalTypeIds }: Socket): boolean {
  return listSpeeds(signalTypeIds, 'ethernet').length > 0;
}

/** A socket whose signals this version does not know counts as data. */
export function getSocketFamily({ signalTypeIds }: Pick<Socket, 'signalTypeIds'>): SignalFamily {
  return findMainSignal(signalTypeIds)?.family ?? 'data';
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
