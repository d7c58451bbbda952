import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Icon } from '../../component/controls/Icon';
import { FamilyDot } from '../../component/lists/FamilyDot';
import { SPACING } from '../../component/theme/tokens';
import { useLineHeight } from '../../component/theme/useLineHeight';
import { useLocalization } from '../../store/core/storeContext';
import type { PatchRow } from '../../types/lists';
import { getEndDeviceName, getEndSocketLabel } from '../../utils/lists/describeRows';

export const END_MARKER_SIZE = 14;

interface PatchEndTextProps {
  row: PatchRow;
  end: 'from' | 'to';
  style?: StyleProp<ViewStyle>;
}

export function PatchEndText({ row, end, style }: PatchEndTextProps): ReactElement {
  const localization = useLocalization();
  const lineHeight = useLineHeight('bodyMedium');
  return (
    <View style={[styles.end, style]}>
      <View style={[styles.marker, { height: lineHeight }]}>
        {end === 'from' ? (
          <FamilyDot family={row.family} />
        ) : (
          <Icon icon={ArrowRight} color={row.family} size={END_MARKER_SIZE} />
        )}
      </View>
      <AppText variant="bodyMedium" style={styles.text}>
        {getEndDeviceName(row[end], localization)}
        <AppText color="textSecondary">{` · ${getEndSocketLabel(row[end])}`}</AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  end: { flexDirection: 'row', gap: SPACING.sm },
  marker: { width: END_MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
});
