import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import type { IconComponent } from '../theme/icons';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive' | 'destructivePrimary';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; fill?: ColorName }> = {
  primary: { content: 'textInverse', fill: 'text' },
  secondary: { content: 'text', fill: 'raised' },
  plain: { content: 'text' },
  destructive: { content: 'error' },
  destructivePrimary: { content: 'textInverse', fill: 'error' },
};

/** What a button inside another control, such as a banner or a toast, shows and does. */
export interface ButtonAction {
  label: string;
  icon?: IconComponent;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  /** `compact` is a pill for headers and rows. */
  size?: 'regular' | 'compact';
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  size = 'regular',
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill } = VARIANT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[size], fill && { backgroundColor: colors[fill] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} color={content} />
      )}
      <AppText
        variant="bodyStrong"
        color={content}
        maxFontSizeMultiplier={size === 'compact' ? MAX_BAR_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  regular: { minHeight: 50, borderRadius: RADIUS.card },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2 },
  label: { flexShrink: 1, textAlign: 'center' },
});
