import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Icon } from '../../component/controls/Icon';
import { getToneColorName } from '../../component/theme/colors';
import { STATUS_ICONS } from '../../component/theme/icons';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { PatchRow } from '../../types/lists';
import { describePatchStatus } from '../../utils/lists/describeRows';

/** Names the rules that a cable breaks, accepted or not. */
export function PatchStatusLine({ row }: { row: PatchRow }): ReactElement | null {
  const localization = useLocalization();
  if (row.status === 'ok') return null;
  const tone = row.status === 'exception' ? 'neutral' : row.status;
  const color = getToneColorName(tone);
  return (
    <View style={styles.line}>
      <Icon icon={STATUS_ICONS[tone]} color={color} size={14} />
      <AppText variant="secondary" color={color} style={styles.text}>
        {describePatchStatus(row, localization)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: 2 },
  text: { flex: 1 },
});
