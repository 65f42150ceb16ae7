import { AppState, Linking } from 'react-native';
import './network';
import { subscribe as mockSubscribe, system as mockSystem } from './system';

jest.mock('react-native-mmkv', () => ({
  createMMKV({ id }) {
    const { disk, kills } = mockSystem;
    if (!disk.has(id)) disk.set(id, new Map());
    const file = disk.get(id);
    const isAlive = () => kills === mockSystem.kills;
    return {
      getString: (key) => file.get(key),
      getAllKeys: () => [...file.keys()],
      contains: (key) => file.has(key),
      set: (key, value) => isAlive() && file.set(key, value),
      remove: (key) => isAlive() && file.delete(key),
      clearAll: () => isAlive() && file.clear(),
    };
  },
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockSystem.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockSystem.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockSystem.keychain.delete(key),
}));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: (listener) => mockSubscribe('network', listener),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../../../app.config').default },
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => mockSystem.launchedBy,
}));
jest.mock('expo-web-browser', () => ({
  openBrowserAsync: async (url) => void mockSystem.openedInBrowser.push(url),
}));
jest.mock('expo-sharing', () => ({
  shareAsync: async (uri) => void mockSystem.sharedFiles.push(uri),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler() {},
  async setNotificationChannelAsync() {},
  async dismissNotificationAsync() {},
  getPermissionsAsync: async () => ({ granted: mockSystem.mayAlert, canAskAgain: true }),
  requestPermissionsAsync: async () => ({ granted: (mockSystem.mayAlert = true) }),
  scheduleNotificationAsync: async (request) => mockSystem.alerts.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => mockSystem.alerts.delete(id),
  getLastNotificationResponse: () => mockSystem.lastAlertTapped,
  clearLastNotificationResponse: () => (mockSystem.lastAlertTapped = null),
  addNotificationResponseReceivedListener: (listener) => mockSubscribe('alert', listener),
}));

const isHandled = (url) => mockSystem.schemes.includes(url.split(':')[0]);
Object.assign(Linking, {
  addEventListener: mockSubscribe,
  getInitialURL: async () => mockSystem.launchedBy,
  canOpenURL: async (url) => isHandled(url),
  async openURL(url) {
    if (!isHandled(url)) throw new Error(`No app opens ${url}`);
    mockSystem.openedLinks.push(url);
  },
});
Object.assign(AppState, { currentState: 'active', addEventListener: mockSubscribe });

// What React Native has and Node lacks, and the other way round.
Object.assign(globalThis, {
  requestIdleCallback: setImmediate,
  cancelIdleCallback: clearImmediate,
});
delete globalThis.crypto;
const inHermes = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!inHermes.includes(name)) delete Intl[name];
}
