import type { ReactElement } from 'react';

import { PanelView } from '../../component/panel/PanelView';
import { usePanelImageUri } from '../../store/core/usePanelImageUri';
import type { CatalogueDevice, Panel } from '../../types/catalogue';
import type { PanelDetail } from '../../types/drawing';

interface DevicePanelProps {
  device: CatalogueDevice;
  panel: Panel;
  pointsPerMm: number;
  detail?: PanelDetail;
}

/** A panel with its picture, if it is a custom one that has a picture. */
export function DevicePanel({ panel, ...viewProps }: DevicePanelProps): ReactElement {
  const imageUri = usePanelImageUri(panel.imageId);
  return <PanelView {...viewProps} side={panel.side} imageUri={imageUri} />;
}
