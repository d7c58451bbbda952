import type { InspectorTarget } from '../../types/workspace';
import type { AppStore } from '../core/createAppStore';
import { openInspector, revealOnCanvas, showView } from '../core/workspaceCommands';

/** Shows the view that draws `target`, and opens its details. */
export function showProblemTarget(store: AppStore, target: InspectorTarget): void {
  if (target.kind === 'cable' || target.kind === 'socket' || target.kind === 'device') {
    revealOnCanvas(store, target);
  } else {
    showView(store, 'rack');
  }
  openInspector(store, target);
}
