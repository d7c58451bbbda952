import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../component/controls/Divider';
import { NoResultsState } from '../../component/controls/NoResultsState';
import { SearchField } from '../../component/controls/SearchField';
import { Sheet } from '../../component/controls/Sheet';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { openInspector, revealOnCanvas } from '../../store/core/workspaceCommands';
import type { Selection } from '../../types/workspace';
import { layoutCanvas } from '../../utils/canvas/layoutCanvas';
import { searchCanvas } from '../../utils/canvas/searchCanvas';
import { FindResultRow } from './FindResultRow';

/** Lists every device until a query is typed, so a screen reader also reaches those off screen. */
export function FindSheet({ onClose }: { onClose: () => void }): ReactElement {
  const store = useAppStore();
  const layout = layoutCanvas(useSetupGraph());
  const { translate } = useLocalization();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchCanvas(layout, deferredQuery), [layout, deferredQuery]);

  function revealMatch(selection: Selection): void {
    onClose();
    revealOnCanvas(store, selection);
    openInspector(store, selection);
  }

  return (
    <Sheet title={translate('wiring.find.title')} onClose={onClose} hasList>
      <View style={styles.search}>
        <SearchField
          autoFocus
          value={query}
          onChangeText={setQuery}
          placeholder={translate('wiring.find.placeholder')}
        />
      </View>
      {matches.length === 0 ? (
        <NoResultsState onShowAll={() => setQuery('')} />
      ) : (
        <FlashList
          key={deferredQuery}
          data={matches}
          renderItem={({ item }) => <FindResultRow match={item} onSelect={revealMatch} />}
          ItemSeparatorComponent={Divider}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
