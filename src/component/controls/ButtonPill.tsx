import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

/** Joins icon buttons. The fill is lower than their touch targets, to stay clear of row dividers. */
export function ButtonPill({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      <View style={[StyleSheet.absoluteFill, styles.fill]} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  fill: {
    top: SPACING.xs,
    bottom: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.raised,
  },
}));
