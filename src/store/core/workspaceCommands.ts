import type { SocketRef } from '../../types/records';
import type {
  InspectorTarget,
  Selection,
  WorkspaceState,
  WorkspaceView,
} from '../../types/workspace';
import type { AppStore } from './createAppStore';

export function updateWorkspace(store: AppStore, fields: Partial<WorkspaceState>): void {
  store.setState(({ workspace }) => ({ workspace: { ...workspace, ...fields } }));
}

export function showView(store: AppStore, view: WorkspaceView): void {
  updateWorkspace(store, { view, inspectorTarget: undefined });
}

/** Opening a device, cable or socket also selects it. */
export function openInspector(store: AppStore, target: InspectorTarget): void {
  const isSelectable =
    target.kind === 'device' || target.kind === 'cable' || target.kind === 'socket';
  updateWorkspace(store, { inspectorTarget: target, ...(isSelectable && { selection: target }) });
}

/** The selection stays, so that a device can be moved once its sheet is out of the way. */
export function closeInspector(store: AppStore): void {
  updateWorkspace(store, { inspectorTarget: undefined });
}

/** Also closes the inspector. */
export function clearSelection(store: AppStore): void {
  updateWorkspace(store, { selection: undefined, inspectorTarget: undefined });
}

export function revealOnCanvas(store: AppStore, selection: Selection): void {
  showView(store, 'wiring');
  updateWorkspace(store, { selection, revealRequest: [selection], highlightedCableIds: undefined });
}

export function highlightCablesOnCanvas(store: AppStore, cableIds: readonly string[]): void {
  showView(store, 'wiring');
  updateWorkspace(store, {
    selection: undefined,
    revealRequest: cableIds.map((cableId) => ({ kind: 'cable', cableId })),
    highlightedCableIds: new Set(cableIds),
  });
}

export function showSignalPath(store: AppStore, traceOrigin: SocketRef): void {
  showView(store, 'signalPath');
  updateWorkspace(store, { traceOrigin });
}
