import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutRectangle, ScrollViewInstance, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ScreenPoint } from '../../types/canvas';
import { clampValue, getEdgeProximity } from '../../utils/canvas/viewport';

/** The visible range is reported in steps of this size, so that scrolling seldom renders. */
export const SCROLL_STEP = 60;
const EDGE_ZONE_HEIGHT = 40;
const MAX_POINTS_PER_MS = 0.7;

interface CaseScroll {
  scrollViewProps: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'> & {
    ref: RefObject<ScrollViewInstance | null>;
  };
  /** The scroll offset, rounded down to a multiple of `SCROLL_STEP`. */
  steppedOffset: number;
  viewportHeight: number;
  /** Converts a y coordinate of the scroll view's parent; undefined above the scroll view. */
  getContentY: (y: number) => number | undefined;
  scrollAtEdge: (point: ScreenPoint, elapsedMs: number) => void;
}

/**
 * Tracks the vertical scroll view of a case, for culling and for drags. The top unit stays in view
 * when `unitHeight` changes. When the first of the content coordinates `revealYs` changes and none
 * of them is in view above the bottom `coveredHeight`, the view scrolls to it.
 */
export function useCaseScroll(
  unitHeight: number,
  revealYs: readonly number[],
  coveredHeight: number,
): CaseScroll {
  const isMotionReduced = useReducedMotion();
  const ref = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);
  const contentHeight = useRef(0);
  const [frame, setFrame] = useState<Pick<LayoutRectangle, 'y' | 'height'>>({ y: 0, height: 0 });
  const [steppedOffset, setSteppedOffset] = useState(0);

  const previousUnitHeight = useRef(unitHeight);
  useEffect(() => {
    offset.current *= unitHeight / previousUnitHeight.current;
    previousUnitHeight.current = unitHeight;
    ref.current?.scrollTo({ y: offset.current, animated: false });
  }, [unitHeight]);

  const [firstRevealY] = revealYs;
  const uncoveredHeight = frame.height - coveredHeight;
  const revealFirstY = useEffectEvent(() => {
    if (firstRevealY === undefined || uncoveredHeight <= 0) return;
    const bottomY = offset.current + uncoveredHeight - unitHeight / 2;
    if (revealYs.some((y) => y >= offset.current && y <= bottomY)) return;
    ref.current?.scrollTo({
      y: Math.max(0, firstRevealY - uncoveredHeight / 3),
      animated: !isMotionReduced,
    });
  });
  useEffect(() => revealFirstY(), [firstRevealY, uncoveredHeight]);

  function scrollAtEdge(point: ScreenPoint, elapsedMs: number): void {
    const proximity = getEdgeProximity(point.y - frame.y, frame.height, EDGE_ZONE_HEIGHT);
    const distance = proximity * elapsedMs * MAX_POINTS_PER_MS;
    const nextOffset = clampValue(
      offset.current - distance,
      0,
      contentHeight.current - frame.height,
    );
    if (nextOffset === offset.current) return;
    offset.current = nextOffset;
    ref.current?.scrollTo({ y: nextOffset, animated: false });
  }

  return {
    scrollViewProps: {
      ref,
      onLayout: ({ nativeEvent }) => setFrame(nativeEvent.layout),
      onContentSizeChange: (_, height) => {
        contentHeight.current = height;
      },
      onScroll: ({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
        setSteppedOffset(Math.floor(offset.current / SCROLL_STEP) * SCROLL_STEP);
      },
    },
    steppedOffset,
    viewportHeight: frame.height,
    getContentY: (y) => (y < frame.y ? undefined : y - frame.y + offset.current),
    scrollAtEdge,
  };
}
