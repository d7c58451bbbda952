import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardGrid } from '../../component/controls/CardGrid';
import { NoResultsState } from '../../component/controls/NoResultsState';
import { SearchField } from '../../component/controls/SearchField';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useAppState, useLocalization } from '../../store/core/storeContext';
import type { StockItem } from '../../types/records';
import { listStockCards } from '../../utils/stock/listStockCards';
import { listStockSearchTexts, listStockSections } from '../../utils/stock/listStockSections';
import { useSearchedSections } from '../lists/useSearchedSections';
import { StockCard } from './StockCard';

export function StockList({ onEdit }: { onEdit: (item: StockItem) => void }): ReactElement {
  const { translate, language } = useLocalization();
  const stockItems = useAppState((state) => state.tables.stockItem);
  const [query, setQuery] = useState('');
  const allSections = listStockSections(stockItems, language);
  const sections = useSearchedSections(allSections, query, listStockSearchTexts);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={query}
          placeholder={translate('stock.search')}
          onChangeText={setQuery}
        />
      </View>
      {sections.length === 0 ? (
        <NoResultsState onShowAll={() => setQuery('')} />
      ) : (
        <CardGrid
          isMasonry
          items={listStockCards(sections)}
          scrollResetKey={query}
          renderCard={(content) => <StockCard content={content} onEdit={onEdit} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
