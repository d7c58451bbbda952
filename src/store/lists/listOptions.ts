import type { ListOptions } from '../../types/lists';
import type { AppState } from '../core/appState';
import type { AppStore } from '../core/createAppStore';
import { updateWorkspace } from '../core/workspaceCommands';

const DEFAULT_LIST_OPTIONS: ListOptions = {
  kind: 'patch',
  patchOrder: 'number',
  patchQuery: '',
  isOnSite: false,
  isRemainingOnly: false,
};

export function selectListOptions({ workspace }: AppState): ListOptions {
  return workspace.listOptions ?? DEFAULT_LIST_OPTIONS;
}

export function updateListOptions(store: AppStore, fields: Partial<ListOptions>): void {
  updateWorkspace(store, { listOptions: { ...selectListOptions(store.getState()), ...fields } });
}

/** On site, the list starts by case, because an installer finishes one case before the next. */
export function setOnSiteMode(store: AppStore, isOnSite: boolean): void {
  const patchOrder = isOnSite ? 'case' : 'number';
  updateListOptions(store, { isOnSite, patchOrder, isRemainingOnly: false });
}
