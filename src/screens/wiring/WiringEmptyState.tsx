import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { PatchedPanelsIllustration } from '../../component/canvas/PatchedPanelsIllustration';
import { EmptyState } from '../../component/controls/EmptyState';
import { useLocalization } from '../../store/core/storeContext';
import type { RootNavigation } from '../../types/navigation';

export function WiringEmptyState(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { translate } = useLocalization();
  return (
    <EmptyState
      illustration={<PatchedPanelsIllustration />}
      title={translate('wiring.empty.title')}
      message={translate('wiring.empty.message')}
      action={{
        label: translate('wiring.addDevices'),
        icon: Plus,
        onPress: () => navigation.navigate('DevicePicker'),
      }}
    />
  );
}
