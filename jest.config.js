const { availableParallelism } = require('node:os');

const ESM_ONLY_PACKAGES = ['ensure-string', 'uuid', 'rbush', 'quickselect'];
const REACT_NATIVE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
];

const sharedOptions = {
  cacheDirectory: '<rootDir>/.cache/jest',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/assets', '<rootDir>/bench'],
  clearMocks: true,
};

/** Returns the `transformIgnorePatterns` that skip every package except `packagePatterns`. */
function createIgnorePatterns(packagePatterns) {
  return [`/node_modules/(?!(${packagePatterns.join('|')})/)`];
}

module.exports = {
  // The default leaves one core idle, which on two cores is half of them.
  maxWorkers: Math.min(availableParallelism(), 4),
  // With an empty cache, the first render also compiles React Native's lazily loaded modules.
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.(js|ts)$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: [
              '@babel/plugin-transform-dynamic-import',
              '@babel/plugin-transform-export-namespace-from',
              '@babel/plugin-transform-modules-commonjs',
            ],
          },
        ],
      },
      transformIgnorePatterns: createIgnorePatterns(ESM_ONLY_PACKAGES),
    },
    {
      ...sharedOptions,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      resolver: '<rootDir>/dev/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.js'],
      moduleFileExtensions: ['js', 'mjs', 'cjs', 'ts', 'tsx', 'json'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: createIgnorePatterns([
        ...ESM_ONLY_PACKAGES,
        ...REACT_NATIVE_PACKAGES,
      ]),
    },
  ],
};
