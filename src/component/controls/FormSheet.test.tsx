import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl, renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { Button } from './Button';
import { CloseSheetButton } from './CloseSheetButton';
import { FormSheet } from './FormSheet';
import { useSheetDismissal } from './useSheetDismissal';

jest.useFakeTimers();

const onSave = jest.fn();
const onClose = jest.fn();

function Form({ isDirty = false }) {
  const dismissal = useSheetDismissal(onClose);
  return (
    <FormSheet title="New case" isDirty={isDirty} dismissal={dismissal} onClose={onClose}>
      <Button label="Save" onPress={() => dismissal.dismissSheet(onSave)} />
      <CloseSheetButton label="Cancel" />
    </FormSheet>
  );
}

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  it.each(['Save', 'Cancel'])(
    'calls onClose only after the transition that %s starts',
    async (label) => {
      await renderWithProviders(<Form />);

      await fireEvent.press(screen.getByLabelText(label));

      expect(onClose).not.toHaveBeenCalled();
      await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
    },
  );

  it('calls onClose only after the transition that Discard starts', async () => {
    await renderWithProviders(<Form isDirty />);

    await pressControl('Cancel');
    await pressControl('Discard');

    expect(onClose).not.toHaveBeenCalled();
    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });

  it('saves although the back button is pressed during the transition', async () => {
    await renderWithProviders(<Form />);

    await fireEvent.press(screen.getByLabelText('Save'));
    await fireEvent(screen.getByLabelText('New case'), 'requestClose');

    await waitFor(() => expect(onSave).toHaveBeenCalledTimes(1));
  });
});
