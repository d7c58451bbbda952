import type { ScreenSize } from '../../types/canvas';
import type { CatalogueDevice, Panel } from '../../types/catalogue';
import { findMainPanel } from '../catalogue/findMainPanel';

/** The gap between the panels of a preview, in points. */
export const PREVIEW_PANEL_GAP = 12;
const MAX_POINTS_PER_MM = 1.4;
/** About the scale of a 19-inch panel on a phone. */
const LEGIBLE_POINTS_PER_MM = 0.6;
/** Below the legible scale, the face is shown only if the main panel keeps this much of its size. */
const MIN_SCALE_FRACTION = 0.8;

interface PreviewLayout {
  panels: readonly Panel[];
  pointsPerMm: number;
}

function fitPanels(panels: readonly Panel[], { width, height }: ScreenSize): PreviewLayout {
  const totalWidthMm = panels.reduce((sum, { widthMm }) => sum + widthMm, 0);
  const pointsPerMm = Math.min(
    (width - (panels.length - 1) * PREVIEW_PANEL_GAP) / totalWidthMm,
    height / Math.max(...panels.map(({ heightMm }) => heightMm)),
    MAX_POINTS_PER_MM,
  );
  return { panels, pointsPerMm };
}

/** Returns the front panel, else the top panel, ignoring those without artwork. */
function findFacePanel(panels: readonly Panel[]): Panel | undefined {
  const drawnPanels = panels.filter((panel) => panel.panelElements.length > 0 || panel.imageId);
  return (
    drawnPanels.find(({ side }) => side === 'front') ??
    drawnPanels.find(({ side }) => side === 'top')
  );
}

/** Fits the main panel into `area`, preceded by the device's face where both fit in one row. */
export function layoutPreview(device: CatalogueDevice, area: ScreenSize): PreviewLayout {
  const mainPanel = findMainPanel(device);
  const facePanel = findFacePanel(device.panels.filter((panel) => panel !== mainPanel));
  const singleLayout = fitPanels([mainPanel], area);
  if (!facePanel) return singleLayout;
  const pairLayout = fitPanels([facePanel, mainPanel], area);
  const minPointsPerMm = Math.min(
    singleLayout.pointsPerMm * MIN_SCALE_FRACTION,
    LEGIBLE_POINTS_PER_MM,
  );
  return pairLayout.pointsPerMm >= minPointsPerMm ? pairLayout : singleLayout;
}
