import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/theme';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '../theme/tokens';

/** A screen's scrolling sections, centred at a readable width. */
export function ScrollColumn({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      style={[styles.scrollView, isScrolled && styles.scrolled]}
      contentContainerStyle={[styles.column, { paddingBottom: insets.bottom + SPACING.xl }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The border overlaps that of a bar above, which would otherwise look doubled.
  scrollView: { marginTop: -1, borderTopWidth: 1, borderColor: 'transparent' },
  scrolled: { borderColor: colors.border },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.xl,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
}));
