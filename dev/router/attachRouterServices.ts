import type { EventEmitter } from 'node:events';

import { attachSocketBridge } from './attachSocketBridge';
import { FAKE_ROUTER_HOST, FakeRouter } from './FakeRouter';
import { openNodeSocket } from './openNodeSocket';

const VIDEOHUB_PORT = 9990;

/** Gives the preview TCP access to loopback, and runs a stand-in Videohub while `httpServer` does. */
export function attachRouterServices(
  httpServer: EventEmitter,
  logNotice: (message: string) => void,
): void {
  attachSocketBridge(httpServer, { openSocket: openNodeSocket, logNotice });

  const router = new FakeRouter();
  httpServer.once('close', () => void router.stopServer());
  httpServer.once('listening', () => {
    router.startServer(VIDEOHUB_PORT).then(
      (port) => logNotice(`Stand-in Videohub for Live: ${FAKE_ROUTER_HOST}:${port}`),
      // Typically another dev server has the port, and its stand-in serves this preview too.
      (error: Error) => logNotice(`Stand-in Videohub not started: ${error.message}`),
    );
  });
}
