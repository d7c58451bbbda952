import type { CatalogueDevice, InternalRoute } from '../../types/catalogue';
import type { Socket } from '../../types/socket';
import { isControlSocket } from '../graph/socketSignals';

/** `send` puts control data into the link, and `receive` takes it out. */
type TunnelRole = 'send' | 'receive';

function isDigitalLink(socket: Socket): boolean {
  return socket.level === 'digital' && !isControlSocket(socket);
}

/**
 * A tunnel is a conversion between control sockets and a digital link that carries their data beside
 * its own signal: RS-232 over HDBaseT, MIDI over USB. Returns undefined for any other `route`.
 */
export function findTunnelRole(
  { sockets }: Pick<CatalogueDevice, 'sockets'>,
  { mode, fromSocketIds, toSocketIds }: InternalRoute,
): TunnelRole | undefined {
  if (mode !== 'oneWayConvert') return undefined;
  const fromSockets = sockets.filter(({ id }) => fromSocketIds.includes(id));
  const toSockets = sockets.filter(({ id }) => toSocketIds.includes(id));
  if (fromSockets.every(isControlSocket) && toSockets.every(isDigitalLink)) return 'send';
  if (fromSockets.every(isDigitalLink) && toSockets.every(isControlSocket)) return 'receive';
  return undefined;
}
