import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/theme';
import { SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { useIsLowLayout } from '../theme/useIsLowLayout';
import { useIsWideLayout } from '../theme/useIsWideLayout';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

interface ScreenFooterProps {
  /** Shown above the action, or beside it in the wide layout. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** Holds the main action of a pushed screen, above the home indicator. */
export function ScreenFooter({ accessory, children }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  // With the keyboard, the footer would leave a low window no height for the content.
  const isHidden = useIsLowLayout() && isKeyboardVisible;
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.footer,
        isWide && styles.wideFooter,
        isHidden && styles.hidden,
        { paddingBottom: Math.max(bottomInset, SPACING.md) },
      ]}
    >
      {accessory ? <View style={isWide && styles.wideAccessory}>{accessory}</View> : null}
      <View style={[styles.actions, isWide && styles.wideActions]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  wideFooter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xl,
  },
  hidden: { display: 'none' },
  wideAccessory: { flex: 1 },
  actions: { gap: SPACING.sm },
  wideActions: { width: 360, maxWidth: '100%' },
}));
