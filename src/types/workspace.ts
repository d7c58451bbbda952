import type { SignalFamily } from './cabling';
import type { ScreenSize, Viewport } from './canvas';
import type { ListOptions } from './lists';
import type { RackViewState } from './rack';
import type { SocketRef } from './records';

export const WORKSPACE_VIEWS = ['wiring', 'rack', 'signalPath', 'lists', 'live'] as const;
export type WorkspaceView = (typeof WORKSPACE_VIEWS)[number];

export type Selection =
  | { kind: 'device'; instanceId: string }
  | { kind: 'cable'; cableId: string }
  | { kind: 'socket'; socketRef: SocketRef };

/** What the bottom sheet or side inspector shows. */
export type InspectorTarget =
  | Selection
  | { kind: 'setup' }
  | { kind: 'problems' }
  | { kind: 'repeat'; cableId: string }
  | {
      kind: 'refusal';
      firstSocketRef: SocketRef;
      secondSocketRef: SocketRef;
      movedCableId?: string;
    }
  | { kind: 'rackCase'; caseId: string }
  | { kind: 'rackItem'; rackItemId: string }
  | { kind: 'location'; locationId: string };

/** What the views of the open setup share. It is never stored or synced. */
export interface WorkspaceState {
  view: WorkspaceView;
  selection?: Selection;
  inspectorTarget?: InspectorTarget;
  /** The wiring canvas moves its viewport to these items, then clears the field. */
  revealRequest?: readonly Selection[];
  /** The socket whose signal path is shown. */
  traceOrigin?: SocketRef;
  /** When set, the wiring canvas lights these cables and dims the rest. */
  highlightedCableIds?: ReadonlySet<string>;
  /** When set, the wiring canvas draws only the cables of these families. */
  visibleSignalFamilies?: readonly SignalFamily[];
  /** Where the wiring canvas was last drawn, so that it returns there after another view. */
  canvasPosition?: { viewport: Viewport; size: ScreenSize };
  rackView?: RackViewState;
  listOptions?: ListOptions;
  isPdfExportOpen?: boolean;
}
