import type {
  CableType,
  CableTypeEnd,
  LocalizedName,
  RunLimit,
  SignalFamily,
  SignalType,
} from './cabling';
import type { SetupGraph, SocketNode } from './graph';
import type { LengthEstimate } from './length';
import type { Cable, DeviceInstance } from './records';
import type { Socket } from './socket';

export type RuleId =
  | 'direction-mismatch'
  | 'self-loop'
  | 'signal-mismatch'
  | 'speaker-level'
  | 'level-mismatch'
  | 'mains-voltage-mismatch'
  | 'dc-voltage-mismatch'
  | 'dc-polarity-mismatch'
  | 'port-role-mismatch'
  | 'rate-exceeded'
  | 'sdi-3g-level-mismatch'
  | 'sample-rate-mismatch'
  | 'fibre-mode-mismatch'
  | 'no-matching-cable'
  | 'pinout-mismatch'
  | 'max-run-exceeded'
  | 'socket-occupied'
  | 'supply-overload'
  | 'phantom-hazard'
  | 'redundant-network-bridged'
  | 'poe-class-exceeded'
  | 'phantom-missing'
  | 'routed-rate-exceeded'
  | 'cable-rating-exceeded'
  | 'impedance-mismatch'
  | 'hdcp-unsupported'
  | 'channel-count-exceeded'
  | 'balance-mismatch';

export type Severity = 'error' | 'warning';
export type ConnectionStatus = 'ok' | Severity;

/** A value in a reason. It is formatted for the user's language and unit when it is displayed. */
export type ReasonParameter =
  | string
  | number
  | LocalizedName
  | { lengthM: number }
  | { numbers: readonly number[]; separator: string }
  | { level: Socket['level'] };

/** What a rule's check function returns when the rule fires. */
export interface Finding {
  parameters?: Readonly<Record<string, ReasonParameter>>;
  /** Selects the message `reason_<variant>` instead of `reason`. */
  variant?: string;
  /** Identifies a cause that several cables share, such as one overloaded supply. */
  causeKey?: string;
  /** The originating device, and the fastest signal that the input takes or the run allows. */
  rateCap?: { instance: DeviceInstance; signal: SignalType };
}

export interface Violation extends Finding {
  ruleId: RuleId;
  severity: Severity;
}

/** One cable of a run. */
export interface Segment {
  fromNode: SocketNode;
  toNode: SocketNode;
  cableType: CableType | undefined;
  /** The plugs in `fromNode` and `toNode`; undefined when `cableType` does not mate with both. */
  plugs: readonly [CableTypeEnd, CableTypeEnd] | undefined;
  lengthM: number | undefined;
}

/** A socket that originates a signal, and the signal that it sends over a link. */
export interface SignalOrigin {
  node: SocketNode;
  signal: SignalType;
}

export interface LinkSignals {
  /** The active signal, or else the expected one; undefined when the ends share no signal. */
  signal: SignalType | undefined;
  /** Undefined behind a matrix, an unfed output or an open patch point. */
  activeOrigin: SignalOrigin | undefined;
  /** The origins that a matrix can route to the link, one for each signal. */
  routableOrigins: readonly SignalOrigin[];
}

/** The input of every rule: one source and one destination, joined through the checked cable. */
export interface Link extends LinkSignals {
  graph: SetupGraph;
  /** The checked cable. Its ends are the touched sockets, which may be patch points. */
  segment: Segment;
  /** The record of the checked cable; undefined for a cable that is not in `graph` yet. */
  storedCable: Cable | undefined;
  /** Every cable between the source and the destination, including `segment`. */
  runSegments: readonly Segment[];
  runLengthM: number;
  runLimit: RunLimit;
  sourceNode: SocketNode;
  destinationNode: SocketNode;
  /** The sockets of `sourceNode` and `destinationNode`, each with one of its modes applied. */
  sourceSocket: Socket;
  destinationSocket: Socket;
}

export interface Rule {
  id: RuleId;
  severity: Severity;
  check(link: Link): Finding | undefined;
}

export interface ConnectionOptions {
  /** When unset, the mating cable type with the fewest violations is chosen. */
  cableTypeId?: string;
  overrideLengthM?: number;
  /** A stored cable that the checked one replaces. */
  ignoredCableId?: string;
  acceptedRuleIds?: readonly string[];
}

export interface ConnectionCheck {
  /** The touched socket on the source side, whichever end the drag started from. */
  fromNode: SocketNode;
  toNode: SocketNode;
  /** The ends of the run beyond any patch points, in the modes that the cable selects. */
  sourceSocket: Socket;
  destinationSocket: Socket;
  cableType: CableType | undefined;
  /** Undefined when the sockets share no signal, or when both are open patch points. */
  signal: SignalType | undefined;
  family: SignalFamily;
  estimate: LengthEstimate | undefined;
  /** The override, or else the estimate; unrounded. */
  lengthM: number | undefined;
  isLengthOverridden: boolean;
  /** The signal's maximum run on `cableType`. */
  limitM: number | undefined;
  /** In display order, without the accepted ones. */
  violations: readonly Violation[];
  /** The violations that `acceptedRuleIds` covers. They do not affect `status`. */
  acceptedViolations: readonly Violation[];
  status: ConnectionStatus;
}
