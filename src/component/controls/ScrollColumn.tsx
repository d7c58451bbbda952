import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '../theme/tokens';

/** A screen's scrolling sections, centred at a readable width. */
export function ScrollColumn({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, { paddingBottom: insets.bottom + SPACING.xl }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.xl,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
});
