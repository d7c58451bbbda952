import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createFrameRectStyle } from '../../component/canvas/framePosition';
import { PositionedDrawing } from '../../component/canvas/PositionedDrawing';
import { AppText } from '../../component/controls/AppText';
import { DrawingTexts } from '../../component/panel/DrawingTexts';
import { RegionSvg } from '../../component/panel/RegionSvg';
import { applyOpacity, CABLE_COLORS } from '../../component/theme/colors';
import { RADIUS } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { CatalogueDevice } from '../../types/catalogue';
import type { RectMm } from '../../types/drawing';
import type { RenderFrame } from '../../types/scene';
import { expandRect, intersectsRect } from '../../utils/canvas/rects';
import { clampValue } from '../../utils/canvas/viewport';
import type { PanelsLayout } from '../../utils/deviceViewer/layoutPanels';
import { drawPanel } from '../../utils/drawing/drawPanel';
import { getSocketFamily } from '../../utils/graph/socketSignals';
import { PanelBackground } from './PanelBackground';

const HIGHLIGHT_MARGIN = 4;
const CAPTION_WIDTH = 80;

interface PanelsFrameProps {
  device: CatalogueDevice;
  layout: PanelsLayout;
  frame: RenderFrame;
  /** The caption of a panel that starts left of this position moves right to stay visible. */
  minCaptionXMm: number;
  selectedRect: PanelsLayout['sockets'][number] | undefined;
}

/** Draws only the region of `frame`, so the bitmap keeps its size at any zoom. */
export function PanelsFrame({
  device,
  layout,
  frame,
  minCaptionXMm,
  selectedRect,
}: PanelsFrameProps): ReactElement {
  const { translate } = useLocalization();
  const { pointsPerMm, region } = frame;
  const panels = layout.panels
    .filter((rect) => intersectsRect(rect, region))
    .map((rect) => ({
      rect,
      side: rect.panel.side,
      drawing: drawPanel(device, rect.panel.side, 'full'),
    }));
  const highlightColor = CABLE_COLORS[selectedRect ? getSocketFamily(selectedRect.socket) : 'data'];

  function getCaptionOffset({ xMm, widthMm }: RectMm): number {
    return clampValue(
      (minCaptionXMm - xMm) * pointsPerMm,
      0,
      widthMm * pointsPerMm - CAPTION_WIDTH,
    );
  }

  return (
    <>
      {panels.map(({ rect, side }) => (
        <PanelBackground
          key={side}
          panel={rect.panel}
          pointsPerMm={pointsPerMm}
          style={createFrameRectStyle(rect, frame)}
        />
      ))}
      <RegionSvg region={region} pointsPerMm={pointsPerMm}>
        {panels.map(({ rect, side, drawing }) => (
          <PositionedDrawing key={side} drawing={drawing} xMm={rect.xMm} yMm={rect.yMm} />
        ))}
      </RegionSvg>
      {panels.map(({ rect, side, drawing }) => (
        <View key={side} style={createFrameRectStyle(rect, frame)}>
          <DrawingTexts drawing={drawing} pointsPerMm={pointsPerMm} />
          <AppText
            variant="caption"
            color="textSecondary"
            allowFontScaling={false}
            style={[styles.caption, { left: getCaptionOffset(rect) }]}
          >
            {translate(`common.panelSide.${side}`)}
          </AppText>
        </View>
      ))}
      {selectedRect && (
        <View
          testID="socket-highlight"
          style={[
            createFrameRectStyle(expandRect(selectedRect, HIGHLIGHT_MARGIN / pointsPerMm), frame),
            styles.highlight,
            { borderColor: highlightColor, backgroundColor: applyOpacity(highlightColor, 0.2) },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', top: -17, width: CAPTION_WIDTH },
  highlight: { borderWidth: 2.5, borderRadius: RADIUS.small },
});
