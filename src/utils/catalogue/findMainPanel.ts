import type { CatalogueDevice, Panel } from '../../types/catalogue';
import { listPanelSockets } from './listPanelSockets';

/** Returns the panel with the most sockets; of several, the first. */
export function findMainPanel({
  panels,
  sockets,
}: Pick<CatalogueDevice, 'panels' | 'sockets'>): Panel {
  const countSockets = ({ side }: Panel): number => listPanelSockets({ sockets }, side).length;
  return panels.reduce((best, panel) => (countSockets(panel) > countSockets(best) ? panel : best));
}
