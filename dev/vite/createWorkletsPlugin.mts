import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const SCRIPT_PATH = /\.[jt]sx?$/;
const UNRELATED_PACKAGE_PATH =
  /node_modules\/(?!react-native-(reanimated|worklets|gesture-handler)\/)/;
const PREBUNDLED_PATH = /\.cache\/vite\//;
const WORKLET_SOURCE = /worklet|reanimated|gesture/i;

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
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}
