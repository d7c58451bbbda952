import type { RectMm } from '../../types/drawing';
import type { CaseLayout, RackFootprint, UnitRange } from '../../types/rack';
import { clampValue } from '../canvas/viewport';
import { RACK_PANEL_WIDTHS_MM } from '../catalogue/panelSize';
import { RACK_UNIT_MM } from '../length/listRouteLegs';
import { COLUMN_COUNTS } from './occupants';

export const RACK_WIDTH_MM = RACK_PANEL_WIDTHS_MM.full;
export const RAIL_WIDTH_MM = 15.88;
/** The side walls are wide enough to carry the unit numbers. */
export const SIDE_WALL_MM = 26;
export const END_WALL_MM = 18;
export const CASE_WIDTH_MM = RACK_WIDTH_MM + 2 * SIDE_WALL_MM;

type CaseView = Pick<CaseLayout, 'rackCase' | 'caseSide' | 'unitPitchMm'>;
type Column = Pick<RackFootprint, 'widthFraction' | 'columnIndex'>;

export function getCaseHeightMm(heightRU: number, unitPitchMm: number): number {
  return heightRU * unitPitchMm + 2 * END_WALL_MM;
}

/** Returns the y coordinate of the upper edge of `unit`. */
export function getUnitTopMm(
  caseHeightRU: number,
  unit: number,
  unitPitchMm = RACK_UNIT_MM,
): number {
  return END_WALL_MM + (caseHeightRU - unit) * unitPitchMm;
}

/** Returns the unit at `yMm`. The walls above and below count as the nearest unit. */
export function getUnitAt({ rackCase, unitPitchMm }: CaseView, yMm: number): number {
  const unit = rackCase.heightRU - Math.floor((yMm - END_WALL_MM) / unitPitchMm);
  return clampValue(unit, 1, rackCase.heightRU);
}

/** Converts between a stored column and its position from the viewer's left, in either direction. */
export function mirrorColumnIndex(
  { caseSide }: CaseView,
  { widthFraction, columnIndex }: Column,
): number {
  return caseSide === 'front' ? columnIndex : COLUMN_COUNTS[widthFraction] - 1 - columnIndex;
}

export function getFootprintRect(view: CaseView, footprint: UnitRange & Column): RectMm {
  const widthMm = RACK_WIDTH_MM / COLUMN_COUNTS[footprint.widthFraction];
  return {
    xMm: SIDE_WALL_MM + mirrorColumnIndex(view, footprint) * widthMm,
    yMm: getUnitTopMm(view.rackCase.heightRU, footprint.rackUnitTop, view.unitPitchMm),
    widthMm,
    heightMm: footprint.heightRU * view.unitPitchMm,
  };
}
