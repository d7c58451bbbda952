import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { ScreenPoint } from '../../types/canvas';
import type { DragItem } from '../../types/rack';
import { DARK_COLORS } from '../theme/colors';

/** Lifts the item off the slot, so that the highlight beneath it stays visible. */
const LIFT_OFFSET = { x: 6, y: -14 };

interface DragOverlayProps {
  /** Relative to the window, as is `origin`. */
  pointer: SharedValue<ScreenPoint>;
  /** The top left corner of the parent view. */
  origin: ScreenPoint;
  grabFraction: DragItem['grabFraction'];
  children: ReactNode;
}

/** Moves its children with the finger, on the UI thread. */
export function DragOverlay({
  pointer,
  origin,
  grabFraction,
  children,
}: DragOverlayProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - origin.x + LIFT_OFFSET.x },
      { translateY: pointer.get().y - origin.y + LIFT_OFFSET.y },
    ],
  }));
  const grabTransform = [
    { translateX: `${-100 * grabFraction.x}%` },
    { translateY: `${-100 * grabFraction.y}%` },
  ] as const;
  return (
    <Animated.View aria-hidden style={[styles.overlay, positionStyle]}>
      <View style={[styles.item, { transform: grabTransform }]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  item: {
    borderWidth: 1,
    borderRadius: 3,
    borderColor: DARK_COLORS.text,
    backgroundColor: DARK_COLORS.surface,
    boxShadow: '0 8px 20px rgba(0, 0, 0, 0.55)',
  },
});
