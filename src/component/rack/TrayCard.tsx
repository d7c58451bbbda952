import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../controls/AppText';
import { Touchable } from '../controls/Touchable';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

export const TRAY_PREVIEW_HEIGHT = 34;
export const TRAY_CARD_PADDING = 10;

interface TrayCardProps {
  title: string;
  subtitle: string;
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
  /** The drawing, at most `TRAY_PREVIEW_HEIGHT` high. */
  children: ReactNode;
}

export function TrayCard({
  title,
  subtitle,
  isSelected,
  children,
  ...touchableProps
}: TrayCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      aria-selected={isSelected}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.preview}>{children}</View>
      <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </AppText>
      <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {subtitle}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: TRAY_CARD_PADDING - 1,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.raised },
  preview: {
    height: TRAY_PREVIEW_HEIGHT,
    marginBottom: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
