import type { SignalType } from '../../types/cabling';
import type { CatalogueDevice } from '../../types/catalogue';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Socket } from '../../types/socket';
import { findTunnelRole } from '../catalogue/tunnelRoutes';
import { memoizeByObject } from '../collections/memoize';
import { memoizeByPair } from '../collections/memoizePair';
import { findMainSignal, listSpeeds } from '../graph/socketSignals';
import { listSocketModes } from './socketModes';

/** Returns the socket's signals, or those that its routes prescribe with `outSignalTypeId`. */
export const listOutputSignalTypeIds = memoizeByPair(
  (device: CatalogueDevice, socket: Socket): readonly string[] => {
    const prescribedIds = device.routes
      .filter(
        (route) =>
          route.toSocketIds.includes(socket.id) && findTunnelRole(device, route) !== 'send',
      )
      .map((route) => route.outSignalTypeId);
    return prescribedIds.length > 0 && prescribedIds.every((id) => id !== undefined)
      ? prescribedIds
      : socket.signalTypeIds;
  },
);

function listSdiSpeeds(device: CatalogueDevice, socket: Socket): readonly SignalType[] {
  return listSpeeds(listOutputSignalTypeIds(device, socket), 'sdi');
}

/** Returns the SDI sockets and modes without `passThrough`. A miswired input is an origin too. */
export const listSdiOriginSockets = memoizeByObject((device: CatalogueDevice): readonly Socket[] =>
  device.sockets
    .filter((socket) => !socket.passThrough)
    .flatMap((socket) => (socket.socketModes ? [socket, ...listSocketModes(socket)] : socket))
    .filter((socket) => listSdiSpeeds(device, socket).length > 0),
);

/** An SDI source does not negotiate: it runs at its fastest rate within the cap. */
export function findRunningSdiSignal(
  graph: SetupGraph,
  { instance, device }: SocketNode,
  socket: Socket,
): SignalType | undefined {
  const maxRateGbps = Math.min(
    instance.maxSdiRateGbps ?? graph.setup.maxSdiRateGbps ?? Infinity,
    socket.maxRateGbps ?? Infinity,
  );
  const speeds = listSdiSpeeds(device, socket);
  return speeds.find(({ rateGbps = 0 }) => rateGbps <= maxRateGbps) ?? speeds.at(-1);
}

/** Returns the main signal that `originNode` sends, whatever is connected to it. */
export const findOriginSignal = memoizeByPair(
  (graph: SetupGraph, originNode: SocketNode): SignalType | undefined => {
    const { device, socket } = originNode;
    const signal = findMainSignal(listOutputSignalTypeIds(device, socket));
    return signal?.standard === 'sdi' ? findRunningSdiSignal(graph, originNode, socket) : signal;
  },
);
