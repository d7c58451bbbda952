import type { CatalogueDevice, Panel } from '../../types/catalogue';
import type { PointMm, RectMm } from '../../types/drawing';
import { PANEL_SIDES, type Socket } from '../../types/socket';
import { packRows } from '../canvas/packRows';
import { getBounds, getRectCentre, measureDistanceMm } from '../canvas/rects';
import { memoizeByObject } from '../collections/memoize';
import { getSocketRectMm } from '../drawing/socketGeometry';

/** Narrow panels share a row up to this ratio of its width to the tallest panel. */
const MAX_ROW_ASPECT_RATIO = 4;
/** The gap holds a caption of a fixed size in points, so it is a fraction of the fitted width. */
const GAP_FRACTION = 0.085;

export interface PanelsLayout {
  panels: readonly (RectMm & { panel: Panel })[];
  sockets: readonly (RectMm & { socket: Socket })[];
  bounds: RectMm;
}

/** Arranges every panel of a device in rows, front first. */
export const layoutPanels = memoizeByObject((device: CatalogueDevice): PanelsLayout => {
  const slots = PANEL_SIDES.flatMap((side) =>
    device.panels.filter((panel) => panel.side === side),
  ).map((panel) => ({ panel, widthMm: panel.widthMm, heightMm: panel.heightMm }));
  const maxWidthMm = Math.max(
    ...slots.flatMap(({ widthMm, heightMm }) => [widthMm, heightMm * MAX_ROW_ASPECT_RATIO]),
  );
  const panels = packRows(slots, { maxWidthMm, gapMm: maxWidthMm * GAP_FRACTION });
  const sockets = panels.flatMap(({ panel, xMm, yMm }) =>
    device.sockets
      .filter((socket) => socket.panel === panel.side)
      .map((socket) => {
        const rect = getSocketRectMm(panel, socket);
        return { ...rect, socket, xMm: xMm + rect.xMm, yMm: yMm + rect.yMm };
      }),
  );
  return { panels, sockets, bounds: getBounds(panels) };
});

export function findSocketNearPoint(
  { sockets }: PanelsLayout,
  point: PointMm,
  maxDistanceMm: number,
): Socket | undefined {
  const [nearest] = sockets
    .map((rect) => ({
      socket: rect.socket,
      distanceMm: measureDistanceMm(point, getRectCentre(rect)) - rect.widthMm / 2,
    }))
    .filter(({ distanceMm }) => distanceMm <= maxDistanceMm)
    .sort((first, second) => first.distanceMm - second.distanceMm);
  return nearest?.socket;
}
