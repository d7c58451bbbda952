import { useCallback, useEffect, useRef } from 'react';

import type { PointHandler, TapHandlers } from '../../component/canvas/useCanvasGestures';
import { getOpenGraph } from '../../store/core/selectors';
import { useAppStore } from '../../store/core/storeContext';
import { openInspector, updateWorkspace } from '../../store/core/workspaceCommands';
import type { Scene } from '../../types/scene';
import { findDeviceAt } from '../../utils/canvas/hitTesting';
import { layoutCanvas } from '../../utils/canvas/layoutCanvas';
import { resolveTap } from '../../utils/canvas/resolveTap';
import { convertToCanvas, createViewport, TOUCH_POINTS_PER_MM } from '../../utils/canvas/viewport';
import type { CanvasNavigation } from './useCanvasNavigation';

export function useCanvasTaps(
  { animateTo, fitBounds }: CanvasNavigation,
  scene: Scene,
): TapHandlers {
  const store = useAppStore();
  // The scene changes with every redraw of a gesture, during which the handlers must stay the same.
  const sceneRef = useRef(scene);
  useEffect(() => {
    sceneRef.current = scene;
  }, [scene]);

  const onTap = useCallback<PointHandler>(
    (screenPoint, viewport) => {
      const layout = layoutCanvas(getOpenGraph(store));
      const point = convertToCanvas(screenPoint, viewport);
      const cables = sceneRef.current.foregroundCables.map((cable) => cable.layout);
      const result = resolveTap(layout, cables, point, viewport.pointsPerMm);
      if (result.kind === 'zoom') {
        animateTo(createViewport(point, screenPoint, TOUCH_POINTS_PER_MM));
      } else if (result.kind === 'background') {
        updateWorkspace(store, {
          selection: undefined,
          inspectorTarget: undefined,
          highlightedCableIds: undefined,
        });
      } else {
        openInspector(store, result);
      }
    },
    [store, animateTo],
  );

  const onDoubleTap = useCallback<PointHandler>(
    (screenPoint, viewport) => {
      const layout = layoutCanvas(getOpenGraph(store));
      const device = findDeviceAt(layout, convertToCanvas(screenPoint, viewport), 0);
      fitBounds((device ?? layout).bounds);
    },
    [store, fitBounds],
  );

  return { onTap, onDoubleTap };
}
