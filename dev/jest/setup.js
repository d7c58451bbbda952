require('react-native-reanimated').setUpTests();

// The default of one second is too short for a screen that loads on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

// Without the library's own mock, SafeAreaProvider waits for native insets and renders nothing.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
