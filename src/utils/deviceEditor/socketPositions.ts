import type { CatalogueDevice, Panel } from '../../types/catalogue';
import type { PointMm, RectMm, SizeMm } from '../../types/drawing';
import type { PanelSide, Socket } from '../../types/socket';
import { getRectCenter } from '../canvas/rects';
import { clampValue } from '../canvas/viewport';
import { listPanelSockets } from '../catalogue/listPanelSockets';
import { findSocketNearPoint } from '../deviceViewer/layoutPanels';
import { createFootprintIndex } from '../drawing/footprint';
import { createPanelGeometry } from '../drawing/panelGeometry';
import { getSocketCenterMm, getSocketFootprint, getSocketRectMm } from '../drawing/socketGeometry';

export interface SnappedPoint extends PointMm {
  isSnappedX: boolean;
  isSnappedY: boolean;
}

/** The space that automatic placement leaves beside a socket or a row. */
export const CLEARANCE_MM = 8;
const SEARCH_STEP_MM = 4;
const SAME_ROW_TOLERANCE_MM = 0.5;

/** Returns the centre nearest to `center` at which an item of `size` lies within `panel`. */
export function clampToPanel(center: PointMm, size: SizeMm, panel: SizeMm): PointMm {
  return {
    xMm: clampValue(center.xMm, size.widthMm / 2, panel.widthMm - size.widthMm / 2),
    yMm: clampValue(center.yMm, size.heightMm / 2, panel.heightMm - size.heightMm / 2),
  };
}

function listSearchOffsetsMm(startMm: number, endMm: number): number[] {
  const length = Math.floor((endMm - startMm) / SEARCH_STEP_MM) + 1;
  return Array.from({ length }, (_, index) => startMm + index * SEARCH_STEP_MM);
}

/** Returns the distance from the left or right edge that automatic placement leaves free. */
export function getSideMarginMm(device: CatalogueDevice, side: PanelSide): number {
  return (createPanelGeometry(device, side).ears[0]?.widthMm ?? 0) + CLEARANCE_MM;
}

/**
 * Returns the centre of the leftmost free area of `size`, on the centre line if possible. A full
 * panel yields its own centre, where validation then reports the overlap.
 */
export function findFreeCenter(device: CatalogueDevice, side: PanelSide, size: SizeMm): PointMm {
  const { panel, sockets } = createPanelGeometry(device, side);
  const obstacles = createFootprintIndex(
    sockets.map((socket) => getSocketFootprint(panel, socket)),
  );
  const { widthMm, heightMm } = size;
  const marginMm = getSideMarginMm(device, side);
  const freeHeightMm = panel.heightMm - heightMm;
  const leftEdgesMm = listSearchOffsetsMm(marginMm, panel.widthMm - marginMm - widthMm);
  for (const yMm of [freeHeightMm / 2, ...listSearchOffsetsMm(SEARCH_STEP_MM, freeHeightMm)]) {
    for (const xMm of leftEdgesMm) {
      const center = getRectCenter({ xMm, yMm, widthMm, heightMm });
      const area = { ...center, widthMm: widthMm + 2 * CLEARANCE_MM, heightMm };
      if (obstacles.listOverlaps(area).length === 0) return center;
    }
  }
  return getRectCenter(getPanelRect(panel));
}

export function getPanelRect({ widthMm, heightMm }: SizeMm): RectMm {
  return { xMm: 0, yMm: 0, widthMm, heightMm };
}

export function findSocketAt(
  device: CatalogueDevice,
  panel: Panel,
  point: PointMm,
  maxDistanceMm: number,
): Socket | undefined {
  const sockets = listPanelSockets(device, panel.side).map((socket) => ({
    ...getSocketRectMm(panel, socket),
    socket,
  }));
  return findSocketNearPoint({ sockets }, point, maxDistanceMm);
}

function findNearestValue(
  candidates: readonly number[],
  value: number,
  tolerance: number,
): number | undefined {
  return candidates
    .filter((candidate) => Math.abs(candidate - value) <= tolerance)
    .sort((first, second) => Math.abs(first - value) - Math.abs(second - value))[0];
}

/** Returns the positions that continue the spacing of each two adjacent positions, in both directions. */
function listContinuationsMm(positionsMm: readonly number[]): number[] {
  return [...positionsMm]
    .sort((first, second) => first - second)
    .flatMap((leftMm, index, sortedMm) => {
      const rightMm = sortedMm[index + 1];
      return rightMm === undefined ? [] : [2 * leftMm - rightMm, 2 * rightMm - leftMm];
    });
}

/** Snaps to the centre line of `panel`, and to the rows, columns and spacing of `neighbors`. */
export function snapPoint(
  point: PointMm,
  panel: Panel,
  neighbors: readonly Socket[],
  toleranceMm: number,
): SnappedPoint {
  const centers = neighbors.map((socket) => getSocketCenterMm(panel, socket));
  const rowsMm = centers.map((center) => center.yMm);
  const snappedYMm =
    findNearestValue(rowsMm, point.yMm, toleranceMm) ??
    findNearestValue([panel.heightMm / 2], point.yMm, toleranceMm);
  const yMm = snappedYMm ?? point.yMm;

  const isInRow = (center: PointMm): boolean => Math.abs(center.yMm - yMm) < SAME_ROW_TOLERANCE_MM;
  const columnsMm = [
    ...centers.filter((center) => !isInRow(center)).map(({ xMm }) => xMm),
    ...listContinuationsMm(centers.filter(isInRow).map(({ xMm }) => xMm)),
  ];
  const snappedXMm = findNearestValue(columnsMm, point.xMm, toleranceMm);
  return {
    xMm: snappedXMm ?? point.xMm,
    yMm,
    isSnappedX: snappedXMm !== undefined,
    isSnappedY: snappedYMm !== undefined,
  };
}
