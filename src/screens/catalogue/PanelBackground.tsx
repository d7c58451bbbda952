import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { PanelImage } from '../../component/panel/PanelImage';
import { usePanelImageUri } from '../../store/core/usePanelImageUri';
import type { Panel } from '../../types/catalogue';

interface PanelBackgroundProps {
  panel: Panel;
  pointsPerMm: number;
  style: ViewStyle;
}

/** The picture of a custom panel, whose drawing has no faceplate of its own. */
export function PanelBackground({
  panel,
  pointsPerMm,
  style,
}: PanelBackgroundProps): ReactElement | null {
  const imageUri = usePanelImageUri(panel.imageId);
  if (!panel.imageId) return null;
  return (
    <View style={[style, { backgroundColor: panel.faceplateColor }]}>
      {imageUri ? <PanelImage panel={panel} imageUri={imageUri} pointsPerMm={pointsPerMm} /> : null}
    </View>
  );
}
