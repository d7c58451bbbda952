import type { Drawing, TextShape } from '../../types/drawing';
import { RACK_UNIT_MM } from '../length/listRouteLegs';
import {
  CASE_WIDTH_MM,
  END_WALL_MM,
  getCaseHeightMm,
  getUnitTopMm,
  RACK_WIDTH_MM,
  RAIL_WIDTH_MM,
  SIDE_WALL_MM,
} from '../rack/caseGeometry';
import { listUnits } from '../rack/occupants';
import { createCircle, createRect } from './contour';
import { MATERIAL_COLORS } from './panelColors';
import { paintLayers, RACK_COLORS, type RackDrawingStyle, type RackLayer } from './rackStyle';

const CENTER_X_MM = CASE_WIDTH_MM / 2;
const CORNER_RADIUS_MM = 14;
/** Keeps the edge line inside the drawing's bounds. */
const EDGE_INSET_MM = 1.5;
const RIVET_DIAMETER_MM = 5;
const UNIT_NUMBER_SIZE_MM = 15;
/** EIA-310: the distance between the two columns of holes, and the holes below a unit's top. */
const HOLE_SPAN_MM = 465.12;
const HOLE_OFFSETS_MM = [6.35, 22.225, 38.1];
const HOLE_SIZE_MM = 7;

function listMirroredXMm(spanMm: number): number[] {
  return [CENTER_X_MM - spanMm / 2, CENTER_X_MM + spanMm / 2];
}

function listLayers(heightRU: number, unitPitchMm: number): RackLayer[] {
  const heightMm = getCaseHeightMm(heightRU, unitPitchMm);
  const centerYMm = heightMm / 2;
  const railHeightMm = heightRU * unitPitchMm;
  const pitchScale = unitPitchMm / RACK_UNIT_MM;
  const unitTopsMm = listUnits({ rackUnitTop: heightRU, heightRU }).map((unit) =>
    getUnitTopMm(heightRU, unit, unitPitchMm),
  );

  const shell = createRect(
    CASE_WIDTH_MM - EDGE_INSET_MM,
    heightMm - EDGE_INSET_MM,
    CORNER_RADIUS_MM,
    CENTER_X_MM,
    centerYMm,
  );
  const rivets = listMirroredXMm(CASE_WIDTH_MM - SIDE_WALL_MM).flatMap((xMm) =>
    [END_WALL_MM * 0.6, heightMm - END_WALL_MM * 0.6].map((yMm) =>
      createCircle(RIVET_DIAMETER_MM, xMm, yMm),
    ),
  );
  const interior = createRect(RACK_WIDTH_MM, railHeightMm, 0, CENTER_X_MM, centerYMm);
  const unitLines = unitTopsMm
    .slice(1)
    .map((yMm) => createRect(RACK_WIDTH_MM, 1, 0, CENTER_X_MM, yMm));
  const unitTicks = unitTopsMm.slice(1).map((yMm) => createRect(8, 0.6, 0, SIDE_WALL_MM - 4, yMm));
  const rails = listMirroredXMm(RACK_WIDTH_MM - RAIL_WIDTH_MM).map((xMm) =>
    createRect(RAIL_WIDTH_MM, railHeightMm, 0, xMm, centerYMm),
  );
  const holes = listMirroredXMm(HOLE_SPAN_MM).flatMap((xMm) =>
    unitTopsMm.flatMap((topMm) =>
      HOLE_OFFSETS_MM.map((offsetMm) =>
        createRect(HOLE_SIZE_MM, HOLE_SIZE_MM, 0, xMm, topMm + offsetMm * pitchScale),
      ),
    ),
  );
  return [
    {
      contours: [shell],
      fillColor: RACK_COLORS.shell,
      edgeColor: RACK_COLORS.edge,
      lineWidthMm: 1.4,
    },
    { contours: rivets, fillColor: RACK_COLORS.hardware },
    { contours: [interior], fillColor: RACK_COLORS.interior, lineWidthMm: 0.7 },
    { contours: unitLines, fillColor: RACK_COLORS.unitLine },
    { contours: unitTicks, fillColor: RACK_COLORS.edge, lineWidthMm: 0.6 },
    { contours: rails, fillColor: RACK_COLORS.rail, lineWidthMm: 0.4 },
    { contours: holes, fillColor: RACK_COLORS.interior, lineWidthMm: 0.3 },
  ];
}

function listUnitNumbers(heightRU: number, unitPitchMm: number, color: string): TextShape[] {
  return listUnits({ rackUnitTop: heightRU, heightRU }).map((unit) => ({
    text: String(unit),
    xMm: SIDE_WALL_MM / 2,
    yMm: getUnitTopMm(heightRU, unit, unitPitchMm) + unitPitchMm / 2,
    fontSizeMm: UNIT_NUMBER_SIZE_MM,
    maxWidthMm: SIDE_WALL_MM,
    color,
  }));
}

/** Draws an empty case with its rails and unit numbers, in the coordinates of `CaseLayout`. */
export function drawCaseFrame(
  heightRU: number,
  style: RackDrawingStyle,
  unitPitchMm = RACK_UNIT_MM,
): Drawing {
  const textColor = style === 'color' ? RACK_COLORS.unitNumber : MATERIAL_COLORS.black;
  return {
    widthMm: CASE_WIDTH_MM,
    heightMm: getCaseHeightMm(heightRU, unitPitchMm),
    paths: paintLayers(listLayers(heightRU, unitPitchMm), style),
    texts: listUnitNumbers(heightRU, unitPitchMm, textColor),
  };
}
