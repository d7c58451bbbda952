import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CatalogueDevice } from '../../types/catalogue';
import type { PanelDetail } from '../../types/drawing';
import type { PanelSide } from '../../types/socket';
import { drawPanel } from '../../utils/drawing/drawPanel';
import { selectConnectorDetail } from '../../utils/drawing/legibility';
import { DrawingPaths } from './DrawingPaths';
import { DrawingTexts } from './DrawingTexts';
import { PanelImage } from './PanelImage';
import { RegionSvg } from './RegionSvg';

/** Below this scale a BNC socket is under three points wide, and its parts cannot be told apart. */
const MIN_CONNECTOR_POINTS_PER_MM = 0.25;

interface PanelViewProps {
  device: CatalogueDevice;
  side: PanelSide;
  /** The `Svg` is one bitmap of the whole panel, so keep the result near the size of the screen. */
  pointsPerMm: number;
  /** The picture that `panel.imageId` refers to. */
  imageUri?: string;
  /** Defaults to what is legible at `pointsPerMm`. */
  detail?: PanelDetail;
}

/** One panel, true to scale. It is decorative: the parent handles touch and accessibility. */
export const PanelView = memo(function PanelView({
  device,
  side,
  pointsPerMm,
  imageUri,
  detail = pointsPerMm < MIN_CONNECTOR_POINTS_PER_MM ? 'dots' : selectConnectorDetail(pointsPerMm),
}: PanelViewProps): ReactElement {
  const drawing = drawPanel(device, side, detail);
  const panel = device.panels.find((candidate) => candidate.side === side);
  const { widthMm, heightMm } = drawing;
  const size = { width: widthMm * pointsPerMm, height: heightMm * pointsPerMm };
  // A panel with a picture has no faceplate fill, so this colour shows wherever the picture does not.
  const backgroundColor = panel?.imageId ? panel.faceplateColor : undefined;

  return (
    <View aria-hidden style={[styles.panel, size, { backgroundColor }]}>
      {panel && imageUri ? (
        <PanelImage panel={panel} imageUri={imageUri} pointsPerMm={pointsPerMm} />
      ) : null}
      <RegionSvg region={{ xMm: 0, yMm: 0, widthMm, heightMm }} pointsPerMm={pointsPerMm}>
        <DrawingPaths drawing={drawing} />
      </RegionSvg>
      <DrawingTexts drawing={drawing} pointsPerMm={pointsPerMm} />
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { pointerEvents: 'none' },
});
