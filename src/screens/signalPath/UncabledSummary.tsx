import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Icon } from '../../component/controls/Icon';
import { Touchable } from '../../component/controls/Touchable';
import { createThemedStyles } from '../../component/theme/theme';
import { RADIUS, SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { SocketNode } from '../../types/graph';
import type { FlowDirection } from '../../types/trace';

interface UncabledSummaryProps {
  nodes: readonly SocketNode[];
  direction: FlowDirection;
  isExpanded: boolean;
  onToggle: () => void;
}

/** One row for all the sockets of a device at which the path ends without a cable. */
export function UncabledSummary({
  nodes,
  direction,
  isExpanded,
  onToggle,
}: UncabledSummaryProps): ReactElement {
  const styles = useStyles();
  const { translate } = useLocalization();
  const title = translate(`signalPath.${direction}.uncabledCount`, { count: nodes.length });
  const labels = isExpanded ? nodes.map(({ socket }) => socket.label) : [];
  return (
    <Touchable
      accessibilityLabel={[title, ...labels].join(', ')}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="secondary">{title}</AppText>
        {isExpanded && (
          <AppText variant="secondary" color="text">
            {labels.join(', ')}
          </AppText>
        )}
      </View>
      <Icon icon={isExpanded ? ChevronDown : ChevronRight} color="textSecondary" size={18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  texts: { flex: 1, gap: SPACING.xs },
}));
