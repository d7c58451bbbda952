import type { RecordTables } from '../../types/records';
import type {
  StockFields,
  StockFileEntry,
  StockImportPlan,
  UnmatchedName,
} from '../../types/stock';
import { groupBy } from '../collections/groupBy';
import { memoizeByObject } from '../collections/memoize';
import { createNameKey, matchCableTypeId } from './matchCableType';
import { getStockKey, sumQuantities } from './stockChanges';

const groupByNameKey = memoizeByObject((entries: readonly StockFileEntry[]) =>
  groupBy(entries, ({ name }) => createNameKey(name)),
);

/**
 * Adds up the entries of each type and length. `chosenTypeIds` maps the id of an unmatched name to
 * the cable type that the user has chosen for it.
 */
export function planStockImport(
  entries: readonly StockFileEntry[],
  chosenTypeIds: ReadonlyMap<string, string | undefined>,
  stockItems: RecordTables['stockItem'],
): StockImportPlan {
  const unmatchedNames: UnmatchedName[] = [];
  const fieldsByKey = new Map<string, StockFields>();
  for (const [nameKey, namedEntries] of groupByNameKey(entries)) {
    const matchedTypeId = matchCableTypeId(nameKey);
    const cableTypeId = matchedTypeId ?? chosenTypeIds.get(nameKey);
    if (!matchedTypeId) {
      const name = namedEntries[0]?.name ?? nameKey;
      unmatchedNames.push({
        id: nameKey,
        name,
        cableTypeId,
        quantity: sumQuantities(namedEntries),
      });
    }
    if (!cableTypeId) continue;
    for (const { lengthM, quantity } of namedEntries) {
      const fields = { cableTypeId, lengthM, quantity };
      const key = getStockKey(fields);
      fields.quantity += fieldsByKey.get(key)?.quantity ?? 0;
      fieldsByKey.set(key, fields);
    }
  }

  const itemsByKey = groupBy(stockItems.values(), getStockKey);
  const rows = Array.from(fieldsByKey, ([key, fields]) => {
    const ownedItems = itemsByKey.get(key);
    return { ...fields, id: key, ownedQuantity: ownedItems && sumQuantities(ownedItems) };
  });
  return { rows, unmatchedNames, cableCount: sumQuantities(rows) };
}
