import 'react-native-gesture-handler/jestSetup';

// MMKV notices jest and keeps its values in memory, but still imports the native bridge.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-google-signin/google-signin', () => ({ GoogleSignin: {} }));
