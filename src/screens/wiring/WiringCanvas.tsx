import { type ReactElement, useCallback, useState } from 'react';

import { GestureSurface } from '../../component/canvas/GestureSurface';
import { useEdgePan } from '../../component/canvas/useEdgePan';
import type { ConnectionResult } from '../../store/devices/canvasDrag';
import type { ScreenSize } from '../../types/canvas';
import { CableDragOverlay } from './CableDragOverlay';
import { CanvasControls } from './CanvasControls';
import { CanvasDrawing } from './CanvasDrawing';
import { useCanvasNavigation } from './useCanvasNavigation';
import { useCanvasTaps } from './useCanvasTaps';
import { useItemDrag } from './useItemDrag';
import { useScene } from './useScene';

export function WiringCanvas({ size }: { size: ScreenSize }): ReactElement {
  const navigation = useCanvasNavigation(size);
  const { liveViewport, frame, redrawAt, fitSetup, zoomBy } = navigation;
  const { scene, sceneInput } = useScene(frame);
  const tapHandlers = useCanvasTaps(navigation, scene);

  const [connectionResult, setConnectionResult] = useState<ConnectionResult>();
  const dismissResult = useCallback(() => setConnectionResult(undefined), []);
  const { drag, itemDrag } = useItemDrag(sceneInput, setConnectionResult);
  const { pointer } = itemDrag;
  useEdgePan(liveViewport, size, itemDrag, drag?.startScreenPoint);

  return (
    <>
      <GestureSurface
        {...tapHandlers}
        liveViewport={liveViewport}
        redrawAt={redrawAt}
        itemDrag={itemDrag}
      />
      <CanvasDrawing
        scene={scene}
        sceneInput={sceneInput}
        drag={drag}
        pointer={pointer}
        liveViewport={liveViewport}
      />
      {drag?.subject.kind === 'cable' && (
        <CableDragOverlay
          subject={drag.subject}
          target={drag.target}
          frame={frame}
          pointer={pointer}
          liveViewport={liveViewport}
          canvasWidth={size.width}
        />
      )}
      <CanvasControls
        isHidden={drag !== undefined}
        connectionResult={connectionResult}
        onDismissResult={dismissResult}
        onFit={fitSetup}
        onZoom={zoomBy}
      />
    </>
  );
}
