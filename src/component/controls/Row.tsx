import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type Role, StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import type { IconComponent } from '../theme/icons';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** A chip below the texts, for a row with no width to spare at the trailing edge. */
  badge?: ReactNode;
  /** Text at the trailing edge. */
  value?: string;
  titleColor?: ColorName;
  icon?: IconComponent;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** Must not be a control when `onPress` is set: screen readers cannot reach nested controls. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a button without `trailing`. */
  hasChevron?: boolean;
  role?: Role;
  isChecked?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Defaults to the row's texts. */
  accessibilityLabel?: string;
}

export function Row({
  title,
  subtitle,
  badge,
  value,
  titleColor,
  icon,
  iconColor = 'textSecondary',
  leading,
  trailing,
  onPress,
  role = 'button',
  hasChevron = onPress !== undefined && role === 'button' && !trailing,
  isChecked,
  isDisabled,
  isBusy,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
}: RowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={iconColor} />}
      <View style={styles.texts}>
        <AppText variant="bodyMedium" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
      {value ? (
        <AppText color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={role}
      accessibilityLabel={accessibilityLabel}
      aria-checked={isChecked}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1, paddingVertical: 6 },
  badge: { flexDirection: 'row', paddingTop: SPACING.xs },
  value: { maxWidth: '55%', paddingVertical: 6, textAlign: 'right' },
});
