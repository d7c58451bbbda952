module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Bundling succeeds without this plugin, but gestures and animations then fail at run time.
  plugins: ['react-native-worklets/plugin'],
};
