import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useCanvasPalette } from '../../component/canvas/canvasPalette';
import { createFrameRectStyle } from '../../component/canvas/framePosition';
import { DrawingPaths } from '../../component/panel/DrawingPaths';
import { DrawingTexts } from '../../component/panel/DrawingTexts';
import { PanelImage } from '../../component/panel/PanelImage';
import { RegionSvg } from '../../component/panel/RegionSvg';
import { useDraftImageUri, useEditorState } from '../../store/deviceEditor/editorContext';
import { selectPanel, selectPreviewDevice } from '../../store/deviceEditor/editorStore';
import type { RenderFrame } from '../../types/scene';
import { drawGrid } from '../../utils/canvas/scene/drawGrid';
import { getPanelRect } from '../../utils/deviceEditor/socketPositions';
import { drawPanel } from '../../utils/drawing/drawPanel';
import { selectConnectorDetail } from '../../utils/drawing/legibility';

interface PanelLayerProps {
  frame: RenderFrame;
  /** The dragged socket, which has a layer of its own. */
  hiddenSocketId: string | undefined;
}

/** Draws the draft's panel with the code that draws it everywhere else. */
export const PanelLayer = memo(function PanelLayer({
  frame,
  hiddenSocketId,
}: PanelLayerProps): ReactElement {
  const gridColor = useCanvasPalette().grid;
  const device = useEditorState(selectPreviewDevice);
  const panel = useEditorState(selectPanel);
  const imageUri = useDraftImageUri(panel.imageId);
  const grid = useMemo(() => ({ paths: [drawGrid(frame, gridColor)] }), [frame, gridColor]);
  const detail = selectConnectorDetail(frame.pointsPerMm);
  const drawing = useMemo(() => {
    const sockets = device.sockets.filter(({ id }) => id !== hiddenSocketId);
    return drawPanel({ ...device, sockets }, panel.side, detail);
  }, [device, panel.side, hiddenSocketId, detail]);

  const { pointsPerMm, region } = frame;
  const panelStyle = createFrameRectStyle(getPanelRect(panel), frame);
  return (
    <>
      {imageUri ? (
        <View style={[panelStyle, { backgroundColor: panel.faceplateColor }]}>
          <PanelImage panel={panel} imageUri={imageUri} pointsPerMm={pointsPerMm} />
        </View>
      ) : null}
      <RegionSvg region={region} pointsPerMm={pointsPerMm}>
        {/* This bitmap lies above the picture, which the grid must not cover. */}
        {!imageUri && <DrawingPaths drawing={grid} />}
        <DrawingPaths drawing={drawing} />
      </RegionSvg>
      <View testID="editor-panel" style={panelStyle}>
        <DrawingTexts drawing={drawing} pointsPerMm={pointsPerMm} />
      </View>
    </>
  );
});
