import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getToneColorName, type Tone } from '../theme/colors';
import type { IconComponent } from '../theme/icons';
import { RADIUS, SPACING } from '../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TintedView } from './TintedView';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** Shows only the icon; screen readers still get the label. */
  isLabelHidden?: boolean;
  onPress?: () => void;
}

/** Shows a state or a signal family. */
export function Chip({
  label,
  tone = 'neutral',
  icon,
  accessibilityLabel = label,
  isLabelHidden = false,
  onPress,
}: ChipProps): ReactElement {
  const color = getToneColorName(tone);
  const chip = (
    <TintedView
      tone={tone}
      accessible={!onPress}
      aria-label={onPress ? undefined : accessibilityLabel}
      style={styles.chip}
    >
      {icon && <Icon icon={icon} color={color} size={isLabelHidden ? 18 : 14} />}
      {!isLabelHidden && (
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </TintedView>
  );
  if (!onPress) return chip;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
      highlightStyle={styles.highlight}
    >
      {chip}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  target: { justifyContent: 'center' },
  highlight: { top: 9, bottom: 9, borderRadius: RADIUS.pill },
});
