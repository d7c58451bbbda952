import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type { ScreenPoint, Viewport } from '../../types/canvas';
import type { PointMm } from '../../types/drawing';
import { createDragCurve, getCurvePoint } from '../../utils/canvas/cableCurves';
import { convertToCanvas, convertToScreen } from '../../utils/canvas/viewport';
import { applyOpacity } from '../theme/colors';
import { CurveSegment } from './CurveSegment';

const SEGMENT_COUNT = 20;
const HALO_SIZE = 52;
const PLUG_SIZE = 16;

interface DraggedCableProps {
  origin: PointMm;
  /** The socket that the free end snaps to. Without one, it follows `pointer`. */
  target: PointMm | undefined;
  pointer: SharedValue<ScreenPoint>;
  liveViewport: SharedValue<Viewport>;
  color: string;
}

export function DraggedCable({
  origin,
  target,
  pointer,
  liveViewport,
  color,
}: DraggedCableProps): ReactElement {
  // A worklet copies every object that it captures, and a socket refers to its whole device.
  const start = { xMm: origin.xMm, yMm: origin.yMm };
  const snappedEnd = target && { xMm: target.xMm, yMm: target.yMm };
  const points = useDerivedValue(() => {
    const viewport = liveViewport.get();
    const curve = createDragCurve(start, snappedEnd ?? convertToCanvas(pointer.get(), viewport));
    return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
      convertToScreen(getCurvePoint(curve, index / SEGMENT_COUNT), viewport),
    );
  });
  const endStyle = useAnimatedStyle(() => {
    const { x, y } = points.get()[SEGMENT_COUNT] ?? pointer.get();
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <CurveSegment key={index} points={points} index={index} color={color} />
      ))}
      <Animated.View
        style={[styles.halo, { backgroundColor: applyOpacity(color, 0.22) }, endStyle]}
      >
        <View style={[styles.plug, { borderColor: color }]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  halo: {
    position: 'absolute',
    left: -HALO_SIZE / 2,
    top: -HALO_SIZE / 2,
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plug: { width: PLUG_SIZE, height: PLUG_SIZE, borderRadius: PLUG_SIZE / 2, borderWidth: 3.5 },
});
