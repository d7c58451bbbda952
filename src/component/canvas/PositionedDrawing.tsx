import { memo, type ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { Drawing, PointMm } from '../../types/drawing';
import { DrawingPaths } from '../panel/DrawingPaths';

interface PositionedDrawingProps extends PointMm {
  drawing: Drawing;
}

export const PositionedDrawing = memo(function PositionedDrawing({
  drawing,
  xMm,
  yMm,
}: PositionedDrawingProps): ReactElement {
  return (
    <G transform={`translate(${xMm} ${yMm})`}>
      <DrawingPaths drawing={drawing} />
    </G>
  );
});
