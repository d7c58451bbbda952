import { useNavigation } from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PatchedPanelsIllustration } from '../../component/canvas/PatchedPanelsIllustration';
import { Button } from '../../component/controls/Button';
import { EmptyState } from '../../component/controls/EmptyState';
import { IconButton } from '../../component/controls/IconButton';
import { LoadingState } from '../../component/controls/LoadingState';
import { Screen } from '../../component/controls/Screen';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useIsWideLayout } from '../../component/theme/useIsWideLayout';
import { openSetup } from '../../store/core/openSetup';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import type { RootNavigation } from '../../types/navigation';
import { ImportDialog } from '../files/ImportDialog';
import { useFileImport } from '../files/useFileImport';
import { SyncChip } from '../sync/SyncChip';
import { NewSetupSheet } from './NewSetupSheet';
import { SetupList } from './SetupList';
import { useSetupList } from './useSetupList';

export function SetupsScreen(): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation<RootNavigation>();
  const { translate } = useLocalization();
  const isWide = useIsWideLayout();
  const items = useSetupList();
  const [isCreating, setIsCreating] = useState(false);
  const fileImport = useFileImport();
  const importAction = {
    label: translate('files.import.action'),
    icon: Import,
    onPress: () => void fileImport.startImport(store.services.files.pickFile),
  };

  function openWorkspace(setupId: string): void {
    navigation.navigate('Workspace', { setupId });
  }

  function openWarnings(setupId: string): void {
    void openSetup(store, setupId);
    openInspector(store, { kind: 'problems' });
    openWorkspace(setupId);
  }

  return (
    <Screen>
      <ScreenHeader title={translate('setups.title')}>
        {isWide && <SyncChip />}
        <IconButton
          variant="secondary"
          icon={importAction.icon}
          accessibilityLabel={importAction.label}
          isDisabled={fileImport.isReading}
          onPress={importAction.onPress}
        />
        <Button
          size="compact"
          icon={Plus}
          label={translate('setups.new')}
          onPress={() => setIsCreating(true)}
        />
      </ScreenHeader>
      {!isWide && <SyncChip style={styles.syncRow} />}
      {!items && <LoadingState label={translate('common.app.loading')} />}
      {items?.length === 0 && (
        <EmptyState
          illustration={<PatchedPanelsIllustration />}
          title={translate('setups.empty')}
          message={translate('setups.emptyHint')}
          action={{
            label: translate('setups.emptyAction'),
            icon: Plus,
            onPress: () => setIsCreating(true),
          }}
          secondaryAction={importAction}
        />
      )}
      {items && items.length > 0 && (
        <SetupList items={items} onOpen={openWorkspace} onOpenWarnings={openWarnings} />
      )}
      {isCreating && (
        <NewSetupSheet onCreated={openWorkspace} onClose={() => setIsCreating(false)} />
      )}
      <ImportDialog fileImport={fileImport} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  syncRow: { flexDirection: 'row', marginTop: -SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
