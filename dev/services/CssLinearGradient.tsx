import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LinearGradientProps } from '../../src/types/services';

export function CssLinearGradient({
  colors,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
}: LinearGradientProps): ReactElement {
  // CSS measures the angle clockwise from the upward direction.
  const angleRad = Math.atan2(end.x - start.x, start.y - end.y);
  const backgroundImage = `linear-gradient(${angleRad}rad, ${colors.join(', ')})`;
  return <View style={[style, { backgroundImage }]} />;
}
