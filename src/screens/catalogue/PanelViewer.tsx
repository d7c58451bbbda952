import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useMeasuredSize } from '../../component/controls/useMeasuredSize';
import { createThemedStyles } from '../../component/theme/theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { ZoomablePanels, type ZoomablePanelsProps } from './ZoomablePanels';

const MAX_WINDOW_HEIGHT_FRACTION = 0.38;
const MAX_HEIGHT_TO_WIDTH_RATIO = 0.62;

interface PanelViewerProps extends Omit<ZoomablePanelsProps, 'size'> {
  isFullHeight: boolean;
}

export function PanelViewer({ isFullHeight, ...panelsProps }: PanelViewerProps): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useMeasuredSize();
  const windowSize = useWindowDimensions();
  const height = Math.round(
    Math.min(
      windowSize.height * MAX_WINDOW_HEIGHT_FRACTION,
      (size ?? windowSize).width * MAX_HEIGHT_TO_WIDTH_RATIO,
    ),
  );
  return (
    <View
      onLayout={handleLayout}
      style={[styles.viewer, isFullHeight ? styles.column : [styles.row, { height }]]}
    >
      {size && <ZoomablePanels {...panelsProps} key={`${size.width}×${size.height}`} size={size} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { backgroundColor: colors.canvas, overflow: 'hidden' },
  row: { borderBottomWidth: 1, borderColor: colors.border },
  column: {
    width: '46%',
    marginLeft: SCREEN_MARGIN,
    marginRight: SPACING.sm,
    marginBottom: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.card,
  },
}));
