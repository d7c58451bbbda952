import type { Viewport } from '../../types/canvas';
import type { RectMm } from '../../types/drawing';
import type { SetupGraph } from '../../types/graph';
import type { Selection, WorkspaceState } from '../../types/workspace';
import { findSocketAnchor, layoutCanvas } from './layoutCanvas';
import { createSquare, getBounds } from './rects';
import { fitViewport, type ScreenRect } from './viewport';

const SOCKET_CONTEXT_RADIUS_MM = 20;
const MIN_WHOLE_SETUP_POINTS_PER_MM = 0.3;

function findItemBounds(graph: SetupGraph, selection: Selection): RectMm | undefined {
  switch (selection.kind) {
    case 'device':
      return layoutCanvas(graph).devicesById.get(selection.instanceId)?.bounds;
    case 'cable':
      return layoutCanvas(graph).cablesById.get(selection.cableId)?.bounds;
    case 'socket': {
      const anchor = findSocketAnchor(graph, selection.socketRef);
      return anchor && createSquare(anchor, SOCKET_CONTEXT_RADIUS_MM);
    }
  }
}

/** Returns the rectangle around those of `selections` that exist; undefined when none does. */
export function findSelectionBounds(
  graph: SetupGraph,
  selections: readonly Selection[],
): RectMm | undefined {
  const rects = selections.flatMap((selection) => findItemBounds(graph, selection) ?? []);
  return rects.length > 0 ? getBounds(rects) : undefined;
}

function listEndDevices(graph: SetupGraph, item: Selection): Selection[] {
  const layout = item.kind === 'cable' && layoutCanvas(graph).cablesById.get(item.cableId);
  if (!layout) return [];
  return [layout.from, layout.to].map(({ node }) => ({
    kind: 'device',
    instanceId: node.instance.id,
  }));
}

/**
 * Returns the viewport that shows `revealRequest` in `area`. Items that are not in focus, such as
 * new devices, are shown with the whole setup for as long as that stays legible. Highlighted cables
 * are shown with their devices.
 */
export function findRevealViewport(
  graph: SetupGraph,
  { revealRequest = [], selection, highlightedCableIds }: Partial<WorkspaceState>,
  area: ScreenRect,
): Viewport | undefined {
  const wholeViewport = fitViewport(layoutCanvas(graph).bounds, area);
  const isLegible = wholeViewport.pointsPerMm >= MIN_WHOLE_SETUP_POINTS_PER_MM;
  if (isLegible && !selection && !highlightedCableIds) return wholeViewport;
  const endDevices = highlightedCableIds
    ? revealRequest.flatMap((item) => listEndDevices(graph, item))
    : [];
  const bounds = findSelectionBounds(graph, [...revealRequest, ...endDevices]);
  return bounds && fitViewport(bounds, area);
}
