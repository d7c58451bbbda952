import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const PILL_INSET = 6;

export function BannerButton({ label, icon, onPress }: ButtonAction): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.target}
      highlightStyle={styles.highlight}
    >
      <View style={styles.pill}>
        {icon && <Icon icon={icon} size={16} />}
        <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', paddingVertical: PILL_INSET },
  highlight: { top: PILL_INSET, bottom: PILL_INSET, borderRadius: RADIUS.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: PILL_INSET,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
