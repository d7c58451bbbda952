import { screen } from '@testing-library/react-native';

import { pressControl, renderInWorkspace } from '../../../dev/factories/renderWithProviders';
import { createTestStore } from '../../../dev/factories/store';
import { createGalleryContent } from '../../../dev/factories/wiring';
import { SignalPathView } from './SignalPathView';

async function renderSignalPath(content = createGalleryContent()) {
  await renderInWorkspace(<SignalPathView />, await createTestStore(content));
}

it('explains a setup without cables', async () => {
  await renderSignalPath({});

  expect(screen.getByText('No signal to follow yet')).toBeOnTheScreen();
});

it('states the reason of a broken hop', async () => {
  await renderSignalPath();

  expect(screen.getByLabelText(/^Floor monitor, V.*input only takes 3G-SDI/)).toBeOnTheScreen();
});

it('shows what can feed an input', async () => {
  await renderSignalPath();

  await pressControl('What feeds it');

  expect(screen.getAllByLabelText(/^Camera [12], V/)).toHaveLength(2);
});

it('counts what a collapsed branch hides', async () => {
  await renderSignalPath();

  await pressControl('Collapse Router');

  expect(screen.queryByLabelText(/^Gallery monitor, V/)).toBeNull();
  expect(screen.getByLabelText(/^Router, V.*1 destination · 1 broken hop/)).toBeOnTheScreen();
});
