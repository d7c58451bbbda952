const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Jest accepts one resolver, so this chains Reanimated's and the React Native preset's. */
module.exports = (request, options) =>
  resolveWithPreset(request, {
    ...options,
    defaultResolver: (presetRequest, presetOptions) =>
      resolveWithReanimated(presetRequest, {
        ...presetOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
