import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Button } from '../../component/controls/Button';
import { OptionPicker } from '../../component/controls/OptionPicker';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';
import { createSetup, openSetupWithDevice } from '../../store/setups/setupCommands';
import type { CatalogueDevice } from '../../types/catalogue';
import type { RootNavigation } from '../../types/navigation';
import { localizeModel } from '../../utils/catalogue/localizeName';
import { sortNaturally } from '../../utils/format/textOrder';
import { SetupNameSheet } from '../setups/SetupNameSheet';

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
    setIsChoosing(false);
    void openSetupWithDevice(store, setupId, device.id);
    navigation.navigate('Workspace', { setupId });
  }

  const nameSheet = isNaming && (
    <SetupNameSheet
      title={translate('setups.newTitle')}
      confirmLabel={translate('common.create')}
      onSubmit={(name) => addToSetup(createSetup(store, name).id)}
      onClose={() => setIsNaming(false)}
    />
  );
  return (
    <>
      <Button
        size={size}
        icon={Plus}
        label={translate('catalogue.addToSetup')}
        onPress={() => (setups.size > 0 ? setIsChoosing(true) : setIsNaming(true))}
      />
      {isChoosing ? (
        <OptionPicker
          title={translate('catalogue.addToSetup')}
          subtitle={localizeModel(device, language)}
          options={sortNaturally(setups.values(), ({ name }) => name).map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          onSelect={addToSetup}
          onClose={() => setIsChoosing(false)}
          footer={
            <>
              <Button
                variant="secondary"
                icon={Plus}
                label={translate('setups.newTitle')}
                onPress={() => setIsNaming(true)}
              />
              {nameSheet}
            </>
          }
        />
      ) : (
        nameSheet
      )}
    </>
  );
}
