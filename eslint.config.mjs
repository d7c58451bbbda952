import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

/** The directories of `src/` that each one may import, besides itself. */
const ALLOWED_IMPORTS = {
  types: [],
  utils: ['types'],
  api: ['types', 'utils'],
  store: ['types', 'utils', 'api'],
  component: ['types', 'utils'],
  screens: ['types', 'utils', 'store', 'component'],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `src/${directory}`,
    from: 'src',
    except: [directory, ...allowedDirectories],
    message: `src/${directory} may import only: ${[directory, ...allowedDirectories].join(', ')}.`,
  })),
  {
    target: ['src/App.tsx', 'src/store/**', 'src/api/!(native)/**'],
    from: 'src/api/native',
    message: 'Only index.js imports the native adapters; use Services.',
  },
  {
    target: ['src', 'index.js'],
    from: ['dev', 'e2e', 'bench'],
    message: 'Shipped code must not import development code.',
  },
];

// Node and Chromium have these, so only a phone would show the failure.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_HERMES_GLOBALS = ['Buffer', 'crypto', 'WebAssembly'];
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'RegExp', property: 'escape' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

const NETWORK_MESSAGE = 'Only the router link and iCloud sync may use the network.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_IMPORTS = [
  { name: 'react-native', importNames: ['Networking'] },
  { name: 'react-native-fs', importNames: ['default', 'downloadFile', 'uploadFiles'] },
  { name: 'react-native-svg', importNames: ['SvgUri', 'SvgFromUri'] },
].map((entry) => ({ ...entry, message: NETWORK_MESSAGE }));

export default defineConfig(
  globalIgnores(['.cache', 'android', 'ios', 'coverage', 'screenshots', 'vendor']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/jest/*.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.js'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...MISSING_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
        ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-imports': ['error', { paths: NETWORK_IMPORTS }],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(https?|wss?):/]', message: NETWORK_MESSAGE },
      ],
    },
  },
  {
    files: ['src/utils/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!\\.).*\\breact\\b', message: 'src/utils is independent of React.' },
          ],
        },
      ],
    },
  },
);
