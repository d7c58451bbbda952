import { useToast } from '../../component/controls/toastContext';
import { undoEdit } from '../../store/core/commitChanges';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';

/**
 * Returns a function to call after an edit, in the same handler. It shows `message`, with an Undo
 * button for as long as that edit is the last undo step.
 */
export function useUndoToast(): (message: string) => void {
  const store = useAppStore();
  const showToast = useToast();
  const { translate } = useLocalization();
  const stackBeforeEdit = useAppState((state) => state.undoStack);

  return (message) => {
    const stackAfterEdit = store.getState().undoStack;
    if (stackAfterEdit === stackBeforeEdit) {
      showToast({ message });
      return;
    }
    const hideToast = showToast({
      message,
      action: { label: translate('common.undo'), onPress: () => undoEdit(store) },
    });
    const unsubscribe = store.subscribe(({ undoStack }) => {
      if (undoStack === stackAfterEdit) return;
      unsubscribe();
      hideToast();
    });
  };
}
