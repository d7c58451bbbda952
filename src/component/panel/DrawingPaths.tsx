import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Drawing } from '../../types/drawing';
import { GradientPath } from './GradientPath';

interface DrawingPathsProps {
  drawing: Pick<Drawing, 'paths'>;
}

/** The paths of a drawing in millimetres, for use inside an `Svg` whose `viewBox` scales them. */
export const DrawingPaths = memo(function DrawingPaths({
  drawing,
}: DrawingPathsProps): ReactElement {
  return (
    <>
      {drawing.paths.map((path, index) => {
        const pathProps = {
          d: path.pathData,
          fillOpacity: path.fillOpacity,
          stroke: path.strokeColor,
          strokeOpacity: path.strokeOpacity,
          strokeWidth: path.strokeWidthMm,
        };
        return path.fillGradient ? (
          <GradientPath key={index} {...pathProps} colors={path.fillGradient} />
        ) : (
          <Path key={index} {...pathProps} fill={path.fillColor ?? 'none'} />
        );
      })}
    </>
  );
});
