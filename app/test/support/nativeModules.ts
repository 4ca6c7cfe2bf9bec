import {randomBytes} from 'node:crypto';
import {NativeModules} from 'react-native';
import WebSocket from 'ws';
import {TcpSockets, UdpSockets} from './nativeSockets';
import {starModules} from './nativeStar';

// Hermes lacks these, so the tests run on the app's polyfills as a phone does.
delete globalThis.structuredClone;
delete globalThis.crypto;
delete Intl.PluralRules;

globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    // Unlike a phone's, Node's socket throws an error that nobody listens for.
    this.on('error', () => {});
  }
};

// Its absence would tell react-native-get-random-values to use Math.random.
globalThis.nativeCallSyncHook = () => {};

const keychain = new Map();

Object.assign(NativeModules, starModules, {
  TcpSockets,
  UdpSockets,
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
  RNKeychainManager: {
    getConstants: () => ({}),
    getGenericPasswordForOptions: async ({service}) =>
      keychain.get(service) ?? false,
    setGenericPasswordForOptions: async ({service}, username, password) =>
      keychain.set(service, {username, password}),
    resetGenericPasswordForOptions: async ({service}) =>
      keychain.delete(service),
  },
  ReactNativeKCKeepAwake: {activate: jest.fn(), deactivate: jest.fn()},
  RNShare: {
    getConstants: () => ({}),
    open: jest.fn(async () => ({success: true})),
  },
  RNDocumentPicker: {pick: jest.fn(), keepLocalCopy: jest.fn()},
  ReactNativeFs: {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({CachesDirectoryPath: '/caches'}),
    downloadFile: jest.fn(),
    readFile: jest.fn(),
    unlink: jest.fn(),
  },
});

jest.mock(
  'react-native-vision-camera',
  () => require('./nativeCamera').visionCamera,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
