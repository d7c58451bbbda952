import type { ReactElement } from 'react';

import type { PanelPictureProps } from '../../component/canvas/SceneLayerView';
import { PanelImage } from '../../component/panel/PanelImage';
import { usePanelImageUri } from '../../store/core/usePanelImageUri';

export function CustomPanelPicture({ panel, pointsPerMm }: PanelPictureProps): ReactElement | null {
  const imageUri = usePanelImageUri(panel.imageId);
  if (!imageUri) return null;
  return <PanelImage panel={panel} imageUri={imageUri} pointsPerMm={pointsPerMm} />;
}
