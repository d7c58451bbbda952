import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/theme';

/** The height of what lies above the screens, which `KeyboardAvoidingView` does not measure. */
export const ScreenOffsetContext = createContext(0);

/**
 * The root of a screen: clear of the status bar, the side insets and the keyboard. The bottom inset
 * is left to the tab bar or the content, which may scroll under the home indicator.
 */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const screenOffset = useContext(ScreenOffsetContext);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={screenOffset}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.content}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
