import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardGrid } from '../../component/controls/CardGrid';
import { NoResultsState } from '../../component/controls/NoResultsState';
import { SearchField } from '../../component/controls/SearchField';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { createTextFilter } from '../../utils/search/textSearch';
import type { SetupListItem } from '../../utils/setups/listSetupsByLastEdit';
import { SetupCard } from './SetupCard';
import { SetupMenu } from './SetupMenu';

interface SetupListProps {
  items: readonly SetupListItem[];
  onOpen: (setupId: string) => void;
  onOpenWarnings: (setupId: string) => void;
}

export function SetupList({ items, onOpen, onOpenWarnings }: SetupListProps): ReactElement {
  const { translate } = useLocalization();
  const [query, setQuery] = useState('');
  const [menuSetupId, setMenuSetupId] = useState<string>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const filterItems = useMemo(
    () => createTextFilter(items, ({ setup }) => [setup.name, setup.author ?? '']),
    [items],
  );
  const matchingItems = filterItems(query);
  const menuSetup = items.find(({ id }) => id === menuSetupId)?.setup;

  function openMenu(setupId: string): void {
    setMenuSetupId(setupId);
    setIsMenuOpen(true);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={translate('setups.search')}
        />
      </View>
      {matchingItems.length === 0 ? (
        <NoResultsState onShowAll={() => setQuery('')} />
      ) : (
        <CardGrid
          items={matchingItems}
          scrollResetKey={matchingItems[0]?.id}
          renderCard={(item) => (
            <SetupCard
              item={item}
              onOpen={() => onOpen(item.id)}
              onOpenWarnings={() => onOpenWarnings(item.id)}
              onOpenMenu={() => openMenu(item.id)}
            />
          )}
        />
      )}
      {menuSetup && (
        <SetupMenu setup={menuSetup} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
