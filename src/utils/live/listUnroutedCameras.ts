import type { SetupGraph, SocketNode } from '../../types/graph';
import type { LiveRow } from '../../types/live';
import type { DeviceInstance } from '../../types/records';
import type { Socket } from '../../types/socket';
import { findSignalType } from '../catalogue/cablingTypes';
import { memoizeByPair } from '../collections/memoizePair';
import { sortNaturally } from '../format/textOrder';
import { listRouteEdges } from '../graph/routeEdges';
import { listSocketNodes } from '../graph/socketNodes';
import { getSocketFamily, isEthernetSocket } from '../graph/socketSignals';
import { isTransitNode, traceToEndDevices } from '../trace/traceToEndDevices';
import { getPortIndicesBySocket } from './routerSockets';

/** A camera that reaches no destination without the router. */
interface DependentCamera {
  camera: DeviceInstance;
  /** The router inputs that it feeds. */
  inputIndices: number[];
}

function carriesVideo({ signalTypeIds }: Socket): boolean {
  return signalTypeIds.some((id) => findSignalType(id)?.family === 'video');
}

/** An encoder's network port only sends, although a camera's stream reaches it over the switch. */
function isSendOnlyPort(node: SocketNode): boolean {
  return (
    isEthernetSocket(node.socket) &&
    listRouteEdges(node, 'upstream').length > 0 &&
    listRouteEdges(node, 'downstream').length === 0
  );
}

/** De-embedded audio, a control network and another camera are no destinations for the picture. */
function isVideoDestination(node: SocketNode): boolean {
  const { socket, device } = node;
  if (isTransitNode(node) || device.category === 'camera' || isSendOnlyPort(node)) return false;
  return carriesVideo(socket) || (getSocketFamily(socket) === 'data' && !isEthernetSocket(socket));
}

function listVideoDestinations(graph: SetupGraph, camera: DeviceInstance): SocketNode[] {
  return listSocketNodes(graph, camera)
    .filter(({ socket }) => socket.direction !== 'in' && carriesVideo(socket))
    .flatMap((outputNode) => traceToEndDevices(graph, outputNode, 'downstream'))
    .map(({ node }) => node)
    .filter(isVideoDestination);
}

const listDependentCameras = memoizeByPair(
  (graph: SetupGraph, router: DeviceInstance): DependentCamera[] => {
    const inputIndicesBySocket = getPortIndicesBySocket(graph, router, 'input');
    const cameras = [...graph.instances.values()].filter(
      ({ catalogueDeviceId }) =>
        graph.catalogue.findDevice(catalogueDeviceId)?.category === 'camera',
    );
    return sortNaturally(cameras, ({ name }) => name).flatMap((camera) => {
      const nodes = listVideoDestinations(graph, camera);
      if (nodes.some(({ instance }) => instance.id !== router.id)) return [];
      return {
        camera,
        inputIndices: nodes.flatMap(({ socket }) => inputIndicesBySocket.get(socket) ?? []),
      };
    });
  },
);

/** A camera is routed when it reaches a cabled router output, or a destination without `router`. */
export function listUnroutedCameras(
  graph: SetupGraph,
  router: DeviceInstance,
  rows: readonly LiveRow[],
): DeviceInstance[] {
  const routedInputIndices = new Set(
    rows.filter((row) => row.isOutputCabled).map((row) => row.inputIndex),
  );
  return listDependentCameras(graph, router)
    .filter(({ inputIndices }) => !inputIndices.some((index) => routedInputIndices.has(index)))
    .map(({ camera }) => camera);
}
