import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Button } from '../../component/controls/Button';
import { selectGraph } from '../../store/core/selectors';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';
import { addDevices } from '../../store/devices/deviceCommands';
import { createSetup, openSetupWithDevice } from '../../store/setups/setupCommands';
import type { CatalogueDevice } from '../../types/catalogue';
import type { RootNavigation } from '../../types/navigation';
import { localizeModel } from '../../utils/catalogue/localizeName';
import { SetupNameSheet } from '../setups/SetupNameSheet';
import { SetupPickerSheet } from './SetupPickerSheet';

interface AddToSetupButtonProps {
  device: CatalogueDevice;
  size: 'regular' | 'compact';
}

export function AddToSetupButton({ device, size }: AddToSetupButtonProps): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation<RootNavigation>();
  const { translate, language } = useLocalization();
  const setups = useAppState((state) => state.tables.setup);
  const [isChoosing, setIsChoosing] = useState(false);
  const [isNaming, setIsNaming] = useState(false);

  function addToSetup(setupId: string): void {
    void openSetupWithDevice(store, setupId, device.id);
    navigation.navigate('Workspace', { setupId }, { pop: true });
  }

  /** Reached from an open setup, the button adds to that one: a second workspace would close it. */
  function handlePress(): void {
    const openSetup = selectGraph(store.getState())?.setup;
    if (openSetup) {
      addDevices(store, [{ catalogueDeviceId: device.id, count: 1 }]);
      navigation.popTo('Workspace', { setupId: openSetup.id });
    } else if (setups.size > 0) {
      setIsChoosing(true);
    } else {
      setIsNaming(true);
    }
  }

  return (
    <>
      <Button
        size={size}
        icon={Plus}
        label={translate('catalogue.addToSetup')}
        onPress={handlePress}
      />
      {isChoosing && (
        <SetupPickerSheet
          deviceName={localizeModel(device, language)}
          onSelect={addToSetup}
          onCreate={() => setIsNaming(true)}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {isNaming && (
        <SetupNameSheet
          title={translate('setups.newTitle')}
          confirmLabel={translate('common.create')}
          onSubmit={(name) => addToSetup(createSetup(store, name).id)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
