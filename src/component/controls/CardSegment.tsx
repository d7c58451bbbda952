import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One row of a card in a virtualised list, where no single view can enclose all rows. */
export function CardSegment({ isFirst, isLast, style, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
