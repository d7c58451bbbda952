import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../theme/tokens';

/** A horizontally scrolling row of filter chips. It includes the screen margin. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
