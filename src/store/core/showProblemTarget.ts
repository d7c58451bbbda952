import type { InspectorTarget } from '../../types/workspace';
import type { AppStore } from './createAppStore';
import { openInspector, revealOnCanvas, showView } from './workspaceCommands';

/** Shows the view that draws `target`, and opens its details. */
export function showProblemTarget(store: AppStore, target: InspectorTarget): void {
  if (target.kind === 'cable' || target.kind === 'socket' || target.kind === 'device') {
    revealOnCanvas(store, target);
  } else {
    showView(store, 'rack');
  }
  openInspector(store, target);
}
