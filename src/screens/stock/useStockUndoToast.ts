import { useToast } from '../../component/controls/toastContext';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import type { UndoStockEdit } from '../../store/stock/stockCommands';

/** Returns a function to call right after a stock edit. It shows `message` with an Undo button. */
export function useStockUndoToast(): (message: string, undo: UndoStockEdit) => void {
  const store = useAppStore();
  const showToast = useToast();
  const { translate } = useLocalization();
  return (message, undo) => {
    const hideToast = showToast({
      message,
      action: { label: translate('common.undo'), onPress: undo },
    });
    // After a later edit, the button would overwrite that edit's quantity.
    const unsubscribe = store.subscribe(({ tables }, previousState) => {
      if (tables.stockItem === previousState.tables.stockItem) return;
      unsubscribe();
      hideToast();
    });
  };
}
