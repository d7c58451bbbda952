import path from 'node:path';

import { type Plugin, runnerImport } from 'vite';

type RouterServicesModule = typeof import('../router/attachRouterServices');

const MODULE_PATH = path.join(import.meta.dirname, '../router/attachRouterServices.ts');

export function createRouterPlugin(): Plugin {
  return {
    name: 'loomplan-router',
    async configureServer({ httpServer, config: { logger } }) {
      if (!httpServer) return;
      // The config may import only native ES modules, and Jest and Playwright share dev/router.
      const { module } = await runnerImport<RouterServicesModule>(MODULE_PATH);
      module.attachRouterServices(httpServer, (message) => logger.info(message));
    },
  };
}
