import type { CatalogueDevice } from '../../types/catalogue';
import type { PanelSide, Socket } from '../../types/socket';

export function listPanelSockets(
  { sockets }: Pick<CatalogueDevice, 'sockets'>,
  side: PanelSide,
): Socket[] {
  return sockets.filter((socket) => socket.panel === side);
}
