import type { ScreenPoint, ScreenSize, Viewport } from '../../types/canvas';
import type { PointMm, RectMm } from '../../types/drawing';
import { getRectCenter } from './rects';

const MIN_POINTS_PER_MM = 0.01;
const MAX_POINTS_PER_MM = 8;
const MIN_AUTOMATIC_ZOOM_FACTOR = 0.4;
/** The scale at which every socket is large enough for a finger. */
export const TOUCH_POINTS_PER_MM = 2;

/** A rectangle of the canvas view, in points. */
export type ScreenRect = ScreenPoint & ScreenSize;

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.max(minimum, Math.min(value, maximum));
}

export function convertToCanvas({ x, y }: ScreenPoint, viewport: Viewport): PointMm {
  'worklet';
  const { pointsPerMm, offsetX, offsetY } = viewport;
  return { xMm: (x - offsetX) / pointsPerMm, yMm: (y - offsetY) / pointsPerMm };
}

export function convertToScreen({ xMm, yMm }: PointMm, viewport: Viewport): ScreenPoint {
  'worklet';
  const { pointsPerMm, offsetX, offsetY } = viewport;
  return { x: xMm * pointsPerMm + offsetX, y: yMm * pointsPerMm + offsetY };
}

export function getVisibleRegion(viewport: Viewport, { width, height }: ScreenSize): RectMm {
  'worklet';
  const { xMm, yMm } = convertToCanvas({ x: 0, y: 0 }, viewport);
  const { pointsPerMm } = viewport;
  return { xMm, yMm, widthMm: width / pointsPerMm, heightMm: height / pointsPerMm };
}

/** Returns the viewport that shows `point` at `screenPoint`. The scale is clamped to its limits. */
export function createViewport(point: PointMm, screenPoint: ScreenPoint, scale: number): Viewport {
  'worklet';
  const pointsPerMm = clampValue(scale, MIN_POINTS_PER_MM, MAX_POINTS_PER_MM);
  return {
    pointsPerMm,
    offsetX: screenPoint.x - point.xMm * pointsPerMm,
    offsetY: screenPoint.y - point.yMm * pointsPerMm,
  };
}

export function panViewport(viewport: Viewport, deltaX: number, deltaY: number): Viewport {
  'worklet';
  const { pointsPerMm, offsetX, offsetY } = viewport;
  return { pointsPerMm, offsetX: offsetX + deltaX, offsetY: offsetY + deltaY };
}

/** Scales by `factor` and keeps the canvas point under `focalPoint` where it is. */
export function zoomViewport(
  viewport: Viewport,
  focalPoint: ScreenPoint,
  factor: number,
): Viewport {
  'worklet';
  const point = convertToCanvas(focalPoint, viewport);
  return createViewport(point, focalPoint, viewport.pointsPerMm * factor);
}

/** The fit limit of a view that shows one device. */
export const SINGLE_DEVICE_POINTS_PER_MM = 4;

/** Centres `bounds` in `area`, as large as fits but never beyond `maxPointsPerMm`. */
export function fitViewport(
  bounds: RectMm,
  area: ScreenRect,
  maxPointsPerMm = TOUCH_POINTS_PER_MM,
): Viewport {
  return createViewport(
    getRectCenter(bounds),
    { x: area.x + area.width / 2, y: area.y + area.height / 2 },
    Math.min(area.width / bounds.widthMm, area.height / bounds.heightMm, maxPointsPerMm),
  );
}

/** Returns the shortest shift after which the shorter of two intervals lies within the longer. */
function getAlignmentShift(startGap: number, endGap: number): number {
  return clampValue(0, Math.min(startGap, endGap), Math.max(startGap, endGap));
}

/** Pans as little as possible to show `bounds` in `area`, or to fill `area` with larger `bounds`. */
function panIntoArea(viewport: Viewport, bounds: RectMm, area: ScreenRect): Viewport {
  const { x, y } = convertToScreen(bounds, viewport);
  const right = x + bounds.widthMm * viewport.pointsPerMm;
  const bottom = y + bounds.heightMm * viewport.pointsPerMm;
  return panViewport(
    viewport,
    getAlignmentShift(area.x - x, area.x + area.width - right),
    getAlignmentShift(area.y - y, area.y + area.height - bottom),
  );
}

/** Pans horizontally until `bounds` is inside `area`, unless it is wider than `area`. */
export function keepWidthInArea(viewport: Viewport, bounds: RectMm, area: ScreenRect): Viewport {
  if (bounds.widthMm * viewport.pointsPerMm > area.width) return viewport;
  return { ...viewport, offsetX: panIntoArea(viewport, bounds, area).offsetX };
}

/** A rotation keeps the centre. A side inspector changes one dimension, and moves nothing. */
export function resizeViewport(viewport: Viewport, from: ScreenSize, to: ScreenSize): Viewport {
  if (from.width === to.width || from.height === to.height) return viewport;
  return panViewport(viewport, (to.width - from.width) / 2, (to.height - from.height) / 2);
}

/** Shows `bounds` in `area`: by zooming out a little if that is enough, otherwise by panning. */
export function keepInArea(viewport: Viewport, bounds: RectMm, area: ScreenRect): Viewport {
  const fittedViewport = fitViewport(bounds, area);
  const zoomFactor = fittedViewport.pointsPerMm / viewport.pointsPerMm;
  const isSlightZoom = zoomFactor < 1 && zoomFactor >= MIN_AUTOMATIC_ZOOM_FACTOR;
  return isSlightZoom ? fittedViewport : panIntoArea(viewport, bounds, area);
}

/** Returns 1 at the start edge, −1 at the end edge and 0 between their zones. */
export function getEdgeProximity(position: number, length: number, zoneSize: number): number {
  'worklet';
  const startProximity = clampValue(1 - position / zoneSize, 0, 1);
  return startProximity - clampValue(1 - (length - position) / zoneSize, 0, 1);
}
