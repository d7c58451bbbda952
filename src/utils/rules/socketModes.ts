import type { CableTypeEnd } from '../../types/cabling';
import type { Socket, SocketDirection } from '../../types/socket';
import { memoizeByObject } from '../collections/memoize';

const applyModes = memoizeByObject(
  (socket: Socket): readonly Socket[] =>
    socket.socketModes?.map((mode) => ({ ...socket, ...mode })) ?? [],
);

/** Returns `socket` once for each mode that `plug` can select, or for every mode if it selects none. */
export function listSocketModes(socket: Socket, plug?: CableTypeEnd): readonly Socket[] {
  if (!socket.socketModes?.length) return [socket];
  const modes = applyModes(socket);
  const selectedModes = modes.filter((mode) =>
    plug?.matingConnectorTypeIds.includes(mode.connectorTypeId),
  );
  return selectedModes.length > 0 ? selectedModes : modes;
}

/** A socket whose modes differ in direction, such as a reversible BNC, counts as `bidi`. */
export function getSocketDirection({ direction, socketModes }: Socket): SocketDirection {
  const isReversible = socketModes?.some((mode) => mode.direction && mode.direction !== direction);
  return isReversible ? 'bidi' : direction;
}
