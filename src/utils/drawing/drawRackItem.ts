import type { Drawing, SizeMm } from '../../types/drawing';
import type { RackContent } from '../../types/rack';
import type { RackSide } from '../../types/records';
import { RAIL_WIDTH_MM } from '../rack/caseGeometry';
import { SHELF_FLOOR_MM } from '../rack/layoutShelf';
import { type Contour, createCircle, createRect } from './contour';
import { paintLayers, RACK_COLORS, type RackDrawingStyle, type RackLayer } from './rackStyle';

const PLATE_CLEARANCE_MM = 1.6;
const SCREW_DIAMETER_MM = 6.5;
const SCREW_INSET_X_MM = 8.74;
const SCREW_INSET_Y_MM = 6.35;

function createMetalLayer(contours: readonly Contour[]): RackLayer {
  return { contours, fillColor: RACK_COLORS.plate, edgeColor: RACK_COLORS.edge, lineWidthMm: 0.7 };
}

function createPlate({ widthMm, heightMm }: SizeMm): RackLayer {
  const plateWidthMm = widthMm - PLATE_CLEARANCE_MM;
  const plateHeightMm = heightMm - PLATE_CLEARANCE_MM;
  return createMetalLayer([
    createRect(plateWidthMm, plateHeightMm, 1.5, widthMm / 2, heightMm / 2),
  ]);
}

function createScrews({ widthMm, heightMm }: SizeMm): RackLayer {
  const contours = [SCREW_INSET_X_MM, widthMm - SCREW_INSET_X_MM].flatMap((xMm) =>
    [SCREW_INSET_Y_MM, heightMm - SCREW_INSET_Y_MM].map((yMm) =>
      createCircle(SCREW_DIAMETER_MM, xMm, yMm),
    ),
  );
  return { contours, fillColor: RACK_COLORS.hardware, lineWidthMm: 0.3 };
}

function listShelfLayers(size: SizeMm): RackLayer[] {
  const { widthMm, heightMm } = size;
  const ears = [RAIL_WIDTH_MM / 2, widthMm - RAIL_WIDTH_MM / 2].map((xMm) =>
    createRect(RAIL_WIDTH_MM, heightMm - PLATE_CLEARANCE_MM, 1.5, xMm, heightMm / 2),
  );
  const openingWidthMm = widthMm - 2 * RAIL_WIDTH_MM;
  const opening = createRect(openingWidthMm, heightMm, 0, widthMm / 2, heightMm / 2);
  const floorYMm = heightMm - SHELF_FLOOR_MM / 2;
  const floor = createRect(openingWidthMm, SHELF_FLOOR_MM, 0, widthMm / 2, floorYMm);
  return [
    { contours: [opening], fillColor: RACK_COLORS.shelfOpening },
    { contours: [floor], fillColor: RACK_COLORS.hardware, lineWidthMm: 0.7 },
    createMetalLayer(ears),
    createScrews(size),
  ];
}

function listDrawerFrontLayers({ widthMm, heightMm }: SizeMm): RackLayer[] {
  const xMm = widthMm / 2;
  const yMm = heightMm / 2;
  const lockXMm = widthMm - 60;
  return [
    {
      contours: [createRect(100, 26, 5, xMm, yMm), createCircle(16, lockXMm, yMm)],
      fillColor: RACK_COLORS.hardware,
      lineWidthMm: 0.5,
    },
    {
      contours: [createRect(95, 21, 3, xMm, yMm), createRect(2, 9, 0, lockXMm, yMm)],
      fillColor: RACK_COLORS.interior,
      lineWidthMm: 0.3,
    },
  ];
}

/** The pressed rib of a blanking panel, or the body of a drawer from behind. */
function createInset({ widthMm, heightMm }: SizeMm, marginMm: number): RackLayer {
  const insetWidthMm = widthMm - 2 * (RAIL_WIDTH_MM + marginMm);
  return {
    contours: [createRect(insetWidthMm, heightMm - 2 * marginMm, 3, widthMm / 2, heightMm / 2)],
    fillColor: RACK_COLORS.shell,
    edgeColor: RACK_COLORS.plateDetail,
    lineWidthMm: 0.3,
  };
}

function listLayers(content: RackContent, size: SizeMm, caseSide: RackSide): RackLayer[] {
  if (content.kind === 'device') return content.instance.shelfId ? [] : [createPlate(size)];
  switch (content.rackItem.kind) {
    case 'shelf':
      return listShelfLayers(size);
    case 'blank':
      return [createPlate(size), createInset(size, 14), createScrews(size)];
    case 'drawer':
      return caseSide === 'front'
        ? [createPlate(size), ...listDrawerFrontLayers(size), createScrews(size)]
        : [createPlate(size), createInset(size, 4)];
  }
}

/**
 * Draws a shelf, drawer or blanking panel with its origin at the top left of `item.rect`. For a
 * device it draws the plain mounting plate, over which the renderer draws the visible panel.
 */
export function drawRackItem(
  item: RackContent & { rect: SizeMm },
  caseSide: RackSide,
  style: RackDrawingStyle,
): Drawing {
  const { widthMm, heightMm } = item.rect;
  const paths = paintLayers(listLayers(item, item.rect, caseSide), style);
  return { widthMm, heightMm, paths, texts: [] };
}
