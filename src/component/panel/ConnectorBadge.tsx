import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_COLORS } from '../theme/colors';
import { RADIUS } from '../theme/tokens';
import { ConnectorView } from './ConnectorView';

const CONNECTOR_SIZE = 28;
const BADGE_PADDING = 6;

interface ConnectorBadgeProps {
  connectorTypeIds: readonly string[];
  /** Shown after the connectors. */
  children?: ReactNode;
}

/** Connectors on a piece of faceplate. */
export function ConnectorBadge({ connectorTypeIds, children }: ConnectorBadgeProps): ReactElement {
  return (
    <View aria-hidden style={styles.badge}>
      {connectorTypeIds.map((id, index) => (
        <ConnectorView key={index} connectorTypeId={id} size={CONNECTOR_SIZE} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: BADGE_PADDING,
    minHeight: CONNECTOR_SIZE + 2 * BADGE_PADDING,
    marginVertical: 3,
    paddingHorizontal: BADGE_PADDING,
    borderRadius: RADIUS.small,
    backgroundColor: DARK_COLORS.border,
  },
});
