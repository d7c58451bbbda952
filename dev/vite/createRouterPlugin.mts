import path from 'node:path';

import { type Plugin, type PreviewServer, runnerImport, type ViteDevServer } from 'vite';

type RouterServicesModule = typeof import('../router/attachRouterServices');

const MODULE_PATH = path.join(import.meta.dirname, '../router/attachRouterServices.ts');

async function attachToServer({
  httpServer,
  config,
}: ViteDevServer | PreviewServer): Promise<void> {
  if (!httpServer) return;
  // The config may import only native ES modules, and Jest and Playwright share dev/router.
  const { module } = await runnerImport<RouterServicesModule>(MODULE_PATH);
  module.attachRouterServices(httpServer, (message) => config.logger.info(message));
}

export function createRouterPlugin(): Plugin {
  return {
    name: 'loomplan-router',
    configureServer: attachToServer,
    configurePreviewServer: attachToServer,
  };
}
