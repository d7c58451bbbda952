import type { Panel } from '../../types/catalogue';
import { transformContour } from './contour';
import { createFootprintIndex, type Footprint } from './footprint';
import type { Fill } from './mergeFills';
import { drawElementParts } from './panelElementShapes';

/**
 * Returns the fills of the panel's elements. An element is raised only above the earlier elements
 * that it overlaps, which keeps the file order visible and lets all others share their paths.
 */
export function drawPanelElements(panel: Panel): Fill[] {
  const paintedAreas = createFootprintIndex<Footprint & { nextZIndex: number }>();
  return panel.panelElements.flatMap((element) => {
    const parts = drawElementParts(element, panel.faceplateColor);
    const baseZIndex = Math.max(
      0,
      ...paintedAreas.listOverlaps(element).map((area) => area.nextZIndex),
    );
    paintedAreas.insertItem({ ...element, nextZIndex: baseZIndex + parts.length });
    return parts.map(([color, ...contours], partIndex) => ({
      zIndex: baseZIndex + partIndex,
      color,
      contours: contours.map((contour) => transformContour(contour, element.xMm, element.yMm)),
    }));
  });
}
