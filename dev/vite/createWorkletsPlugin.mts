import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const SCRIPT_PATH = /\.[jt]sx?$/;
const UNRELATED_PACKAGE_PATH =
  /node_modules\/(?!react-native-(reanimated|worklets|gesture-handler)\/)/;
const PREBUNDLED_PATH = /\.cache\/vite\//;
const WORKLET_SOURCE = /worklet|reanimated|gesture/i;

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
const LOCKFILE_HASH = hash('sha1', readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json')));
const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/worklets', LOCKFILE_HASH);

/** Babel takes nine tenths of an uncached build. */
async function transformWithCache(
  source: string,
  filename: string,
): Promise<{ code: string; map: null }> {
  // Outside production, the plugin makes every worklet capture a stack trace.
  const cacheKey = hash('sha1', `${process.env.NODE_ENV}${filename}${source}`);
  const cachePath = path.join(CACHE_DIRECTORY, cacheKey);
  if (!existsSync(cachePath)) {
    const result = await transformAsync(source, {
      filename,
      babelrc: false,
      configFile: false,
      // Line numbers stay valid without a source map.
      retainLines: true,
      parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(cachePath, result?.code ?? source);
  }
  return { code: readFileSync(cachePath, 'utf8'), map: null };
}

/** Runs the worklets Babel plugin, which records the dependencies that Reanimated's hooks need. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: SCRIPT_PATH, exclude: [UNRELATED_PACKAGE_PATH, PREBUNDLED_PATH] },
        code: WORKLET_SOURCE,
      },
      handler: transformWithCache,
    },
  };
}
