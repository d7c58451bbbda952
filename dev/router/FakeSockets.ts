import type { OpenSocket, SocketOptions } from '../../src/types/services';

/** An in-memory socket whose remote end the test controls synchronously. */
class FakeSocket {
  readonly options: SocketOptions;
  writtenText = '';
  isClosed = false;
  /** When set, the remote end answers each write with this text. */
  replyText: string | undefined;

  constructor(options: SocketOptions) {
    this.options = options;
  }

  acceptConnection(): void {
    this.options.onConnect();
  }

  receiveData(data: Uint8Array | string): void {
    if (!this.isClosed) this.options.onData(Buffer.from(data));
  }

  closeRemotely(): void {
    this.isClosed = true;
    this.options.onClose();
  }
}

/** An `openSocket` for tests with fake timers. It records each socket and touches no network. */
export class FakeSockets {
  readonly sockets: FakeSocket[] = [];

  get latestSocket(): FakeSocket {
    const socket = this.sockets.at(-1);
    if (!socket) throw new Error('openSocket has not been called');
    return socket;
  }

  readonly openSocket: OpenSocket = (options) => {
    const socket = new FakeSocket(options);
    this.sockets.push(socket);
    return {
      write: (text) => {
        socket.writtenText += text;
        if (socket.replyText) socket.receiveData(socket.replyText);
      },
      close: () => {
        socket.isClosed = true;
      },
    };
  };
}
