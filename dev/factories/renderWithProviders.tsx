import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import type { TestInstance } from 'test-renderer';

import { AppProviders } from '../../src/screens/root/AppProviders';
import { type AppStore, createAppStore } from '../../src/store/core/createAppStore';
import { selectGraph } from '../../src/store/core/selectors';
import { SetupGraphContext, useAppState } from '../../src/store/core/storeContext';
import { createTestServices } from './store';

export function renderWithProviders(
  element: ReactElement,
  store: AppStore = createAppStore(createTestServices()),
): ReturnType<typeof render> {
  return render(element, {
    wrapper: ({ children }) => <AppProviders store={store}>{children}</AppProviders>,
  });
}

function OpenSetup({ children }: { children: ReactElement }): ReactElement {
  return (
    <NavigationContainer>
      <SetupGraphContext value={useAppState(selectGraph)}>{children}</SetupGraphContext>
    </NavigationContainer>
  );
}

/** Renders a part of the workspace, which follows the open setup of `store`. */
export function renderInWorkspace(
  element: ReactElement,
  store: AppStore,
): ReturnType<typeof render> {
  return renderWithProviders(<OpenSetup>{element}</OpenSetup>, store);
}

function findModal(element: TestInstance | null): TestInstance | null {
  return !element || element.type === 'Modal' ? element : findModal(element.parent);
}

/** Waits for a control with `label`, and presses the last, which is that of the top sheet. */
export async function pressControl(label: string | RegExp): Promise<void> {
  const control = (await screen.findAllByLabelText(label)).at(-1)!;
  const reportDismissal = findModal(control)?.props.onDismiss;
  await fireEvent.press(control);
  // A closing sheet waits for this event of iOS, which the mocked `Modal` never sends.
  if (reportDismissal) await act(reportDismissal);
}
