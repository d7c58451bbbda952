import type { ListSection, ListTable } from '../../types/lists';
import type { Localization } from '../../types/localization';
import type { Language } from '../../types/preferences';
import type { RecordTables, StockItem } from '../../types/records';
import { findCableType } from '../catalogue/cablingTypes';
import { groupBy } from '../collections/groupBy';
import { memoizeByPair } from '../collections/memoizePair';
import { sortNaturally } from '../format/textOrder';
import { listCableColumns } from '../lists/cableTables';
import { formatCableName, getCableTypeName } from '../lists/describeRows';
import { defineColumn, tabulateRows } from '../lists/tabulateRows';

/** Groups the stock by cable type, in order of name, and then of length. */
export const listStockSections = memoizeByPair(
  (stockItems: RecordTables['stockItem'], language: Language): ListSection<StockItem>[] => {
    const sections = Array.from(
      groupBy(stockItems.values(), (item) => item.cableTypeId),
      ([cableTypeId, items]) => ({
        id: cableTypeId,
        title: getCableTypeName(cableTypeId, language),
        rows: items.sort((first, second) => first.lengthM - second.lengthM),
      }),
    );
    return sortNaturally(sections, ({ title }) => title);
  },
);

export function listStockSearchTexts(item: StockItem, localization: Localization): string[] {
  const aliases = findCableType(item.cableTypeId)?.searchAliases ?? [];
  return [formatCableName(item, localization), ...aliases];
}

/** The import reads this table back. */
export function createStockTable(
  stockItems: RecordTables['stockItem'],
  localization: Localization,
): Pick<ListTable, 'columns' | 'rows'> {
  const { translate, language } = localization;
  const items = listStockSections(stockItems, language).flatMap(({ rows }) => rows);
  return tabulateRows(items, [
    ...listCableColumns(localization),
    defineColumn(translate('lists.columns.quantity'), 'number', 2, (item) => String(item.quantity)),
  ]);
}
