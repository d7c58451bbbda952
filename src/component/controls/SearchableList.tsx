import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { Divider } from './Divider';
import { NoResultsState } from './NoResultsState';
import { SearchField } from './SearchField';

interface SearchableListProps<Item> {
  placeholder: string;
  autoFocus?: boolean;
  /** Runs again whenever the query or this function changes. */
  findItems: (query: string) => readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

/** A search field above a virtualised list of rows. */
export function SearchableList<Item>({
  findItems,
  renderItem,
  ...fieldProps
}: SearchableListProps<Item>): ReactElement {
  const [query, setQuery] = useState('');
  const items = useMemo(() => findItems(query), [findItems, query]);
  return (
    <>
      <View style={styles.search}>
        <SearchField {...fieldProps} value={query} onChangeText={setQuery} />
      </View>
      {items.length === 0 ? (
        <NoResultsState onShowAll={() => setQuery('')} />
      ) : (
        <FlashList
          // The results of a new query start at the top.
          key={query}
          data={items}
          renderItem={({ item }) => renderItem(item)}
          ItemSeparatorComponent={Divider}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  list: { paddingBottom: SPACING.xl },
});
