import { type RefObject, useEffect, useRef, useState } from 'react';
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
 * Tracks the vertical scroll view of a case, for culling and for drags. Whenever the content
 * coordinate `revealY` changes to one that is out of view, the view scrolls to it.
 */
export function useCaseScroll(revealY: number | undefined): CaseScroll {
  const isMotionReduced = useReducedMotion();
  const ref = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);
  const contentHeight = useRef(0);
  const [frame, setFrame] = useState<Pick<LayoutRectangle, 'y' | 'height'>>({ y: 0, height: 0 });
  const [steppedOffset, setSteppedOffset] = useState(0);

  useEffect(() => {
    if (revealY === undefined || frame.height === 0) return;
    if (revealY >= offset.current && revealY <= offset.current + frame.height) return;
    ref.current?.scrollTo({
      y: Math.max(0, revealY - frame.height / 4),
      animated: !isMotionReduced,
    });
  }, [revealY, frame.height, isMotionReduced]);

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
