import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';

import type { RouterProtocol } from '../../src/types/records';
import { formatBlock, formatLw2Table, formatRoutingBlock, formatVideohubDump } from './wireFormats';

export const FAKE_ROUTER_HOST = '127.0.0.1';

/** The routing of the flypack template. Every further output takes the first input. */
const DEFAULT_INPUT_INDICES = [0, 1, 2, 3, 4, 1, 5, 4];
const DEFAULT_SIZE = 20;
const COMMAND_TERMINATORS: Record<RouterProtocol, string> = { videohub: '\n\n', lw2: '\r\n' };

export interface FakeRouterOptions {
  protocol?: RouterProtocol;
  /** The number of inputs, and of outputs. */
  size?: number;
  /** Sent to each client in place of the dump. */
  replayData?: Uint8Array | string;
}

/** A stand-in router on a real loopback TCP port. Port indices are zero-based, as on the wire. */
export class FakeRouter {
  /** While true, connections stay open but receive nothing, as behind a pulled cable. */
  isSilent = false;
  /** Every byte received from any client, one character a byte. */
  receivedText = '';

  private readonly protocol: RouterProtocol;
  private readonly replayData: FakeRouterOptions['replayData'];
  private readonly inputIndices: number[];
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((socket) => this.acceptConnection(socket));

  constructor({ protocol = 'videohub', size = DEFAULT_SIZE, replayData }: FakeRouterOptions = {}) {
    this.protocol = protocol;
    this.replayData = replayData;
    this.inputIndices = Array.from(
      { length: size },
      (_, index) => DEFAULT_INPUT_INDICES[index] ?? 0,
    );
  }

  get connectionCount(): number {
    return this.sockets.size;
  }

  /** Resolves to the port; the default is a free one. Rejects when `port` is in use. */
  async startServer(port = 0): Promise<number> {
    await once(this.server.listen(port, FAKE_ROUTER_HOST), 'listening');
    return (this.server.address() as AddressInfo).port;
  }

  async stopServer(): Promise<void> {
    if (!this.server.listening) return;
    this.server.close();
    this.closeConnections();
    await once(this.server, 'close');
  }

  closeConnections(): void {
    for (const socket of this.sockets) socket.destroy();
  }

  /** Switches an output, as an operator at the router's panel would. */
  setCrosspoint(outputIndex: number, inputIndex: number): void {
    this.inputIndices[outputIndex] = inputIndex;
    if (this.protocol !== 'videohub') return;
    const update = formatRoutingBlock([[outputIndex, inputIndex]]);
    for (const socket of this.sockets) this.sendData(socket, update);
  }

  private acceptConnection(socket: Socket): void {
    this.sockets.add(socket);
    socket.on('close', () => this.sockets.delete(socket));
    socket.on('error', () => socket.destroy());

    let pendingText = '';
    socket.setEncoding('latin1').on('data', (text: string) => {
      this.receivedText += text;
      const commands = (pendingText + text).split(COMMAND_TERMINATORS[this.protocol]);
      pendingText = commands.pop() ?? '';
      for (const command of commands) this.sendData(socket, this.createReply(command));
    });

    if (this.replayData) this.sendData(socket, this.replayData);
    else if (this.protocol === 'videohub')
      this.sendData(socket, formatVideohubDump(this.inputIndices));
  }

  private createReply(command: string): string {
    if (this.protocol === 'videohub') return formatBlock(command === 'PING:' ? 'ACK' : 'NAK');
    return command === '{VC}' ? formatLw2Table(this.inputIndices) : '(ERR04)\r\n';
  }

  private sendData(socket: Socket, data: Uint8Array | string): void {
    if (!this.isSilent) socket.write(data);
  }
}
