import path from 'node:path';

import { defineConfig } from 'vite';

import { createRouterPlugin } from './vite/createRouterPlugin.mts';
import { createWorkletsPlugin } from './vite/createWorkletsPlugin.mts';

// Libraries ship their browser implementations as `.web.*` files.
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

// Discovery is off because it reloads the page. An unlisted package is served file by file, which
// works only for ES modules, such as the single icons of lucide-react-native.
const PREBUNDLED_PACKAGES = [
  '@cantoo/fontkit',
  '@cantoo/pdf-lib',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@shopify/flash-list',
  'base64-js',
  'i18next',
  'idb-keyval',
  'intl-pluralrules',
  'papaparse',
  'picscrub',
  'rbush',
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-dom/client',
  'react-i18next',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-web',
  'react-native-worklets',
  'sql.js',
  'uuid',
  'zod',
  'zustand',
  'zustand/vanilla',
];

const GLOBALS = { global: 'globalThis', __DEV__: String(process.env.NODE_ENV !== 'production') };

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(import.meta.dirname, '../.cache/vite'),
  publicDir: path.join(import.meta.dirname, '../assets/fonts'),
  plugins: [createWorkletsPlugin(), createRouterPlugin()],
  define: GLOBALS,
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    noDiscovery: true,
    include: PREBUNDLED_PACKAGES,
    rolldownOptions: {
      plugins: [createWorkletsPlugin()],
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
      transform: { define: GLOBALS },
    },
  },
  // The end-to-end tests and the benchmark load one bundle, which starts several times faster.
  build: {
    outDir: path.join(import.meta.dirname, '../.cache/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'seed.html'].map((name) => path.join(import.meta.dirname, name)),
    },
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.LOOMPLAN_PORT ?? 5173),
    strictPort: true,
    cors: false,
  },
});
