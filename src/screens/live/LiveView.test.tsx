import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createLiveStudio } from '../../../dev/factories/liveStudio';
import { renderInWorkspace } from '../../../dev/factories/renderWithProviders';
import { createTestStore } from '../../../dev/factories/store';
import { FakeSockets } from '../../../dev/router/FakeSockets';
import { formatRoutingBlock, formatVideohubDump } from '../../../dev/router/wireFormats';
import { deleteInstance } from '../../store/devices/deviceCommands';
import { LiveView } from './LiveView';
import { RouterLinkProvider } from './RouterLinkProvider';

async function renderLiveView(content, services) {
  const sockets = new FakeSockets();
  const setKeepAwake = jest.fn();
  const store = await createTestStore(content, {
    openSocket: sockets.openSocket,
    setKeepAwake,
    ...services,
  });
  jest.useFakeTimers();
  await renderInWorkspace(
    <RouterLinkProvider>
      <LiveView />
    </RouterLinkProvider>,
    store,
  );
  return { store, sockets, setKeepAwake };
}

async function renderConnectedView() {
  const view = await renderLiveView(createLiveStudio({ routerHost: '127.0.0.1' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Connect' }));
  const socket = view.sockets.latestSocket;
  await act(() => {
    socket.acceptConnection();
    socket.receiveData(formatVideohubDump([0, 1, 2, 3, 0, 1]));
    jest.advanceTimersByTime(1000);
  });
  return { ...view, socket };
}

afterEach(() => jest.useRealTimers());

it('explains what to add to a setup without a router', async () => {
  await renderLiveView({});

  expect(screen.getByRole('button', { name: 'Add a router' })).toBeOnTheScreen();
});

it('asks for the host instead of connecting without one', async () => {
  const { sockets } = await renderLiveView(createLiveStudio());

  await fireEvent.press(screen.getByRole('button', { name: 'Connect' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the router’s IP address.');
  expect(sockets.sockets).toEqual([]);
});

it('shows a crosspoint with its device names', async () => {
  await renderConnectedView();

  expect(screen.getByRole('button', { name: /^Output 6:/ })).toHaveTextContent(
    /Gallery monitor ← Camera 2$/,
  );
});

it('flags an output without a cable once those are expanded', async () => {
  await renderConnectedView();

  await fireEvent.press(screen.getByRole('button', { name: '1 output without a cable' }));

  expect(
    screen.getByRole('button', { name: /^Output 5:.*No cable in the plan/ }),
  ).toBeOnTheScreen();
});

it('lists the warnings of unused outputs only once their entry is expanded', async () => {
  await renderConnectedView();
  expect(screen.queryByText(/Output 5 has no cable/)).toBeNull();

  await fireEvent.press(screen.getByRole('button', { name: '1 unused output has a source' }));

  expect(screen.getByText(/Output 5 has no cable/)).toBeOnTheScreen();
});

it('warns when a switch at the router leaves a camera on no output', async () => {
  const { socket } = await renderConnectedView();

  await act(() => socket.receiveData(formatRoutingBlock([[2, 0]])));

  expect(screen.getByText('Camera 3 is routed to no output')).toBeOnTheScreen();
});

it('compares with the routing that was saved as planned', async () => {
  const { socket } = await renderConnectedView();
  await fireEvent.press(screen.getByRole('button', { name: 'Save as planned routing' }));

  await act(() => socket.receiveData(formatRoutingBlock([[5, 3]])));

  expect(screen.getByText('Planned: Camera 2')).toBeOnTheScreen();
  expect(screen.getByText('1 differs from the plan')).toBeOnTheScreen();
});

it('opens no socket without a network', async () => {
  const network = {
    subscribe: (listener) => {
      listener(false);
      return () => undefined;
    },
  };
  const { sockets } = await renderLiveView(createLiveStudio({ routerHost: '127.0.0.1' }), {
    network,
  });

  await fireEvent.press(screen.getByRole('button', { name: 'Connect' }));

  expect(screen.getByText('Not on a network')).toBeOnTheScreen();
  expect(sockets.sockets).toEqual([]);
});

it('marks a changed row for three seconds', async () => {
  const { socket } = await renderConnectedView();

  await act(() => socket.receiveData(formatRoutingBlock([[5, 3]])));
  expect(screen.getByRole('button', { name: /^Output 6:.*just changed/ })).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByRole('button', { name: /just changed/ })).toBeNull();
});

it('keeps the display awake from the dump until the disconnect', async () => {
  const { setKeepAwake } = await renderConnectedView();

  await fireEvent.press(screen.getByRole('button', { name: 'Disconnect' }));

  expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

it.each([
  ['background', true],
  ['inactive', false],
])('with the app %s, isClosed of the socket is %s', async (status, expectedIsClosed) => {
  const { socket } = await renderConnectedView();

  await act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status)));

  expect(socket.isClosed).toBe(expectedIsClosed);
});

it('closes the socket when the router is deleted from the setup', async () => {
  const { store, socket } = await renderConnectedView();

  await act(() => deleteInstance(store, 'Router'));

  expect(socket.isClosed).toBe(true);
});
