require('./seedPropertyTests');
require('./removeApisHermesLacks');
require('intl-pluralrules');
require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () => require('./asyncStorageDouble'));
beforeEach(require('./asyncStorageDouble').emptyAllDatabases);

// Libraries that cannot be imported without their native half. A test can replace any of these
// with its own jest.mock().
jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  isStarted: jest.fn(() => false),
  notify: jest.fn(),
}));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(async () => true),
    signIn: jest.fn(async () => ({ type: 'cancelled', data: null })),
    signOut: jest.fn(async () => null),
  },
}));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-image', () => ({ Image: require('react-native').Image }));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('react-native-change-icon', () => ({
  getIcon: jest.fn(async () => 'Default'),
  changeIcon: jest.fn(async (name) => name),
}));
jest.mock('react-native-config', () => ({ Config: {} }));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-maps', () => require('./mapsDouble'));
jest.mock('react-native-nitro-sound', () => ({}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-quick-crypto', () => ({ install: jest.fn(), Buffer }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'data:image/png;base64,'),
}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));
