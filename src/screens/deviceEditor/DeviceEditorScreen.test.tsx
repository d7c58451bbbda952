import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCustomDevice } from '../../../dev/factories/devices';
import { createCable, createInstance, createRackCase } from '../../../dev/factories/records';
import { pressControl, renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { createTestStore } from '../../../dev/factories/store';
import { DEVICE_IDS } from '../../../dev/factories/testDeviceIds';
import { DeviceEditButtons } from './DeviceEditButtons';
import { DeviceEditorScreen } from './DeviceEditorScreen';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();

/** The custom device is cabled, and fills the lowest unit of its case. */
const CONTENT = {
  customDevices: [createCustomDevice('tally', { sockets: [{ id: 'IN' }] })],
  rackCases: [createRackCase({ id: 'case', name: 'Video case' })],
  instances: [
    createInstance('Camera', DEVICE_IDS.camera3g),
    createInstance('Tally', 'tally', { caseId: 'case', rackUnitTop: 1 }),
  ],
  cables: [createCable('Camera/sdi-out', 'Tally/IN', { cableNumber: 'V007' })],
};
const EDIT_SOURCE = { mode: 'edit', deviceId: 'tally' };

async function renderEditor(source = { mode: 'new' }, services = {}) {
  const store = await createTestStore(CONTENT, services);
  const routes = [{ name: 'DeviceDetail' }, { name: 'DeviceEditor', params: source }];
  await renderWithProviders(
    <NavigationContainer initialState={{ routes }}>
      <Stack.Navigator>
        <Stack.Screen name="DeviceDetail">
          {() => <DeviceEditButtons deviceId="tally" />}
        </Stack.Screen>
        <Stack.Screen name="DeviceEditor" component={DeviceEditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    store,
  );
  await fireEvent(screen.getByTestId('editor-stage'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 232 } },
  });
  return store;
}

async function pressControls(...labels) {
  for (const label of labels) await pressControl(label);
}

it('returns to the form and names each missing field on save', async () => {
  await renderEditor();

  await pressControls('Sockets', 'Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
});

it('saves the typed fields and the added socket', async () => {
  const store = await renderEditor();
  await fireEvent.changeText(screen.getByLabelText('Name'), ' Stage box ');
  await fireEvent.changeText(screen.getByLabelText('Weight'), '2,5');

  await pressControls(/^Category/);
  await pressControls('Camera');
  await pressControls('Sockets', 'XLR mic in', 'Add one', 'Save');

  await waitFor(() =>
    expect([...store.getState().tables.customDevice.values()]).toMatchObject([
      { id: 'tally' },
      { model: 'Stage box', weightKg: 2.5, sockets: [{ label: 'MIC IN 1', level: 'mic' }] },
    ]),
  );
});

it('undoes and redoes an added row', async () => {
  await renderEditor();

  await pressControls('Sockets', 'Add a row', 'Add 8 sockets', 'Undo');
  expect(screen.queryByText('All sockets')).toBeNull();
  await pressControls('Redo');

  expect(screen.getByLabelText('All sockets, 8')).toBeOnTheScreen();
});

it.each([
  ['permissionDenied', 'No access to the camera'],
  ['unreadable', 'This picture could not be read'],
])('explains the picker result %s and keeps the draft', async (status, message) => {
  await renderEditor({ mode: 'new' }, { pickImage: async () => ({ status }) });
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Stage box');

  await pressControls('Panel', 'Take a photo');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  await pressControls('Device');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stage box');
});

it('leaves with unsaved changes only after a confirmation', async () => {
  await renderEditor();

  await pressControls('Increase Height', 'Back');
  expect(screen.getByText('New device')).toBeOnTheScreen();
  await pressControls('Discard');

  await waitFor(() => expect(screen.queryByText('New device')).toBeNull());
});

it('names the cable of a socket that cannot be deleted', async () => {
  await renderEditor(EDIT_SOURCE);

  await pressControls('Sockets', /^All sockets/);
  await pressControls(/^IN,/);
  await pressControls('Delete socket');

  expect(await screen.findByText('V007')).toBeOnTheScreen();
});

it('names the case that a new height does not fit', async () => {
  await renderEditor(EDIT_SOURCE);

  await pressControls('Increase Height', 'Save');

  expect(await screen.findByText('Studio A · Video case')).toBeOnTheScreen();
});

it('names the setup of a device that cannot be deleted', async () => {
  await renderEditor(EDIT_SOURCE);

  await pressControls('Back', 'Delete device');

  expect(await screen.findByText('Studio A')).toBeOnTheScreen();
});
