import type { CatalogueDevice, Panel } from '../../types/catalogue';
import type { PanelSide } from '../../types/socket';

export function getPanel(device: CatalogueDevice, side: PanelSide): Panel {
  const panel = device.panels.find((candidate) => candidate.side === side);
  if (!panel) throw new Error(`Device ${device.id} has no panel with side ${side}`);
  return panel;
}
