// Defines crypto.getRandomValues, which uuid needs, so it must be the first import.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createNativeServices } from './src/api/native/createNativeServices';
import { App } from './src/App';

const services = createNativeServices();

function NativeApp() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => NativeApp);
