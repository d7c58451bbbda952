import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconComponent } from '../theme/icons';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconComponent;
  /** Shows a chevron: pressing opens a list of options. */
  hasMenu?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export function FilterChip({
  label,
  isSelected,
  onPress,
  icon,
  hasMenu = false,
  accessibilityLabel = label,
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textSecondary';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
      highlightStyle={styles.highlight}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {hasMenu && <Icon icon={ChevronDown} color={color} size={14} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { paddingVertical: SPACING.xs },
  highlight: { top: SPACING.xs, bottom: SPACING.xs, borderRadius: RADIUS.pill },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.raised, borderColor: colors.textSecondary },
}));
