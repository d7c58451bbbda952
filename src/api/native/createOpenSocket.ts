import { PermissionsAndroid, Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';

import type {
  OpenSocket,
  SocketCloseCause,
  SocketOptions,
  TcpConnection,
} from '../../types/services';

/** Android 17 made access to the local network a runtime permission. */
const LOCAL_NETWORK_PERMISSION_API_LEVEL = 37;

/** `undefined` selects the system's default network. */
type NetworkInterface = 'ethernet' | 'wifi' | undefined;

/**
 * Android makes mobile data the default network when the studio network has no internet. An absent
 * interface fails at once. iOS ignores the option and routes by address.
 */
function listNetworkInterfaces(): NetworkInterface[] {
  return Platform.OS === 'android' ? ['ethernet', 'wifi', undefined] : [undefined];
}

function openConnection(options: SocketOptions, permission: Promise<boolean>): TcpConnection {
  const { host, port, timeoutMs, onConnect, onData, onClose } = options;
  const remainingInterfaces = listNetworkInterfaces();
  let connectedSocket: TcpSocket.Socket | undefined;
  let isClosed = false;

  // A connecting socket is destroyed once it connects: Android can drop an earlier `destroy`, and
  // the library ignores a second one.
  function close(): void {
    isClosed = true;
    connectedSocket?.destroy();
    connectedSocket = undefined;
  }

  function reportClose(cause?: SocketCloseCause): void {
    if (isClosed) return;
    close();
    onClose(cause);
  }

  function connectNextInterface(): void {
    if (isClosed) return;
    const networkInterface = remainingInterfaces.shift();
    const socket = TcpSocket.createConnection(
      {
        host,
        port,
        connectTimeout: timeoutMs,
        ...(networkInterface && { interface: networkInterface }),
      },
      () => {
        connectedSocket = socket;
        if (isClosed) close();
        else onConnect();
      },
    );

    // Depending on the platform and the cause, one to three of `error`, `end` and `close` arrive.
    let hasEnded = false;
    function handleEnd(): void {
      if (hasEnded) return;
      hasEnded = true;
      if (socket !== connectedSocket && remainingInterfaces.length > 0) connectNextInterface();
      else reportClose();
    }
    socket.on('error', handleEnd);
    socket.on('end', handleEnd);
    socket.on('close', handleEnd);
    socket.on('data', (chunk) => {
      // `chunk` is a string only after `setEncoding`.
      if (!isClosed) onData(chunk as Uint8Array);
    });
  }

  permission
    .then((isGranted) => (isGranted ? connectNextInterface() : reportClose('permissionDenied')))
    .catch(() => reportClose());

  // A write to a closed socket throws natively on Android, where JavaScript cannot catch it.
  return { write: (text) => connectedSocket?.write(text), close };
}

export function createOpenSocket(): OpenSocket {
  let hasRequestedPermission = false;

  async function ensurePermission(): Promise<boolean> {
    if (Platform.OS !== 'android' || Platform.Version < LOCAL_NETWORK_PERMISSION_API_LEVEL) {
      return true;
    }
    const permission = PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK;
    // A request pauses the activity, and resuming reconnects, so repeating it would never end.
    if (hasRequestedPermission) return PermissionsAndroid.check(permission);
    hasRequestedPermission = true;
    return (await PermissionsAndroid.request(permission)) === PermissionsAndroid.RESULTS.GRANTED;
  }

  return (options) => openConnection(options, ensurePermission());
}
