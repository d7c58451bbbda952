import { updateCable } from '../cables/cableCommands';
import type { AppStore } from '../core/createAppStore';

export function setCableInstalled(store: AppStore, cableId: string, isInstalled: boolean): void {
  store.services.triggerHaptic(isInstalled ? 'success' : 'selection');
  updateCable(store, cableId, { isInstalled });
}
