import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Panel } from '../../types/catalogue';

interface PanelImageProps {
  panel: Panel;
  imageUri: string;
  pointsPerMm: number;
}

/** The picture of a custom panel, placed by `panel.imageFrame` and clipped to the parent view. */
export function PanelImage({ panel, imageUri, pointsPerMm }: PanelImageProps): ReactElement {
  const frame = panel.imageFrame ?? {
    xMm: 0,
    yMm: 0,
    widthMm: panel.widthMm,
    heightMm: panel.heightMm,
  };
  const frameStyle = {
    left: frame.xMm * pointsPerMm,
    top: frame.yMm * pointsPerMm,
    width: frame.widthMm * pointsPerMm,
    height: frame.heightMm * pointsPerMm,
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <Image
        testID="panel-image"
        source={{ uri: imageUri }}
        resizeMode="stretch"
        style={[styles.image, frameStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  image: { position: 'absolute' },
});
