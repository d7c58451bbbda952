import { type ComponentType, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Panel } from '../../types/catalogue';
import type { RenderFrame, SceneLayer } from '../../types/scene';
import { getBitmapResolution, getFrameSize } from '../../utils/canvas/scene/renderFrame';
import { DrawingPaths } from '../panel/DrawingPaths';
import { createFrameRectStyle, formatViewBox } from './framePosition';
import { PositionedDrawing } from './PositionedDrawing';

export interface PanelPictureProps {
  panel: Panel;
  pointsPerMm: number;
}

interface SceneLayerViewProps {
  layer: SceneLayer;
  frame: RenderFrame;
  /** Loads and shows the picture of a custom panel. */
  PanelPicture: ComponentType<PanelPictureProps>;
}

/** One bitmap of a `FrameView`. Any change of its props rasterises all of it again. */
export const SceneLayerView = memo(function SceneLayerView({
  layer,
  frame,
  PanelPicture,
}: SceneLayerViewProps): ReactElement {
  const resolution = getBitmapResolution(frame);
  const { width, height } = getFrameSize(frame);
  const bitmapSize = { width: width * resolution, height: height * resolution };
  return (
    <>
      {layer.panels
        .filter(({ panel }) => panel.imageId)
        .map(({ key, panel, rect }) => (
          <View
            key={key}
            style={[createFrameRectStyle(rect, frame), { backgroundColor: panel.faceplateColor }]}
          >
            <PanelPicture panel={panel} pointsPerMm={frame.pointsPerMm} />
          </View>
        ))}
      <View
        aria-hidden
        style={[styles.bitmap, bitmapSize, { transform: [{ scale: 1 / resolution }] }]}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={formatViewBox(frame.region)}
          preserveAspectRatio="none"
        >
          <DrawingPaths drawing={{ paths: layer.backgroundPaths }} />
          {layer.panels.map(({ key, drawing, rect }) => (
            <PositionedDrawing key={key} drawing={drawing} xMm={rect.xMm} yMm={rect.yMm} />
          ))}
          <DrawingPaths drawing={{ paths: layer.foregroundPaths }} />
        </Svg>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  bitmap: { position: 'absolute', transformOrigin: 'left top' },
});
