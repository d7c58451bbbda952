import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SetupContent } from '../../../dev/factories/graph';
import { renderInWorkspace } from '../../../dev/factories/renderWithProviders';
import { createTestStore } from '../../../dev/factories/store';
import { createWiredStudio } from '../../../dev/factories/studio';
import { updateWorkspace } from '../../store/core/workspaceCommands';
import { WiringView } from './WiringView';

// With real timers, viewport transitions would finish outside `act`.
jest.useFakeTimers();

async function renderWiringView(content: SetupContent) {
  const store = await createTestStore(content);
  await renderInWorkspace(<WiringView />, store);
  const [view] = screen.container.queryAll(({ props }) => props.onLayout !== undefined);
  await fireEvent(view!, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  return store;
}

it('offers to add devices to an empty setup', async () => {
  await renderWiringView({});

  expect(screen.getByRole('button', { name: 'Add devices' })).toBeOnTheScreen();
});

it('opens a device when VoiceOver activates its panel', async () => {
  const store = await renderWiringView(createWiredStudio());

  await fireEvent(screen.getByRole('button', { name: 'Router, Rear' }), 'accessibilityTap');

  expect(store.getState().workspace.inspectorTarget).toEqual({
    kind: 'device',
    instanceId: 'Router',
  });
});

it('tags only the highlighted cables', async () => {
  const store = await renderWiringView(createWiredStudio());

  await act(() => updateWorkspace(store, { highlightedCableIds: new Set(['D001']) }));

  expect(screen.getByText(/^[VD]001$/, { includeHiddenElements: true })).toHaveTextContent('D001');
});
