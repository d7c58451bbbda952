import { type ReactElement, type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '../../component/controls/ToastProvider';
import { ToastViewport } from '../../component/controls/ToastViewport';
import { createSheetQueue, SheetQueueContext } from '../../component/controls/useSheetQueue';
import { GradientContext } from '../../component/theme/Gradient';
import type { AppStore } from '../../store/core/createAppStore';
import { AppStoreContext } from '../../store/core/storeContext';
import { AppearanceProvider } from './AppearanceProvider';

interface AppProvidersProps {
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ store, children }: AppProvidersProps): ReactElement {
  const [sheetQueue] = useState(createSheetQueue);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppStoreContext value={store}>
          <I18nextProvider i18n={store.i18n}>
            <GradientContext value={store.services.LinearGradient}>
              <AppearanceProvider>
                <ToastProvider>
                  <SheetQueueContext value={sheetQueue}>{children}</SheetQueueContext>
                  <ToastViewport />
                </ToastProvider>
              </AppearanceProvider>
            </GradientContext>
          </I18nextProvider>
        </AppStoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
