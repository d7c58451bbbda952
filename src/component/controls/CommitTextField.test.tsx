import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createLocalization } from '../../../dev/factories/localization';
import { renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { parseName } from '../../utils/format/parseInput';
import { Button } from './Button';
import { CommitTextField } from './CommitTextField';

async function typeName(text) {
  const onCommit = jest.fn();
  await renderWithProviders(
    <>
      <CommitTextField
        label="Name"
        value="Studio A"
        parse={(input) => parseName(input, createLocalization())}
        onCommit={onCommit}
      />
      <Button label="Duplicate" onPress={jest.fn()} />
    </>,
  );
  const field = screen.getByLabelText('Name');
  await fireEvent.changeText(field, text);
  return { field, onCommit };
}

it('commits the parsed value on blur', async () => {
  const { field, onCommit } = await typeName(' Studio B ');

  await fireEvent(field, 'blur');

  expect(onCommit.mock.calls).toEqual([['Studio B']]);
});

it('commits once when a blur follows a submit', async () => {
  const { field, onCommit } = await typeName('Studio B');

  await fireEvent(field, 'submitEditing');
  await fireEvent(field, 'blur');

  expect(onCommit).toHaveBeenCalledTimes(1);
});

it('commits when a press on another control begins', async () => {
  const { onCommit } = await typeName('Studio B');

  await userEvent.press(screen.getByRole('button', { name: 'Duplicate' }));

  expect(onCommit.mock.calls).toEqual([['Studio B']]);
});

it('commits on unmount', async () => {
  const { onCommit } = await typeName('Studio B');

  await screen.rerender(<></>);

  expect(onCommit.mock.calls).toEqual([['Studio B']]);
});

it('keeps invalid text beside its error', async () => {
  const { field } = await typeName('a'.repeat(81));

  await fireEvent(field, 'blur');

  expect(field).toHaveDisplayValue('a'.repeat(81));
  expect(screen.getByText('Use 80 characters at most.')).toBeOnTheScreen();
});

it('reports invalid text that an unmount discards', async () => {
  const { onCommit } = await typeName('');

  await screen.rerender(<></>);

  expect(onCommit).not.toHaveBeenCalled();
  expect(screen.getByText('“Name” was not changed. Enter a name.')).toBeOnTheScreen();
});
