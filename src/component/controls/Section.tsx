import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { SectionHeading } from './SectionHeading';

export interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View>
      {title !== undefined && <SectionHeading title={title} />}
      {children}
      {footnote !== undefined && (
        <AppText variant="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footnote: { paddingTop: SPACING.sm } });
