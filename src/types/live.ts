import type { SocketNode } from './graph';
import type { Cable, DeviceInstance } from './records';
import type { Crosspoints, RouterEndpoint, RouterErrorReason, RouterInfo } from './router';

export type LinkStatus = 'idle' | 'connecting' | 'live' | 'stale' | 'error';

export type LinkFailure = RouterErrorReason | 'closed' | 'dataTimeout' | 'offline';

export interface LinkTarget extends RouterEndpoint {
  instanceId: string;
}

/** The last table that the router reported. It is never stored. */
export interface LiveSnapshot {
  routerInfo: RouterInfo;
  crosspoints: Crosspoints;
  /** Milliseconds since the epoch, for each output that has changed since the first dump. */
  changeTimesByOutputIndex: ReadonlyMap<number, number>;
}

export interface LinkState {
  status: LinkStatus;
  isOnline: boolean;
  /** Unset while `status` is `idle`. */
  target?: LinkTarget;
  /** Can be set while `status` is still `live`: a closed socket is reported before it is stale. */
  failure?: LinkFailure;
  /** When the next connection attempt starts, in milliseconds since the epoch. */
  retryAt?: number;
  snapshot?: LiveSnapshot;
  /** When the router last confirmed `snapshot`, in milliseconds since the epoch. */
  receivedAt?: number;
}

export type PortSide = 'input' | 'output';

/** A router port that has a cable in the plan. */
export interface CabledPort {
  /** The devices at the far end, nearest first. */
  endNames: readonly string[];
  /** The cables between the port and those devices. */
  cableIds: readonly string[];
  /** True when a socket on the way has more than one cable. */
  hasDoublePatch: boolean;
}

/** Cabled ports by zero-based port index. */
export type CabledPorts = Record<PortSide, ReadonlyMap<number, CabledPort>>;

/** One router output, compared with the plan. */
export interface LiveRow {
  outputIndex: number;
  /** Undefined when the router reports no valid source. */
  inputIndex: number | undefined;
  isOutputCabled: boolean;
  isInputCabled: boolean;
  /** Set only when the planned routing has another input than `inputIndex`. */
  expectedInputIndex: number | undefined;
}

export type LiveWarning = { id: string } & (
  | { kind: 'unroutedCamera'; camera: DeviceInstance }
  | { kind: 'doublePatch'; node: SocketNode; cables: readonly Cable[] }
  | { kind: 'uncabledInput' | 'uncabledOutputs'; inputIndex: number; rows: readonly LiveRow[] }
  | { kind: 'uncabledCrosspoints'; rows: readonly LiveRow[] }
);
