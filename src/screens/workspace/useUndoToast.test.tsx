import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_SETUP_ID } from '../../../dev/factories/records';
import { renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { createTestStore } from '../../../dev/factories/store';
import { Button } from '../../component/controls/Button';
import { getOpenGraph } from '../../store/core/selectors';
import { updateSetup } from '../../store/setups/setupCommands';
import { useUndoToast } from './useUndoToast';

function RenameButton({ store }) {
  const showUndoToast = useUndoToast();
  function renameSetup() {
    updateSetup(store, TEST_SETUP_ID, { name: 'Studio B' });
    showUndoToast('Renamed');
  }
  return <Button label="Rename" onPress={renameSetup} />;
}

async function renameWithToast() {
  const store = await createTestStore();
  await renderWithProviders(<RenameButton store={store} />, store);
  await fireEvent.press(screen.getByLabelText('Rename'));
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

it('offers no Undo when the edit changed nothing', async () => {
  await renameWithToast();

  await fireEvent.press(screen.getByLabelText('Rename'));

  expect(screen.queryByLabelText('Undo')).toBeNull();
});
