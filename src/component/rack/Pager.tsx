import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface PagerProps<Page> {
  pages: readonly Page[];
  pageWidth: number;
  height: number;
  firstIndex: number;
  visibleCount: number;
  /** This page stays mounted wherever it is, because a drag has started on it. */
  retainedPageId?: string;
  isScrollEnabled: boolean;
  onFirstIndexChange: (index: number) => void;
  renderPage: (page: Page, isVisible: boolean) => ReactNode;
}

/** Shows `visibleCount` pages side by side, and mounts one more on each side of them. */
export function Pager<Page extends { id: string }>({
  pages,
  pageWidth,
  height,
  firstIndex,
  visibleCount,
  retainedPageId,
  isScrollEnabled,
  onFirstIndexChange,
  renderPage,
}: PagerProps<Page>): ReactElement {
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollViewInstance>(null);
  const scrolledIndex = useRef(firstIndex);
  const contentWidth = pages.length * pageWidth;
  const alignedContentWidth = useRef(contentWidth);

  useEffect(() => {
    const distance = Math.abs(firstIndex - scrolledIndex.current);
    if (distance === 0) return;
    // An animation across several pages would report each of them as the new first page.
    const animated = distance === 1 && !isMotionReduced;
    scrollView.current?.scrollTo({ x: firstIndex * pageWidth, animated });
  }, [firstIndex, pageWidth, isMotionReduced]);

  function alignToFirstPage(): void {
    alignedContentWidth.current = contentWidth;
    scrolledIndex.current = firstIndex;
    scrollView.current?.scrollTo({ x: firstIndex * pageWidth, animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // Until a resize has been realigned, the offset still refers to the previous page width.
    if (Math.abs(alignedContentWidth.current - contentWidth) > 1) return;
    const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
    if (index === scrolledIndex.current) return;
    scrolledIndex.current = index;
    if (index !== firstIndex) onFirstIndexChange(index);
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      pagingEnabled
      snapToInterval={visibleCount > 1 ? pageWidth : undefined}
      decelerationRate="fast"
      scrollEnabled={isScrollEnabled}
      scrollEventThrottle={16}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onScroll={handleScroll}
      onContentSizeChange={alignToFirstPage}
      style={StyleSheet.absoluteFill}
    >
      {pages.map((page, index) => {
        const offset = index - firstIndex;
        const isVisible = offset >= 0 && offset < visibleCount;
        const isMounted = (offset >= -1 && offset <= visibleCount) || page.id === retainedPageId;
        return (
          <View
            key={page.id}
            collapsable={false}
            aria-hidden={!isVisible}
            style={{ width: pageWidth, height }}
          >
            {isMounted && renderPage(page, isVisible)}
          </View>
        );
      })}
    </ScrollView>
  );
}
