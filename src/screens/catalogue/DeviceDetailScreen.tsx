import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { EmptyState } from '../../component/controls/EmptyState';
import { Screen } from '../../component/controls/Screen';
import { ScreenFooter } from '../../component/controls/ScreenFooter';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { selectCatalogue } from '../../store/core/selectors';
import { useAppState, useLocalization } from '../../store/core/storeContext';
import type { RootScreenProps } from '../../types/navigation';
import { DeviceEditButtons } from '../deviceEditor/DeviceEditButtons';
import { AddToSetupButton } from './AddToSetupButton';
import { DeviceDetail } from './DeviceDetail';

export function DeviceDetailScreen({
  navigation,
  route,
}: RootScreenProps<'DeviceDetail'>): ReactElement {
  const { translate } = useLocalization();
  const device = useAppState(selectCatalogue).findDevice(route.params.deviceId);
  return (
    <Screen>
      <ScreenHeader title={translate('catalogue.title')} onBack={navigation.goBack} />
      {device ? (
        <>
          <DeviceDetail
            key={device.id}
            device={device}
            actions={<DeviceEditButtons deviceId={device.id} onDeleted={navigation.goBack} />}
          />
          <ScreenFooter>
            <AddToSetupButton device={device} size="regular" />
          </ScreenFooter>
        </>
      ) : (
        <EmptyState
          icon={Trash2}
          title={translate('catalogue.deviceDeleted')}
          action={{ label: translate('catalogue.backToCatalogue'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
