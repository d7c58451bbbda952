import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { TiledDrawing } from '../../component/rack/TiledDrawing';
import type { Panel } from '../../types/catalogue';
import type { RackContent } from '../../types/rack';
import { drawRackItem } from '../../utils/drawing/drawRackItem';
import { RACK_UNIT_MM } from '../../utils/length/listRouteLegs';
import { RACK_WIDTH_MM } from '../../utils/rack/caseGeometry';
import { selectShelfPanel } from '../../utils/rack/layoutShelf';
import { DevicePanel } from '../catalogue/DevicePanel';

interface ContentPreviewProps {
  content: RackContent;
  /** Defaults to the device's front. */
  panel?: Panel;
  maxWidth: number;
  maxHeight: number;
  maxPointsPerMm?: number;
}

/** A device or rack item on its own, scaled to fit. */
export const ContentPreview = memo(function ContentPreview({
  content,
  panel,
  maxWidth,
  maxHeight,
  maxPointsPerMm = 1,
}: ContentPreviewProps): ReactElement {
  function fitScale({ widthMm, heightMm }: Pick<Panel, 'widthMm' | 'heightMm'>): number {
    return Math.min(maxWidth / widthMm, maxHeight / heightMm, maxPointsPerMm);
  }

  if (content.kind === 'device' && content.device) {
    const shownPanel = panel ?? selectShelfPanel(content.device, 'front');
    return (
      <DevicePanel
        device={content.device}
        panel={shownPanel}
        pointsPerMm={fitScale(shownPanel)}
        detail="full"
      />
    );
  }
  const heightRU = content.kind === 'rackItem' ? content.rackItem.heightRU : 1;
  const rect = { widthMm: RACK_WIDTH_MM, heightMm: heightRU * RACK_UNIT_MM };
  const pointsPerMm = fitScale(rect);
  return (
    <View style={{ width: rect.widthMm * pointsPerMm, height: rect.heightMm * pointsPerMm }}>
      <TiledDrawing
        drawing={drawRackItem({ ...content, rect }, 'front', 'color')}
        pointsPerMm={pointsPerMm}
      />
    </View>
  );
});
