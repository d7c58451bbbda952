import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Viewport } from '../../types/canvas';
import type { RenderFrame } from '../../types/scene';
import { getFrameSize } from '../../utils/canvas/scene/renderFrame';

interface FrameViewProps {
  frame: RenderFrame;
  liveViewport: DerivedValue<Viewport>;
  /** Laid out in points at the frame's scale, from the top left corner of its region. */
  children: ReactNode;
}

/**
 * Shows content that was drawn for `frame` in the live viewport. The outer transform belongs to the
 * UI thread and the inner one to React, so a redraw neither races a gesture nor remounts a view.
 */
export function FrameView({ frame, liveViewport, children }: FrameViewProps): ReactElement {
  const canvasToScreenStyle = useAnimatedStyle(() => {
    const { offsetX, offsetY, pointsPerMm } = liveViewport.get();
    return {
      transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale: pointsPerMm }],
    };
  });
  const { region, pointsPerMm } = frame;
  const frameToCanvasStyle = {
    ...getFrameSize(frame),
    transform: [{ translateX: region.xMm }, { translateY: region.yMm }, { scale: 1 / pointsPerMm }],
  };
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, canvasToScreenStyle]}>
      <View style={[styles.layer, styles.frame, frameToCanvasStyle]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { transformOrigin: 'left top', pointerEvents: 'none' },
  frame: { position: 'absolute', left: 0, top: 0 },
});
