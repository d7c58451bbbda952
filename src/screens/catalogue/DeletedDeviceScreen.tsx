import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { EmptyState } from '../../component/controls/EmptyState';
import { Screen } from '../../component/controls/Screen';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { useLocalization } from '../../store/core/storeContext';

export function DeletedDeviceScreen({ onBack }: { onBack: () => void }): ReactElement {
  const { translate } = useLocalization();
  return (
    <Screen>
      <ScreenHeader title={translate('catalogue.title')} onBack={onBack} />
      <EmptyState
        icon={Trash2}
        title={translate('catalogue.deviceDeleted')}
        message={translate('catalogue.deviceDeletedHint')}
        action={{ label: translate('catalogue.backToCatalogue'), onPress: onBack }}
      />
    </Screen>
  );
}
