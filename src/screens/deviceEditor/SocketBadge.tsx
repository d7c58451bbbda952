import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectorView } from '../../component/panel/ConnectorView';
import { CABLE_COLORS, DARK_COLORS } from '../../component/theme/colors';
import { DIRECTION_ICONS } from '../../component/theme/icons';
import { RADIUS, SPACING } from '../../component/theme/tokens';
import type { SocketProperties } from '../../types/socket';
import { getSocketFamily } from '../../utils/graph/socketSignals';

const CONNECTOR_SIZE = 28;

/** The connector on a piece of faceplate, beside its direction in the colour of its signal family. */
export function SocketBadge({ socket }: { socket: SocketProperties }): ReactElement {
  const { connectorTypeId, direction } = socket;
  const DirectionIcon = DIRECTION_ICONS[direction];
  const color = CABLE_COLORS[getSocketFamily(socket)];
  return (
    <View aria-hidden style={styles.badge}>
      <ConnectorView connectorTypeId={connectorTypeId} size={CONNECTOR_SIZE} />
      <DirectionIcon size={16} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 40,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.small,
    backgroundColor: DARK_COLORS.border,
  },
});
