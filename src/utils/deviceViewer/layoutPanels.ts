import type { ScreenSize } from '../../types/canvas';
import type { CatalogueDevice, Panel } from '../../types/catalogue';
import type { PointMm, RectMm } from '../../types/drawing';
import { PANEL_SIDES, type Socket } from '../../types/socket';
import { packRows } from '../canvas/packRows';
import { getBounds, getRectCenter, measureDistanceMm } from '../canvas/rects';
import { TOUCH_POINTS_PER_MM } from '../canvas/viewport';
import { listPanelSockets } from '../catalogue/listPanelSockets';
import { getSocketRectMm } from '../drawing/socketGeometry';

/** The gap between panels in points, which holds a caption, before the gaps reduce the scale. */
const PANEL_GAP = 30;

export interface PanelsLayout {
  panels: readonly (RectMm & { panel: Panel })[];
  sockets: readonly (RectMm & { socket: Socket })[];
  bounds: RectMm;
}

function getFitScale(rects: readonly RectMm[], { width, height }: ScreenSize): number {
  const { widthMm, heightMm } = getBounds(rects);
  return Math.min(width / widthMm, height / heightMm, TOUCH_POINTS_PER_MM);
}

function arrangePanels(
  panels: readonly Panel[],
  columnCount: number,
  area: ScreenSize,
): PanelsLayout['panels'] {
  const slots = panels.map((panel) => ({
    panel,
    widthMm: panel.widthMm,
    heightMm: panel.heightMm,
  }));
  const widestMm = Math.max(...panels.map(({ widthMm }) => widthMm));
  const packSlots = (gapMm: number): PanelsLayout['panels'] =>
    packRows(slots, { maxWidthMm: columnCount * (widestMm + gapMm), gapMm });
  return packSlots(PANEL_GAP / getFitScale(packSlots(0), area));
}

/** Arranges a device's panels, front first, in the number of columns that is largest in `area`. */
export function layoutPanels(device: CatalogueDevice, area: ScreenSize): PanelsLayout {
  const orderedPanels = PANEL_SIDES.flatMap((side) =>
    device.panels.filter((panel) => panel.side === side),
  );
  const panels = orderedPanels
    .map((_panel, index) => arrangePanels(orderedPanels, index + 1, area))
    .reduce((best, next) => (getFitScale(next, area) > getFitScale(best, area) ? next : best));
  const sockets = panels.flatMap(({ panel, xMm, yMm }) =>
    listPanelSockets(device, panel.side).map((socket) => {
      const rect = getSocketRectMm(panel, socket);
      return { ...rect, socket, xMm: xMm + rect.xMm, yMm: yMm + rect.yMm };
    }),
  );
  return { panels, sockets, bounds: getBounds(panels) };
}

export function findSocketNearPoint(
  { sockets }: Pick<PanelsLayout, 'sockets'>,
  point: PointMm,
  maxDistanceMm: number,
): Socket | undefined {
  const [nearest] = sockets
    .map((rect) => ({
      socket: rect.socket,
      distanceMm: measureDistanceMm(point, getRectCenter(rect)) - rect.widthMm / 2,
    }))
    .filter(({ distanceMm }) => distanceMm <= maxDistanceMm)
    .sort((first, second) => first.distanceMm - second.distanceMm);
  return nearest?.socket;
}
