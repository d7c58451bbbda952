import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { type ItemDrag, type TapHandlers, useCanvasGestures } from './useCanvasGestures';
import type { ViewportController } from './useViewport';

type GestureSurfaceProps = Pick<ViewportController, 'liveViewport' | 'redrawAt'> &
  TapHandlers & { itemDrag: ItemDrag };

/**
 * The untransformed view that receives every touch on the canvas. Keep its props stable: each
 * render sends the gestures' configuration and worklets to the UI thread again.
 */
export const GestureSurface = memo(function GestureSurface({
  liveViewport,
  redrawAt,
  itemDrag,
  ...tapHandlers
}: GestureSurfaceProps): ReactElement {
  const gesture = useCanvasGestures({ liveViewport, redrawAt }, itemDrag, tapHandlers);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
