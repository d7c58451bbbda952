import { createConnection } from 'node:net';

import type { OpenSocket } from '../../src/types/services';

/** `timeoutMs` is not needed here: in Node, `close` also aborts a pending connect. */
export const openNodeSocket: OpenSocket = ({ host, port, onConnect, onData, onClose }) => {
  const socket = createConnection({ host, port }, onConnect);
  const reportClose = (): void => onClose();
  socket.on('data', onData);
  socket.on('close', reportClose);
  // Node emits `close` after every error.
  socket.on('error', () => undefined);
  return {
    write: (text) => socket.write(text),
    close: () => socket.off('close', reportClose).off('data', onData).destroy(),
  };
};
