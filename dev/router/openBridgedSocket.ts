import type { OpenSocket } from '../../src/types/services';
import { BRIDGE_PATH } from './bridgeProtocol';

/** The preview's `openSocket`: a TCP connection that the dev server holds on the browser's behalf. */
export const openBridgedSocket: OpenSocket = ({ host, port, onConnect, onData, onClose }) => {
  const query = new URLSearchParams({ host, port: String(port) });
  const webSocket = new WebSocket(`ws://${location.host}${BRIDGE_PATH}?${query}`);
  webSocket.binaryType = 'arraybuffer';
  webSocket.onmessage = ({ data }) =>
    typeof data === 'string' ? onConnect() : onData(new Uint8Array(data));
  webSocket.onclose = () => onClose();

  return {
    write: (text) => {
      if (webSocket.readyState === WebSocket.OPEN) webSocket.send(text);
    },
    close: () => {
      webSocket.onmessage = null;
      webSocket.onclose = null;
      // Chromium logs a warning when a WebSocket is closed during its handshake.
      if (webSocket.readyState === WebSocket.CONNECTING) webSocket.onopen = () => webSocket.close();
      else webSocket.close();
    },
  };
};
