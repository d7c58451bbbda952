import { once } from 'node:events';
import { createServer } from 'node:http';

import { WebSocket } from 'ws';

import { attachSocketBridge } from './attachSocketBridge';
import { BRIDGE_PATH } from './bridgeProtocol';
import { FakeSockets } from './FakeSockets';

let httpServer;
let sockets;

// The bridge gets in-memory sockets, so no target in these tests is ever contacted.
beforeEach(async () => {
  sockets = new FakeSockets();
  httpServer = createServer();
  attachSocketBridge(httpServer, { openSocket: sockets.openSocket, logNotice: () => undefined });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
});
afterEach(() => once(httpServer.close(), 'close'));

function openWebSocket(query, options = {}) {
  const address = `127.0.0.1:${httpServer.address().port}`;
  return new WebSocket(`ws://${address}${BRIDGE_PATH}?${query}`, {
    origin: `http://${address}`,
    ...options,
  });
}

it('opens a loopback port for its own origin', async () => {
  const webSocket = openWebSocket('host=127.0.0.1&port=9990');

  await once(webSocket, 'open');
  webSocket.close();

  expect(sockets.latestSocket.options).toMatchObject({ host: '127.0.0.1', port: 9990 });
});

it.each([
  'host=192.0.2.1&port=9990',
  'host=127.0.0.1.invalid&port=9990',
  'host=127.0.0.1&port=70000',
])('refuses the target %s', async (query) => {
  await once(openWebSocket(query), 'close');

  expect(sockets.sockets).toEqual([]);
});

it.each([
  ['another origin', { origin: 'http://other.invalid' }],
  ['a rebound host name', { origin: 'http://other.invalid', headers: { host: 'other.invalid' } }],
])('refuses a page with %s', async (_, options) => {
  await once(openWebSocket('host=127.0.0.1&port=9990', options), 'error');

  expect(sockets.sockets).toEqual([]);
});
