const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Selects the bottom sheet's `react-native` entry, as Metro does. */
function selectPackageEntry(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

/** Jest accepts one resolver, so this chains Reanimated's and the React Native preset's. */
module.exports = (request, options) =>
  resolveWithPreset(request, {
    ...options,
    packageFilter: selectPackageEntry,
    defaultResolver: (presetRequest, presetOptions) =>
      resolveWithReanimated(presetRequest, {
        ...presetOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
