import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../../component/theme/theme';
import { useAppState } from '../../store/core/storeContext';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppState((state) => state.preferences.appearance);
  const systemColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
