import type { ViewStyle } from 'react-native';

import type { Theme } from '../theme/theme';
import { FLOATING_SHADOW } from '../theme/tokens';

/** The fill, border and shadow of everything that floats above the canvas. */
export function createFloatingSurfaceStyle({ colors, isDark }: Theme): ViewStyle {
  return {
    backgroundColor: isDark ? colors.raised : colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: FLOATING_SHADOW,
  };
}
