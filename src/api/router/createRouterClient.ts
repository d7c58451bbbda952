import type { RouterProtocol } from '../../types/records';
import type {
  CrosspointsListener,
  LinkEvent,
  ProtocolParser,
  RouterClient,
  RouterMessage,
} from '../../types/router';
import type { OpenSocket, SocketCloseCause, TcpConnection } from '../../types/services';
import { LineSplitter } from './LineSplitter';
import { parseLw2Line } from './parseLw2Line';
import { VideohubParser } from './VideohubParser';

/** Covers both the TCP connect and the first complete dump. */
const CONNECT_TIMEOUT_MS = 5000;

interface ProtocolDefinition {
  /** The only text that is ever written to a router. */
  keepAliveText: string;
  /** A polled router sends nothing unprompted; its keep-alive is the status query. */
  isPolled: boolean;
  createParser(): ProtocolParser;
}

const PROTOCOLS: Record<RouterProtocol, ProtocolDefinition> = {
  videohub: {
    keepAliveText: 'PING:\n\n',
    isPolled: false,
    createParser: () => new VideohubParser(),
  },
  lw2: {
    keepAliveText: '{VC}\r\n',
    isPolled: true,
    createParser: () => ({ parseLine: parseLw2Line }),
  },
};

interface RouterClientOptions {
  protocol?: RouterProtocol;
  host: string;
  port: number;
  openSocket: OpenSocket;
}

export function createRouterClient({
  protocol = 'videohub',
  host,
  port,
  openSocket,
}: RouterClientOptions): RouterClient {
  const { keepAliveText, isPolled, createParser } = PROTOCOLS[protocol];
  const parser = createParser();
  const lineSplitter = new LineSplitter();
  const crosspointsListeners = new Set<CrosspointsListener>();
  const eventListeners = new Set<(event: LinkEvent) => void>();
  let phase: 'created' | 'connecting' | 'connected' | 'closed' = 'created';
  let isRouterIdentified = false;
  let connection: TcpConnection | undefined;
  let connectTimer: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    if (phase !== 'created') throw new Error(`Cannot connect a RouterClient in phase ${phase}`);
    phase = 'connecting';
    connectTimer = setTimeout(handleTimeout, CONNECT_TIMEOUT_MS);
    connection = openSocket({
      host,
      port,
      timeoutMs: CONNECT_TIMEOUT_MS,
      onConnect: handleConnect,
      onData: handleData,
      onClose: handleClose,
    });
  }

  function keepAlive(): void {
    // Unless the protocol is polled, a mistyped address receives no byte at all.
    if (phase === 'connected' && (isPolled || isRouterIdentified)) connection?.write(keepAliveText);
  }

  function close(): void {
    phase = 'closed';
    clearTimeout(connectTimer);
    connection?.close();
  }

  function handleConnect(): void {
    phase = 'connected';
    if (isPolled) keepAlive();
  }

  function handleData(chunk: Uint8Array): void {
    for (const line of lineSplitter.splitChunk(chunk)) {
      parser.parseLine(line).forEach(dispatchMessage);
    }
    if (lineSplitter.hasOverflowed) dispatchMessage({ kind: 'error', reason: 'wrongProtocol' });
  }

  // Native socket errors have no code, so a failure is classified by the phase in which it occurs.
  function handleClose(cause?: SocketCloseCause): void {
    if (phase === 'connected') dispatchMessage({ kind: 'close' });
    else dispatchMessage({ kind: 'error', reason: cause ?? 'refused' });
  }

  function handleTimeout(): void {
    const reason = phase === 'connected' ? 'dumpTimeout' : 'connectTimeout';
    dispatchMessage({ kind: 'error', reason });
  }

  function dispatchMessage(message: RouterMessage): void {
    if (phase === 'closed') return;
    if (message.kind === 'crosspoints') {
      clearTimeout(connectTimer);
      const crosspoints = new Map(message.crosspoints);
      const monitoringCrosspoints = new Map(message.monitoringCrosspoints);
      crosspointsListeners.forEach((listener) => listener(crosspoints, monitoringCrosspoints));
      return;
    }
    if (message.kind === 'routerInfo') isRouterIdentified = true;
    if (message.kind === 'close' || message.kind === 'error') close();
    eventListeners.forEach((listener) => listener(message));
  }

  return {
    connect,
    keepAlive,
    close,
    onCrosspoints: (listener) => {
      crosspointsListeners.add(listener);
      return () => crosspointsListeners.delete(listener);
    },
    onLinkEvent: (listener) => {
      eventListeners.add(listener);
      return () => eventListeners.delete(listener);
    },
  };
}
