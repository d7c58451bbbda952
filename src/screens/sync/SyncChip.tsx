import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Chip } from '../../component/controls/Chip';
import { useLocalization } from '../../store/core/storeContext';
import { useSyncState } from '../../store/sync/syncHooks';
import type { RootNavigation } from '../../types/navigation';

/** Appears only while there is a sync problem, and leads to its explanation. */
export function SyncChip({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const { translate } = useLocalization();
  const problem = useSyncState((state) => state.problem);
  if (!problem) return null;
  const label = translate('sync.notSynced');
  return (
    <View style={style}>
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
