// Fakes at the native edge only. Each test gets a phone with nothing stored.
import 'react-native-gesture-handler/jestSetup';
import { audioSystem } from './fake-expo-audio';
import { ExpoFetchModule } from './fake-expo-fetch';
import { setNetwork } from './fake-netinfo';
import { eraseKeyValues } from './fake-mmkv';
import { eraseDatabases } from './fake-sqlite';
import { tcpSockets } from './fake-tcp-sockets';
import { closeEverything } from './opened';
import { switchPhoneOff } from './phone';
import { eraseFiles } from './setup-files';

jest.doMock(require.resolve('expo-sqlite').replace(/index\.[jt]s$/, 'ExpoSQLite'), () =>
  jest.requireActual('./fake-sqlite'),
);
jest.mock('expo-audio', () => jest.requireActual('./fake-expo-audio'));
jest.mock('react-native-mmkv', () => jest.requireActual('./fake-mmkv'));
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./fake-netinfo'));
jest.mock('react-native-webview', () => jest.requireActual('react-native-webview/src'));
jest.mock('react-native-webview/src/RNCWebViewNativeComponent', () => {
  const fake = jest.requireActual('./fake-web-view');
  return { __esModule: true, default: fake.default, Commands: fake.nativeCommands };
});
jest.mock(
  'react-native-webview/src/NativeRNCWebViewModule',
  () => jest.requireActual('./fake-web-view').nativeModule,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {}, sendMessage() {} }),
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measure = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measure(800),
    measureFirstChildLayout: measure(800),
    measureItemLayout: measure(72),
  };
});

globalThis.expo.modules.ExpoFetchModule = ExpoFetchModule;
Object.defineProperty(globalThis, 'fetch', {
  writable: true,
  value: jest.requireActual('expo/fetch').fetch,
});

beforeEach(switchPhoneOff);
afterEach(async () => {
  await closeEverything();
  const nativeFaults = [...tcpSockets.crashes, ...audioSystem.controls.faults];
  switchPhoneOff();
  setNetwork('wifi');
  eraseKeyValues();
  eraseDatabases();
  eraseFiles();
  expect(nativeFaults).toEqual([]);
});
