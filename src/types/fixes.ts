import type { CableType, SignalType } from './cabling';
import type { CatalogueDevice } from './catalogue';
import type { SetupGraph, SocketNode } from './graph';
import type { Cable, DeviceInstance, RecordChange } from './records';
import type { ConnectionCheck } from './rules';

/** A refused connection, or a stored cable with violations. */
export interface FixSubject {
  graph: SetupGraph;
  check: ConnectionCheck;
  /** Unset for a refused connection, whose fixes also create the cable. */
  cable?: Cable;
  /** The stored cable whose end was dragged to the refused socket. A fix completes that move. */
  movedCableId?: string;
}

/** `changes` form one undo step. */
export type Fix = { id: string; changes: readonly RecordChange[] } & (
  | { kind: 'capDeviceRate'; signal: SignalType; instance: DeviceInstance }
  | { kind: 'capSetupRate'; signal: SignalType }
  | { kind: 'changeCableType'; cableType: CableType }
  | { kind: 'moveCable'; cable: Cable; node: SocketNode }
  | { kind: 'insertConverter'; device: CatalogueDevice }
  | { kind: 'connectAnyway' | 'keepAnyway' }
);
