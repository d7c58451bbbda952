import type { DeviceHeader, WidthFraction } from '../../types/catalogue';
import type { PanelSide } from '../../types/socket';
import { RACK_UNIT_MM } from '../length/listRouteLegs';

/** The panel width of a full-width device, ears included, and the limit for narrower devices. */
export const RACK_PANEL_WIDTHS_MM: Record<WidthFraction, number> = {
  full: 482.6,
  half: 241,
  third: 161,
};

/** EIA-310 leaves this gap between the panels of adjacent devices. */
const PANEL_CLEARANCE_MM = 0.79;

export function getRackPanelHeightMm(rackUnits: number): number {
  return rackUnits * RACK_UNIT_MM - PANEL_CLEARANCE_MM;
}

/** Tells whether the rack dictates the size of the panel on `side`. */
export function isRackPanel(device: Pick<DeviceHeader, 'rackUnits'>, side: PanelSide): boolean {
  return device.rackUnits > 0 && (side === 'front' || side === 'rear');
}
