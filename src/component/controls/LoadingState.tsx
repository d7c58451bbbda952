import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={colors.textSecondary} />
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  label: { textAlign: 'center' },
});
