import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { useMeasuredWidth } from './useMeasuredWidth';

const MIN_CELL_WIDTH = 320;
const CELL_PADDING = SPACING.md / 2;
const GRID_PADDING = SCREEN_MARGIN - CELL_PADDING;
/** Cards hold drawings, so they are rendered well before they scroll into view. */
const DRAW_DISTANCE = 600;

interface CardGridProps<Item> {
  items: readonly Item[];
  renderCard: (item: Item, cardWidth: number) => ReactElement;
  /** The grid scrolls to its top whenever this changes. */
  scrollResetKey: unknown;
  /** Packs cards of different heights without gaps, instead of aligning them in rows. */
  isMasonry?: boolean;
}

/** A virtualised list with as many columns as fit. */
export function CardGrid<Item extends { id: string }>({
  items,
  renderCard,
  scrollResetKey,
  isMasonry = false,
}: CardGridProps<Item>): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const [gridWidth = windowWidth, handleLayout] = useMeasuredWidth();
  const listRef = useRef<FlashListRef<Item>>(null);
  const contentWidth = gridWidth - 2 * GRID_PADDING;
  const columnCount = Math.max(1, Math.floor(contentWidth / MIN_CELL_WIDTH));
  const cardWidth = contentWidth / columnCount - 2 * CELL_PADDING;

  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [scrollResetKey],
  );

  return (
    <View style={styles.grid} onLayout={handleLayout}>
      <FlashList
        // FlashList keeps the row heights of the previous column count.
        key={columnCount}
        ref={listRef}
        data={items}
        numColumns={columnCount}
        masonry={isMasonry}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View style={styles.cell}>{renderCard(item, cardWidth)}</View>}
        drawDistance={DRAW_DISTANCE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { paddingHorizontal: GRID_PADDING, paddingBottom: GRID_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
