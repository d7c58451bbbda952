import type { SignalType } from '../../types/cabling';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { RouteEdge } from '../../types/trace';
import { memoizeByPair } from '../collections/memoizePair';
import { listRouteEdges } from '../graph/routeEdges';
import { findOriginSignal } from './originSignals';
import { memoizeByRoute } from './routeCache';
import { listPeerNodes } from './runEnds';
import { getSocketDirection } from './socketModes';

/** What reaches an output that repeats its input. */
interface Feed {
  /** One originating socket for each distinct signal. */
  originNodes: readonly SocketNode[];
  hasMatrix: boolean;
}

interface DirectFeed {
  originNodesBySignal: Map<SignalType | undefined, SocketNode>;
  /** The routes behind the repeating outputs that are cabled to the route's inputs. */
  upstreamEdges: Set<RouteEdge>;
}

const getDirectFeed = memoizeByRoute((graph: SetupGraph, edge: RouteEdge): DirectFeed => {
  const feed: DirectFeed = { originNodesBySignal: new Map(), upstreamEdges: new Set() };
  for (const inputNode of edge.exitNodes) {
    for (const node of listPeerNodes(graph, inputNode)) {
      if (node.socket.passThrough === 'active') {
        listRouteEdges(node, 'upstream').forEach((nextEdge) => feed.upstreamEdges.add(nextEdge));
      } else if (getSocketDirection(node.socket) !== 'in') {
        feed.originNodesBySignal.set(findOriginSignal(graph, node), node);
      }
    }
  }
  return feed;
});

/** Merges whole routes instead of sockets, so the inputs of a router are read once for each graph. */
const getRouteFeed = memoizeByPair((graph: SetupGraph, lastEdge: RouteEdge): Feed => {
  const originNodesBySignal: DirectFeed['originNodesBySignal'] = new Map();
  const edges = new Set([lastEdge]);
  let hasMatrix = false;
  for (const edge of edges) {
    const feed = getDirectFeed(graph, edge);
    feed.originNodesBySignal.forEach((node, signal) => {
      if (!originNodesBySignal.has(signal)) originNodesBySignal.set(signal, node);
    });
    feed.upstreamEdges.forEach((upstreamEdge) => edges.add(upstreamEdge));
    hasMatrix ||= edge.route.mode === 'matrix';
  }
  return { originNodes: [...originNodesBySignal.values()], hasMatrix };
});

/** `outputNode` has `passThrough: 'active'`. */
export function getFeed(graph: SetupGraph, outputNode: SocketNode): Feed {
  const feeds = listRouteEdges(outputNode, 'upstream').map((edge) => getRouteFeed(graph, edge));
  return {
    originNodes: feeds.flatMap((feed) => feed.originNodes),
    hasMatrix: feeds.some((feed) => feed.hasMatrix),
  };
}
