/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot use imports */

// Without Nitro, MMKV keeps its data in memory.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-crypto', () => ({
  getRandomBytes: require('node:crypto').randomBytes,
  randomUUID: require('node:crypto').randomUUID,
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getCurrentPositionAsync: jest.fn(),
}));

/** A file in jest-expo's in-memory file system. */
function mockFile(name) {
  const { File, Paths } = require('expo-file-system');
  const file = new File(Paths.cache, name);
  file.write(name);
  return { uri: file.uri, width: 800, height: 600 };
}

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [mockFile('original.heic')] })),
  launchCameraAsync: jest.fn(async () => ({ assets: [mockFile('camera.jpg')] })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

jest.mock('expo-image-manipulator', () => {
  let saved = 0;
  const image = {
    width: 800,
    height: 600,
    release() {},
    saveAsync: async () => mockFile(`clean-${++saved}.jpg`),
  };
  const context = { resize: () => context, renderAsync: async () => image, release() {} };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: jest.fn(() => context) } };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(async () => 'id'),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  const { Pressable } = require('react-native');
  class MapView extends Component {
    animateToRegion() {}
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MapView, Marker: (props) => <Pressable role="button" {...props} /> };
});

jest.mock('socket.io-client', () => ({ io: () => require('./fake-socket').fakeSocket }));
