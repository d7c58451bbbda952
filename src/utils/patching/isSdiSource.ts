import type { CatalogueDevice } from '../../types/catalogue';
import { findSignalType } from '../catalogue/cablingTypes';
import { getSocketDirection } from '../rules/socketModes';

/** True when the device originates an SDI signal, so that a rate cap has an effect on it. */
export function isSdiSource({ sockets }: CatalogueDevice): boolean {
  return sockets.some(
    (socket) =>
      !socket.passThrough &&
      getSocketDirection(socket) !== 'in' &&
      socket.signalTypeIds.some((id) => findSignalType(id)?.standard === 'sdi'),
  );
}
