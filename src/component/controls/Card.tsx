import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

interface CardProps extends ViewProps {
  isPadded?: boolean;
  isSelected?: boolean;
}

export function Card({
  isPadded = false,
  isSelected = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, isSelected && styles.selected, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  selected: { borderColor: colors.text },
}));
