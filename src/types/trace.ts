import type { InternalRoute } from './catalogue';
import type { SocketNode } from './graph';
import type { Cable } from './records';
import type { Socket } from './socket';

export const FLOW_DIRECTIONS = ['downstream', 'upstream'] as const;
export type FlowDirection = (typeof FLOW_DIRECTIONS)[number];

/** An internal route of one device instance, followed in one direction. */
export interface RouteEdge {
  route: InternalRoute;
  exitNodes: readonly SocketNode[];
  isNetworkSwitch: boolean;
  /** False when every exit originates its own signal, as on a mixer or a converter. */
  isRepeating: boolean;
  /** Set on the edges of a tunnel route, which has a pair of them for each control socket. */
  controlSocket?: Socket;
}

/** A socket that a traversal has reached, over either a cable or an internal route. */
export interface TraversalStep {
  node: SocketNode;
  previous: TraversalStep | undefined;
  cable: Cable | undefined;
  edge: RouteEdge | undefined;
  /** Downstream: the latest socket on the path that originated a signal instead of repeating one. */
  originNode: SocketNode;
  /** The signal of `originNode`, where the traversal distinguishes signals. */
  signalId: string | undefined;
  /** The control socket whose data the path carries inside another link at this point. */
  tunnelledSocket: Socket | undefined;
}

/** A socket at which the signal enters a device, and everything that lies behind it. */
export interface TraceBranch {
  /** Unique within the trace, and stable across edits. */
  id: string;
  node: SocketNode;
  children: TraceHop[];
  /** The sockets that the internal routes from `node` lead to, with or without a cable. */
  exitNodes: SocketNode[];
  hasMatrix: boolean;
}

/** A branch that is reached over a cable from `nearNode`, a socket of the parent's device. */
export interface TraceHop
  extends TraceBranch, Pick<TraversalStep, 'originNode' | 'tunnelledSocket'> {
  /** Undefined for a hop from the root. */
  parent: TraceHop | undefined;
  cable: Cable;
  nearNode: SocketNode;
}

export interface Trace {
  direction: FlowDirection;
  root: TraceBranch;
  /** Every hop of the tree, in breadth-first order. */
  hops: readonly TraceHop[];
}
