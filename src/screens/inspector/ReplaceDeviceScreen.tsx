import { type ReactElement, useEffect, useState } from 'react';

import { Screen } from '../../component/controls/Screen';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { selectGraph } from '../../store/core/selectors';
import { useAppState, useLocalization } from '../../store/core/storeContext';
import type { CatalogueDevice } from '../../types/catalogue';
import type { RootScreenProps } from '../../types/navigation';
import { DeviceBrowser } from '../catalogue/DeviceBrowser';
import { DeviceCard } from '../catalogue/DeviceCard';
import { ReplacementSheet } from './ReplacementSheet';

export function ReplaceDeviceScreen({
  navigation,
  route,
}: RootScreenProps<'ReplaceDevice'>): ReactElement {
  const { translate } = useLocalization();
  const graph = useAppState(selectGraph);
  const [pickedDevice, setPickedDevice] = useState<CatalogueDevice>();
  const instance = graph?.instances.get(route.params.instanceId);

  // A sync may delete the setup or the device while this screen is open.
  useEffect(() => {
    if (!instance) navigation.goBack();
  }, [instance, navigation]);

  const category = instance && graph?.catalogue.findDevice(instance.catalogueDeviceId)?.category;
  return (
    <Screen>
      <ScreenHeader
        title={translate('inspector.replace.title', { name: instance?.name })}
        onBack={navigation.goBack}
      />
      <DeviceBrowser
        initialCategory={category}
        renderCard={(device, width) => (
          <DeviceCard
            device={device}
            width={width}
            isSelected={device === pickedDevice}
            onPress={() => setPickedDevice(device)}
            accessory={null}
            accessoryWidth={0}
            tag={
              device.id === instance?.catalogueDeviceId
                ? translate('inspector.replace.current')
                : undefined
            }
          />
        )}
      />
      {graph && instance && pickedDevice && (
        <ReplacementSheet
          graph={graph}
          instance={instance}
          device={pickedDevice}
          onReplaced={navigation.goBack}
          onClose={() => setPickedDevice(undefined)}
        />
      )}
    </Screen>
  );
}
