import { useCallback, useEffect } from 'react';
import { type FrameInfo, type SharedValue, useFrameCallback } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ScreenPoint, ScreenSize, Viewport } from '../../types/canvas';
import { getEdgeProximity, panViewport } from '../../utils/canvas/viewport';
import type { ItemDrag } from './useCanvasGestures';

const EDGE_ZONE_WIDTH = 32;
const EDGE_ZONE_HEIGHT = 56;
const MAX_POINTS_PER_MS = 0.7;
const MAX_FRAME_MS = 50;
/** A drag that starts near an edge pans only once the finger has moved this far. */
const MIN_DRAG_DISTANCE = 24;

/** Pans while a dragged item is near an edge. `startPoint` is undefined while nothing is dragged. */
export function useEdgePan(
  liveViewport: SharedValue<Viewport>,
  { width, height }: ScreenSize,
  { pointer, isActive, onMove }: ItemDrag,
  startPoint: ScreenPoint | undefined,
): void {
  const panFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const { x, y } = pointer.get();
      if (!startPoint || !isActive.get()) return;
      if (Math.hypot(x - startPoint.x, y - startPoint.y) < MIN_DRAG_DISTANCE) return;
      const distance = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS) * MAX_POINTS_PER_MS;
      const deltaX = getEdgeProximity(x, width, EDGE_ZONE_WIDTH) * distance;
      const deltaY = getEdgeProximity(y, height, EDGE_ZONE_HEIGHT) * distance;
      if (deltaX === 0 && deltaY === 0) return;
      liveViewport.set(panViewport(liveViewport.get(), deltaX, deltaY));
      scheduleOnRN(onMove, { x, y }, liveViewport.get());
    },
    [liveViewport, width, height, pointer, isActive, onMove, startPoint],
  );
  const frameCallback = useFrameCallback(panFrame, false);
  useEffect(() => frameCallback.setActive(startPoint !== undefined), [frameCallback, startPoint]);
}
