// Tests run the real adapters of src/services/native over these mocks of the libraries beneath.
import 'react-native-gesture-handler/jestSetup';
import { PROFILE_TYPES } from '@domain/catalog';
import { resetDevice } from './device';

jest.mock('../../assets/data/cities.json.txt', () => require('./mocks/cityListAsset'));
jest.mock('@legendapp/list/react-native', () => require('./mocks/legendList'));
jest.mock('@notifee/react-native', () => require('./mocks/notifee'));
jest.mock('@react-native-community/datetimepicker', () => require('./mocks/dateTimePicker'));
jest.mock('@react-native-community/netinfo', () => require('./mocks/netInfo'));
jest.mock('expo-image-manipulator', () => require('./mocks/imageManipulator'));
jest.mock('expo-image-picker', () => require('./mocks/imagePicker'));
jest.mock('expo-location', () => require('./mocks/location'));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./mocks/modal'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-maps', () => require('./mocks/maps'));
jest.mock('react-native-mmkv-storage', () => require('./mocks/mmkv'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => require('./mocks/webView'));

// The preset turns every image into the number 1. Tests read a marker's colour from its file.
for (const type of PROFILE_TYPES) {
  const path = require.resolve(`../../assets/markers/${type}.png`);
  jest.doMock(path, () => ({ path }));
}

// react-native-modal still calls InteractionManager, which React Native has deprecated.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager')) warn(message, ...details);
};

beforeEach(resetDevice);
