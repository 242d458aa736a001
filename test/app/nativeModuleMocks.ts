// Tests run the real adapters of src/services/native over these mocks of the libraries beneath.
import 'react-native-gesture-handler/jestSetup';
import { resetDevice } from './device';

jest.mock('@legendapp/list/react-native', () => require('./mocks/legendList'));
jest.mock('@react-native-community/netinfo', () => require('./mocks/netInfo'));
jest.mock('expo-location', () => require('./mocks/location'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-mmkv-storage', () => require('./mocks/mmkv'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => require('./mocks/webView'));

beforeEach(resetDevice);
