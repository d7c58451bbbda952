import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useEffect } from 'react';

import { EmptyState } from '../../component/controls/EmptyState';
import { ErrorState } from '../../component/controls/ErrorState';
import { LoadingState } from '../../component/controls/LoadingState';
import { Screen } from '../../component/controls/Screen';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { closeSetup, openSetup } from '../../store/core/openSetup';
import { selectGraph } from '../../store/core/selectors';
import {
  SetupGraphContext,
  useAppState,
  useAppStore,
  useLocalization,
} from '../../store/core/storeContext';
import type { RootScreenProps } from '../../types/navigation';
import { Workspace } from './Workspace';

export function WorkspaceScreen({ navigation, route }: RootScreenProps<'Workspace'>): ReactElement {
  const { setupId } = route.params;
  const store = useAppStore();
  const { translate } = useLocalization();
  const graph = useAppState(selectGraph);
  const setup = useAppState((state) => state.tables.setup.get(setupId));
  const setupLoad = useAppState((state) => state.setupLoad);

  useEffect(() => {
    const isOpen = (): boolean => store.getState().openSetupId === setupId;
    // The caller may have opened the setup already, to edit it before it appears.
    if (!isOpen()) void openSetup(store, setupId);
    return () => {
      if (isOpen()) closeSetup(store);
    };
  }, [store, setupId]);

  if (graph?.setup.id === setupId) {
    return (
      <SetupGraphContext value={graph}>
        <Workspace />
      </SetupGraphContext>
    );
  }

  const backAction = {
    label: translate('workspace.backToSetups'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Setups' }),
  };
  return (
    <Screen>
      <ScreenHeader title={setup?.name ?? translate('setups.title')} onBack={navigation.goBack} />
      {!setup && (
        <EmptyState
          icon={Trash2}
          title={translate('workspace.deleted')}
          message={translate('workspace.deletedHint')}
          action={backAction}
        />
      )}
      {setup && setupLoad.status === 'loading' && (
        <LoadingState label={translate('workspace.loading')} />
      )}
      {setup && setupLoad.status === 'failed' && (
        <ErrorState
          title={translate('workspace.loadFailed')}
          message={translate(`common.app.loadProblems.${setupLoad.problem}`)}
          detail={setupLoad.detail}
          onRetry={() => void openSetup(store, setupId)}
          secondaryAction={backAction}
        />
      )}
    </Screen>
  );
}
