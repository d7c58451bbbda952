import type { ViewStyle } from 'react-native';

import type { PointMm, RectMm } from '../../types/drawing';
import type { RenderFrame } from '../../types/scene';

/** Returns the offset of a canvas point inside a `FrameView`. */
export function getFrameOffset(
  { xMm, yMm }: PointMm,
  { region, pointsPerMm }: RenderFrame,
): { left: number; top: number } {
  return { left: (xMm - region.xMm) * pointsPerMm, top: (yMm - region.yMm) * pointsPerMm };
}

export function createFrameRectStyle(rect: RectMm, frame: RenderFrame): ViewStyle {
  return {
    position: 'absolute',
    ...getFrameOffset(rect, frame),
    width: rect.widthMm * frame.pointsPerMm,
    height: rect.heightMm * frame.pointsPerMm,
  };
}

export function formatViewBox({ xMm, yMm, widthMm, heightMm }: RectMm): string {
  return `${xMm} ${yMm} ${widthMm} ${heightMm}`;
}
