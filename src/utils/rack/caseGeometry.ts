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

type CaseView = Pick<CaseLayout, 'rackCase' | 'caseSide'>;
type Column = Pick<RackFootprint, 'widthFraction' | 'columnIndex'>;

export function getCaseHeightMm(heightRU: number): number {
  return heightRU * RACK_UNIT_MM + 2 * END_WALL_MM;
}

/** Returns the y coordinate of the upper edge of `unit`. */
export function getUnitTopMm(caseHeightRU: number, unit: number): number {
  return END_WALL_MM + (caseHeightRU - unit) * RACK_UNIT_MM;
}

/** Returns the unit at `yMm`. The walls above and below count as the nearest unit. */
export function getUnitAt(caseHeightRU: number, yMm: number): number {
  const unit = caseHeightRU - Math.floor((yMm - END_WALL_MM) / RACK_UNIT_MM);
  return clampValue(unit, 1, caseHeightRU);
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
    yMm: getUnitTopMm(view.rackCase.heightRU, footprint.rackUnitTop),
    widthMm,
    heightMm: footprint.heightRU * RACK_UNIT_MM,
  };
}
