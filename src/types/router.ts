import type { RouterProtocol } from './records';
import type { Unsubscribe } from './services';

/** Zero-based output index to input index. An output whose source is unknown has no entry. */
export type Crosspoints = ReadonlyMap<number, number>;

export interface RouterEndpoint {
  protocol: RouterProtocol;
  host: string;
  port: number;
}

/** What a router reports about itself. LW2 reports only `outputCount`. */
export interface RouterInfo {
  modelName?: string;
  inputCount?: number;
  /** Includes monitoring outputs. */
  outputCount: number;
}

export type RouterErrorReason =
  | 'refused'
  | 'permissionDenied'
  | 'connectTimeout'
  | 'dumpTimeout'
  | 'wrongProtocol'
  | 'unsupportedVersion'
  | 'queryRejected'
  | 'noRouter'
  | 'needsUpdate';

/** `close` and `error` are final: the client has closed its socket and reports nothing more. */
export type LinkEvent =
  | { kind: 'routerInfo'; routerInfo: RouterInfo }
  | { kind: 'keepAliveReply' }
  | { kind: 'close' }
  | { kind: 'error'; reason: RouterErrorReason };

/** The output indices of `monitoringCrosspoints` continue after the last main output. */
export type CrosspointsListener = (
  crosspoints: Crosspoints,
  monitoringCrosspoints: Crosspoints,
) => void;

/** One connection to a router. No method takes data to write, so none can switch the router. */
export interface RouterClient {
  /** Call once; a reconnect needs a new client. The outcome arrives at the listeners. */
  connect(): void;
  /** Reports the whole table once the dump is complete, and again after each update. */
  onCrosspoints(listener: CrosspointsListener): Unsubscribe;
  onLinkEvent(listener: (event: LinkEvent) => void): Unsubscribe;
  /** Does nothing before the protocol allows a write, and after the socket has closed. */
  keepAlive(): void;
  close(): void;
}

export type RouterMessage =
  | LinkEvent
  | { kind: 'crosspoints'; crosspoints: Crosspoints; monitoringCrosspoints?: Crosspoints };

/** Holds the protocol state of one connection. */
export interface ProtocolParser {
  /** `line` is trimmed. A later call may modify the tables of a returned message. */
  parseLine(line: string): RouterMessage[];
}
