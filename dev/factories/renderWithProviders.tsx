import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '../../src/screens/root/AppProviders';
import { type AppStore, createAppStore } from '../../src/store/core/createAppStore';
import { createTestServices } from './store';

export function renderWithProviders(
  element: ReactElement,
  store: AppStore = createAppStore(createTestServices()),
): ReturnType<typeof render> {
  return render(element, {
    wrapper: ({ children }) => <AppProviders store={store}>{children}</AppProviders>,
  });
}
