import type { ScreenSize, Viewport } from '../../../types/canvas';
import type { PointMm } from '../../../types/drawing';
import type { RenderFrame } from '../../../types/scene';
import { containsRect, getRectCenter } from '../rects';
import { clampValue, getVisibleRegion } from '../viewport';
import { MAX_BITMAP_BYTES } from './budgets';

const BYTES_PER_PIXEL = 4;
const MAX_MARGIN_FRACTION = 0.25;
const MIN_MARGIN_FRACTION = 0.1;
/** A bitmap that is magnified by more than this is too blurred to use during a gesture. */
const MAX_MAGNIFICATION = 3;
/** The part of the trailing margin that a redraw during a pan moves ahead of it. */
const LOOKAHEAD_FRACTION = 0.8;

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
export function measureCenterOffset({ xMm, yMm }: PointMm, { visibleRegion }: RenderFrame): number {
  const center = getRectCenter(visibleRegion);
  return Math.max(
    Math.abs(xMm - center.xMm) / (visibleRegion.widthMm / 2),
    Math.abs(yMm - center.yMm) / (visibleRegion.heightMm / 2),
  );
}

/** `isComplete` means that nothing is drawn outside `frame`. */
export function needsRedraw(
  frame: RenderFrame,
  viewport: Viewport,
  size: ScreenSize,
  isComplete = false,
): boolean {
  'worklet';
  if (viewport.pointsPerMm > frame.pointsPerMm * MAX_MAGNIFICATION) return true;
  return !isComplete && !containsRect(frame.region, getVisibleRegion(viewport, size));
}

/** Continues the pan from `frame` to `viewport`. The result's frame still contains `viewport`. */
export function predictViewport(
  frame: RenderFrame,
  viewport: Viewport,
  size: ScreenSize,
): Viewport {
  'worklet';
  const { pointsPerMm, offsetX, offsetY } = viewport;
  if (pointsPerMm !== frame.pointsPerMm) return viewport;
  const visibleRegion = getVisibleRegion(viewport, size);
  const getLookahead = (axis: keyof PointMm): number => {
    const maxMm = (frame.visibleRegion[axis] - frame.region[axis]) * LOOKAHEAD_FRACTION;
    return clampValue(visibleRegion[axis] - frame.visibleRegion[axis], -maxMm, maxMm) * pointsPerMm;
  };
  return {
    pointsPerMm,
    offsetX: offsetX - getLookahead('xMm'),
    offsetY: offsetY - getLookahead('yMm'),
  };
}
