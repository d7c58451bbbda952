import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMeasuredWidth } from '../../component/controls/useMeasuredWidth';
import { CABLE_COLORS } from '../../component/theme/colors';
import { createThemedStyles } from '../../component/theme/theme';
import { SPACING } from '../../component/theme/tokens';
import { useIsLowLayout } from '../../component/theme/useIsLowLayout';
import { useLocalization } from '../../store/core/storeContext';
import type { SignalFamily } from '../../types/cabling';
import type { ScreenSize } from '../../types/canvas';
import type { Panel } from '../../types/catalogue';
import type { SocketNode } from '../../types/graph';
import { formatSocketName } from '../../utils/graph/socketNodes';
import { MarkedPanel } from './MarkedPanel';

const HEIGHT = 156;
const LOW_HEIGHT = 112;
const STACKED_OVERVIEW_FRACTION = 0.36;
const SIDE_OVERVIEW_FRACTION = 0.45;
/** From this ratio of width to height, the overview is above the close-up rather than beside it. */
const MIN_STACKED_ASPECT_RATIO = 3.5;
const CLOSE_UP_POINTS_PER_MM = 2.3;
/** From this scale, the labels of a whole panel are legible without a close-up. */
const MIN_LEGIBLE_POINTS_PER_MM = 1.8;

interface SocketLocatorProps {
  node: SocketNode;
  panel: Panel;
  family: SignalFamily;
}

function getFittedScale(panel: Panel, { width, height }: ScreenSize): number {
  return Math.min(
    (width - 2 * SPACING.md) / panel.widthMm,
    (height - 2 * SPACING.sm) / panel.heightMm,
  );
}

/** Shows the whole panel with one socket marked, and a close-up where the panel is too large. */
export function SocketLocator({ node, panel, family }: SocketLocatorProps): ReactElement {
  const styles = useStyles();
  const { translate } = useLocalization();
  const [measuredWidth, handleLayout] = useMeasuredWidth();
  const height = useIsLowLayout() ? LOW_HEIGHT : HEIGHT;
  const isStacked = panel.widthMm / panel.heightMm >= MIN_STACKED_ASPECT_RATIO;

  function renderPanel(size: ScreenSize, pointsPerMm = getFittedScale(panel, size)): ReactElement {
    return (
      <MarkedPanel
        {...size}
        node={node}
        panel={panel}
        pointsPerMm={pointsPerMm}
        color={CABLE_COLORS[family]}
      />
    );
  }

  function renderPanels(width: number): ReactElement {
    const fullSize = { width, height };
    if (getFittedScale(panel, fullSize) >= MIN_LEGIBLE_POINTS_PER_MM) return renderPanel(fullSize);
    const overviewSize = isStacked
      ? { width, height: height * STACKED_OVERVIEW_FRACTION }
      : { width: width * SIDE_OVERVIEW_FRACTION, height };
    const closeUpSize = isStacked
      ? { width, height: height - overviewSize.height }
      : { width: width - overviewSize.width, height };
    return (
      <>
        {renderPanel(overviewSize)}
        {renderPanel(closeUpSize, CLOSE_UP_POINTS_PER_MM)}
      </>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={translate('install.markedSocket', { socket: formatSocketName(node) })}
      style={[styles.locator, { height }, !isStacked && styles.sideBySide]}
      onLayout={handleLayout}
    >
      {measuredWidth !== undefined && renderPanels(measuredWidth)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  locator: { backgroundColor: colors.canvas },
  sideBySide: { flexDirection: 'row' },
}));
