import type { FlowDirection, RouteEdge, TraversalStep } from '../../types/trace';
import { listRouteEdges, listTunnelEdges } from '../graph/routeEdges';
import {
  findCommonSignal,
  getSocketFamily,
  isControlSocket,
  isPassiveSocket,
} from '../graph/socketSignals';

/** Returns the internal routes that the signal arriving at `node` can take, tunnels included. */
export function listTraceEdges(
  { node, tunnelledSocket }: Pick<TraversalStep, 'node' | 'tunnelledSocket'>,
  direction: FlowDirection,
): readonly RouteEdge[] {
  const routeEdges = listRouteEdges(node, direction);
  const tunnelEdges = listTunnelEdges(node, direction);
  if (tunnelledSocket) {
    // Control data stays in its link until a control socket of the same signal takes it out.
    return [
      ...routeEdges.filter((edge) => edge.isNetworkSwitch || isPassiveSocket(node.socket)),
      ...tunnelEdges.filter(({ exitNodes }) =>
        exitNodes.some(({ socket }) =>
          findCommonSignal(socket.signalTypeIds, tunnelledSocket.signalTypeIds),
        ),
      ),
    ];
  }
  // A computer sends MIDI over USB by itself, but a picture or a sound contains no control data.
  const canEnterTunnel =
    tunnelEdges.length > 0 &&
    (isControlSocket(node.socket) || getSocketFamily(node.socket) === 'data');
  return canEnterTunnel ? [...routeEdges, ...tunnelEdges] : routeEdges;
}
