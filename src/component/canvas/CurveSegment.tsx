import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { ScreenPoint } from '../../types/canvas';

const BASE_LENGTH = 20;
const THICKNESS = 4;
/** Closes the wedge between two segments at a bend. */
const OVERLAP = 1;

interface CurveSegmentProps {
  points: DerivedValue<ScreenPoint[]>;
  /** The segment runs from this point to the next. */
  index: number;
  color: string;
}

/** A thin, transformed view. An animated `Path` would rasterise its whole `Svg` for every frame. */
export const CurveSegment = memo(function CurveSegment({
  points,
  index,
  color,
}: CurveSegmentProps): ReactElement {
  const transformStyle = useAnimatedStyle(() => {
    const [start, end] = points.get().slice(index, index + 2);
    if (!start || !end) return {};
    return {
      transform: [
        { translateX: (start.x + end.x) / 2 },
        { translateY: (start.y + end.y) / 2 },
        { rotate: `${Math.atan2(end.y - start.y, end.x - start.x).toFixed(4)}rad` },
        { scaleX: (Math.hypot(end.x - start.x, end.y - start.y) + OVERLAP) / BASE_LENGTH },
      ],
    };
  });
  return <Animated.View style={[styles.segment, { backgroundColor: color }, transformStyle]} />;
});

const styles = StyleSheet.create({
  segment: {
    position: 'absolute',
    left: -BASE_LENGTH / 2,
    top: -THICKNESS / 2,
    width: BASE_LENGTH,
    height: THICKNESS,
  },
});
