// A browser and Jest run worklets as ordinary functions, so only a phone would show this fault.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseSync, transformSync, traverse } from '@babel/core';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const LIBRARY_WORKLET_NAMES = ['cancelAnimation', 'scheduleOnRN', 'withTiming'];

function compileFile(filename) {
  const source = readFileSync(filename, 'utf8');
  if (!/'worklet'|react-native-(reanimated|gesture-handler)/.test(source)) return '';
  const options = {
    presets: ['@babel/preset-typescript'],
    plugins: ['react-native-worklets/plugin'],
  };
  return transformSync(source, { ...options, filename, configFile: false }).code;
}

const compiledSource = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
  .map((name) => compileFile(path.join(SOURCE_DIRECTORY, name)))
  .join('\n');

function listCaptures(pattern) {
  return Array.from(compiledSource.matchAll(pattern), ([, capture]) => capture);
}

/** The source text that the plugin sends to the UI thread. */
const workletSources = listCaptures(/\bcode: (".*")/g).map((literal) => JSON.parse(literal));

it('finds the worklets of the canvas', () => {
  expect(workletSources).toContainEqual(expect.stringContaining('function panViewport'));
});

it('calls only worklets on the UI thread', () => {
  const workletNames = [...LIBRARY_WORKLET_NAMES, ...listCaptures(/(\w+) = function \w+Factory/g)];
  const capturedCalleeNames = [];

  traverse(parseSync(workletSources.join(';'), { configFile: false }), {
    CallExpression({ node: { callee }, scope }) {
      const declaration = scope.getBinding(callee.name)?.path.toString();
      if (declaration?.endsWith('this.__closure')) capturedCalleeNames.push(callee.name);
    },
  });

  expect(capturedCalleeNames.filter((name) => !workletNames.includes(name))).toEqual([]);
});
