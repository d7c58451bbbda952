import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  remainderColor?: ColorName;
}

export function ProgressBar({
  accessibilityLabel,
  fraction,
  color = 'success',
  remainderColor = 'border',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.bar}
    >
      {fraction > 0 && (
        <View style={[styles.segment, { flex: fraction * 100, backgroundColor: colors[color] }]} />
      )}
      {fraction < 1 && (
        <View
          style={[
            styles.segment,
            { flex: (1 - fraction) * 100, backgroundColor: colors[remainderColor] },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 6, minWidth: 6, borderRadius: RADIUS.pill },
});
