import { type ReactElement, useState } from 'react';

import { NoResultsState } from '../../component/controls/NoResultsState';
import { SearchField } from '../../component/controls/SearchField';
import { createSectionGroups } from '../../component/lists/createSectionGroups';
import { GroupedList } from '../../component/lists/GroupedList';
import { useAppState, useLocalization } from '../../store/core/storeContext';
import type { StockItem } from '../../types/records';
import { listStockSearchTexts, listStockSections } from '../../utils/stock/listStockSections';
import { sumQuantities } from '../../utils/stock/stockChanges';
import { useSearchedSections } from '../lists/useSearchedSections';
import { StockRow } from './StockRow';

export function StockList({ onEdit }: { onEdit: (item: StockItem) => void }): ReactElement {
  const { translate, language } = useLocalization();
  const stockItems = useAppState((state) => state.tables.stockItem);
  const [query, setQuery] = useState('');
  const allSections = listStockSections(stockItems, language);
  const sections = useSearchedSections(allSections, query, listStockSearchTexts);
  const groups = createSectionGroups(
    sections,
    (items) => translate('common.cableCount', { count: sumQuantities(items) }),
    (item) => <StockRow item={item} onPress={() => onEdit(item)} />,
  );
  return (
    <GroupedList
      groups={groups}
      header={
        <SearchField
          value={query}
          placeholder={translate('stock.search')}
          onChangeText={setQuery}
        />
      }
      footer={sections.length === 0 && <NoResultsState onShowAll={() => setQuery('')} />}
    />
  );
}
