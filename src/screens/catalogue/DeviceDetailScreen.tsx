import type { ReactElement } from 'react';

import { Screen } from '../../component/controls/Screen';
import { ScreenFooter } from '../../component/controls/ScreenFooter';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { selectCatalogue } from '../../store/core/selectors';
import { useAppState, useLocalization } from '../../store/core/storeContext';
import type { RootScreenProps } from '../../types/navigation';
import { DeviceEditButtons } from '../deviceEditor/DeviceEditButtons';
import { AddToSetupButton } from './AddToSetupButton';
import { DeletedDeviceScreen } from './DeletedDeviceScreen';
import { DeviceDetail } from './DeviceDetail';

export function DeviceDetailScreen({
  navigation,
  route,
}: RootScreenProps<'DeviceDetail'>): ReactElement {
  const { translate } = useLocalization();
  const device = useAppState(selectCatalogue).findDevice(route.params.deviceId);
  if (!device) return <DeletedDeviceScreen onBack={navigation.goBack} />;
  return (
    <Screen>
      <ScreenHeader title={translate('catalogue.title')} onBack={navigation.goBack} />
      <DeviceDetail
        key={device.id}
        device={device}
        actions={<DeviceEditButtons deviceId={device.id} onDeleted={navigation.goBack} />}
        footer={
          <ScreenFooter>
            <AddToSetupButton device={device} size="regular" />
          </ScreenFooter>
        }
      />
    </Screen>
  );
}
