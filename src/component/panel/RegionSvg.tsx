import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import type { RectMm } from '../../types/drawing';
import { formatViewBox } from '../canvas/framePosition';

interface RegionSvgProps {
  region: RectMm;
  pointsPerMm: number;
  style?: StyleProp<ViewStyle>;
  /** SVG elements in millimetres. */
  children: ReactNode;
}

/**
 * A bitmap of `region`, at the top left of the parent view. A view sets its size, because on a phone
 * `Svg` truncates a numeric size to whole points, which moves sockets away from their labels.
 */
export function RegionSvg({ region, pointsPerMm, style, children }: RegionSvgProps): ReactElement {
  const size = { width: region.widthMm * pointsPerMm, height: region.heightMm * pointsPerMm };
  return (
    <View aria-hidden style={[styles.bitmap, size, style]}>
      <Svg width="100%" height="100%" viewBox={formatViewBox(region)} preserveAspectRatio="none">
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bitmap: { position: 'absolute', left: 0, top: 0 },
});
