import { useCallback } from 'react';

import { useToast } from '../../component/controls/toastContext';
import { undoEdit } from '../../store/core/commitChanges';
import { useAppStore } from '../../store/core/storeContext';

/** Returns a function to call right after an edit. It shows `message` with an Undo button. */
export function useUndoToast(): (message: string) => void {
  const store = useAppStore();
  const showToast = useToast();
  return useCallback(
    (message) => {
      const hideToast = showToast({
        message,
        action: { label: store.i18n.t('common.undo'), onPress: () => undoEdit(store) },
      });
      // Once the stack changes, the button would undo a different edit.
      const unsubscribe = store.subscribe((state, previousState) => {
        if (state.undoStack === previousState.undoStack) return;
        unsubscribe();
        hideToast();
      });
    },
    [store, showToast],
  );
}
