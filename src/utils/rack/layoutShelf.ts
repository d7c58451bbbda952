import type { CatalogueDevice, Panel } from '../../types/catalogue';
import type { RectMm } from '../../types/drawing';
import type { SetupGraph } from '../../types/graph';
import type { CaseLayoutItem } from '../../types/rack';
import type { DeviceInstance, RackItem, RackSide } from '../../types/records';
import { sumBy } from '../collections/sumBy';
import { RAIL_WIDTH_MM } from './caseGeometry';
import { listContainedDevices } from './rackIndex';

export const SHELF_FLOOR_MM = 5;
const DEVICE_GAP_MM = 8;

/** A device shows its front panel on the side of the case that it is mounted on. */
export function getVisiblePanelSide(instance: DeviceInstance, caseSide: RackSide): RackSide {
  return instance.side === caseSide ? 'front' : 'rear';
}

/** Many small devices have side panels only, so another panel stands in for a missing one. */
export function selectShelfPanel(device: CatalogueDevice, side: RackSide): Panel {
  const panel = device.panels.find((candidate) => candidate.side === side) ?? device.panels[0];
  if (!panel) throw new Error(`Device ${device.id} has no panels`);
  return panel;
}

/** Stands the devices side by side in name order, reduced where they exceed `shelfRect`. */
export function layoutShelf(
  graph: SetupGraph,
  shelf: RackItem,
  shelfRect: RectMm,
  caseSide: RackSide,
): CaseLayoutItem[] {
  const clearWidthMm = shelfRect.widthMm - 2 * RAIL_WIDTH_MM;
  const clearHeightMm = shelfRect.heightMm - SHELF_FLOOR_MM;
  const contents = listContainedDevices(graph, shelf.id);
  if (caseSide === 'rear') contents.reverse();

  const entries = contents.flatMap((content) => {
    if (!content.device) return [];
    const panel = selectShelfPanel(content.device, getVisiblePanelSide(content.instance, caseSide));
    const heightScale = Math.min(1, clearHeightMm / panel.heightMm);
    return [{ content, panel, heightScale, pitchMm: panel.widthMm * heightScale + DEVICE_GAP_MM }];
  });
  const rowWidthMm = sumBy(entries, ({ pitchMm }) => pitchMm);
  const widthScale = Math.min(1, clearWidthMm / rowWidthMm);

  const { rackUnitTop, heightRU } = shelf;
  let xMm = shelfRect.xMm + (shelfRect.widthMm - (rowWidthMm - DEVICE_GAP_MM) * widthScale) / 2;
  return entries.map(({ content, panel, heightScale, pitchMm }) => {
    const scale = heightScale * widthScale;
    const heightMm = panel.heightMm * scale;
    const yMm = shelfRect.yMm + clearHeightMm - heightMm;
    const rect = { xMm, yMm, widthMm: panel.widthMm * scale, heightMm };
    xMm += pitchMm * widthScale;
    return { ...content, rackUnitTop, heightRU, rect, visiblePanel: { panel, rect, scale } };
  });
}
