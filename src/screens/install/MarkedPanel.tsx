import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Rect } from 'react-native-svg';

import { DrawingPaths } from '../../component/panel/DrawingPaths';
import { DrawingTexts } from '../../component/panel/DrawingTexts';
import { RegionSvg } from '../../component/panel/RegionSvg';
import type { Panel } from '../../types/catalogue';
import type { SocketNode } from '../../types/graph';
import { containsPoint, expandRect } from '../../utils/canvas/rects';
import { drawPanel } from '../../utils/drawing/drawPanel';
import { getSocketFootprint, getSocketRectMm } from '../../utils/drawing/socketGeometry';
import { getSocketRegion } from '../../utils/lists/installation';
import { PanelBackground } from '../catalogue/PanelBackground';

/** In points, so that the marker is equally visible at every scale. */
const MARKER = { gap: 3, strokeWidth: 2.5, glowWidth: 9 };

interface MarkedPanelProps {
  node: SocketNode;
  panel: Panel;
  width: number;
  height: number;
  pointsPerMm: number;
  color: string;
}

/** Draws the part of a panel around one socket. The `Svg` bitmap covers only that part. */
export function MarkedPanel({
  node,
  panel,
  width,
  height,
  pointsPerMm,
  color,
}: MarkedPanelProps): ReactElement {
  const { device, socket } = node;
  const drawing = drawPanel(device, panel.side, 'full');
  const region = getSocketRegion(panel, socket, width / pointsPerMm, height / pointsPerMm);
  const texts = drawing.texts.filter((text) => containsPoint(region, text));
  const panelStyle: ViewStyle = {
    position: 'absolute',
    left: -region.xMm * pointsPerMm,
    top: -region.yMm * pointsPerMm,
    width: panel.widthMm * pointsPerMm,
    height: panel.heightMm * pointsPerMm,
  };
  const marker = expandRect(getSocketRectMm(panel, socket), MARKER.gap / pointsPerMm);
  const markerProps = {
    x: marker.xMm,
    y: marker.yMm,
    width: marker.widthMm,
    height: marker.heightMm,
    rx: getSocketFootprint(panel, socket).isRound ? marker.widthMm / 2 : MARKER.gap / pointsPerMm,
    fill: 'none',
    stroke: color,
  };
  return (
    <View aria-hidden style={[styles.clip, { width, height }]}>
      <PanelBackground panel={panel} pointsPerMm={pointsPerMm} style={panelStyle} />
      <RegionSvg region={region} pointsPerMm={pointsPerMm}>
        <DrawingPaths drawing={drawing} />
        <Rect {...markerProps} strokeWidth={MARKER.glowWidth / pointsPerMm} strokeOpacity={0.3} />
        <Rect
          {...markerProps}
          strokeWidth={MARKER.strokeWidth / pointsPerMm}
          testID="socket-marker"
        />
      </RegionSvg>
      <View style={panelStyle}>
        <DrawingTexts drawing={{ texts }} pointsPerMm={pointsPerMm} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
});
