import type { InternalRoute } from './catalogue';
import type { SocketNode } from './graph';
import type { Cable } from './records';

export type FlowDirection = 'downstream' | 'upstream';

/** An internal route of one device instance, followed in one direction. */
export interface RouteEdge {
  route: InternalRoute;
  exitNodes: readonly SocketNode[];
  isNetworkSwitch: boolean;
}

/** A socket that a traversal has reached, over either a cable or an internal route. */
export interface TraversalStep {
  node: SocketNode;
  previous: TraversalStep | undefined;
  cable: Cable | undefined;
  edge: RouteEdge | undefined;
  /** Downstream: the latest socket on the path that originated a signal instead of repeating one. */
  originNode: SocketNode;
}
