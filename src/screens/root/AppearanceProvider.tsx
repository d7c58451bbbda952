import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../../component/theme/theme';
import { useAppState } from '../../store/core/storeContext';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppState((state) => state.preferences.appearance);
  const systemColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';

  // System views follow this: the share sheet, pickers and, inside the iOS navigator, the status bar.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
