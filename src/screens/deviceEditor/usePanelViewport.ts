import { useEffect, useEffectEvent, useMemo } from 'react';

import { useViewport, type ViewportController } from '../../component/canvas/useViewport';
import { SCREEN_MARGIN } from '../../component/theme/tokens';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { selectPanel, selectSocket } from '../../store/deviceEditor/editorStore';
import type { ScreenPoint, ScreenSize, Viewport } from '../../types/canvas';
import type { Socket } from '../../types/socket';
import { expandRect, getRectCenter } from '../../utils/canvas/rects';
import {
  convertToScreen,
  fitViewport,
  keepInArea,
  SINGLE_DEVICE_POINTS_PER_MM,
  TOUCH_POINTS_PER_MM,
  zoomViewport,
} from '../../utils/canvas/viewport';
import { getPanelRect } from '../../utils/deviceEditor/socketPositions';
import { getSocketRectMm } from '../../utils/drawing/socketGeometry';

const HINT_MARGIN = 40;
const BUTTON_MARGIN = 60;
const SOCKET_MARGIN_MM = 12;

interface PanelViewport extends ViewportController {
  fittedViewport: Viewport;
  center: ScreenPoint;
}

/** Shows the whole panel in each new step, and the selected socket at a size that a finger can hit. */
export function usePanelViewport(size: ScreenSize): PanelViewport {
  const editor = useEditor();
  const panel = useEditorState(selectPanel);
  const socket = useEditorState(selectSocket);
  const task = useEditorState(({ step, tool }) => (tool?.kind === 'row' ? tool.kind : step));
  const { area, fittedViewport } = useMemo(() => {
    const rect = {
      x: SCREEN_MARGIN,
      y: HINT_MARGIN,
      width: size.width - 2 * SCREEN_MARGIN,
      height: size.height - HINT_MARGIN - BUTTON_MARGIN,
    };
    return {
      area: rect,
      fittedViewport: fitViewport(getPanelRect(panel), rect, SINGLE_DEVICE_POINTS_PER_MM),
    };
  }, [size, panel]);
  const controller = useViewport(fittedViewport, size);

  const showPanel = useEffectEvent(() => {
    if (!selectSocket(editor.getState())) controller.animateTo(fittedViewport);
  });
  useEffect(() => showPanel(), [task]);

  const revealSocket = useEffectEvent((target: Socket) => {
    const rect = getSocketRectMm(panel, target);
    const viewport = controller.getTargetViewport();
    const factor = Math.max(1, TOUCH_POINTS_PER_MM / viewport.pointsPerMm);
    const zoomedViewport = zoomViewport(
      viewport,
      convertToScreen(getRectCenter(rect), viewport),
      factor,
    );
    controller.animateTo(keepInArea(zoomedViewport, expandRect(rect, SOCKET_MARGIN_MM), area));
  });
  useEffect(() => {
    if (socket) revealSocket(socket);
  }, [socket]);

  return {
    ...controller,
    fittedViewport,
    center: { x: size.width / 2, y: area.y + area.height / 2 },
  };
}
