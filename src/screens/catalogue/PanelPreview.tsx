import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gradient } from '../../component/theme/Gradient';
import { useTheme } from '../../component/theme/theme';
import { SPACING } from '../../component/theme/tokens';
import type { CatalogueDevice } from '../../types/catalogue';
import { findMainPanel } from '../../utils/catalogue/findMainPanel';
import { DevicePanel } from './DevicePanel';

const MAX_PANEL_HEIGHT = 92;
const MAX_POINTS_PER_MM = 1.4;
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
  const panel = findMainPanel(device);
  const pointsPerMm = Math.min(
    (width - 2 * HORIZONTAL_PADDING) / panel.widthMm,
    MAX_PANEL_HEIGHT / panel.heightMm,
    MAX_POINTS_PER_MM,
  );
  return (
    <View style={styles.preview}>
      <Gradient colors={[colors.canvas, colors.surface]} />
      <DevicePanel device={device} panel={panel} pointsPerMm={pointsPerMm} />
    </View>
  );
});

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
