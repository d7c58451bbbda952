import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

// The library's JavaScript runs unchanged. It reads its native module on import.
const nativeModule = {
  connect: jest.fn(),
  write: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.TcpSockets = nativeModule;
const { createOpenSocket } = jest.requireActual('./createOpenSocket');

function setPlatform(name, version = 36) {
  Platform.OS = name;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

/** Emits a native event for the latest socket. */
function emitEvent(name, fields = {}) {
  const [id] = nativeModule.connect.mock.lastCall;
  DeviceEventEmitter.emit(name, { id, connection: {}, ...fields });
}

async function openTestSocket(openSocket = createOpenSocket()) {
  const callbacks = { onConnect: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
  const connection = openSocket({ host: '127.0.0.1', port: 9990, timeoutMs: 5000, ...callbacks });
  await new Promise(setImmediate);
  return { connection, ...callbacks };
}

beforeEach(() => setPlatform('ios'));

it('connects with a native timeout and without an interface on iOS', async () => {
  await openTestSocket();

  expect(nativeModule.connect.mock.lastCall[3]).toStrictEqual({
    host: '127.0.0.1',
    port: 9990,
    connectTimeout: 5000,
  });
});

it('delivers received bytes undecoded', async () => {
  const { onData } = await openTestSocket();
  emitEvent('connect');

  emitEvent('data', { data: Buffer.of(0xc3).toString('base64') });

  expect([...onData.mock.lastCall[0]]).toEqual([0xc3]);
});

it('writes text as its bytes', async () => {
  const { connection } = await openTestSocket();
  emitEvent('connect');

  connection.write('PING:\n\n');

  expect(Buffer.from(nativeModule.write.mock.lastCall[1], 'base64').toString()).toBe('PING:\n\n');
});

it.each([[['error']], [['close']], [['end', 'close']], [['error', 'close']]])(
  'reports the events %j as one close',
  async (eventNames) => {
    const { onClose } = await openTestSocket();
    emitEvent('connect');

    eventNames.forEach((name) => emitEvent(name));

    expect(onClose).toHaveBeenCalledTimes(1);
  },
);

it('keeps a write after a peer close from native code', async () => {
  const { connection } = await openTestSocket();
  emitEvent('connect');
  emitEvent('end');

  connection.write('PING:\n\n');

  expect(nativeModule.write).not.toHaveBeenCalled();
});

it('destroys a socket that connects after close', async () => {
  const { connection, onConnect } = await openTestSocket();
  connection.close();
  nativeModule.destroy.mockClear();

  emitEvent('connect');

  expect(nativeModule.destroy).toHaveBeenCalledTimes(1);
  expect(onConnect).not.toHaveBeenCalled();
});

describe('on Android', () => {
  it('tries Ethernet, Wi-Fi and the default network before it fails', async () => {
    setPlatform('android');
    const { onClose } = await openTestSocket();

    emitEvent('error');
    emitEvent('error');
    emitEvent('error');

    const interfaces = nativeModule.connect.mock.calls.map((parameters) => parameters[3].interface);
    expect(interfaces).toEqual(['ethernet', 'wifi', undefined]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not connect without the local network permission', async () => {
    setPlatform('android', 37);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

    const { onClose } = await openTestSocket();

    expect(onClose).toHaveBeenCalledWith('permissionDenied');
    expect(nativeModule.connect).not.toHaveBeenCalled();
  });

  it('requests the permission only once', async () => {
    setPlatform('android', 37);
    const requestSpy = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    const openSocket = createOpenSocket();

    await openTestSocket(openSocket);
    await openTestSocket(openSocket);

    expect(requestSpy.mock.calls).toEqual([['android.permission.ACCESS_LOCAL_NETWORK']]);
  });
});
