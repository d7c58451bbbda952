// Usage: serveBundle.mts <development|production> <port>
// Bundles the preview and serves it. A development bundle keeps React's warnings.

import path from 'node:path';

import { build, preview } from 'vite';

const [mode, port] = process.argv.slice(2);
process.env.NODE_ENV = mode;

const config = { configFile: path.join(import.meta.dirname, '../vite.config.mts'), mode };
await build({ ...config, logLevel: 'error' });
const server = await preview({ ...config, preview: { port: Number(port) } });
server.printUrls();
