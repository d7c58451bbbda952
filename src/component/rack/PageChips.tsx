import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { RackPage } from '../../types/rack';
import { FilterChip } from '../controls/FilterChip';
import { applyOpacity } from '../theme/colors';
import { Gradient } from '../theme/Gradient';
import { useTheme } from '../theme/theme';
import { SCREEN_MARGIN, SPACING } from '../theme/tokens';

/** Leaves a part of the previous chip in view. */
const LEADING_SPACE = 32;

interface PageChipsProps {
  pages: readonly RackPage[];
  visiblePages: readonly RackPage[];
  onSelect: (pageId: string) => void;
}

/** One chip for each case and location. The row scrolls to the first of `visiblePages`. */
export function PageChips({ pages, visiblePages, onSelect }: PageChipsProps): ReactElement {
  const { t: translate } = useTranslation();
  const { colors } = useTheme();
  const scrollView = useRef<ScrollViewInstance>(null);
  const offsetsByPageId = useRef(new Map<string, number>());
  const isMotionReduced = useReducedMotion();
  const firstPageId = visiblePages[0]?.id;

  const scrollToFirstPage = useCallback(() => {
    const offset = offsetsByPageId.current.get(firstPageId ?? '') ?? 0;
    scrollView.current?.scrollTo({
      x: Math.max(0, offset - LEADING_SPACE),
      animated: !isMotionReduced,
    });
  }, [firstPageId, isMotionReduced]);

  useEffect(scrollToFirstPage, [scrollToFirstPage]);

  function handleChipLayout(pageId: string, { nativeEvent }: LayoutChangeEvent): void {
    offsetsByPageId.current.set(pageId, nativeEvent.layout.x);
    if (pageId === firstPageId) scrollToFirstPage();
  }

  function getLabel(page: RackPage): string {
    if (page.kind === 'noCases') return translate('rack.cases');
    return page.kind === 'case' ? page.rackCase.name : page.location.name;
  }

  return (
    <View onLayout={scrollToFirstPage} style={styles.bar}>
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
      <View style={styles.fade}>
        <Gradient
          colors={[applyOpacity(colors.background, 0), colors.background]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  fade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: SPACING.xl,
    pointerEvents: 'none',
  },
  chips: { gap: SPACING.sm, paddingLeft: SCREEN_MARGIN, paddingRight: SPACING.xl },
  chip: { maxWidth: 150 },
});
