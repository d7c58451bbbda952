import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useMeasuredWidth } from '../../component/controls/useMeasuredWidth';
import { createThemedStyles } from '../../component/theme/theme';
import { ZoomablePanels, type ZoomablePanelsProps } from './ZoomablePanels';

const MAX_WINDOW_HEIGHT_FRACTION = 0.38;
const MAX_HEIGHT_TO_WIDTH_RATIO = 0.62;

export function PanelViewer(props: Omit<ZoomablePanelsProps, 'size'>): ReactElement {
  const styles = useStyles();
  const [width, handleLayout] = useMeasuredWidth();
  const windowSize = useWindowDimensions();
  const height = Math.round(
    Math.min(
      windowSize.height * MAX_WINDOW_HEIGHT_FRACTION,
      (width ?? windowSize.width) * MAX_HEIGHT_TO_WIDTH_RATIO,
    ),
  );
  const size = useMemo(
    () => (width === undefined ? undefined : { width, height }),
    [width, height],
  );
  return (
    <View onLayout={handleLayout} style={[styles.viewer, { height }]}>
      {size && <ZoomablePanels {...props} key={`${width}×${height}`} size={size} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: {
    backgroundColor: colors.canvas,
    borderBottomWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
