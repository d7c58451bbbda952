import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';

/** Two short fields side by side, equally wide. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.field}>{first}</View>
      <View style={styles.field}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
