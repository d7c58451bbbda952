// Defines crypto.getRandomValues, which uuid needs, so it must be the first import.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createNativeServices } from './src/api/native/createNativeServices';
import { App } from './src/App';
import { createAppStore } from './src/store/core/createAppStore';
import { loadLibrary } from './src/store/core/loadLibrary';

// Android remounts the app when it recreates the activity, and unsaved edits must outlast that.
const store = createAppStore(createNativeServices());
void loadLibrary(store);

function NativeApp() {
  return createElement(App, { store });
}

AppRegistry.registerComponent(appName, () => NativeApp);
