import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMeasuredWidth } from '../../component/controls/useMeasuredWidth';
import { CABLE_COLORS } from '../../component/theme/colors';
import { createThemedStyles } from '../../component/theme/theme';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { SignalFamily } from '../../types/cabling';
import type { Panel } from '../../types/catalogue';
import type { SocketNode } from '../../types/graph';
import { formatSocketName } from '../../utils/graph/socketNodes';
import { MarkedPanel } from './MarkedPanel';

const HEIGHT = 156;
const CLOSE_UP_HEIGHT = 100;
const OVERVIEW_HEIGHT = HEIGHT - CLOSE_UP_HEIGHT;
const CLOSE_UP_POINTS_PER_MM = 2.3;
/** From this scale, the sockets of a whole panel can be told apart without a close-up. */
const MIN_LEGIBLE_POINTS_PER_MM = 1.1;

interface SocketLocatorProps {
  node: SocketNode;
  family: SignalFamily;
}

function getFittedScale(panel: Panel, width: number, height: number): number {
  return Math.min(
    (width - 2 * SPACING.md) / panel.widthMm,
    (height - 2 * SPACING.sm) / panel.heightMm,
  );
}

/** Shows the whole panel with one socket marked, and a close-up where the panel is too large. */
export function SocketLocator({ node, family }: SocketLocatorProps): ReactElement {
  const styles = useStyles();
  const { translate } = useLocalization();
  const [measuredWidth, handleLayout] = useMeasuredWidth();
  const socketPanel = node.device.panels.find(({ side }) => side === node.socket.panel);

  function renderPanel(panel: Panel, width: number): ReactElement {
    const panelProps = { node, panel, width, color: CABLE_COLORS[family] };
    const pointsPerMm = getFittedScale(panel, width, HEIGHT);
    if (pointsPerMm >= MIN_LEGIBLE_POINTS_PER_MM) {
      return <MarkedPanel {...panelProps} height={HEIGHT} pointsPerMm={pointsPerMm} />;
    }
    return (
      <>
        <MarkedPanel
          {...panelProps}
          height={OVERVIEW_HEIGHT}
          pointsPerMm={getFittedScale(panel, width, OVERVIEW_HEIGHT)}
        />
        <MarkedPanel
          {...panelProps}
          height={CLOSE_UP_HEIGHT}
          pointsPerMm={CLOSE_UP_POINTS_PER_MM}
        />
      </>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={translate('install.markedSocket', { socket: formatSocketName(node) })}
      style={styles.locator}
      onLayout={handleLayout}
    >
      {socketPanel && measuredWidth !== undefined && renderPanel(socketPanel, measuredWidth)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  locator: { height: HEIGHT, backgroundColor: colors.canvas },
}));
