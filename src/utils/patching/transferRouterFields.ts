import type { SetupGraph, SocketNode } from '../../types/graph';
import type { PortSide } from '../../types/live';
import type { DeviceInstance } from '../../types/records';
import { getPortIndicesBySocket, getRouterSockets } from '../live/routerSockets';

interface RouterTransfer {
  graph: SetupGraph;
  instance: DeviceInstance;
  replacement: DeviceInstance;
  /** The result of `matchSockets`. */
  matches: ReadonlyMap<string, SocketNode>;
}

/** Maps old to new port indices. A port without a cable keeps its index unless a cable lands there. */
function mapPortIndices(
  { graph, instance, replacement, matches }: RouterTransfer,
  side: PortSide,
): Map<number, number | undefined> {
  const newSocketsByIndex = getRouterSockets(graph, replacement)[side];
  const newIndices = getPortIndicesBySocket(graph, replacement, side);
  const matchedSockets = new Set(Array.from(matches.values(), ({ socket }) => socket));
  return new Map(
    Array.from(getRouterSockets(graph, instance)[side], ([portIndex, sockets]) => {
      const match = sockets.map(({ id }) => matches.get(id)).find(Boolean);
      if (match) return [portIndex, newIndices.get(match.socket)];
      const isFree = newSocketsByIndex
        .get(portIndex)
        ?.every((socket) => !matchedSockets.has(socket));
      return [portIndex, isFree ? portIndex : undefined];
    }),
  );
}

function transferCrosspoints(transfer: RouterTransfer): DeviceInstance['plannedCrosspoints'] {
  const outputIndices = mapPortIndices(transfer, 'output');
  const inputIndices = mapPortIndices(transfer, 'input');
  const crosspoints: [number, number][] = [];
  for (const [oldOutputIndex, oldInputIndex] of transfer.instance.plannedCrosspoints ?? []) {
    const outputIndex = outputIndices.get(oldOutputIndex);
    const inputIndex = inputIndices.get(oldInputIndex);
    if (outputIndex !== undefined && inputIndex !== undefined) {
      crosspoints.push([outputIndex, inputIndex]);
    }
  }
  return crosspoints.length > 0 ? crosspoints : undefined;
}

/** The planned routing follows the cables. The protocol and port apply only to the same maker. */
export function transferRouterFields(transfer: RouterTransfer): DeviceInstance {
  const { graph, instance, replacement } = transfer;
  const [oldMaker, newMaker] = [instance, replacement].map(
    ({ catalogueDeviceId }) => graph.catalogue.findDevice(catalogueDeviceId)?.maker,
  );
  return {
    ...replacement,
    plannedCrosspoints: transferCrosspoints(transfer),
    ...(oldMaker !== newMaker && { routerProtocol: undefined, routerPort: undefined }),
  };
}
