import type { CableLayout, DeviceLayout, VisibleSocket } from '../../types/canvas';
import type { PointMm, RectMm } from '../../types/drawing';
import { memoizeByObject } from '../collections/memoize';
import { measureGapMm } from '../drawing/footprint';
import { getSocketFootprint } from '../drawing/socketGeometry';
import { getSocketNodesById } from '../graph/socketNodes';
import { measureCurveDistanceMm } from './cableCurves';
import type { CanvasLayout } from './layoutCanvas';
import { getSocketAnchor } from './layoutDevice';
import { containsPoint, createSquare, measureDistanceMm } from './rects';

/** Half of a 44-point touch target. */
export const TOUCH_RADIUS = 22;

export const listVisibleSockets = memoizeByObject((layout: DeviceLayout): VisibleSocket[] =>
  layout.panels.flatMap((panelLayout) =>
    [...getSocketNodesById(layout.instance, layout.device).values()]
      .filter(({ socket }) => socket.panel === panelLayout.panel.side)
      .map((node) => ({
        panelLayout,
        ...getSocketFootprint(panelLayout.panel, node.socket),
        ...getSocketAnchor(layout, node),
      })),
  ),
);

export function listSocketsInRegion(layout: CanvasLayout, region: RectMm): VisibleSocket[] {
  return layout.deviceIndex
    .listItems(region)
    .flatMap(listVisibleSockets)
    .filter((socket) => containsPoint(region, socket));
}

/** Of items at the same distance the last one wins, since it is drawn on top. */
function findNearest<Item>(
  items: readonly Item[],
  measureMm: (item: Item) => number,
  maxDistanceMm: number,
): Item | undefined {
  let nearestItem: Item | undefined;
  let nearestDistanceMm = maxDistanceMm;
  for (const item of items) {
    const distanceMm = measureMm(item);
    if (distanceMm > nearestDistanceMm) continue;
    nearestItem = item;
    nearestDistanceMm = distanceMm;
  }
  return nearestItem;
}

/** Returns the socket under `point`, or else the one whose centre is nearest within `radiusMm`. */
export function findSocketAt(
  layout: CanvasLayout,
  point: PointMm,
  radiusMm: number,
): VisibleSocket | undefined {
  const sockets = layout.deviceIndex
    .listItems(createSquare(point, radiusMm))
    .flatMap(listVisibleSockets);
  const pointFootprint = createSquare(point, 0);
  return (
    findNearest(sockets, (socket) => measureGapMm(socket, pointFootprint), 0) ??
    findNearest(sockets, (socket) => measureDistanceMm(socket, point), radiusMm)
  );
}

export function findCableAt(
  cables: readonly CableLayout[],
  point: PointMm,
  radiusMm: number,
): CableLayout | undefined {
  const searchRegion = createSquare(point, radiusMm);
  const measureMm = ({ curve }: CableLayout): number =>
    measureCurveDistanceMm(curve, point, searchRegion);
  return findNearest(cables, measureMm, radiusMm);
}

/** Returns the topmost device under `point`, or else one within `radiusMm`, as its caption is. */
export function findDeviceAt(
  { deviceIndex }: CanvasLayout,
  point: PointMm,
  radiusMm: number,
): DeviceLayout | undefined {
  return (
    deviceIndex.listItems(createSquare(point, 0)).at(-1) ??
    deviceIndex.listItems(createSquare(point, radiusMm)).at(-1)
  );
}
