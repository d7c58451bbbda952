const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Gesture Handler imports Reanimated's source, as Metro does; `main` would load a second copy. */
function selectEntryPoint(manifest) {
  const isReanimated = manifest.name === 'react-native-reanimated';
  return isReanimated ? { ...manifest, main: manifest['react-native'] } : manifest;
}

/** Jest accepts one resolver, so this chains Reanimated's and the React Native preset's. */
module.exports = (request, options) =>
  resolveWithPreset(request, {
    ...options,
    packageFilter: selectEntryPoint,
    defaultResolver: (presetRequest, presetOptions) =>
      resolveWithReanimated(presetRequest, {
        ...presetOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
