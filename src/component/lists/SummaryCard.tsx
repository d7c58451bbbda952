import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../controls/AppText';
import { Card } from '../controls/Card';
import { SPACING } from '../theme/tokens';

interface SummaryCardProps {
  figure: string;
  /** Continues the sentence that `figure` starts. */
  caption: string;
  children?: ReactNode;
}

export function SummaryCard({ figure, caption, children }: SummaryCardProps): ReactElement {
  return (
    <Card isPadded>
      <View accessible role="heading" aria-label={`${figure} ${caption}`} style={styles.line}>
        <AppText variant="headline" style={styles.figure}>
          {figure}
        </AppText>
        <AppText color="textSecondary" style={styles.caption}>
          {caption}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  figure: { fontSize: 26, lineHeight: 32 },
  caption: { flexShrink: 1 },
});
