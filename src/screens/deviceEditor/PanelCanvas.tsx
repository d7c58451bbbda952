import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { type ReactElement, useCallback } from 'react';

import { FrameView } from '../../component/canvas/FrameView';
import { GestureSurface } from '../../component/canvas/GestureSurface';
import { StageButtons } from '../../component/canvas/StageButtons';
import type { PointHandler } from '../../component/canvas/useCanvasGestures';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { selectPanel } from '../../store/deviceEditor/editorStore';
import { tapPanel } from '../../store/deviceEditor/tapPanel';
import type { ScreenSize } from '../../types/canvas';
import { convertToCanvas, zoomViewport } from '../../utils/canvas/viewport';
import { DraggedSocket } from './DraggedSocket';
import { PanelLayer } from './PanelLayer';
import { SocketMarks } from './SocketMarks';
import { usePanelViewport } from './usePanelViewport';
import { useSocketDrag } from './useSocketDrag';

const ZOOM_FACTOR = 2;

export function PanelCanvas({ size }: { size: ScreenSize }): ReactElement {
  const { services } = useAppStore();
  const editor = useEditor();
  const { translate } = useLocalization();
  const panel = useEditorState(selectPanel);
  const { liveViewport, frame, redrawAt, animateTo, getTargetViewport, fittedViewport, center } =
    usePanelViewport(size);
  const { itemDrag, drag } = useSocketDrag();

  const handleTap = useCallback<PointHandler>(
    (point, viewport) => {
      services.triggerHaptic('selection');
      tapPanel(editor, convertToCanvas(point, viewport), viewport.pointsPerMm);
    },
    [editor, services],
  );
  const handleDoubleTap = useCallback<PointHandler>(
    (point, viewport) => {
      const isFitted = viewport.pointsPerMm <= fittedViewport.pointsPerMm;
      animateTo(isFitted ? zoomViewport(viewport, point, ZOOM_FACTOR ** 2) : fittedViewport);
    },
    [animateTo, fittedViewport],
  );

  return (
    <>
      <FrameView frame={frame} liveViewport={liveViewport}>
        <PanelLayer frame={frame} hiddenSocketId={drag?.socket.id} />
        {drag ? (
          <DraggedSocket drag={drag} panel={panel} frame={frame} />
        ) : (
          <SocketMarks frame={frame} />
        )}
      </FrameView>
      <GestureSurface
        liveViewport={liveViewport}
        redrawAt={redrawAt}
        itemDrag={itemDrag}
        onTap={handleTap}
        onDoubleTap={handleDoubleTap}
      />
      <StageButtons
        actions={[
          {
            icon: ZoomIn,
            label: translate('catalogue.viewer.zoomIn'),
            onPress: () => animateTo(zoomViewport(getTargetViewport(), center, ZOOM_FACTOR)),
          },
          {
            icon: Maximize,
            label: translate('editor.panel.fit'),
            onPress: () => animateTo(fittedViewport),
          },
        ]}
      />
    </>
  );
}
