import { useRef, useState } from 'react';
import type { LayoutRectangle } from 'react-native';

import { useSetupGraph } from '../../store/core/storeContext';
import type { ScreenPoint } from '../../types/canvas';
import type { DragItem, Drop, DropZone } from '../../types/rack';
import { getEdgeProximity } from '../../utils/canvas/viewport';
import { resolveTrayDrop } from '../../utils/rack/resolveDrop';
import type { RackPaging } from './useRackPaging';

const PAGE_EDGE_WIDTH = 28;
const PAGE_TURN_DELAY_MS = 650;

interface DropZones {
  /** Each mounted page registers its zone here under its id. */
  zonesByPageId: Map<string, DropZone>;
  resolveDrop: (item: DragItem, point: ScreenPoint) => Drop | undefined;
  /** Scrolls the case under `point`, and turns the page once `point` has rested at a side edge. */
  scrollAtEdges: (point: ScreenPoint, elapsedMs: number) => void;
}

/** Routes the points of a drag to the pages. The tray is to the left of `pagerFrame` or below it. */
export function useDropZones(paging: RackPaging, pagerFrame: LayoutRectangle): DropZones {
  const graph = useSetupGraph();
  const [zonesByPageId] = useState(() => new Map<string, DropZone>());
  const edgeDurationMs = useRef(0);

  function isOverTray({ x, y }: ScreenPoint): boolean {
    return x < pagerFrame.x || y > pagerFrame.y + pagerFrame.height;
  }

  function findZone(point: ScreenPoint): { zone?: DropZone; pagePoint: ScreenPoint } {
    const pagerX = point.x - pagerFrame.x;
    const page = paging.visiblePages[Math.floor(pagerX / paging.pageWidth)];
    return {
      zone: page && zonesByPageId.get(page.id),
      pagePoint: { x: pagerX % paging.pageWidth, y: point.y - pagerFrame.y },
    };
  }

  function resolveDrop(item: DragItem, point: ScreenPoint): Drop | undefined {
    if (isOverTray(point)) return resolveTrayDrop(graph, item.content);
    const { zone, pagePoint } = findZone(point);
    return pagePoint.y < 0 ? undefined : zone?.resolveDrop(item, pagePoint);
  }

  function scrollAtEdges(point: ScreenPoint, elapsedMs: number): void {
    if (isOverTray(point)) return;
    const { zone, pagePoint } = findZone(point);
    zone?.scrollAtEdge?.(pagePoint, elapsedMs);

    const proximity = getEdgeProximity(point.x - pagerFrame.x, pagerFrame.width, PAGE_EDGE_WIDTH);
    edgeDurationMs.current = proximity === 0 ? 0 : edgeDurationMs.current + elapsedMs;
    if (edgeDurationMs.current < PAGE_TURN_DELAY_MS) return;
    edgeDurationMs.current = 0;
    paging.showPageAt(paging.firstIndex - Math.sign(proximity));
  }

  return { zonesByPageId, resolveDrop, scrollAtEdges };
}
