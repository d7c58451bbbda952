import type { SignalType } from '../../types/cabling';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { LinkSignals, SignalOrigin } from '../../types/rules';
import type { Socket } from '../../types/socket';
import {
  findCommonSignal,
  findFastestSpeed,
  findMainSignal,
  intersectSignalTypeIds,
  isPassiveSocket,
} from '../graph/socketSignals';
import { isAbove } from './checks/compareValues';
import { findRunningSdiSignal, listOutputSignalTypeIds } from './originSignals';
import { getFeed } from './signalFeeds';

interface SignalQuery {
  graph: SetupGraph;
  sourceNode: SocketNode;
  sourceSocket: Socket;
  destinationSocket: Socket;
  /** The origin that a trace has followed to `sourceNode`. */
  tracedOriginNode: SocketNode | undefined;
}

/** Returns undefined when the source socket cannot repeat what `node` sends. */
export function findOrigin(
  query: Pick<SignalQuery, 'graph' | 'sourceSocket' | 'destinationSocket'>,
  node: SocketNode,
  socket: Socket,
): SignalOrigin | undefined {
  const { graph, sourceSocket, destinationSocket } = query;
  const offeredIds = intersectSignalTypeIds(
    listOutputSignalTypeIds(node.device, socket),
    sourceSocket.signalTypeIds,
  );
  const offeredSignal =
    findCommonSignal(offeredIds, destinationSocket.signalTypeIds) ?? findMainSignal(offeredIds);
  const signal =
    offeredSignal?.standard === 'sdi' ? findRunningSdiSignal(graph, node, socket) : offeredSignal;
  return signal && offeredIds.includes(signal.id) ? { node, signal } : undefined;
}

function findFastestAcceptedSignal(
  origins: readonly SignalOrigin[],
  { signalTypeIds }: Socket,
): SignalType | undefined {
  let fastestSignal: SignalType | undefined;
  for (const { signal } of origins) {
    const isFaster = !fastestSignal || (signal.rateGbps ?? 0) > (fastestSignal.rateGbps ?? 0);
    if (isFaster && signalTypeIds.includes(signal.id)) fastestSignal = signal;
  }
  return fastestSignal;
}

function createUnroutedSignals(
  defaultSignal: SignalType | undefined,
  activeOrigin?: SignalOrigin,
): LinkSignals {
  const signal = defaultSignal && (activeOrigin?.signal ?? defaultSignal);
  return { signal, activeOrigin, routableOrigins: [] };
}

/** Returns the signal to assume while the origin is unknown; undefined when the ends share none. */
function findDefaultSignal({
  graph,
  sourceSocket,
  destinationSocket,
}: SignalQuery): SignalType | undefined {
  const signal = findCommonSignal(sourceSocket.signalTypeIds, destinationSocket.signalTypeIds);
  const { maxSdiRateGbps } = graph.setup;
  if (signal?.standard !== 'sdi' || !isAbove(signal.rateGbps, maxSdiRateGbps)) return signal;
  const commonIds = intersectSignalTypeIds(
    sourceSocket.signalTypeIds,
    destinationSocket.signalTypeIds,
  );
  return (
    findFastestSpeed({ signalTypeIds: commonIds, maxRateGbps: maxSdiRateGbps }, 'sdi') ?? signal
  );
}

/** A socket's capability is not its signal: a repeating output carries what is fed to it. */
export function resolveLinkSignals(query: SignalQuery): LinkSignals {
  const { graph, sourceNode, sourceSocket, destinationSocket, tracedOriginNode } = query;
  const defaultSignal = findDefaultSignal(query);
  if (isPassiveSocket(sourceSocket)) return createUnroutedSignals(defaultSignal);
  if (!sourceSocket.passThrough) {
    return createUnroutedSignals(defaultSignal, findOrigin(query, sourceNode, sourceSocket));
  }

  const { originNodes, hasMatrix } = tracedOriginNode
    ? { originNodes: [tracedOriginNode], hasMatrix: false }
    : getFeed(graph, sourceNode);
  const origins = originNodes
    .map((node) => findOrigin(query, node, node.socket))
    .filter((origin) => origin !== undefined);
  if (!hasMatrix && origins.length <= 1) return createUnroutedSignals(defaultSignal, origins[0]);
  return {
    signal: findFastestAcceptedSignal(origins, destinationSocket) ?? defaultSignal,
    activeOrigin: undefined,
    routableOrigins: origins,
  };
}
