import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { SegmentedControl } from './SegmentedControl';

interface SegmentedRowProps<Value> {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The control moves below the title when both do not fit on one line. */
export function SegmentedRow<Value extends string | number>({
  title,
  ...controlProps
}: SegmentedRowProps<Value>): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="bodyMedium" style={styles.title}>
        {title}
      </AppText>
      <SegmentedControl
        {...controlProps}

        accessibilityLabel={title}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  // The title takes the free space of a shared line; on its own line the control fills it.
  title: { flexGrow: 1000 },
  control: { flexGrow: 1, minWidth: 184, maxWidth: '100%' },
});
