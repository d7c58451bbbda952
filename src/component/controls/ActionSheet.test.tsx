import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { ActionSheet } from './ActionSheet';

jest.useFakeTimers();

async function renderActionSheet() {
  const onPress = jest.fn();
  const onClose = jest.fn();
  await renderWithProviders(
    <ActionSheet title="Studio A" actions={[{ label: 'Share', onPress }]} onClose={onClose} />,
  );
  return { onPress, onClose };
}

it('runs the action only after iOS has dismissed the modal', async () => {
  const { onPress } = await renderActionSheet();

  await fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  const { onDismiss } = screen.getByLabelText('Studio A').props;
  await waitFor(() => expect(screen.queryByLabelText('Studio A')).toBeNull());
  expect(onPress).not.toHaveBeenCalled();

  await act(onDismiss);
  expect(onPress).toHaveBeenCalledTimes(1);
});

it("closes on Android's back button", async () => {
  const { onClose } = await renderActionSheet();

  await fireEvent(screen.getByLabelText('Studio A'), 'requestClose');

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});
