import type { RecordChange } from '../../types/records';
import type { StockFields, StockMergeMode } from '../../types/stock';
import { deleteRecord, putRecord } from '../../utils/records/recordChanges';
import { invertEdits, listEdits } from '../../utils/records/recordEdits';
import { getStockKey, mergeIntoStock } from '../../utils/stock/stockChanges';
import { commitChanges } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';

/** Stock is outside every setup's undo stack, so a command returns the function that undoes it. */
export type UndoStockEdit = () => void;

function commitStockChanges(store: AppStore, changes: readonly RecordChange[]): UndoStockEdit {
  const edits = listEdits(store.getState().tables, changes);
  commitChanges(store, changes);
  return () => commitChanges(store, invertEdits(store.getState().tables, edits));
}

export function addToStock(
  store: AppStore,
  rows: readonly StockFields[],
  mode: StockMergeMode = 'add',
): UndoStockEdit {
  const stockItems = store.getState().tables.stockItem;
  return commitStockChanges(store, mergeIntoStock(stockItems.values(), rows, mode));
}

/** An item that gets the type and length of another is added to that one. */
export function updateStockItem(
  store: AppStore,
  stockItemId: string,
  fields: Partial<StockFields>,
): void {
  const stockItems = store.getState().tables.stockItem;
  const item = stockItems.get(stockItemId);
  if (!item) return;
  const editedItem = { ...item, ...fields };
  const editedKey = getStockKey(editedItem);
  const isMerged =
    editedKey !== getStockKey(item) &&
    [...stockItems.values()].some((other) => getStockKey(other) === editedKey);
  const changes = isMerged
    ? [
        deleteRecord('stockItem', editedItem),
        ...mergeIntoStock(stockItems.values(), [editedItem], 'add'),
      ]
    : [putRecord('stockItem', editedItem)];
  commitChanges(store, changes);
}

export function deleteStockItem(store: AppStore, stockItemId: string): UndoStockEdit {
  const item = store.getState().tables.stockItem.get(stockItemId);
  return commitStockChanges(store, item ? [deleteRecord('stockItem', item)] : []);
}
