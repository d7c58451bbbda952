import type { RecordChange, StockItem } from '../../types/records';
import type { StockFields, StockMergeMode } from '../../types/stock';
import { groupBy } from '../collections/groupBy';
import { sumBy } from '../collections/sumBy';
import { createRecordMeta, deleteRecord, putRecord } from '../records/recordChanges';

export function getStockKey({ cableTypeId, lengthM }: StockFields): string {
  return `${cableTypeId}/${lengthM}`;
}

export function sumQuantities(rows: readonly { quantity: number }[]): number {
  return sumBy(rows, ({ quantity }) => quantity);
}

export function mergeQuantity(
  ownedQuantity: number,
  quantity: number,
  mode: StockMergeMode,
): number {
  return mode === 'add' ? ownedQuantity + quantity : quantity;
}

/** Leaves one stock item for each of `rows`, which must differ in type or length. */
export function mergeIntoStock(
  stockItems: Iterable<StockItem>,
  rows: readonly StockFields[],
  mode: StockMergeMode,
): RecordChange[] {
  const itemsByKey = groupBy(stockItems, getStockKey);
  return rows.flatMap((row) => {
    const { cableTypeId, lengthM } = row;
    const items = itemsByKey.get(getStockKey(row)) ?? [];
    const quantity = mergeQuantity(sumQuantities(items), row.quantity, mode);
    const [keptItem = createRecordMeta(), ...duplicateItems] = items;
    return [
      putRecord('stockItem', { ...keptItem, cableTypeId, lengthM, quantity }),
      ...duplicateItems.map((item) => deleteRecord('stockItem', item)),
    ];
  });
}
