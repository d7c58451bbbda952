import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Card } from '../../component/controls/Card';
import { Icon } from '../../component/controls/Icon';
import { Touchable } from '../../component/controls/Touchable';
import { CATEGORY_ICONS, STATUS_ICONS } from '../../component/theme/icons';
import { createThemedStyles } from '../../component/theme/theme';
import { SPACING } from '../../component/theme/tokens';
import { useLineHeight } from '../../component/theme/useLineHeight';
import { useLocalization } from '../../store/core/storeContext';
import type { TraceHop } from '../../types/trace';
import type { CheckedTrace } from '../../utils/trace/checkTrace';
import { describeBranch, describeHop } from '../../utils/trace/describeTrace';

interface HopCardProps {
  trace: CheckedTrace;
  hop: TraceHop;
  isExpanded: boolean;
  onToggle: () => void;
  onPress: () => void;
}

export function HopCard({ trace, hop, isExpanded, onToggle, onPress }: HopCardProps): ReactElement {
  const styles = useStyles();
  const localization = useLocalization();
  const { translate } = localization;
  const titleHeight = useLineHeight('bodyStrong');
  const { instance, device } = hop.node;
  const { status = 'ok', family } = trace.checksByHop.get(hop) ?? {};
  const hasChildren = hop.children.length > 0;
  const lines = describeHop(trace, hop, localization);
  if (hasChildren && !isExpanded) lines.push(describeBranch(trace, hop, localization));
  return (
    <Card style={[styles.card, status === 'error' && styles.broken]}>
      <Touchable
        accessibilityLabel={[
          instance.name,
          hop.cable.cableNumber,
          ...lines.map(({ text }) => text),
        ].join(', ')}
        onPress={onPress}
        style={styles.summary}
      >
        <View style={[styles.icon, { height: titleHeight }]}>
          {status === 'ok' ? (
            <Icon icon={CATEGORY_ICONS[device.category]} color={family} />
          ) : (
            <Icon icon={STATUS_ICONS[status]} color={status} />
          )}
        </View>
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong" style={styles.name}>
              {instance.name}
            </AppText>
            <AppText
              variant="mono"
              color="textSecondary"
              numberOfLines={1}
              style={styles.cableNumber}
            >
              {hop.cable.cableNumber}
            </AppText>
          </View>
          {lines.map(({ text, severity }) => (
            <AppText key={text} variant="secondary" color={severity}>
              {text}
            </AppText>
          ))}
        </View>
      </Touchable>
      {hasChildren && (
        <Touchable
          accessibilityLabel={translate(isExpanded ? 'signalPath.collapse' : 'signalPath.expand', {
            device: instance.name,
          })}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.toggle}
        >
          <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={18} />
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row' },
  broken: { borderColor: colors.error },
  summary: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  icon: { justifyContent: 'center' },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingBottom: 2,
  },
  name: { maxWidth: '100%' },
  cableNumber: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
