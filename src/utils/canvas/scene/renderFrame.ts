import type { ScreenSize, Viewport } from '../../../types/canvas';
import type { PointMm } from '../../../types/drawing';
import type { RenderFrame } from '../../../types/scene';
import { containsRect, getRectCentre } from '../rects';
import { clampValue, getVisibleRegion } from '../viewport';
import { MAX_BITMAP_BYTES } from './budgets';

const BYTES_PER_PIXEL = 4;
const MAX_MARGIN_FRACTION = 0.25;
const MIN_MARGIN_FRACTION = 0.1;
/** A bitmap that is magnified by more than this is too blurred to use during a gesture. */
const MAX_MAGNIFICATION = 3;

/** Returns the factor by which both sides of a bitmap of `size` may grow within the memory limit. */
function getBitmapHeadroom({ width, height }: ScreenSize, pixelRatio: number): number {
  return Math.sqrt(MAX_BITMAP_BYTES / (width * height * BYTES_PER_PIXEL)) / pixelRatio;
}

export function createRenderFrame(
  viewport: Viewport,
  size: ScreenSize,
  pixelRatio: number,
): RenderFrame {
  const visibleRegion = getVisibleRegion(viewport, size);
  const { xMm, yMm, widthMm, heightMm } = visibleRegion;
  const affordableMargin = (getBitmapHeadroom(size, pixelRatio) - 1) / 2;
  const margin = clampValue(affordableMargin, MIN_MARGIN_FRACTION, MAX_MARGIN_FRACTION);
  return {
    pointsPerMm: viewport.pointsPerMm,
    pixelRatio,
    visibleRegion,
    region: {
      xMm: xMm - widthMm * margin,
      yMm: yMm - heightMm * margin,
      widthMm: widthMm * (1 + 2 * margin),
      heightMm: heightMm * (1 + 2 * margin),
    },
  };
}

export function getFrameSize({ region, pointsPerMm }: RenderFrame): ScreenSize {
  return { width: region.widthMm * pointsPerMm, height: region.heightMm * pointsPerMm };
}

/** Returns 1, or less on a desktop display whose frame would exceed the memory limit. */
export function getBitmapResolution(frame: RenderFrame): number {
  return Math.min(1, getBitmapHeadroom(getFrameSize(frame), frame.pixelRatio));
}

/** Returns 0 for a point at the centre of the screen, and 1 for one on its edge. */
export function measureCentreOffset({ xMm, yMm }: PointMm, { visibleRegion }: RenderFrame): number {
  const centre = getRectCentre(visibleRegion);
  return Math.max(
    Math.abs(xMm - centre.xMm) / (visibleRegion.widthMm / 2),
    Math.abs(yMm - centre.yMm) / (visibleRegion.heightMm / 2),
  );
}

export function needsRedraw(frame: RenderFrame, viewport: Viewport, size: ScreenSize): boolean {
  'worklet';
  return (
    viewport.pointsPerMm > frame.pointsPerMm * MAX_MAGNIFICATION ||
    !containsRect(frame.region, getVisibleRegion(viewport, size))
  );
}
