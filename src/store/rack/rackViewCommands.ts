import type { PlacementSubject, RackViewState } from '../../types/rack';
import type { RackSide } from '../../types/records';
import { sortCases } from '../../utils/rack/rackIndex';
import { findPageId } from '../../utils/rack/rackPages';
import type { AppState } from '../core/appState';
import type { AppStore } from '../core/createAppStore';
import { getOpenGraph } from '../core/selectors';
import { showView, updateWorkspace } from '../core/workspaceCommands';

export function selectViewSide({ workspace }: AppState): RackSide {
  return workspace.rackView?.viewSide ?? 'front';
}

export function updateRackView(store: AppStore, fields: RackViewState): void {
  updateWorkspace(store, { rackView: { ...store.getState().workspace.rackView, ...fields } });
}

/** Opens the rack view at the case or location with the id `pageId`. */
export function showRackPage(store: AppStore, pageId: string): void {
  showView(store, 'rack');
  updateRackView(store, { pageId });
}

/** Returns the subject's own case, or else the case in view, or else the first case. */
function findStartCaseId(store: AppStore, subject: PlacementSubject): string | undefined {
  const graph = getOpenGraph(store);
  const pageIds = [findPageId(graph, subject), store.getState().workspace.rackView?.pageId];
  return pageIds.find((id) => id && graph.rackCases.has(id)) ?? sortCases(graph.rackCases)[0]?.id;
}

/** Opens the rack view with the slots, shelves and locations that can take `subject` highlighted. */
export function startPlacement(store: AppStore, subject: PlacementSubject): void {
  showView(store, 'rack');
  updateRackView(store, { placementSubject: subject, pageId: findStartCaseId(store, subject) });
}

export function stopPlacement(store: AppStore): void {
  updateRackView(store, { placementSubject: undefined });
}
