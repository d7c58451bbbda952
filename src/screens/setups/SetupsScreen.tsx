import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Button } from '../../component/controls/Button';
import { EmptyState } from '../../component/controls/EmptyState';
import { LoadingState } from '../../component/controls/LoadingState';
import { Screen } from '../../component/controls/Screen';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import type { RootNavigation } from '../../types/navigation';
import { NewSetupSheet } from './NewSetupSheet';
import { SetupList } from './SetupList';
import { useSetupList } from './useSetupList';
import { WiringIllustration } from './WiringIllustration';

export function SetupsScreen(): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation<RootNavigation>();
  const { translate } = useLocalization();
  const items = useSetupList();
  const [isCreating, setIsCreating] = useState(false);

  function openWorkspace(setupId: string): void {
    navigation.navigate('Workspace', { setupId });
  }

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
      {!items && <LoadingState label={translate('common.app.loading')} />}
      {items?.length === 0 && (
        <EmptyState
          illustration={<WiringIllustration />}
          title={translate('setups.empty')}
          message={translate('setups.emptyHint')}
          action={{
            label: translate('setups.emptyAction'),
            icon: Plus,
            onPress: () => setIsCreating(true),
          }}
        />
      )}
      {items && items.length > 0 && <SetupList items={items} onOpen={openWorkspace} />}
      {isCreating && (
        <NewSetupSheet onCreated={openWorkspace} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}
