import 'react-native-gesture-handler/jestSetup';
import { AppState, Linking } from 'react-native';
import { device as mockDevice, deviceEvents as mockEvents } from './device';

jest.mock('@react-native-async-storage/async-storage', () => ({
  getAllKeys: async () => [...mockDevice.storage.keys()],
  async getItem(key: string) {
    const text = mockDevice.storage.get(key) ?? null;
    if (mockDevice.unreadableRows.has(key) || Buffer.byteLength(text ?? '') > 2 * 1024 * 1024)
      throw new Error('Row too big to fit into CursorWindow');
    return text;
  },
  removeItem: async (key: string) => void mockDevice.storage.delete(key),
  async setItem(key: string, text: string) {
    if (mockDevice.isStorageFull) throw new Error('database or disk is full');
    mockDevice.storage.set(key, text);
  },
}));

jest.mock('expo-secure-store', () => {
  const unlocked = () => {
    if (mockDevice.isKeychainLocked) throw new Error('User interaction is not allowed');
    return mockDevice.keychain;
  };
  return {
    getItemAsync: async (key: string) => unlocked().get(key) ?? null,
    async setItemAsync(key: string, text: string) {
      if (mockDevice.isStorageFull) throw new Error('Could not write to the keychain');
      unlocked().set(key, text);
    },
    deleteItemAsync: async (key: string) => void unlocked().delete(key),
  };
});

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener: (state: object) => void) {
    listener({ isConnected: mockDevice.isOnline });
    return mockEvents.connection.listen(listener).remove;
  },
}));

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64', HEX: 'hex' },
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (bytes: Uint8Array) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm: string, text: string, options?: { encoding: string }) =>
      crypto
        .createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
  async openAuthSessionAsync(startUrl: string) {
    const url = await mockDevice.inAuthBrowser(startUrl);
    return url ? { type: 'success', url } : { type: 'dismiss' };
  },
}));

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: mockDevice.language }] }));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    get expoConfig() {
      return { version: '0.0.0', extra: { hasFirebase: mockDevice.hasFirebase } };
    },
  },
}));

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({ userId: '' }),
  setUserId: async (crashlytics: { userId: string }, userId: string) => void (crashlytics.userId = userId),
  recordError: ({ userId }: { userId: string }, { message }: Error) =>
    mockDevice.crashReports.push({ message, userId }),
}));

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function (_folder: string, name: string) {
    return { uri: name, create() {}, write: (text: string) => mockDevice.sharedFiles.push({ name, text }) };
  },
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));

jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => undefined,
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out here, so a list is told that it has a phone's screen to fill.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 40 }),
}));

Object.assign(AppState, {
  currentState: 'active',
  addEventListener: (type: string, listener: (state: string) => void) =>
    mockEvents.appState.listen((state) => type === 'change' && listener(state)),
});

Object.assign(Linking, {
  getInitialURL: async () => mockDevice.launchLink,
  addEventListener: (_type: string, listener: (link: { url: string }) => void) =>
    mockEvents.link.listen(listener),
});
