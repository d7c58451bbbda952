import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipBar } from '../../component/controls/ChipBar';
import { FilterChip } from '../../component/controls/FilterChip';
import { SCREEN_MARGIN } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { DeviceHeader } from '../../types/catalogue';
import { localizeModel } from '../../utils/catalogue/localizeName';

interface PickedDeviceChipsProps {
  pickedDevices: readonly { device: DeviceHeader; count: number }[];
  onRemove: (deviceId: string) => void;
}

/** Keeps the selection in view, latest pick first, while a new search hides its cards. */
export function PickedDeviceChips({
  pickedDevices,
  onRemove,
}: PickedDeviceChipsProps): ReactElement {
  const { translate, language } = useLocalization();
  return (
    <View style={styles.bar}>
      <ChipBar>
        {[...pickedDevices].reverse().map(({ device, count }) => {
          const label = `${count} × ${localizeModel(device, language)}`;
          return (
            <FilterChip
              key={device.id}
              isSelected
              icon={X}
              label={label}
              accessibilityLabel={translate('catalogue.picker.remove', { label })}
              onPress={() => onRemove(device.id)}
            />
          );
        })}
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -SCREEN_MARGIN },
});
