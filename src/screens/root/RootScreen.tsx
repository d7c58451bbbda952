import type { ReactElement } from 'react';

import { ErrorState } from '../../component/controls/ErrorState';
import { LoadingState } from '../../component/controls/LoadingState';
import { Screen } from '../../component/controls/Screen';
import { loadLibrary } from '../../store/core/loadLibrary';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';
import { useAutomaticSync } from '../../store/sync/syncHooks';
import { OpenedFileDialog } from '../files/OpenedFileDialog';
import { RootNavigator } from '../navigation/RootNavigator';
import { StorageBanners } from './StorageBanners';

export function RootScreen(): ReactElement {
  const store = useAppStore();
  const { translate } = useLocalization();
  const libraryLoad = useAppState((state) => state.libraryLoad);
  useAutomaticSync();

  if (libraryLoad.status === 'ready') {
    return (
      <StorageBanners>
        <RootNavigator />
        <OpenedFileDialog />
      </StorageBanners>
    );
  }
  return (
    <Screen>
      {libraryLoad.status === 'loading' ? (
        <LoadingState label={translate('common.app.loading')} />
      ) : (
        <ErrorState
          title={translate('common.app.loadFailed')}
          message={translate(`common.app.loadProblems.${libraryLoad.problem}`)}
          detail={libraryLoad.detail}
          onRetry={() => void loadLibrary(store)}
        />
      )}
    </Screen>
  );
}
