import { type ReactElement, useEffect, useState } from 'react';

import { AppProviders } from './screens/root/AppProviders';
import { RenderErrorBoundary } from './screens/root/RenderErrorBoundary';
import { RootScreen } from './screens/root/RootScreen';
import { createAppStore } from './store/core/createAppStore';
import { loadLibrary } from './store/core/loadLibrary';
import type { Services } from './types/services';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    void loadLibrary(store);
  }, [store]);

  return (
    <AppProviders store={store}>
      <RenderErrorBoundary>
        <RootScreen />
      </RenderErrorBoundary>
    </AppProviders>
  );
}
