import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../component/controls/Chip';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { useSyncState } from '../../store/sync/syncHooks';
import type { RootNavigation } from '../../types/navigation';

/** Appears only while there is a sync problem, and leads to its explanation. */
export function SyncChip(): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const { translate } = useLocalization();
  const problem = useSyncState((state) => state.problem);
  if (!problem) return null;
  const label = translate('sync.notSynced');
  return (
    <View style={styles.row}>
      <Chip
        tone="warning"
        icon={CloudOff}
        label={label}
        accessibilityLabel={`${label}, ${translate(`sync.status.${problem}.title`)}`}
        onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginTop: -SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
