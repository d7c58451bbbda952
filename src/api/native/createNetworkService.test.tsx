import { setImmediate as flushPromises } from 'node:timers/promises';

import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

// Only the native module is mocked, so the library's own reachability code runs.
const nativeModule = {
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCNetInfo = nativeModule;
const { createNetworkService } = jest.requireActual('./createNetworkService');

const WIFI_STATE = { type: 'wifi', isConnected: true };
const OFFLINE_STATE = { type: 'none', isConnected: false };

async function subscribeInState(nativeState) {
  nativeModule.getCurrentState.mockResolvedValue(nativeState);
  const listener = jest.fn();
  const unsubscribe = createNetworkService().subscribe(listener);
  await flushPromises();
  return { listener, unsubscribe };
}

function emitNativeState(nativeState) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);
}

it('sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });

  await subscribeInState(WIFI_STATE);

  expect(fetchSpy).not.toHaveBeenCalled();
});

it.each([
  ['a network without internet', true, { ...WIFI_STATE, isInternetReachable: false }],
  ['an unknown state', true, { type: 'unknown', isConnected: null }],
  ['no network', false, OFFLINE_STATE],
])('reports %s as isConnected %s', async (_, expected, nativeState) => {
  const { listener } = await subscribeInState(nativeState);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('reports a change', async () => {
  const { listener } = await subscribeInState(WIFI_STATE);

  emitNativeState(OFFLINE_STATE);

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('reports a change that occurred in the background on return to the foreground', async () => {
  const { listener } = await subscribeInState(WIFI_STATE);
  nativeModule.getCurrentState.mockResolvedValue(OFFLINE_STATE);
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  onAppStateChange('active');
  await flushPromises();

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('reports nothing after unsubscribing', async () => {
  const { listener, unsubscribe } = await subscribeInState(WIFI_STATE);

  unsubscribe();
  emitNativeState(OFFLINE_STATE);

  expect(listener).not.toHaveBeenCalledWith(false);
});
