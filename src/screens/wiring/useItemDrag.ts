import { useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { ItemDrag } from '../../component/canvas/useCanvasGestures';
import { useIsWideLayout } from '../../component/theme/useIsWideLayout';
import { useAppState, useAppStore, useSetupGraph } from '../../store/core/storeContext';
import { closeInspector } from '../../store/core/workspaceCommands';
import {
  type CanvasDrag,
  type ConnectionResult,
  finishDrag,
  moveDrag,
  startDrag,
} from '../../store/devices/canvasDrag';
import type { ScreenPoint } from '../../types/canvas';
import type { PointMm } from '../../types/drawing';
import { getDragHighlight } from '../../utils/canvas/cableDrag';
import { findPressSubject, listHandleRects } from '../../utils/canvas/resolveDrag';
import type { SceneInput } from '../../utils/canvas/scene/createScene';
import { convertToCanvas } from '../../utils/canvas/viewport';

/** `drag` changes when a drag starts, finds another target or ends, and not with every movement. */
export function useItemDrag(
  sceneInput: SceneInput,
  onResult: (result: ConnectionResult | undefined) => void,
): { drag: CanvasDrag | undefined; itemDrag: ItemDrag } {
  const store = useAppStore();
  const isWide = useIsWideLayout();
  const graph = useSetupGraph();
  const selection = useAppState(({ workspace }) => workspace.selection);
  const pointer = useSharedValue<ScreenPoint>({ x: 0, y: 0 });
  const isActive = useSharedValue(false);
  const [drag, setDrag] = useState<CanvasDrag>();
  // Gesture events can arrive faster than React renders, so the handlers read this instead of `drag`.
  const latest = useRef<{ drag: CanvasDrag; point: PointMm }>(undefined);
  // Queued events can also arrive after a sync has deleted the setup.
  useEffect(
    () => () => {
      latest.current = undefined;
    },
    [],
  );

  const itemDrag = useMemo<ItemDrag>(() => {
    const context = {
      layout: sceneInput.layout,
      selection,
      pointsPerMm: sceneInput.frame.pointsPerMm,
    };
    return {
      pointer,
      isActive,
      handleRects: listHandleRects(context),
      onRest: (screenPoint, viewport) => {
        const subject = findPressSubject(context, convertToCanvas(screenPoint, viewport));
        // Fills the cache, so that the sockets light up as soon as the long press completes.
        if (subject?.kind === 'cable') getDragHighlight(graph, sceneInput, subject);
      },
      onStart: (screenPoint, viewport, isOnHandle) => {
        const startedDrag = startDrag(store, { screenPoint, viewport, isOnHandle });
        latest.current = startedDrag && { drag: startedDrag, point: startedDrag.startPoint };
        setDrag(startedDrag);
        if (!startedDrag) isActive.set(false);
        // A bottom sheet would cover most targets.
        if (startedDrag && !isWide) closeInspector(store);
      },
      onMove: (screenPoint, viewport) => {
        if (!latest.current) return;
        const point = convertToCanvas(screenPoint, viewport);
        const movedDrag = moveDrag(store, latest.current.drag, point, viewport.pointsPerMm);
        latest.current = { drag: movedDrag, point };
        setDrag(movedDrag);
      },
      onEnd: (isCancelled) => {
        const ended = latest.current;
        latest.current = undefined;
        setDrag(undefined);
        if (ended && !isCancelled) onResult(finishDrag(store, ended.drag, ended.point));
      },
    };
  }, [store, isWide, graph, sceneInput, selection, pointer, isActive, onResult]);
  return { drag, itemDrag };
}
