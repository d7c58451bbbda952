import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { DARK_COLORS } from '../../component/theme/colors';
import { SCREEN_MARGIN } from '../../component/theme/tokens';
import type { ScreenSize } from '../../types/canvas';
import type { Panel } from '../../types/catalogue';
import type { RectMm } from '../../types/drawing';
import { convertToCanvas, convertToScreen } from '../../utils/canvas/viewport';
import { panImageFrame, zoomImageFrame } from '../../utils/deviceEditor/imageFrame';
import { getPanelRect } from '../../utils/deviceEditor/socketPositions';

/** Keeps a tall frame clear of the hint and the buttons. */
const MAX_FRAME_HEIGHT_FRACTION = 0.6;
/** The picture is laid out this wide and then scaled, because iOS decodes it at its layout size. */
const IMAGE_LAYOUT_WIDTH = 800;

interface PictureCanvasProps {
  size: ScreenSize;
  panel: Panel;
  imageUri: string;
  aspectRatio: number;
  liveFrame: SharedValue<RectMm>;
}

export function PictureCanvas({
  size,
  panel,
  imageUri,
  aspectRatio,
  liveFrame,
}: PictureCanvasProps): ReactElement {
  const panelRect = getPanelRect(panel);
  const pointsPerMm = Math.min(
    (size.width - 2 * SCREEN_MARGIN) / panel.widthMm,
    (size.height * MAX_FRAME_HEIGHT_FRACTION) / panel.heightMm,
  );
  const offsetX = (size.width - panel.widthMm * pointsPerMm) / 2;
  const offsetY = (size.height - panel.heightMm * pointsPerMm) / 2;
  const viewport = { pointsPerMm, offsetX, offsetY };

  const pan = usePanGesture({
    averageTouches: true,
    enableTrackpadTwoFingerGesture: true,
    minDistance: 1,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const offset = { xMm: changeX / pointsPerMm, yMm: changeY / pointsPerMm };
      liveFrame.set(panImageFrame(liveFrame.get(), panelRect, offset));
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      'worklet';
      const focalPoint = convertToCanvas({ x: focalX, y: focalY }, viewport);
      liveFrame.set(zoomImageFrame(liveFrame.get(), panelRect, focalPoint, scaleChange));
    },
  });
  const gesture = useSimultaneousGestures(pan, pinch);

  const imageStyle = useAnimatedStyle(() => {
    const { x, y } = convertToScreen(liveFrame.get(), viewport);
    const scale = (liveFrame.get().widthMm * pointsPerMm) / IMAGE_LAYOUT_WIDTH;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const maskStyle = {
    borderLeftWidth: offsetX,
    borderRightWidth: offsetX,
    borderTopWidth: offsetY,
    borderBottomWidth: offsetY,
  };

  return (
    <>
      <Animated.View style={[styles.image, { aspectRatio }, imageStyle]}>
        <Image source={{ uri: imageUri }} resizeMode="stretch" style={StyleSheet.absoluteFill} />
      </Animated.View>
      <View style={[StyleSheet.absoluteFill, styles.mask, maskStyle]}>
        <View testID="picture-frame" style={styles.frame} />
      </View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', width: IMAGE_LAYOUT_WIDTH, transformOrigin: 'left top' },
  mask: { borderColor: DARK_COLORS.scrim },
  frame: { flex: 1, borderWidth: 1.5, borderColor: DARK_COLORS.text },
});
