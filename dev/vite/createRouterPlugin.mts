import type { Plugin } from 'vite';

import { attachSocketBridge } from '../router/attachSocketBridge';
import { FAKE_ROUTER_HOST, FakeRouter } from '../router/FakeRouter';
import { openNodeSocket } from '../router/openNodeSocket';

const VIDEOHUB_PORT = 9990;

/** Gives the preview TCP access to loopback, and a stand-in Videohub to read. */
export function createRouterPlugin(): Plugin {
  return {
    name: 'loomplan-router',
    configureServer({ httpServer, config: { logger } }) {
      if (!httpServer) return;
      attachSocketBridge(httpServer, { openSocket: openNodeSocket, logNotice: logger.info });

      const router = new FakeRouter();
      httpServer.once('close', () => void router.stopServer());
      httpServer.once('listening', () => {
        router.startServer(VIDEOHUB_PORT).then(
          (port) => logger.info(`Stand-in Videohub for Live: ${FAKE_ROUTER_HOST}:${port}`),
          // Typically another dev server has the port, and its stand-in serves this preview too.
          (error: Error) => logger.info(`Stand-in Videohub not started: ${error.message}`),
        );
      });
    },
  };
}
