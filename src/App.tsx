import type { ReactElement } from 'react';

import { AppProviders } from './screens/root/AppProviders';
import { RenderErrorBoundary } from './screens/root/RenderErrorBoundary';
import { RootScreen } from './screens/root/RootScreen';
import type { AppStore } from './store/core/createAppStore';

export function App({ store }: { store: AppStore }): ReactElement {
  return (
    <AppProviders store={store}>
      <RenderErrorBoundary>
        <RootScreen />
      </RenderErrorBoundary>
    </AppProviders>
  );
}
