import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SignalFamily } from '../../types/cabling';
import { useTheme } from '../theme/theme';

export function FamilyDot({ family }: { family: SignalFamily | undefined }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[family ?? 'textSecondary'] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
