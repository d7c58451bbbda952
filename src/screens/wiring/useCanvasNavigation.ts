import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useViewport, type ViewportController } from '../../component/canvas/useViewport';
import { INSPECTOR_HEIGHT_FRACTION } from '../../component/theme/tokens';
import { useIsLowLayout } from '../../component/theme/useIsLowLayout';
import { useIsWideLayout } from '../../component/theme/useIsWideLayout';
import { getOpenGraph } from '../../store/core/selectors';
import { useAppState, useAppStore, useSetupGraph } from '../../store/core/storeContext';
import { updateWorkspace } from '../../store/core/workspaceCommands';
import type { ScreenSize } from '../../types/canvas';
import type { RectMm } from '../../types/drawing';
import type { InspectorTarget, Selection } from '../../types/workspace';
import { fitLayout } from '../../utils/canvas/fitLayout';
import { layoutCanvas } from '../../utils/canvas/layoutCanvas';
import { isCompleteOverview } from '../../utils/canvas/scene/scenePanels';
import { findRevealViewport, findSelectionBounds } from '../../utils/canvas/selectionBounds';
import {
  fitViewport,
  keepInArea,
  keepWidthInArea,
  resizeViewport,
  type ScreenRect,
  zoomViewport,
} from '../../utils/canvas/viewport';
import { useIsFirstCableHintVisible } from './FirstCableHint';

const SIDE_MARGIN = 20;
const TOP_MARGIN = 36;
const HINT_HEIGHT = 76;
const HIGHLIGHT_BAR_HEIGHT = 56;
const TOOLBAR_HEIGHT = 92;
/** In the low layout, where the toolbar is a column. */
const TOOLBAR_WIDTH = 64;
const MIN_AREA_HEIGHT = 60;
const PORTRAIT_AREA_HEIGHT = 480;
const MIN_LEGIBLE_POINTS_PER_MM = 0.25;

export interface CanvasNavigation extends ViewportController {
  fitBounds: (bounds: RectMm) => void;
  fitSetup: () => void;
  zoomBy: (factor: number) => void;
}

/** Returns the part of the canvas that the hint, the toolbar and the inspector leave uncovered. */
function useUncoveredArea({ width, height }: ScreenSize): ScreenRect {
  const insets = useSafeAreaInsets();
  const hasInspector = useAppState(({ workspace }) => workspace.inspectorTarget !== undefined);
  const hasSheet = !useIsWideLayout() && hasInspector;
  const hasHint = useIsFirstCableHintVisible();
  const isLow = useIsLowLayout();
  const hasHighlight = useAppState(({ workspace }) => workspace.highlightedCableIds !== undefined);
  const controlsHeight =
    (isLow ? SIDE_MARGIN : TOOLBAR_HEIGHT) + (hasHighlight ? HIGHLIGHT_BAR_HEIGHT : 0);
  const left = SIDE_MARGIN + (isLow ? TOOLBAR_WIDTH : 0);
  const top = TOP_MARGIN + (hasHint ? HINT_HEIGHT : 0);
  const bottom = hasSheet
    ? height * INSPECTOR_HEIGHT_FRACTION + SIDE_MARGIN
    : controlsHeight + insets.bottom;
  return useMemo(
    () => ({
      x: left,
      y: top,
      width: width - left - SIDE_MARGIN,
      height: Math.max(height - top - bottom, MIN_AREA_HEIGHT),
    }),
    [width, height, left, top, bottom],
  );
}

/** Returns `area` at the height of a phone in portrait, around the same centre. */
function extendArea(area: ScreenRect): ScreenRect {
  const y = area.y + (area.height - PORTRAIT_AREA_HEIGHT) / 2;
  return { ...area, y, height: PORTRAIT_AREA_HEIGHT };
}

/** Returns what the inspector describes on the canvas. */
function listInspectedItems(target: InspectorTarget | undefined): Selection[] {
  switch (target?.kind) {
    case 'device':
    case 'socket':
    case 'cable':
      return [target];
    case 'repeat':
      return [{ kind: 'cable', cableId: target.cableId }];
    case 'refusal':
      return [target.firstSocketRef, target.secondSocketRef].map((socketRef) => ({
        kind: 'socket',
        socketRef,
      }));
    default:
      return [];
  }
}

/** Connects the viewport to the workspace: restores and saves it, and moves it to what is revealed. */
export function useCanvasNavigation(size: ScreenSize): CanvasNavigation {
  const store = useAppStore();
  const graph = useSetupGraph();
  const area = useUncoveredArea(size);
  const isLow = useIsLowLayout();
  const revealRequest = useAppState(({ workspace }) => workspace.revealRequest);
  const inspectorTarget = useAppState(({ workspace }) => workspace.inspectorTarget);

  const [initialViewport] = useState(() => {
    const position = store.getState().workspace.canvasPosition;
    if (position) return resizeViewport(position.viewport, position.size, size);
    const layout = layoutCanvas(graph);
    const viewport = fitLayout(layout, area);
    const isLegible = viewport.pointsPerMm >= MIN_LEGIBLE_POINTS_PER_MM;
    return isLow && !isLegible ? fitLayout(layout, extendArea(area)) : viewport;
  });
  const controller = useViewport(initialViewport, size, (frame) =>
    isCompleteOverview(layoutCanvas(graph), frame),
  );
  const { renderedViewport, animateTo, getTargetViewport } = controller;

  useEffect(() => {
    updateWorkspace(store, { canvasPosition: { viewport: renderedViewport, size } });
  }, [store, renderedViewport, size]);

  const revealedSelection = useRef<Selection>(undefined);
  useEffect(() => {
    if (!revealRequest) return;
    const { workspace } = store.getState();
    revealedSelection.current = workspace.selection;
    const viewport = findRevealViewport(graph, workspace, area);
    if (viewport) animateTo(viewport);
    updateWorkspace(store, { revealRequest: undefined });
  }, [store, graph, revealRequest, area, animateTo]);

  useEffect(() => {
    if (inspectorTarget?.kind === 'setup' || inspectorTarget?.kind === 'problems') {
      const layout = layoutCanvas(getOpenGraph(store));
      animateTo(keepWidthInArea(getTargetViewport(), layout.bounds, area));
      return;
    }
    const bounds = findSelectionBounds(getOpenGraph(store), listInspectedItems(inspectorTarget));
    if (!bounds) return;
    // A side inspector narrows the area only after the reveal, so the item is centred again.
    const isRevealed = inspectorTarget === revealedSelection.current;
    animateTo(
      isRevealed ? fitViewport(bounds, area) : keepInArea(getTargetViewport(), bounds, area),
    );
  }, [store, inspectorTarget, area, animateTo, getTargetViewport]);

  const commands = useMemo(() => {
    const center = { x: area.x + area.width / 2, y: area.y + area.height / 2 };
    return {
      fitBounds: (bounds: RectMm) => animateTo(fitViewport(bounds, area)),
      zoomBy: (factor: number) => animateTo(zoomViewport(getTargetViewport(), center, factor)),
    };
  }, [area, animateTo, getTargetViewport]);
  const fitSetup = useCallback(
    () => animateTo(fitLayout(layoutCanvas(getOpenGraph(store)), area)),
    [store, area, animateTo],
  );

  return { ...controller, ...commands, fitSetup };
}
