import type { Viewport } from '../../types/canvas';
import type { CanvasLayout } from './layoutCanvas';
import { CAPTION_FONT_SIZE } from './scene/sceneLabels';
import { getMinPointsPerMm } from './scene/scenePanels';
import { measureCaption } from './scene/shortenCaption';
import { fitViewport, type ScreenRect } from './viewport';

/** Of the area's width. A longer name is cut off rather than shrinking the whole drawing. */
const MAX_OVERHANG_FRACTION = 0.2;

/** Fits the whole setup into `area`, with the names that are wider than their devices. */
export function fitLayout(layout: CanvasLayout, area: ScreenRect): Viewport {
  const viewport = fitViewport(layout.bounds, area);
  const { pointsPerMm } = viewport;
  if (pointsPerMm < getMinPointsPerMm('dots', layout)) return viewport;

  const rightMm = layout.bounds.xMm + layout.bounds.widthMm;
  const overhangs = Array.from(
    layout.devicesById.values(),
    ({ instance, bounds }) =>
      measureCaption(instance.name, CAPTION_FONT_SIZE) - (rightMm - bounds.xMm) * pointsPerMm,
  );
  const overhang = Math.min(Math.max(0, ...overhangs), area.width * MAX_OVERHANG_FRACTION);
  return fitViewport(layout.bounds, { ...area, width: area.width - overhang });
}
