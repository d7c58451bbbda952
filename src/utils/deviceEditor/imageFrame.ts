import type { PointMm, RectMm, SizeMm } from '../../types/drawing';
import { clampValue } from '../canvas/viewport';

/** The limits of the picture's width, in panel widths. */
const MIN_WIDTH_RATIO = 0.1;
const MAX_WIDTH_RATIO = 20;

/** Centres a picture at the width of `panel`. `aspectRatio` is its width divided by its height. */
export function createImageFrame(panel: SizeMm, aspectRatio: number): RectMm {
  const heightMm = panel.widthMm / aspectRatio;
  return { xMm: 0, yMm: (panel.heightMm - heightMm) / 2, widthMm: panel.widthMm, heightMm };
}

/** The picture always covers the centre of `panel`, so it cannot be lost off screen. */
export function panImageFrame(frame: RectMm, panel: SizeMm, offset: PointMm): RectMm {
  'worklet';
  const centerXMm = panel.widthMm / 2;
  const centerYMm = panel.heightMm / 2;
  return {
    xMm: clampValue(frame.xMm + offset.xMm, centerXMm - frame.widthMm, centerXMm),
    yMm: clampValue(frame.yMm + offset.yMm, centerYMm - frame.heightMm, centerYMm),
    widthMm: frame.widthMm,
    heightMm: frame.heightMm,
  };
}

/** Scales by `factor` and keeps the part of the picture at `focalPoint` where it is. */
export function zoomImageFrame(
  frame: RectMm,
  panel: SizeMm,
  focalPoint: PointMm,
  factor: number,
): RectMm {
  'worklet';
  const widthRatio = (frame.widthMm * factor) / panel.widthMm;
  const widthMm = clampValue(widthRatio, MIN_WIDTH_RATIO, MAX_WIDTH_RATIO) * panel.widthMm;
  const scale = widthMm / frame.widthMm;
  const scaledFrame = { xMm: frame.xMm, yMm: frame.yMm, widthMm, heightMm: frame.heightMm * scale };
  return panImageFrame(scaledFrame, panel, {
    xMm: (frame.xMm - focalPoint.xMm) * (scale - 1),
    yMm: (frame.yMm - focalPoint.yMm) * (scale - 1),
  });
}
