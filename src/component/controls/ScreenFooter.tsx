import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/theme';
import { SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Holds the main action of a pushed screen, above the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, SPACING.md) }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  content: { width: '100%', maxWidth: 480, gap: SPACING.sm },
}));
