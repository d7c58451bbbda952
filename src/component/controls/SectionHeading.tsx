import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColorName, type Tone } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  tone?: Tone;
  trailing?: ReactNode;
}

export function SectionHeading({
  title,
  tone = 'neutral',
  trailing,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="label" color={getToneColorName(tone)} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
});
