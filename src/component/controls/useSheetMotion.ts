import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '../theme/tokens';

const ENTRY_OFFSET = 48;
const SWIPE_DISTANCE = 64;
const DRAG_ACTIVATION_DISTANCE = 8;
/** A release counts as the position that its velocity would reach in this time. */
const VELOCITY_PROJECTION_S = 0.1;
// Reanimated skips timing animations when the system asks for reduced motion.
const TIMING = { duration: TRANSITION_DURATION_MS };

interface SheetMotionOptions {
  hasEntryAnimation?: boolean;
  isClosing?: boolean;
  onSwipeDown: () => void;
  onSwipeUp?: () => void;
}

interface SheetMotion {
  dragGesture: PanGesture;
  motionStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Slides a sheet in on mount and out while `isClosing`, and moves it with a downward drag. */
export function useSheetMotion({
  hasEntryAnimation = true,
  isClosing = false,
  onSwipeDown,
  onSwipeUp,
}: SheetMotionOptions): SheetMotion {
  const offsetY = useSharedValue(hasEntryAnimation ? ENTRY_OFFSET : 0);

  useEffect(() => {
    offsetY.set(withTiming(isClosing ? offsetY.get() + ENTRY_OFFSET : 0, TIMING));
  }, [isClosing, offsetY]);

  const dragGesture = usePanGesture({
    activeOffsetY: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onUpdate: ({ translationY }) => {
      'worklet';
      offsetY.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      const projectedY = translationY + velocityY * VELOCITY_PROJECTION_S;
      if (projectedY > SWIPE_DISTANCE) scheduleOnRN(onSwipeDown);
      if (projectedY < -SWIPE_DISTANCE && onSwipeUp) scheduleOnRN(onSwipeUp);
      offsetY.set(withTiming(0, TIMING));
    },
  });

  const motionStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));
  return { dragGesture, motionStyle };
}
