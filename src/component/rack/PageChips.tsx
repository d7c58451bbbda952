import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
} from 'react-native';

import type { RackPage } from '../../types/rack';
import { FilterChip } from '../controls/FilterChip';
import { SCREEN_MARGIN, SPACING } from '../theme/tokens';

/** Leaves a part of the previous chip in view. */
const LEADING_SPACE = 64;

interface PageChipsProps {
  pages: readonly RackPage[];
  visiblePages: readonly RackPage[];
  onSelect: (pageId: string) => void;
}

/** One chip for each case and location. The row scrolls to the first of `visiblePages`. */
export function PageChips({ pages, visiblePages, onSelect }: PageChipsProps): ReactElement {
  const { t: translate } = useTranslation();
  const scrollView = useRef<ScrollViewInstance>(null);
  const offsetsByPageId = useRef(new Map<string, number>());
  const firstPageId = visiblePages[0]?.id;

  function scrollToOffset(offset = 0): void {
    scrollView.current?.scrollTo({ x: Math.max(0, offset - LEADING_SPACE) });
  }

  useEffect(() => {
    if (firstPageId) scrollToOffset(offsetsByPageId.current.get(firstPageId));
  }, [firstPageId]);

  function handleChipLayout(pageId: string, { nativeEvent }: LayoutChangeEvent): void {
    offsetsByPageId.current.set(pageId, nativeEvent.layout.x);
    if (pageId === firstPageId) scrollToOffset(nativeEvent.layout.x);
  }

  function getLabel(page: RackPage): string {
    if (page.kind === 'noCases') return translate('rack.cases');
    return page.kind === 'case' ? page.rackCase.name : page.location.name;
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {pages.map((page) => (
        <View
          key={page.id}
          onLayout={(event) => handleChipLayout(page.id, event)}
          style={styles.chip}
        >
          <FilterChip
            label={getLabel(page)}
            icon={page.kind === 'location' ? MapPin : undefined}
            isSelected={visiblePages.includes(page)}
            onPress={() => onSelect(page.id)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm, paddingLeft: SCREEN_MARGIN },
  chip: { maxWidth: 200 },
});
