import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { applyOpacity, type Tone } from '../theme/colors';
import { Gradient } from '../theme/Gradient';
import { createThemedStyles, useTheme } from '../theme/theme';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 0 };
const DARK_END_STRENGTH = 0.6;

/** The fill of chips and banners. Its base is opaque, so contrast is the same on any background. */
export function TintedView({
  tone,
  style,
  children,
  ...viewProps
}: ViewProps & { tone: Tone }): ReactElement {
  const styles = useStyles();
  const { colors, tintOpacity, isDark } = useTheme();
  // A weaker tint has no visible edge on the light background.
  const endOpacity = isDark ? tintOpacity * DARK_END_STRENGTH : tintOpacity;
  const gradientColors =
    tone === 'neutral'
      ? [colors.raised, colors.raised]
      : [applyOpacity(colors[tone], tintOpacity), applyOpacity(colors[tone], endOpacity)];
  return (
    <View {...viewProps} style={[styles.base, style]}>
      <Gradient colors={gradientColors} start={GRADIENT_START} end={GRADIENT_END} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  base: { backgroundColor: colors.surface, overflow: 'hidden' },
}));
