import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkService } from '../../types/services';

export function createNetworkService(): NetworkService {
  // By default, the library polls a Google server on iOS. A later `configure` call would restore that.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) => {
      // `isConnected` is null while unknown, which must not block a connection attempt.
      const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      );
      // iOS reports no changes while the app is in the background.
      const appStateSubscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') void NetInfo.refresh();
      });
      return () => {
        removeNetworkListener();
        appStateSubscription.remove();
      };
    },
  };
}
