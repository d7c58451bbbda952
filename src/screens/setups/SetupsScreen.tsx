import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Button } from '../../component/controls/Button';
import { Row } from '../../component/controls/Row';
import { Screen } from '../../component/controls/Screen';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';
import { createSetup } from '../../store/setups/setupCommands';
import type { RootNavigation } from '../../types/navigation';
import { SetupNameSheet } from './SetupNameSheet';

export function SetupsScreen(): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation<RootNavigation>();
  const { translate } = useLocalization();
  const setups = useAppState((state) => state.tables.setup);
  const [isCreating, setIsCreating] = useState(false);
  const openWorkspace = (setupId: string): void => navigation.navigate('Workspace', { setupId });
  return (
    <Screen>
      <ScreenHeader title={translate('setups.title')}>
        <Button
          size="compact"
          icon={Plus}
          label={translate('setups.new')}
          onPress={() => setIsCreating(true)}
        />
      </ScreenHeader>
      {[...setups.values()].map(({ id, name }) => (
        <Row key={id} title={name} onPress={() => openWorkspace(id)} />
      ))}
      {isCreating && (
        <SetupNameSheet
          title={translate('setups.newTitle')}
          confirmLabel={translate('common.create')}
          onSubmit={(name) => openWorkspace(createSetup(store, name).id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
