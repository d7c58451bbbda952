import { createContext, useContext } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { memoizeByObject } from '../../utils/collections/memoize';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** The strongest tint behind text of the same colour that keeps a contrast of 4.5:1. */
  tintOpacity: number;
}

export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS, tintOpacity: 0.18 };
export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS, tintOpacity: 0.11 };

export const ThemeContext = createContext(DARK_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is created once for each theme. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (theme: Theme) => Styles): () => Readonly<Styles> {
  const getStyles = memoizeByObject((theme: Theme) => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
