import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { ActionSheet } from './ActionSheet';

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
  const { onDismiss } = screen.getByLabelText('Studio A').props;

  await fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  expect(onPress).not.toHaveBeenCalled();

  await act(onDismiss);
  expect(onPress).toHaveBeenCalledTimes(1);
});

it("closes on Android's back button", async () => {
  const { onClose } = await renderActionSheet();

  await fireEvent(screen.getByLabelText('Studio A'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
