import type { RectMm } from '../../types/drawing';
import type { SetupGraph } from '../../types/graph';
import type { Selection } from '../../types/workspace';
import { findSocketAnchor, layoutCanvas } from './layoutCanvas';
import { createSquare, getBounds } from './rects';

const SOCKET_CONTEXT_RADIUS_MM = 20;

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
