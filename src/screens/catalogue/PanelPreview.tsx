import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gradient } from '../../component/theme/Gradient';
import { useTheme } from '../../component/theme/theme';
import { SPACING } from '../../component/theme/tokens';
import type { CatalogueDevice } from '../../types/catalogue';
import { layoutPreview, PREVIEW_PANEL_GAP } from '../../utils/deviceViewer/layoutPreview';
import { DevicePanel } from './DevicePanel';

const MAX_PANEL_HEIGHT = 92;
const HORIZONTAL_PADDING = 14;

interface PanelPreviewProps {
  device: CatalogueDevice;
  width: number;
}

export const PanelPreview = memo(function PanelPreview({
  device,
  width,
}: PanelPreviewProps): ReactElement {
  const { colors } = useTheme();
  const { panels, pointsPerMm } = layoutPreview(device, {
    width: width - 2 * HORIZONTAL_PADDING,
    height: MAX_PANEL_HEIGHT,
  });
  return (
    <View style={styles.preview}>
      <Gradient colors={[colors.canvas, colors.surface]} />
      {panels.map((panel, index) => (
        <DevicePanel key={index} device={device} panel={panel} pointsPerMm={pointsPerMm} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: PREVIEW_PANEL_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
