import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Button } from '../../component/controls/Button';
import { Screen } from '../../component/controls/Screen';
import { ScreenFooter } from '../../component/controls/ScreenFooter';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { Sheet } from '../../component/controls/Sheet';
import { useSheetDismissal } from '../../component/controls/useSheetDismissal';
import { selectGraph } from '../../store/core/selectors';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';
import { addDevices } from '../../store/devices/deviceCommands';
import type { CatalogueDevice } from '../../types/catalogue';
import type { RootScreenProps } from '../../types/navigation';
import { sumBy } from '../../utils/collections/sumBy';
import { DeviceBrowser } from './DeviceBrowser';
import { DeviceDetail } from './DeviceDetail';
import { DeviceQuantityCard } from './DeviceQuantityCard';
import { PickedDeviceChips } from './PickedDeviceChips';

export function DevicePickerScreen({
  navigation,
  route,
}: RootScreenProps<'DevicePicker'>): ReactElement {
  const store = useAppStore();
  const { translate } = useLocalization();
  const graph = useAppState(selectGraph);
  // Read once, so that the list does not reorder while the screen closes.
  const [recentDeviceIds] = useState(store.getState().preferences.recentDeviceIds);
  const [countsByDeviceId, setCountsByDeviceId] = useState<ReadonlyMap<string, number>>(new Map());
  const [detailDevice, setDetailDevice] = useState<CatalogueDevice>();
  const { dismissalProps, dismissSheet } = useSheetDismissal(() => setDetailDevice(undefined));

  const createdDeviceId = route.params?.createdDeviceId;
  if (createdDeviceId && !countsByDeviceId.has(createdDeviceId)) {
    setCountsByDeviceId(new Map(countsByDeviceId).set(createdDeviceId, 1));
  }

  // A sync may delete the setup or a custom device while the picker is open.
  const pickedDevices = [...countsByDeviceId].flatMap(([deviceId, count]) => {
    const device = graph?.catalogue.findDevice(deviceId);
    return device && count > 0 ? { device, count } : [];
  });
  const totalCount = sumBy(pickedDevices, ({ count }) => count);

  function setCount(deviceId: string, count: number): void {
    store.services.triggerHaptic('selection');
    setCountsByDeviceId((counts) => new Map(counts).set(deviceId, count));
  }

  function addPickedDevices(): void {
    // A second press can arrive while the screen closes.
    if (!navigation.isFocused()) return;
    addDevices(
      store,
      pickedDevices.map(({ device, count }) => ({ catalogueDeviceId: device.id, count })),
    );
    navigation.goBack();
  }

  function pickDetailDevice({ id }: CatalogueDevice): void {
    setCount(id, Math.max(1, countsByDeviceId.get(id) ?? 0));
    dismissSheet();
  }

  return (
    <Screen>
      <ScreenHeader title={translate('catalogue.picker.title')} onBack={navigation.goBack} />
      <DeviceBrowser
        onCreateDevice={(initialName) =>
          navigation.navigate('DeviceEditor', { mode: 'new', initialName, isForPicker: true })
        }
        recentDeviceIds={recentDeviceIds}
        renderCard={(device, width) => (
          <DeviceQuantityCard
            device={device}
            width={width}
            isRecent={recentDeviceIds.includes(device.id)}
            count={countsByDeviceId.get(device.id) ?? 0}
            onChangeCount={(count) => setCount(device.id, count)}
            onShowDetail={() => setDetailDevice(device)}
          />
        )}
      />
      <ScreenFooter
        accessory={
          totalCount > 0 && (
            <PickedDeviceChips
              pickedDevices={pickedDevices}
              onRemove={(deviceId) => setCount(deviceId, 0)}
            />
          )
        }
      >
        <Button
          label={
            totalCount > 0
              ? translate('catalogue.picker.confirm', { count: totalCount })
              : translate('catalogue.picker.nothingPicked')
          }
          isDisabled={totalCount === 0}
          onPress={addPickedDevices}
        />
      </ScreenFooter>
      {detailDevice && (
        <Sheet
          {...dismissalProps}
          hasList
          title={translate('catalogue.picker.detailTitle')}
          onClose={() => setDetailDevice(undefined)}
          footer={
            <Button
              icon={Plus}
              label={translate('catalogue.picker.selectThis')}
              onPress={() => pickDetailDevice(detailDevice)}
            />
          }
        >
          <DeviceDetail device={detailDevice} />
        </Sheet>
      )}
    </Screen>
  );
}
