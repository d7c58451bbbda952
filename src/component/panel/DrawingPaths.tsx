import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Drawing } from '../../types/drawing';

interface DrawingPathsProps {
  drawing: Pick<Drawing, 'paths'>;
}

/** The paths of a drawing in millimetres, for use inside an `Svg` whose `viewBox` scales them. */
export const DrawingPaths = memo(function DrawingPaths({
  drawing,
}: DrawingPathsProps): ReactElement {
  return (
    <>
      {drawing.paths.map((path, index) => (
        <Path
          key={index}
          d={path.pathData}
          fill={path.fillColor ?? 'none'}
          fillOpacity={path.fillOpacity}
          stroke={path.strokeColor}
          strokeOpacity={path.strokeOpacity}
          strokeWidth={path.strokeWidthMm}
        />
      ))}
    </>
  );
});
