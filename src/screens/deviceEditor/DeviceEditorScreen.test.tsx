import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { createLoadedStore } from '../../../dev/factories/store';
import { DeviceEditorScreen } from './DeviceEditorScreen';

const Stack = createNativeStackNavigator();

async function renderEditor(services = {}) {
  const store = await createLoadedStore(services);
  await renderWithProviders(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen
          name="DeviceEditor"
          component={DeviceEditorScreen}
          initialParams={{ mode: 'new' }}
        />
        <Stack.Screen name="DeviceDetail">{() => null}</Stack.Screen>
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
  for (const label of labels) await fireEvent.press(screen.getByLabelText(label));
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

  await pressControls(/^Category/, 'Camera', 'Sockets', 'XLR mic in', 'Add one', 'Save');

  await waitFor(() =>
    expect([...store.getState().tables.customDevice.values()]).toMatchObject([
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

it('explains a denied camera permission', async () => {
  await renderEditor({ pickImage: async () => ({ status: 'permissionDenied' }) });

  await pressControls('Panel', 'Take a photo');

  expect(await screen.findByText('No access to the camera')).toBeOnTheScreen();
});
