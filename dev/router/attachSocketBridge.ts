import type { EventEmitter } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { isIPv4 } from 'node:net';
import type { Duplex } from 'node:stream';

import { type WebSocket, WebSocketServer } from 'ws';

import type { OpenSocket } from '../../src/types/services';
import { BRIDGE_PATH } from './bridgeProtocol';

const CONNECT_TIMEOUT_MS = 5000;
const MAX_PORT = 65_535;

interface BridgeOptions {
  openSocket: OpenSocket;
  logNotice(message: string): void;
}

function isLoopbackHost(host: string): boolean {
  return host === 'localhost' || (isIPv4(host) && host.startsWith('127.'));
}

/** The host name is checked too, because DNS rebinding gives a foreign page a matching origin. */
function isFromOwnOrigin({ headers, socket }: IncomingMessage): boolean {
  const [hostname = ''] = (headers.host ?? '').split(':');
  return (
    isLoopbackHost(socket.remoteAddress ?? '') &&
    isLoopbackHost(hostname) &&
    headers.origin === `http://${headers.host}`
  );
}

function relayConnection(
  webSocket: WebSocket,
  query: URLSearchParams,
  { openSocket, logNotice }: BridgeOptions,
): void {
  webSocket.on('error', () => webSocket.terminate());
  const host = query.get('host') ?? '';
  const port = Number(query.get('port'));
  if (!isLoopbackHost(host) || !Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    logNotice(`The preview connects only to loopback ports; refused ${host}:${port}.`);
    webSocket.close();
    return;
  }
  const connection = openSocket({
    host,
    port,
    timeoutMs: CONNECT_TIMEOUT_MS,
    onConnect: () => webSocket.send('connected'),
    onData: (chunk) => webSocket.send(chunk),
    onClose: () => webSocket.close(),
  });
  webSocket.on('message', (data) => connection.write(data.toString()));
  webSocket.on('close', () => connection.close());
}

/** Serves `BRIDGE_PATH` on `httpServer`: for its own pages only, and to loopback addresses only. */
export function attachSocketBridge(httpServer: EventEmitter, options: BridgeOptions): void {
  const webSocketServer = new WebSocketServer({ noServer: true });
  httpServer.on('upgrade', (request: IncomingMessage, socket: Duplex, head: Buffer) => {
    const [pathname, queryText] = (request.url ?? '').split('?');
    if (pathname !== BRIDGE_PATH) return;
    if (!isFromOwnOrigin(request)) {
      socket.destroy();
      return;
    }
    webSocketServer.handleUpgrade(request, socket, head, (webSocket) =>
      relayConnection(webSocket, new URLSearchParams(queryText), options),
    );
  });
}
