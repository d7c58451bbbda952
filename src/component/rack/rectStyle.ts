import type { ViewStyle } from 'react-native';

import type { RectMm } from '../../types/drawing';

/** Positions a view at `rect`, measured from the top left corner of its parent. */
export function createRectStyle(rect: RectMm, pointsPerMm: number): ViewStyle {
  return {
    position: 'absolute',
    left: rect.xMm * pointsPerMm,
    top: rect.yMm * pointsPerMm,
    width: rect.widthMm * pointsPerMm,
    height: rect.heightMm * pointsPerMm,
  };
}
