import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSetupChanges } from '../../../dev/factories/graph';
import { createSetup, TEST_SETUP_ID } from '../../../dev/factories/records';
import { renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { createLoadedStore } from '../../../dev/factories/store';
import { commitChanges } from '../../store/core/commitChanges';
import { loadLibrary } from '../../store/core/loadLibrary';
import { openInspector } from '../../store/core/workspaceCommands';
import { deleteRecord } from '../../utils/records/recordChanges';
import { RootScreen } from './RootScreen';

/** `sql` runs on the stored setup before the library loads. */
async function renderRootScreen(sql) {
  const store = await createLoadedStore();
  commitChanges(store, createSetupChanges());
  await store.database.flushWrites();
  if (sql) await store.services.sqlDriver.executeTransaction([{ sql }]);
  await loadLibrary(store);
  await renderWithProviders(<RootScreen />, store);
  return store;
}

async function pressControl(label) {
  const [control] = await screen.findAllByLabelText(label);
  await fireEvent.press(control);
}

it('renders a card for a stored setup', async () => {
  await renderRootScreen();

  expect(await screen.findByLabelText(/^Studio A, 0 devices/)).toBeOnTheScreen();
});

it('renders a device of the catalogue', async () => {
  await renderRootScreen();

  await pressControl('Catalogue');
  await fireEvent.changeText(screen.getByLabelText('Search devices'), 'sm58');
  await pressControl(/^SM58/);

  expect(screen.getByText('No signal passes through this device.')).toBeOnTheScreen();
});

it('renders the licence of the fonts', async () => {
  await renderRootScreen();

  for (const label of ['Settings', /^About Loomplan/, 'Open-source licences', /^IBM Plex/]) {
    await pressControl(label);
  }

  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});

it('saves typed text when the workspace closes', async () => {
  const store = await renderRootScreen();
  await pressControl(/^Studio A/);
  await screen.findByLabelText('Setup menu');
  await act(() => openInspector(store, { kind: 'setup' }));

  await fireEvent.changeText(screen.getByLabelText('Author'), 'Kim');
  await pressControl('Back');

  expect(store.getState().tables.setup.get(TEST_SETUP_ID).author).toBe('Kim');
});

it('explains a library that fails to load', async () => {
  await renderRootScreen('PRAGMA user_version = 999');

  expect(screen.getByText('Your setups could not be loaded')).toBeOnTheScreen();
});

it('counts unreadable library records in a banner', async () => {
  await renderRootScreen("UPDATE record SET payload = '{}' WHERE type = 'setup'");

  expect(await screen.findByText('1 item could not be read')).toBeOnTheScreen();
});

it('explains a setup that fails to open', async () => {
  await renderRootScreen("UPDATE record SET payload = '{}' WHERE type = 'location'");

  await pressControl(/^Studio A/);

  expect(await screen.findByText('This setup could not be opened')).toBeOnTheScreen();
});

it('explains that the open setup was deleted on another device', async () => {
  const store = await renderRootScreen();
  await pressControl(/^Studio A/);
  await screen.findByLabelText('Setup menu');

  await act(() => commitChanges(store, [deleteRecord('setup', createSetup())]));

  expect(screen.getByText('This setup was deleted')).toBeOnTheScreen();
});

it('shows a failed save until its retry succeeds', async () => {
  const store = await renderRootScreen();
  await screen.findByLabelText(/^Studio A, 0 devices/);
  await pressControl('Settings');
  const transactionSpy = jest
    .spyOn(store.services.sqlDriver, 'executeTransaction')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await pressControl('Feet');
  expect(await screen.findByText('Changes are not saved yet')).toBeOnTheScreen();

  transactionSpy.mockRestore();
  await pressControl('Try again');
  expect(screen.queryByText('Changes are not saved yet')).toBeNull();
});
