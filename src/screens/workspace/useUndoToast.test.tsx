import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_SETUP_ID } from '../../../dev/factories/records';
import { renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { createTestStore } from '../../../dev/factories/store';
import { Button } from '../../component/controls/Button';
import { getOpenGraph } from '../../store/core/selectors';
import { updateSetup } from '../../store/setups/setupCommands';
import { useUndoToast } from './useUndoToast';

function ToastButton() {
  const showUndoToast = useUndoToast();
  return <Button label="Show toast" onPress={() => showUndoToast('Renamed')} />;
}

async function renameWithToast() {
  const store = await createTestStore();
  await renderWithProviders(<ToastButton />, store);
  updateSetup(store, TEST_SETUP_ID, { name: 'Studio B' });
  await fireEvent.press(screen.getByLabelText('Show toast'));
  return store;
}

it('undoes the edit', async () => {
  const store = await renameWithToast();

  await fireEvent.press(screen.getByLabelText('Undo'));

  expect(getOpenGraph(store).setup.name).toBe('Studio A');
});

it('hides the toast after a further edit', async () => {
  const store = await renameWithToast();

  await act(() => updateSetup(store, TEST_SETUP_ID, { revision: '2' }));

  expect(screen.queryByText('Renamed')).toBeNull();
});
