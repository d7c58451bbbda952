import { fireEvent, screen } from '@testing-library/react-native';

import { createSetupChanges } from '../../../dev/factories/graph';
import { pressControl, renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { createLoadedStore } from '../../../dev/factories/store';
import { DARK_COLORS } from '../../component/theme/colors';
import { commitChanges } from '../../store/core/commitChanges';
import { loadLibrary } from '../../store/core/loadLibrary';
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

it('renders a card for a stored setup', async () => {
  await renderRootScreen();

  expect(await screen.findByLabelText(/^Studio A, 0 devices/)).toBeOnTheScreen();
});

it('offers to show all setups after a search without results', async () => {
  await renderRootScreen();
  await fireEvent.changeText(await screen.findByRole('searchbox'), 'flypack');

  await pressControl('Show all');

  expect(screen.getByLabelText(/^Studio A,/)).toBeOnTheScreen();
});

it('names a new setup after its template when the name field is empty', async () => {
  const store = await renderRootScreen();

  for (const label of ['New', /^Podcast studio/, 'Create']) await pressControl(label);

  const names = Array.from(store.getState().tables.setup.values(), ({ name }) => name);
  expect(names).toEqual(['Studio A', 'Podcast studio']);
});

it('explains a catalogue filter that the search leaves without options', async () => {
  await renderRootScreen();

  await pressControl('Catalogue');
  await fireEvent.changeText(screen.getByLabelText('Search devices'), 'Zeppelin');
  await pressControl('Maker');

  expect(screen.getByText(/^No device matches/)).toBeOnTheScreen();
});

it('refuses a foreign setup file with its cause', async () => {
  const store = await renderRootScreen();
  const bytes = new Uint8Array(Buffer.from('%PDF-1.7'));
  store.services.files.pickFile = async () => ({ status: 'picked', fileName: 'Van.pdf', bytes });

  await pressControl('Import a setup file');

  expect(await screen.findByText('This is not a Loomplan file')).toBeOnTheScreen();
});

it('lets the dark appearance override a light system', async () => {
  await renderRootScreen();
  await pressControl('Settings');

  await pressControl('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: DARK_COLORS.text,
  });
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

it('asks for an update when a newer version has written the database', async () => {
  await renderRootScreen('PRAGMA user_version = 999');

  expect(screen.getByText(/^A newer version of Loomplan/)).toBeOnTheScreen();
});

it('shows the untranslated error only on request', async () => {
  await renderRootScreen('PRAGMA user_version = 999');
  expect(screen.queryByText(/version 999/)).toBeNull();

  await pressControl('Technical details');

  expect(screen.getByText(/version 999/)).toBeOnTheScreen();
});

it('names the storage as the cause of a failed query', async () => {
  await renderRootScreen('DROP TABLE record');

  expect(screen.getByText(/storage could not be read/)).toBeOnTheScreen();
});

it('counts unreadable library records in a banner', async () => {
  await renderRootScreen("UPDATE record SET payload = '{}' WHERE type = 'setup'");

  expect(await screen.findByText('1 item could not be read')).toBeOnTheScreen();
});

it('names damage as the cause of a setup with an invalid record', async () => {
  await renderRootScreen("UPDATE record SET payload = '{}' WHERE type = 'location'");

  await pressControl(/^Studio A/);

  expect(await screen.findByText(/saved data is damaged/)).toBeOnTheScreen();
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
